import { type Balance, type Payment, paymentsApi } from "@game-meat/contract/payments";
import { formatDay, japanDay } from "@game-meat/domain/calendar";
import { PAYMENT_METHOD_NAMES } from "@game-meat/domain/payments";
import { formatYen, groupDigits, parseYen, sum } from "@game-meat/domain/units";
import { call } from "../../api/client";
import { useMay } from "../../api/session";
import { ChoiceField, DateField, TextField, YenField } from "../../forms/fields";
import { FormDialog } from "../../forms/form-dialog";
import { perform } from "../../forms/perform";
import { useRecordForm } from "../../forms/use-record-form";
import { commonText } from "../../i18n/common-text";
import { counted } from "../../i18n/counted";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { goTo } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Checkbox } from "../../ui/checkbox";
import { Disclosure } from "../../ui/disclosure";
import { Stack } from "../../ui/layout";
import { usePerson } from "../users/person-select";
import { paymentText, usePaymentMethods } from "./text";

const text = defineText({
  en: {
    paidTo: "Paid to",
    named: "For particular deliveries",
    namedCount: (count: number) => counted(count, "delivery", "deliveries"),
    excess: (yen: string) => `This is ${yen} more than is due. The excess carries forward.`,
    remove: "Delete the payment",
  },
  ja: {
    paidTo: "支払先",
    named: "支払う搬入を指定する",
    namedCount: (count) => `${count}頭`,
    excess: (yen) => `未払額より ${yen} 多い金額です。超えた分は次回に繰り越します。`,
    remove: "支払いを削除",
  },
});

interface PaymentFormProps {
  hunterId: string;
  balance: Balance;
  payment?: Payment;
  onClose(): void;
}

export function PaymentForm({ hunterId, balance, payment, onClose }: PaymentFormProps) {
  const t = { ...useText(commonText), ...useText(paymentText), ...useText(text) };
  const language = useLanguage();
  const isAdmin = useMay(paymentsApi.delete);
  const hunter = usePerson(hunterId).data;
  const payable = Math.max(balance.dueYen - balance.awaitingTransferYen, 0);
  const {
    revision,
    yen = payable,
    method = "cash",
    paidOn = japanDay(Date.now()),
    captureIds = [],
    note = "",
  } = payment ?? {};

  const form = useRecordForm({
    route: paymentsApi.create,
    draft: `payment ${payment?.id ?? hunterId}`,
    initial: { revision, yen: yen ? groupDigits(yen) : "", method, paidOn, captureIds, note },
    request: (values, take) => ({ body: { ...values, hunterId, yen: take("yen", parseYen(values.yen)) } }),
    confirm: {
      title: payment ? t.confirmCorrection : t.record,
      summary(values) {
        const amount = parseYen(values.yen);
        return [
          { label: t.paidTo, value: hunter?.displayName ?? "" },
          { label: t.method, value: PAYMENT_METHOD_NAMES[values.method][language] },
          { label: t.paidOn, value: values.paidOn && formatDay(values.paidOn, language) },
          { label: t.named, value: values.captureIds.length > 0 ? t.namedCount(values.captureIds.length) : "" },
          { label: t.note, value: values.note },
          { label: t.yen, value: amount.problem ? "" : formatYen(amount.value), total: true },
        ];
      },
      review(_, { body }) {
        const excess = body.yen - (payment?.yen ?? 0) - balance.dueYen;
        return { warnings: [excess > 0 && t.excess(formatYen(excess))] };
      },
    },
    send: payment && (({ body }, key) => call(paymentsApi.correct, { params: { id: payment.id }, body }, key)),
    correctSaved: payment
      ? undefined
      : (saved, { body }, key) =>
          call(paymentsApi.correct, { params: { id: saved.id }, body: { ...body, revision: saved.revision } }, key),
    onSaved: onClose,
  });

  function toggle(captureId: string, named: boolean) {
    const ids = named
      ? [...form.values.captureIds, captureId]
      : form.values.captureIds.filter((id) => id !== captureId);
    form.setValue("captureIds", ids);
    if (!payment)
      form.setValue(
        "yen",
        groupDigits(
          sum(balance.unpaid.filter((each) => ids.includes(each.captureId)).map(({ dueYen }) => dueYen)) || payable,
        ),
      );
  }
  const remove = ({ id, yen: amount }: Payment) =>
    perform(
      paymentsApi.delete,
      { params: { id }, query: { confirm: String(amount) } },
      { confirm: { title: t.remove, typeToConfirm: String(amount) }, doneMessage: t.deleted, onDone: onClose },
    );
  function showLog({ id }: Payment) {
    onClose();
    goTo("ChangeLog", { recordId: id });
  }

  return (
    <FormDialog form={form} title={t.record} onClose={onClose}>
      <YenField form={form} name="yen" label={t.yen} />
      <ChoiceField form={form} name="method" label={t.method} choices={usePaymentMethods()} />
      <DateField form={form} name="paidOn" label={t.paidOn} />
      <TextField form={form} name="note" label={t.note} optional />
      {balance.unpaid.length > 1 && (
        <Disclosure title={t.named}>
          <Stack gap="none">
            {balance.unpaid.map(({ captureId, receivedOn, dueYen }) => (
              <Checkbox
                key={captureId}
                label={`${formatDay(receivedOn, language)} · ${formatYen(dueYen)}`}
                checked={form.values.captureIds.includes(captureId)}
                onChange={(named) => toggle(captureId, named)}
              />
            ))}
          </Stack>
        </Disclosure>
      )}
      {payment && isAdmin && <Button kind="quiet" label={t.changeLog} onPress={() => showLog(payment)} />}
      {payment && isAdmin && (
        <Button kind="quiet" destructive label={t.remove} needsNetwork onPress={() => remove(payment)} />
      )}
    </FormDialog>
  );
}
