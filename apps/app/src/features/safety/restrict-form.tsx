import type { Capture } from "@game-meat/contract/capture-record";
import { safetyApi } from "@game-meat/contract/safety";
import { unfitFindings } from "@game-meat/domain/hygiene";
import { type RestrictionKind, TEST_NAMES, type Test } from "@game-meat/domain/safety";
import { parseWeight, weightOrNothing } from "@game-meat/domain/units";
import { ChoiceField, TextField, WeightField } from "../../forms/fields";
import { FormDialog } from "../../forms/form-dialog";
import { useRecordForm } from "../../forms/use-record-form";
import { useLanguage, useText } from "../../i18n/language";
import { choicesOf } from "../../ui/chips";
import { animalName } from "../captures/animal-heading";
import { DeductionFields, deductionRows, noDeduction, takeDeduction } from "./deduction";
import { safetyText } from "./text";

const ROUTES = { refusal: safetyApi.refuse, hold: safetyApi.hold, condemnation: safetyApi.condemn };

interface RestrictFormProps {
  capture: Capture;
  kind: RestrictionKind;
  onClose(): void;
  onSaved?(): void;
}

export function RestrictForm({ capture, kind, onClose, onSaved }: RestrictFormProps) {
  const t = useText(safetyText);
  const language = useLanguage();
  const form = useRecordForm({
    route: ROUTES[kind],
    draft: `${kind} ${capture.id}`,
    initial: {
      reason: unfitFindings(capture.hygiene, language).join(" / ") || (kind === "hold" ? t.awaitingResult : ""),
      test: "other" as Test,
      grams: "",
      ...noDeduction(capture),
    },
    request: (values, take) => ({
      params: { id: capture.id },
      body: {
        reason: values.reason,
        test: values.test,
        grams: values.grams.trim() ? take("grams", parseWeight(values.grams)) : undefined,
        deductYen: takeDeduction(values, take),
      },
    }),
    confirm: {
      title: t[kind],
      summary: (values) => [
        { label: t.animal, value: animalName(capture, language) },
        { label: t.reason, value: values.reason },
        { label: t.test, value: kind === "hold" ? TEST_NAMES[values.test][language] : "" },
        ...(kind === "condemnation"
          ? [
              { label: t.grams, value: weightOrNothing(values.grams) || t.whole },
              ...deductionRows(capture, values, language),
            ]
          : []),
      ],
    },
    onSaved() {
      onClose();
      onSaved?.();
    },
  });
  return (
    <FormDialog form={form} title={t[kind]} onClose={onClose}>
      {kind === "hold" && (
        <ChoiceField form={form} name="test" label={t.test} choices={choicesOf(TEST_NAMES, language)} />
      )}
      <TextField form={form} name="reason" label={t.reason} hint={t.reasonShown} />
      {kind === "condemnation" && <WeightField form={form} name="grams" label={t.grams} hint={t.gramsHint} optional />}
      {kind === "condemnation" && capture.purchase && <DeductionFields form={form} />}
    </FormDialog>
  );
}
