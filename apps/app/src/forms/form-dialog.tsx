import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { commonText } from "../i18n/common-text";
import { useText } from "../i18n/language";
import { useAsking } from "../ui/ask";
import { Dialog } from "../ui/dialog";
import { Stack } from "../ui/layout";
import { Notice } from "../ui/notice";
import { DraftNotice, SaveButton } from "./form-screen";
import type { RecordForm } from "./use-record-form";

interface FormDialogProps<Values extends FieldValues> {
  form: RecordForm<Values>;
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A form of a few fields, over the screen that it belongs to. Closing it keeps the draft. */
export function FormDialog<Values extends FieldValues>({ form, title, onClose, children }: FormDialogProps<Values>) {
  const t = useText(commonText);
  const actions = (
    <Stack grow gap="sm">
      {form.failure ? <Notice tone="danger" text={form.failure} /> : null}
      <SaveButton form={form} alternative={{ label: t.close, needsNetwork: false, onPress: onClose }} />
    </Stack>
  );
  // iOS presents one dialog at a time, so this one steps aside for its confirmation.
  return (
    <Dialog title={title} visible={!useAsking()} onClose={onClose} actions={actions}>
      <DraftNotice form={form} />
      {children}
    </Dialog>
  );
}
