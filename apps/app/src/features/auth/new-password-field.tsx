import { useState } from "react";
import type { FieldValues, Path } from "react-hook-form";
import { TextField } from "../../forms/fields";
import type { RecordForm } from "../../forms/use-record-form";
import { useText } from "../../i18n/language";
import { Checkbox } from "../../ui/checkbox";
import { Stack } from "../../ui/layout";
import { authText } from "./text";

export function NewPasswordField<Values extends FieldValues & { password: string }>({
  form,
}: {
  form: RecordForm<Values>;
}) {
  const t = useText(authText);
  const [shown, setShown] = useState(false);
  return (
    <Stack gap="none">
      <TextField
        form={form}
        name={"password" as Path<Values>}
        label={t.newPassword}
        hint={t.passwordHint}
        autoComplete="new-password"
        secureTextEntry={!shown}
      />
      <Checkbox label={t.showPassword} checked={shown} onChange={setShown} />
    </Stack>
  );
}
