import type { Capture } from "@game-meat/contract/capture-record";
import { safetyApi } from "@game-meat/contract/safety";
import { formatInstant } from "@game-meat/domain/calendar";
import type { RestrictionKind } from "@game-meat/domain/safety";
import Ban from "lucide-react-native/icons/ban";
import CirclePause from "lucide-react-native/icons/circle-pause";
import Printer from "lucide-react-native/icons/printer";
import Siren from "lucide-react-native/icons/siren";
import Tag from "lucide-react-native/icons/tag";
import { useState } from "react";
import { fetchFile } from "../../api/files";
import { useLanguage, useText } from "../../i18n/language";
import { goTo, useNavigate } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Section } from "../../ui/layout";
import { ListRow } from "../../ui/rows";
import { RestrictForm } from "./restrict-form";
import { describeRestriction } from "./restrictions";
import { safetyText } from "./text";

/** For the reception form, which a refused animal has no more use for. */
export function RefuseButton({ capture }: { capture: Capture }) {
  const t = useText(safetyText);
  const { returnTo } = useNavigate();
  const [open, setOpen] = useState(false);
  return (
    <>
      {!capture.condition && (
        <Button kind="outlined" destructive icon={Ban} label={t.refusal} onPress={() => setOpen(true)} />
      )}
      {open && (
        <RestrictForm
          capture={capture}
          kind="refusal"
          onClose={() => setOpen(false)}
          onSaved={() => returnTo("Capture", { id: capture.id })}
        />
      )}
    </>
  );
}

export function SafetyActions({ capture }: { capture: Capture }) {
  const t = useText(safetyText);
  const language = useLanguage();
  const [placing, setPlacing] = useState<RestrictionKind>();
  const { id, reception, butchering, condition, restrictions } = capture;
  const params = { id };
  const settled = condition === "condemned" || condition === "refused";
  const turnDown = reception ? "condemnation" : "refusal";
  return (
    <Section title={t.title}>
      {restrictions.map(
        (each) =>
          each.closedAt && (
            <ListRow
              key={each.id}
              title={describeRestriction(each, language)}
              subtitle={[t.closed, formatInstant(each.closedAt, language), each.closedBy, each.closingNote]
                .filter(Boolean)
                .join(" · ")}
            />
          ),
      )}
      {reception && (
        <ListRow icon={Tag} title={t.printTag} onPress={() => fetchFile(safetyApi.tagPdf, { params }, "print")} />
      )}
      <ListRow
        icon={Printer}
        title={t.printRecord}
        onPress={() => fetchFile(safetyApi.hygienePdf, { params }, "print")}
      />
      {!settled && <ListRow icon={CirclePause} title={t.hold} onPress={() => setPlacing("hold")} />}
      {!settled && <ListRow icon={Ban} title={t[turnDown]} onPress={() => setPlacing(turnDown)} />}
      {butchering && <ListRow icon={Siren} title={t.recall} onPress={() => goTo("Recall", params)} />}
      {placing && <RestrictForm capture={capture} kind={placing} onClose={() => setPlacing(undefined)} />}
    </Section>
  );
}
