import type { Habits } from "@game-meat/contract/captures";
import { organizationApi } from "@game-meat/contract/organization";
import { AGE_CLASS_NAMES, METHOD_NAMES, PURPOSE_NAMES, SEX_NAMES, SPECIES_NAMES } from "@game-meat/domain/animals";
import { useRead } from "../../api/reads";
import { useUser } from "../../api/session";
import { ChoiceField, DateField, TextField, WeightField } from "../../forms/fields";
import type { RecordForm } from "../../forms/use-record-form";
import { useLanguage, useText } from "../../i18n/language";
import { choicesOf } from "../../ui/chips";
import { Disclosure } from "../../ui/disclosure";
import { PhotosField } from "../photos/photos-field";
import { HygieneFields } from "../safety/hygiene-fields";
import type { CaptureValues } from "./capture-values";
import { PlaceFields } from "./place-fields";
import { captureText } from "./text";

interface CaptureFieldsProps {
  form: RecordForm<CaptureValues>;
  habits?: Habits;
  captureId?: string;
}

export function CaptureFields({ form, habits, captureId }: CaptureFieldsProps) {
  const t = useText(captureText);
  const language = useLanguage();
  const { role } = useUser();
  const towns = useRead(organizationApi.get, {}).data?.municipalities ?? [];
  return (
    <>
      <ChoiceField form={form} name="species" label={t.species} choices={choicesOf(SPECIES_NAMES, language)} />
      {form.values.species === "other" && <TextField form={form} name="speciesOther" label={t.speciesOther} />}
      <PlaceFields form={form} places={habits?.places ?? []} gps={role === "hunter"} />
      {towns.length > 0 && (
        <ChoiceField
          form={form}
          name="municipality"
          label={t.municipality}
          optional
          choices={towns.map((town) => ({ value: town, label: town }))}
        />
      )}
      <ChoiceField form={form} name="method" label={t.method} choices={choicesOf(METHOD_NAMES, language)} />
      <ChoiceField form={form} name="sex" label={t.sex} choices={choicesOf(SEX_NAMES, language)} />
      <ChoiceField form={form} name="ageClass" label={t.ageClass} choices={choicesOf(AGE_CLASS_NAMES, language)} />
      <DateField form={form} name="capturedAt" label={t.capturedAt} withTime />
      <WeightField form={form} name="estimatedGrams" label={t.estimatedGrams} optional />
      <PhotosField form={form} captureId={captureId} />
      <TextField form={form} name="notes" label={t.notes} multiline optional />
      <Disclosure title={t.moreDetail}>
        <ChoiceField
          form={form}
          name="purpose"
          label={t.purpose}
          optional
          choices={choicesOf(PURPOSE_NAMES, language)}
        />
        <TextField form={form} name="meshOverride" label={t.meshCode} hint={t.meshHint} optional />
        <HygieneFields form={form} last={habits?.hygiene} />
      </Disclosure>
    </>
  );
}
