import type { Capture, Restriction } from "@game-meat/contract/capture-record";
import { REQUIRED } from "@game-meat/contract/core/shapes";
import { safetyApi } from "@game-meat/contract/safety";
import { RESTRICTION_NAMES, RESULT_NAMES, type Result } from "@game-meat/domain/safety";
import { ChoiceField, TextField } from "../../forms/fields";
import { FormDialog } from "../../forms/form-dialog";
import { useRecordForm } from "../../forms/use-record-form";
import { useLanguage, useText } from "../../i18n/language";
import { goTo } from "../../navigation/use-navigate";
import { choicesOf } from "../../ui/chips";
import { DeductionFields, deductionRows, noDeduction, takeDeduction } from "./deduction";
import { safetyText } from "./text";

export const CLOSING = { refusal: "closeRefusal", hold: "closeHold", condemnation: "closeCondemnation" } as const;

export function CloseForm({
  capture,
  restriction: { id, kind },
  onClose,
}: {
  capture: Capture;
  restriction: Restriction;
  onClose(): void;
}) {
  const t = useText(safetyText);
  const language = useLanguage();
  const initial = {
    result: "" as Result | "",
    outcome: "release" as "release" | "condemn",
    note: "",
    ...noDeduction(capture),
  };
  const condemns = ({ result, outcome }: typeof initial) => result === "positive" || outcome === "condemn";
  // A positive result is its own reason.
  const needsReason = (values: typeof initial) => condemns(values) && values.result !== "positive";
  const deducted = capture.purchase?.adjustments.some(({ label }) =>
    Object.values(RESTRICTION_NAMES.condemnation).includes(label),
  );

  const form = useRecordForm({
    route: safetyApi.close,
    draft: `closing ${id}`,
    initial,
    request: (values, take) => ({
      params: { id },
      body: {
        result: values.result || undefined,
        note: take("note", needsReason(values) && !values.note.trim() ? { problem: REQUIRED } : { value: values.note }),
        condemn: condemns(values),
        deductYen: condemns(values) ? takeDeduction(values, take) : undefined,
      },
    }),
    confirm: {
      title: t[CLOSING[kind]],
      summary: (values) => [
        { label: t.result, value: values.result && RESULT_NAMES[values.result][language] },
        { label: t.outcome, value: kind === "hold" ? (condemns(values) ? t.condemn : t.release) : "" },
        { label: needsReason(values) ? t.reason : t.note, value: values.note },
        ...(condemns(values) ? deductionRows(capture, values, language) : []),
      ],
      review: () => ({
        warnings: [kind === "condemnation" && deducted && t.deductionStays],
      }),
    },
    onSaved({ condition, status }) {
      onClose();
      // Its meat is in lots already, so the next question is where they went.
      if (condition === "condemned" && status === "processed") goTo("Recall", { id: capture.id });
    },
  });
  return (
    <FormDialog form={form} title={t[CLOSING[kind]]} onClose={onClose}>
      {kind === "hold" && (
        <ChoiceField form={form} name="result" label={t.result} choices={choicesOf(RESULT_NAMES, language)} optional />
      )}
      {kind === "hold" && form.values.result !== "positive" && (
        <ChoiceField
          form={form}
          name="outcome"
          label={t.outcome}
          choices={(["release", "condemn"] as const).map((value) => ({ value, label: t[value] }))}
        />
      )}
      {condemns(form.values) && capture.purchase && <DeductionFields form={form} />}
      <TextField
        form={form}
        name="note"
        {...(needsReason(form.values) ? { label: t.reason, hint: t.reasonShown } : { label: t.note, optional: true })}
      />
    </FormDialog>
  );
}
