import type { Habits } from "@game-meat/contract/captures";
import { AGE_CLASS_NAMES, METHOD_NAMES, SEX_NAMES, SPECIES_NAMES } from "@game-meat/domain/animals";
import { useUser } from "../../api/session";
import { ChoiceField, DateField, TextField, WeightField } from "../../forms/fields";
import type { RecordForm } from "../../forms/use-record-form";
import { useLanguage, useText } from "../../i18n/language";
import { choicesOf } from "../../ui/chips";
import { PhotosField } from "../photos/photos-field";
import type { CaptureValues } from "./capture-values";
import { PlaceFields } from "./place-fields";
import { captureText } from "./text";

interface CaptureFieldsProps {
  form: RecordForm<CaptureValues>;
  places?: Habits["places"];
  captureId?: string;
}

export function CaptureFields({ form, places = [], captureId }: CaptureFieldsProps) {
  const t = useText(captureText);
  const language = useLanguage();
  const { role } = useUser();
  return (
    <>
      <ChoiceField form={form} name="species" label={t.species} choices={choicesOf(SPECIES_NAMES, language)} />
      {form.values.species === "other" && <TextField form={form} name="speciesOther" label={t.speciesOther} />}
      <PlaceFields form={form} places={places} gps={role === "hunter"} />
      <ChoiceField form={form} name="method" label={t.method} choices={choicesOf(METHOD_NAMES, language)} />
      <ChoiceField form={form} name="sex" label={t.sex} choices={choicesOf(SEX_NAMES, language)} />
      <ChoiceField form={form} name="ageClass" label={t.ageClass} choices={choicesOf(AGE_CLASS_NAMES, language)} />
      <DateField form={form} name="capturedAt" label={t.capturedAt} withTime />
      <WeightField form={form} name="estimatedGrams" label={t.estimatedGrams} optional />
      <PhotosField form={form} captureId={captureId} />
      <TextField form={form} name="notes" label={t.notes} multiline optional />
    </>
  );
}
