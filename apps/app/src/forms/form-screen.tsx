import type { FieldValues } from "react-hook-form";
import { commonText } from "../i18n/common-text";
import { useText } from "../i18n/language";
import { Button, type ButtonProps } from "../ui/button";
import { Row } from "../ui/layout";
import { Notice } from "../ui/notice";
import { Screen, type ScreenProps } from "../ui/screen";
import { formText } from "./text";
import type { RecordForm } from "./use-record-form";

interface OfForm<Values extends FieldValues> {
  form: RecordForm<Values>;
  saveLabel?: string;
  /** A second way to save, beside the main one. */
  alternative?: ButtonProps | false;
}

export function DraftNotice<Values extends FieldValues>({ form }: OfForm<Values>) {
  const t = useText(formText);
  return form.discardDraft ? (
    <Notice text={t.draftRestored} action={{ label: t.discardDraft, onPress: form.discardDraft }} />
  ) : null;
}

/** The save button, under whatever refusal belongs to no field. */
export function SaveButton<Values extends FieldValues>({ form, saveLabel, alternative }: OfForm<Values>) {
  const t = useText(commonText);
  return (
    <>
      {form.problem ? <Notice tone="danger" text={form.problem} /> : null}
      <Row wrap gap="sm" style={{ alignItems: "stretch" }}>
        {alternative && <Button kind="outlined" needsNetwork {...alternative} />}
        <Button grow label={saveLabel ?? t.save} onPress={() => void form.submit()} busy={form.saving} needsNetwork />
      </Row>
    </>
  );
}

/** A screen that is one form. Its `footer` goes above the save button, as a running total does. */
export function FormScreen<Values extends FieldValues>({
  form,
  saveLabel,
  alternative,
  footer,
  children,
  ...screen
}: OfForm<Values> & ScreenProps) {
  return (
    <Screen
      {...screen}
      footer={
        <>
          {footer}
          <SaveButton form={form} saveLabel={saveLabel} alternative={alternative} />
        </>
      }
    >
      <DraftNotice form={form} />
      {children}
    </Screen>
  );
}
