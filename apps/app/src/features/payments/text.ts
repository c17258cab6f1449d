import { PAYMENT_METHOD_NAMES } from "@game-meat/domain/payments";
import { useUser } from "../../api/session";
import { defineText, useLanguage } from "../../i18n/language";
import { choicesOf } from "../../ui/chips";

export const paymentText = defineText({
  en: {
    due: "Due",
    ahead: "Paid ahead",
    settled: "Settled",
    yen: "Amount",
    method: "Method",
    paidOn: "Paid on",
    note: "Note",
    record: "Record a payment",
    bankAccount: "Bank account",
  },
  ja: {
    due: "未払額",
    ahead: "過払い（繰越）",
    settled: "精算済み",
    yen: "金額",
    method: "支払方法",
    paidOn: "支払日",
    note: "メモ",
    record: "支払いを記録",
    bankAccount: "振込口座",
  },
});

/** Staff hand over cash; transfers are the administrator's. */
export function usePaymentMethods() {
  const { role } = useUser();
  return choicesOf(PAYMENT_METHOD_NAMES, useLanguage()).filter(({ value }) => value === "cash" || role === "admin");
}
