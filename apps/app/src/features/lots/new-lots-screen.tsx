import type { Capture } from "@game-meat/contract/capture-record";
import { type Lot, lotsApi } from "@game-meat/contract/lots";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useFieldArray } from "react-hook-form";
import { call } from "../../api/client";
import { FormScreen } from "../../forms/form-screen";
import { useRecordForm } from "../../forms/use-record-form";
import { commonText } from "../../i18n/common-text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { openFromMenu, useNavigate } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Section } from "../../ui/layout";
import { LoadedScreen } from "../../ui/screen";
import { useCapture } from "../captures/use-capture";
import { LotFields } from "./lot-fields";
import { blankLot, type LotsValues, type LotValues, lotBody, lotRows, newSourceOf } from "./lot-values";

const text = defineText({
  en: { numbered: (number: number) => `Lot ${number}`, another: "Add another lot", remove: "Remove" },
  ja: { numbered: (number) => `ロット ${number}`, another: "ロットをもう1つ追加", remove: "外す" },
});

function NewLotsForm({ first }: { first?: Capture }) {
  const t = { ...useText(commonText), ...useText(text) };
  const language = useLanguage();
  const { replace } = useNavigate();
  const start = (others?: LotValues[]) => ({
    ...blankLot(),
    use: first?.purchase?.use ?? "food",
    sources: first ? [newSourceOf(first, language, others)] : [],
  });

  const form = useRecordForm({
    route: lotsApi.createMany,
    draft: `new lots ${first?.id ?? ""}`,
    initial: { lots: [start()] } as LotsValues,
    request: ({ lots }, take) => ({ body: { lots: lots.map((lot, at) => lotBody(lot, at, take)) } }),
    confirm: {
      title: t.confirmSave,
      summary: ({ lots }) =>
        lots.flatMap((lot, at) =>
          lotRows(lot, language).map((row, place) => ({ ...row, total: at > 0 && place === 0 })),
        ),
    },
    async correctSaved(saved, { body }, key) {
      const items: Lot[] = [];
      for (const [at, lot] of body.lots.entries()) {
        const made = saved.items[at];
        const attempt = `${key} ${at}`;
        items.push(
          await (made
            ? call(lotsApi.correct, { params: { id: made.id }, body: { ...lot, revision: made.revision } }, attempt)
            : call(lotsApi.create, { body: lot }, attempt)),
        );
      }
      return { ...saved, items };
    },
    onSaved: ({ items: [only, ...more] }) =>
      only && more.length === 0 ? replace("Lot", { id: only.id }) : openFromMenu("Lots"),
  });

  const { fields: lots, append, remove } = useFieldArray({ control: form.control, name: "lots" });
  return (
    <FormScreen form={form}>
      {lots.map(({ id }, at) => (
        <Section
          key={id}
          title={t.numbered(at + 1)}
          gap="lg"
          aside={
            lots.length > 1 && <Button kind="quiet" destructive icon={X} label={t.remove} onPress={() => remove(at)} />
          }
        >
          <LotFields form={form} at={at} />
        </Section>
      ))}
      <Button kind="quiet" icon={Plus} label={t.another} onPress={() => append(start(form.values.lots))} />
    </FormScreen>
  );
}

const FromAnimal = ({ id }: { id: string }) => (
  <LoadedScreen read={useCapture(id, { uncached: true })}>{(first) => <NewLotsForm first={first} />}</LoadedScreen>
);

export default function NewLotsScreen({ captureId }: Params<"NewLot">) {
  return captureId ? <FromAnimal id={captureId} /> : <NewLotsForm />;
}
