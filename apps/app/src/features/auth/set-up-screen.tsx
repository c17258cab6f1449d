import { authApi } from "@game-meat/contract/auth";
import { TextField } from "../../forms/fields";
import { SaveButton } from "../../forms/form-screen";
import { useRecordForm } from "../../forms/use-record-form";
import { defineText, useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { goHome } from "../../navigation/use-navigate";
import { refreshToken } from "../../platform/refresh-token";
import { FrontDoor } from "./front-door";
import { NewPasswordField } from "./new-password-field";
import { authText } from "./text";

const text = defineText({
  en: {
    title: "Set up your processor",
    orgName: "Processor's name",
    yourName: "Your name",
    loginHint: "You will be its administrator, and sign in with this.",
    start: "Set up",
  },
  ja: {
    title: "処理施設の初期設定",
    orgName: "施設名",
    yourName: "あなたの氏名",
    loginHint: "あなたが管理者になり、このIDでログインします。",
    start: "設定する",
  },
});

export default function SetUpScreen({ code }: Params<"SetUp">) {
  const t = { ...useText(authText), ...useText(text) };
  const language = useLanguage();
  const form = useRecordForm({
    route: authApi.setUp,
    draft: null,
    initial: { name: "", displayName: "", loginId: "", password: "" },
    request: (values) => ({ body: { ...values, code, language, ...refreshToken.delivery } }),
    confirm: {
      title: t.title,
      summary: ({ name, displayName, loginId }) => [
        { label: t.orgName, value: name },
        { label: t.yourName, value: displayName },
        { label: t.loginId, value: loginId },
      ],
    },
    onSaved: goHome,
  });
  return (
    <FrontDoor title={t.title}>
      <TextField form={form} name="name" label={t.orgName} />
      <TextField form={form} name="displayName" label={t.yourName} />
      <TextField
        form={form}
        name="loginId"
        label={t.loginId}
        hint={t.loginHint}
        autoComplete="username"
        inputMode="email"
      />
      <NewPasswordField form={form} />
      <SaveButton form={form} saveLabel={t.start} />
    </FrontDoor>
  );
}
