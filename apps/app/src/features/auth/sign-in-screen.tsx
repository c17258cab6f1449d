import { authApi } from "@game-meat/contract/auth";
import { startSession, useSession } from "../../api/session";
import { TextField } from "../../forms/fields";
import { SaveButton } from "../../forms/form-screen";
import { useRecordForm } from "../../forms/use-record-form";
import { commonText } from "../../i18n/common-text";
import { defineText, useText } from "../../i18n/language";
import { LanguageChips } from "../../i18n/language-chips";
import { refreshToken } from "../../platform/refresh-token";
import { Notice } from "../../ui/notice";
import { Screen } from "../../ui/screen";

const text = defineText({
  en: { login: "Login ID or e-mail", password: "Password", signIn: "Sign in" },
  ja: { login: "ログインIDまたはメールアドレス", password: "パスワード", signIn: "ログイン" },
});

/** Also stands in for any screen opened while signed out, which then shows at its own URL. */
export default function SignInScreen() {
  const t = useText(text);
  const { endedBecause } = useSession();
  const form = useRecordForm({
    route: authApi.signIn,
    draft: null,
    initial: { login: "", password: "" },
    request: (values) => ({ body: { ...values, ...refreshToken.delivery } }),
    confirm: null,
    savedMessage: null,
    onSaved: startSession,
  });
  return (
    <Screen title={useText(commonText).appName}>
      {endedBecause ? <Notice tone="warning" text={endedBecause} /> : null}
      <TextField form={form} name="login" label={t.login} autoComplete="username" inputMode="email" />
      <TextField form={form} name="password" label={t.password} autoComplete="current-password" secureTextEntry />
      <SaveButton form={form} saveLabel={t.signIn} />
      <LanguageChips />
    </Screen>
  );
}
