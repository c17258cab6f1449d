import type { Capture } from "@game-meat/contract/capture-record";
import { formatInstant } from "@game-meat/domain/calendar";
import { INSPECTION_NAMES, type Inspection } from "@game-meat/domain/safety";
import { parseTemperature, parseWeight, weightOrNothing } from "@game-meat/domain/units";
import type { Language } from "@game-meat/domain/wording";
import type { Take } from "../../forms/check-request";
import { ChoiceField, DateField, TextField, WeightField } from "../../forms/fields";
import { FormScreen } from "../../forms/form-screen";
import type { RecordForm } from "../../forms/use-record-form";
import { useWeightKeys } from "../../forms/weight-keys";
import { useLanguage, useText } from "../../i18n/language";
import type { ButtonProps } from "../../ui/button";
import { choicesOf } from "../../ui/chips";
import { Notice } from "../../ui/notice";
import { AnimalHeading } from "../captures/animal-heading";
import { CaptureFacts } from "../captures/capture-facts";
import { captureText } from "../captures/text";
import { HandOverCheck, unfitWarning } from "../safety/hand-over-check";
import { Restrictions } from "../safety/restrictions";
import { RefuseButton } from "../safety/safety-actions";
import { DuplicateNotice } from "./duplicate-notice";

export interface Values {
  revision?: number;
  receivedAt: string;
  carcassGrams: string;
  tempNote: string;
  temperatureTenths: string;
  inspection: Inspection | "";
}

export const bodyOf = (values: Values, take: Take) => ({
  ...values,
  carcassGrams: take("carcassGrams", parseWeight(values.carcassGrams)),
  temperatureTenths: values.temperatureTenths.trim()
    ? take("temperatureTenths", parseTemperature(values.temperatureTenths))
    : null,
  inspection: values.inspection || null,
});

export function rowsOf(
  { receivedAt, carcassGrams, tempNote, temperatureTenths, inspection }: Values,
  language: Language,
) {
  const t = captureText[language];
  return [
    { label: t.carcassGrams, value: weightOrNothing(carcassGrams) },
    { label: t.receivedAt, value: receivedAt && formatInstant(receivedAt, language) },
    { label: t.inspection, value: inspection && INSPECTION_NAMES[inspection][language] },
    { label: t.temperature, value: temperatureTenths && `${temperatureTenths} °C` },
    { label: t.tempNote, value: tempNote },
  ];
}

export function ReceptionFields({
  capture,
  form,
  ...saving
}: {
  capture: Capture;
  form: RecordForm<Values>;
  saveLabel?: string;
  alternative?: ButtonProps;
}) {
  const t = useText(captureText);
  const language = useLanguage();
  const { toggle, keys, fieldProps } = useWeightKeys(form, ["carcassGrams"]);
  return (
    <FormScreen form={form} actions={toggle} footer={keys} {...saving}>
      <AnimalHeading capture={capture} />
      <Restrictions capture={capture} />
      <DuplicateNotice id={capture.id} />
      {unfitWarning(capture, language) ? <Notice tone="danger" text={unfitWarning(capture, language)} /> : null}
      <WeightField
        form={form}
        name="carcassGrams"
        label={t.carcassGrams}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...fieldProps("carcassGrams")}
      />
      <ChoiceField
        form={form}
        name="inspection"
        label={t.inspection}
        optional
        choices={choicesOf(INSPECTION_NAMES, language)}
      />
      <TextField
        form={form}
        name="temperatureTenths"
        label={t.temperature}
        inputMode="decimal"
        unit="°C"
        figure
        optional
      />
      <TextField form={form} name="tempNote" label={t.tempNote} optional />
      <DateField form={form} name="receivedAt" label={t.receivedAt} withTime />
      <HandOverCheck hygiene={capture.hygiene} until={form.values.receivedAt} />
      <CaptureFacts capture={capture} withMap={false} />
      {!capture.reception && <RefuseButton capture={capture} />}
    </FormScreen>
  );
}
