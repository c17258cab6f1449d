import { type Payment, paymentsApi } from "@game-meat/contract/payments";
import { formatDay } from "@game-meat/domain/calendar";
import { PAYMENT_METHOD_NAMES } from "@game-meat/domain/payments";
import { formatYen } from "@game-meat/domain/units";
import Landmark from "lucide-react-native/icons/landmark";
import { useState } from "react";
import { usePages, useRead } from "../../api/reads";
import { useMay, useUser } from "../../api/session";
import { commonText } from "../../i18n/common-text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { goTo } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { Disclosure } from "../../ui/disclosure";
import { Headline } from "../../ui/headline";
import { Section, Stack } from "../../ui/layout";
import { Notice } from "../../ui/notice";
import { FactRow, ListRow } from "../../ui/rows";
import { LoadedScreen, Screen } from "../../ui/screen";
import { ShowMore } from "../../ui/show-more";
import { Loaded } from "../../ui/states";
import { usePerson } from "../users/person-select";
import { PaymentForm } from "./payment-form";
import { paymentText, usePaymentMethods } from "./text";

const text = defineText({
  en: {
    owed: "Owed to you",
    purchases: "Purchases with tax",
    rounding: "Invoice rounding",
    paid: "Paid",
    payments: "Payments made",
    unpaid: (count: number) => `Unpaid deliveries (${count})`,
    awaiting: (yen: string) => `${yen} is being sent by transfer.`,
  },
  ja: {
    owed: "これから受け取る金額",
    purchases: "買取額（税込）",
    rounding: "端数調整",
    paid: "支払済み",
    payments: "支払いの記録",
    unpaid: (count) => `未払いの搬入（${count}頭）`,
    awaiting: (yen) => `${yen} は振込の手続き中です。`,
  },
});

export function HunterBalance({ hunterId }: { hunterId: string }) {
  const t = { ...useText(commonText), ...useText(paymentText), ...useText(text) };
  const language = useLanguage();
  const [mayPay, maySeeAccount] = [useMay(paymentsApi.create), useMay(paymentsApi.account)];
  const isOwn = useUser().id === hunterId;
  const name = usePerson(isOwn ? undefined : hunterId).data?.displayName;
  const methods = usePaymentMethods();
  const payments = usePages(paymentsApi.list, { query: { hunterId } });
  const [editing, setEditing] = useState<{ id?: string }>();
  const mayCorrect = ({ method }: Payment) => mayPay && methods.some(({ value }) => value === method);

  const paymentRow = (payment: Payment) => (
    <ListRow
      key={payment.id}
      title={formatDay(payment.paidOn, language)}
      subtitle={[PAYMENT_METHOD_NAMES[payment.method][language], payment.recordedBy, payment.note]
        .filter(Boolean)
        .join(" · ")}
      trailing={formatYen(payment.yen)}
      onPress={mayCorrect(payment) ? () => setEditing({ id: payment.id }) : undefined}
    />
  );
  return (
    <LoadedScreen read={useRead(paymentsApi.balance, { params: { id: hunterId } })}>
      {(balance) => (
        <Screen title={name} footer={mayPay && <Button label={t.record} onPress={() => setEditing({})} />}>
          <Headline
            label={balance.dueYen < 0 ? t.ahead : isOwn ? t.owed : t.due}
            figure={formatYen(Math.abs(balance.dueYen))}
          />
          {balance.awaitingTransferYen > 0 && <Notice text={t.awaiting(formatYen(balance.awaitingTransferYen))} />}
          <Stack gap="none">
            <FactRow label={t.purchases} value={formatYen(balance.purchasesYen)} />
            {balance.roundingYen !== 0 && <FactRow label={t.rounding} value={formatYen(balance.roundingYen)} />}
            <FactRow label={t.paid} value={formatYen(balance.paidYen)} />
            {balance.unpaid.length > 0 && (
              <Disclosure title={t.unpaid(balance.unpaid.length)}>
                <Stack gap="none">
                  {balance.unpaid.map(({ captureId: id, receivedOn, dueYen }) => (
                    <ListRow
                      key={id}
                      title={formatDay(receivedOn, language)}
                      trailing={formatYen(dueYen)}
                      onPress={() => goTo("Capture", { id })}
                    />
                  ))}
                </Stack>
              </Disclosure>
            )}
            {maySeeAccount && (
              <ListRow icon={Landmark} title={t.bankAccount} onPress={() => goTo("BankAccount", { id: hunterId })} />
            )}
          </Stack>
          <Section title={t.payments}>
            <Loaded read={payments}>
              {(items) => (items.length === 0 ? <ListRow title={t.none} /> : items.map(paymentRow))}
            </Loaded>
            <ShowMore pages={payments} />
          </Section>
          {editing && (
            <PaymentForm
              hunterId={hunterId}
              balance={balance}
              payment={payments.data?.find(({ id }) => id === editing.id)}
              onClose={() => setEditing(undefined)}
            />
          )}
        </Screen>
      )}
    </LoadedScreen>
  );
}
