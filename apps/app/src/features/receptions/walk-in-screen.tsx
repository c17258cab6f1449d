import type { CaptureSummary } from "@game-meat/contract/capture-record";
import { capturesApi } from "@game-meat/contract/captures";
import { useState } from "react";
import { together, useRead } from "../../api/reads";
import { defineText, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Section } from "../../ui/layout";
import { LoadedScreen, Screen } from "../../ui/screen";
import { CaptureRow } from "../captures/capture-row";
import { NewCaptureForm } from "../captures/new-capture-form";
import { PersonPicker, usePerson } from "../users/person-select";

const text = defineText({
  en: { who: "Whose animal is it?", recorded: "Already recorded, not yet delivered", another: "It is another animal" },
  ja: { who: "どなたの持ち込みですか？", recorded: "登録済みで未搬入の個体", another: "別の個体を入力する" },
});

function ForHunter({ hunterId }: { hunterId: string }) {
  const t = useText(text);
  const { replace } = useNavigate();
  const [entering, setEntering] = useState(false);
  const read = together(
    usePerson(hunterId),
    useRead(capturesApi.habits, { params: { id: hunterId } }),
    useRead(capturesApi.list, { query: { hunterId, status: "registered" } }, { uncached: true }),
  );
  const undelivered = read.data?.[2].items.filter(({ condition }) => !condition);
  // Once the form is up it stays, also when its own save adds to the list.
  if (undelivered?.length === 0 && !entering) setEntering(true);

  const row = (capture: CaptureSummary) => (
    <CaptureRow key={capture.id} capture={capture} onPress={() => replace("Reception", { id: capture.id })} />
  );
  return (
    <LoadedScreen read={read}>
      {([hunter, habits]) =>
        entering ? (
          <NewCaptureForm draft={`walk-in ${hunterId}`} habits={habits} hunter={hunter} />
        ) : (
          <Screen title={hunter.displayName} footer={<Button label={t.another} onPress={() => setEntering(true)} />}>
            <Section title={t.recorded}>{undelivered?.map(row)}</Section>
          </Screen>
        )
      }
    </LoadedScreen>
  );
}

export default function WalkInScreen({ hunterId }: Params<"WalkIn">) {
  const t = useText(text);
  const { setParams } = useNavigate();
  if (hunterId) return <ForHunter key={hunterId} hunterId={hunterId} />;
  return (
    <Screen>
      <Section title={t.who} gap="md">
        <PersonPicker group="hunters" onPick={({ id }) => setParams({ hunterId: id })} />
      </Section>
    </Screen>
  );
}
