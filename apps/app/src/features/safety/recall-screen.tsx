import { type Recall, safetyApi } from "@game-meat/contract/safety";
import { formatDay } from "@game-meat/domain/calendar";
import { formatKg, sum } from "@game-meat/domain/units";
import { fetchFile } from "../../api/files";
import { useRead } from "../../api/reads";
import { perform } from "../../forms/perform";
import { commonText } from "../../i18n/common-text";
import { counted } from "../../i18n/counted";
import { defineText, useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { Button } from "../../ui/button";
import { Row, Section } from "../../ui/layout";
import { Notice } from "../../ui/notice";
import { ListRow } from "../../ui/rows";
import { LoadedScreen, Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { CaptureRow } from "../captures/capture-row";
import { LotRow } from "../lots/lot-row";

const text = defineText({
  en: {
    buyers: "Buyers to contact",
    lots: "Affected lots",
    origins: "Animals in question",
    sameDay: "Butchered on the same day",
    print: "Print the list",
    hold: "Hold them all",
    held: "They are on hold",
    stopped: "None of this meat can be shipped now. Contact the buyers below.",
    onHand: (kg: string) => `${kg} on hand`,
    reason: "Recall",
    effect: (animals: number) =>
      `${counted(animals, "animal goes", "animals go")} on hold, and no lot that holds one can ship. The affected lots' public pages say that they are recalled.`,
  },
  ja: {
    buyers: "連絡する出荷先",
    lots: "対象のロット",
    origins: "対象の個体",
    sameDay: "同じ日に解体した個体",
    print: "一覧を印刷",
    hold: "すべて保留にする",
    held: "保留にしました",
    stopped: "対象の肉はすべて出荷できない状態です。下の出荷先に連絡してください。",
    onHand: (kg) => `在庫 ${kg}`,
    reason: "回収",
    effect: (animals) =>
      `${animals}頭を保留にし、それを含むロットの出荷を止めます。対象ロットの公開ページには回収中と表示されます。`,
  },
});

function RecallList({ id, recall: { origins, lots, sameDay } }: { id: string; recall: Recall }) {
  const t = { ...useText(commonText), ...useText(text) };
  const language = useLanguage();
  const shipments = lots.flatMap((lot) => lot.shipments.map((shipment) => ({ ...shipment, lot })));
  const confirm = {
    title: t.hold,
    message: t.effect(origins.length + sameDay.length),
    confirmLabel: t.hold,
    destructive: true,
  };
  const allStopped = [...origins, ...sameDay].every(({ condition }) => condition);
  // Holding stays on offer, since a hold for a test does not mark the public pages.
  const footer = (
    <Row wrap gap="sm" style={{ alignItems: "stretch" }}>
      <Button
        kind={allStopped ? "filled" : "outlined"}
        grow={allStopped}
        label={t.print}
        needsNetwork
        onPress={() => fetchFile(safetyApi.recallPdf, { params: { id } }, "print")}
      />
      <Button
        kind={allStopped ? "outlined" : "filled"}
        grow={!allStopped}
        destructive
        label={t.hold}
        needsNetwork
        onPress={() =>
          perform(
            safetyApi.holdRecalled,
            { params: { id }, body: { reason: t.reason } },
            { confirm, doneMessage: t.held },
          )
        }
      />
    </Row>
  );
  const none = <ListRow title={t.none} />;
  return (
    <Screen footer={footer}>
      {allStopped && <Notice text={t.stopped} />}
      <Section title={t.buyers} aside={<Text strong>{formatKg(sum(shipments.map(({ grams }) => grams)))}</Text>}>
        {shipments.length === 0 && none}
        {shipments.map(({ id: key, buyerName, buyerContact, shippedOn, grams, lot }) => (
          <ListRow
            key={key}
            title={buyerName}
            subtitle={`${lot.productName}\n${lot.number} · ${formatDay(shippedOn, language)}`}
            trailing={formatKg(grams)}
          >
            {buyerContact ? <Text selectable>{buyerContact}</Text> : null}
          </ListRow>
        ))}
      </Section>
      <Section
        title={t.lots}
        aside={<Text strong>{t.onHand(formatKg(sum(lots.map(({ onHandGrams }) => onHandGrams))))}</Text>}
      >
        {lots.length === 0 ? none : lots.map((lot) => <LotRow key={lot.id} lot={lot} />)}
      </Section>
      {(
        [
          [t.origins, origins],
          [t.sameDay, sameDay],
        ] as const
      ).map(([title, animals]) => (
        <Section key={title} title={title}>
          {animals.length === 0 ? none : animals.map((capture) => <CaptureRow key={capture.id} capture={capture} />)}
        </Section>
      ))}
    </Screen>
  );
}

export default function RecallScreen({ id }: Params<"Recall">) {
  return (
    <LoadedScreen read={useRead(safetyApi.recall, { params: { id } })}>
      {(recall) => <RecallList id={id} recall={recall} />}
    </LoadedScreen>
  );
}
