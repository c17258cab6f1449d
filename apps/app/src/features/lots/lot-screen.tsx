import { changeLogApi } from "@game-meat/contract/change-log";
import { type Lot, lotsApi } from "@game-meat/contract/lots";
import { shipmentRefusals } from "@game-meat/contract/shipments";
import { formatDay } from "@game-meat/domain/calendar";
import { formatKg, formatYen } from "@game-meat/domain/units";
import History from "lucide-react-native/icons/history";
import Pencil from "lucide-react-native/icons/pencil";
import Siren from "lucide-react-native/icons/siren";
import Trash from "lucide-react-native/icons/trash-2";
import Waypoints from "lucide-react-native/icons/waypoints";
import { useState } from "react";
import { useRead } from "../../api/reads";
import { useMay } from "../../api/session";
import { perform } from "../../forms/perform";
import { commonText } from "../../i18n/common-text";
import { useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { goTo, openFromMenu } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Row, Section, Stack } from "../../ui/layout";
import { Notice } from "../../ui/notice";
import { FactRow, ListRow } from "../../ui/rows";
import { LoadedScreen, Screen } from "../../ui/screen";
import { safetyText } from "../safety/text";
import { ShipmentForm, shipmentText } from "../shipments/shipment-form";
import { LabelsDialog, labelsText } from "./labels-dialog";
import { LotBadge } from "./lot-row";
import { lotRows, sourceOf, valuesOfLot } from "./lot-values";
import { lotText } from "./text";

function LotDetail({ lot }: { lot: Lot }) {
  const t = {
    ...useText(commonText),
    ...useText(lotText),
    ...useText(shipmentText),
    labels: useText(labelsText).title,
    recall: useText(safetyText).recall,
  };
  const language = useLanguage();
  const [mayDelete, mayReadLog] = [useMay(lotsApi.delete), useMay(changeLogApi.list)];
  const [dialog, setDialog] = useState<"labels" | { shipmentId?: string }>();
  const close = () => setDialog(undefined);
  const { id, number } = lot;

  const remove = () =>
    perform(
      lotsApi.delete,
      { params: { id }, query: { confirm: number } },
      {
        confirm: { title: t.confirmDelete(lot.productName), typeToConfirm: number },
        doneMessage: t.deleted,
        onDone: () => openFromMenu("Lots"),
      },
    );
  const footer = !lot.stopped && (
    <Row wrap gap="sm" style={{ alignItems: "stretch" }}>
      <Button kind="outlined" grow={lot.onHandGrams === 0} label={t.labels} onPress={() => setDialog("labels")} />
      {lot.onHandGrams > 0 && <Button grow label={t.ship} onPress={() => setDialog({})} />}
    </Row>
  );
  return (
    <Screen title={lot.productName} actions={<LotBadge lot={lot} />} footer={footer}>
      {lot.stopped && <Notice tone="danger" text={shipmentRefusals.lot_stopped.definition[language]} />}
      <Stack gap="none">
        <FactRow label={t.lot} value={number} />
        {lotRows({ ...valuesOfLot(lot, language), sources: [] }, language)
          .slice(1)
          .map((row) => (
            <FactRow key={row.label} {...row} />
          ))}
        <FactRow label={t.madeBy} value={lot.madeBy} />
        <FactRow label={t.meatCost} value={formatYen(lot.meatCostYen)} />
        <FactRow total label={t.onHand} value={formatKg(lot.onHandGrams)} />
      </Stack>
      <Section title={t.sources}>
        {lot.sources.map(({ capture, grams }) => (
          <ListRow
            key={capture.id}
            title={sourceOf(capture, language).name}
            trailing={formatKg(grams)}
            onPress={() => goTo("Capture", { id: capture.id })}
          />
        ))}
      </Section>
      {lot.shipments.length > 0 && (
        <Section title={t.shipments}>
          {lot.shipments.map((each) => (
            <ListRow
              key={each.id}
              title={each.buyerName}
              subtitle={`${formatDay(each.shippedOn, language)} · ${each.shippedBy}`}
              trailing={formatKg(each.grams)}
              onPress={() => setDialog({ shipmentId: each.id })}
            />
          ))}
        </Section>
      )}
      <Stack gap="none">
        <ListRow icon={Waypoints} title={t.trace} onPress={() => goTo("LotTrace", { id })} />
        <ListRow icon={Siren} title={t.recall} onPress={() => goTo("Recall", { id })} />
        <ListRow icon={Pencil} title={t.correct} onPress={() => goTo("EditLot", { id })} />
        {mayReadLog && (
          <ListRow icon={History} title={t.changeLog} onPress={() => goTo("ChangeLog", { recordId: id })} />
        )}
      </Stack>
      {mayDelete && <Button kind="outlined" destructive icon={Trash} label={t.delete} needsNetwork onPress={remove} />}
      {dialog === "labels" && <LabelsDialog lot={lot} onClose={close} />}
      {typeof dialog === "object" && (
        <ShipmentForm
          lot={lot}
          shipment={lot.shipments.find((each) => each.id === dialog.shipmentId)}
          onClose={close}
        />
      )}
    </Screen>
  );
}

export default function LotScreen({ id }: Params<"Lot">) {
  return (
    <LoadedScreen read={useRead(lotsApi.get, { params: { id } })}>{(lot) => <LotDetail lot={lot} />}</LoadedScreen>
  );
}
