import type { Capture } from "@game-meat/contract/capture-record";
import { formatYen, groupDigits, parseYen } from "@game-meat/domain/units";
import type { Language } from "@game-meat/domain/wording";
import type { Path } from "react-hook-form";
import type { Take } from "../../forms/check-request";
import { ChoiceField, YenField } from "../../forms/fields";
import type { RecordForm } from "../../forms/use-record-form";
import { useText } from "../../i18n/language";
import { safetyText } from "./text";

/** Whether condemned meat is still paid for. */
export interface Deduction {
  payment: "paid" | "unpaid";
  deductYen: string;
}

export const noDeduction = ({ purchase }: Capture): Deduction => ({
  payment: "paid",
  deductYen: groupDigits(purchase?.subtotalYen ?? 0),
});

export const takeDeduction = ({ payment, deductYen }: Deduction, take: Take) =>
  payment === "unpaid" ? take("deductYen", parseYen(deductYen)) : undefined;

export function deductionRows({ purchase }: Capture, { payment, deductYen }: Deduction, language: Language) {
  const t = safetyText[language];
  const yen = parseYen(deductYen);
  if (!purchase) return [];
  return [
    payment === "paid" || yen.problem
      ? { label: t.payment, value: t.paid }
      : { label: t.deductYen, value: formatYen(yen.value) },
  ];
}

export function DeductionFields<Values extends Deduction>({ form }: { form: RecordForm<Values> }) {
  const t = useText(safetyText);
  return (
    <>
      <ChoiceField
        form={form}
        name={"payment" as Path<Values>}
        label={t.payment}
        choices={(["paid", "unpaid"] as const).map((value) => ({ value, label: t[value] }))}
      />
      {form.values.payment === "unpaid" && (
        <YenField form={form} name={"deductYen" as Path<Values>} label={t.deductYen} />
      )}
    </>
  );
}
