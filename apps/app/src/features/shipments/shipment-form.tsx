import type { Lot, Shipment } from "@game-meat/contract/lots";
import { shipmentsApi } from "@game-meat/contract/shipments";
import { formatDay, japanDay } from "@game-meat/domain/calendar";
import { formatKg, kgText, parseWeight, weightOrNothing } from "@game-meat/domain/units";
import { call } from "../../api/client";
import { useRead } from "../../api/reads";
import { useMay } from "../../api/session";
import { DateField, TextField, WeightField } from "../../forms/fields";
import { FormDialog } from "../../forms/form-dialog";
import { perform } from "../../forms/perform";
import { useRecordForm } from "../../forms/use-record-form";
import { commonText } from "../../i18n/common-text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { Button } from "../../ui/button";
import { Chips } from "../../ui/chips";
import { lotText } from "../lots/text";

export const shipmentText = defineText({
  en: {
    shipments: "Shipments",
    ship: "Record a shipment",
    confirmShipment: (product: string) => `Record this shipment of ${product}?`,
    buyerName: "Buyer",
    buyerContact: "Contact",
    contactHint: "Needed to reach them in a recall.",
    shippedOn: "Shipped on",
    shipped: "Weight shipped",
    pastExpiry: "This lot has passed its expiry date.",
    remove: "Delete the shipment",
  },
  ja: {
    shipments: "出荷",
    ship: "出荷を記録",
    confirmShipment: (product) => `「${product}」の出荷を記録しますか？`,
    buyerName: "出荷先",
    buyerContact: "連絡先",
    contactHint: "回収のときの連絡に使います。",
    shippedOn: "出荷日",
    shipped: "出荷量",
    pastExpiry: "このロットは期限を過ぎています。",
    remove: "出荷を削除",
  },
});

export function ShipmentForm({ lot, shipment, onClose }: { lot: Lot; shipment?: Shipment; onClose(): void }) {
  const t = { ...useText(commonText), ...useText(lotText), ...useText(shipmentText) };
  const language = useLanguage();
  const mayDelete = useMay(shipmentsApi.delete);
  const buyers = useRead(shipmentsApi.buyers, {}).data?.items ?? [];
  const { revision, buyerName = "", buyerContact = "", shippedOn = japanDay(Date.now()), grams } = shipment ?? {};

  const form = useRecordForm({
    route: shipmentsApi.create,
    draft: `shipment ${(shipment ?? lot).id}`,
    initial: { revision, buyerName, buyerContact, shippedOn, grams: grams ? kgText(grams) : "" },
    request: (values, take) => ({
      params: { id: lot.id },
      body: { ...values, grams: take("grams", parseWeight(values.grams)) },
    }),
    confirm: {
      title: t.confirmShipment(lot.productName),
      summary: (values) => [
        { label: t.buyerName, value: values.buyerName },
        { label: t.buyerContact, value: values.buyerContact },
        { label: t.shippedOn, value: values.shippedOn && formatDay(values.shippedOn, language) },
        { label: t.shipped, value: weightOrNothing(values.grams) },
      ],
      review: (values) => ({ warnings: [lot.expiresOn !== null && values.shippedOn > lot.expiresOn && t.pastExpiry] }),
    },
    send: shipment && (({ body }, key) => call(shipmentsApi.correct, { params: { id: shipment.id }, body }, key)),
    correctSaved: shipment
      ? undefined
      : ({ shipments }, { body }, key) =>
          call(
            shipmentsApi.correct,
            { params: { id: shipments.at(-1)?.id ?? "" }, body: { ...body, revision: 1 } },
            key,
          ),
    onSaved: onClose,
  });

  function pick(name: string) {
    form.setValue("buyerName", name);
    form.setValue("buyerContact", buyers.find((buyer) => buyer.buyerName === name)?.buyerContact ?? "");
  }
  const remove = (id: string) =>
    perform(
      shipmentsApi.delete,
      { params: { id }, query: { confirm: lot.number } },
      { confirm: { title: t.remove, typeToConfirm: lot.number }, doneMessage: t.deleted, onDone: onClose },
    );

  return (
    <FormDialog form={form} title={t.ship} onClose={onClose}>
      {buyers.length > 0 && (
        <Chips
          label={t.shipments}
          choices={buyers.map((buyer) => ({ value: buyer.buyerName, label: buyer.buyerName }))}
          value={form.values.buyerName}
          onChange={pick}
        />
      )}
      <TextField form={form} name="buyerName" label={t.buyerName} />
      <TextField form={form} name="buyerContact" label={t.buyerContact} hint={t.contactHint} optional />
      <WeightField form={form} name="grams" label={t.shipped} hint={t.left(formatKg(lot.onHandGrams))} />
      <DateField form={form} name="shippedOn" label={t.shippedOn} />
      {shipment && mayDelete && (
        <Button kind="quiet" destructive label={t.remove} needsNetwork onPress={() => remove(shipment.id)} />
      )}
    </FormDialog>
  );
}
