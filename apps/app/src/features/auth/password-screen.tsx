import { authApi } from "@game-meat/contract/auth";
import { TextField } from "../../forms/fields";
import { FormScreen } from "../../forms/form-screen";
import { useRecordForm } from "../../forms/use-record-form";
import { defineText, useText } from "../../i18n/language";
import { useNavigate } from "../../navigation/use-navigate";
import { NewPasswordField } from "./new-password-field";

const text = defineText({
  en: {
    current: "Current password",
    confirm: "Change your password?",
    others: "Your other devices will be signed out.",
  },
  ja: {
    current: "現在のパスワード",
    confirm: "パスワードを変更しますか？",
    others: "ほかの端末はログアウトされます。",
  },
});

export default function PasswordScreen() {
  const t = useText(text);
  const { back } = useNavigate();
  const form = useRecordForm({
    route: authApi.changePassword,
    draft: null,
    initial: { currentPassword: "", password: "" },
    request: (body) => ({ body }),
    confirm: { title: t.confirm, summary: () => [], review: () => ({ warnings: [t.others] }) },
    onSaved: back,
  });
  return (
    <FormScreen form={form}>
      <TextField form={form} name="currentPassword" label={t.current} autoComplete="current-password" secureTextEntry />
      <NewPasswordField form={form} />
    </FormScreen>
  );
}
