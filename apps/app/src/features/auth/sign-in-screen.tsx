import { authApi } from "@game-meat/contract/auth";
import type { ReactNode } from "react";
import { useSession } from "../../api/session";
import { TextField } from "../../forms/fields";
import { SaveButton } from "../../forms/form-screen";
import { useRecordForm } from "../../forms/use-record-form";
import { defineText, useText } from "../../i18n/language";
import { goTo } from "../../navigation/use-navigate";
import { refreshToken } from "../../platform/refresh-token";
import { Button } from "../../ui/button";
import { Chips } from "../../ui/chips";
import { Stack } from "../../ui/layout";
import { Notice } from "../../ui/notice";
import { DemoSignIn } from "./demo-sign-in";
import { deviceUsers } from "./device-users";
import { FrontDoor } from "./front-door";
import { ServerGate } from "./server-gate";
import { authText } from "./text";

const text = defineText({
  en: {
    login: "Login ID or e-mail",
    signIn: "Sign in",
    apply: "Apply as a new processor",
    invited: "I have an invite code",
    guide: "Guide",
  },
  ja: {
    login: "ログインIDまたはメールアドレス",
    signIn: "ログイン",
    apply: "処理施設の方：利用を申し込む",
    invited: "招待コードをお持ちの方",
    guide: "使い方",
  },
});

function SignInForm({ changeServer }: { changeServer: ReactNode }) {
  const t = { ...useText(authText), ...useText(text) };
  const { endedBecause } = useSession();
  const form = useRecordForm({
    route: authApi.signIn,
    draft: null,
    initial: { login: "", password: "" },
    request: (values) => ({ body: { ...values, ...refreshToken.delivery } }),
    confirm: null,
    savedMessage: null,
  });
  const colleagues = deviceUsers.use();
  function pick(loginId: string) {
    form.setValue("login", loginId);
    form.fields.get("password")?.();
  }
  return (
    <FrontDoor title={t.signIn}>
      {endedBecause && !form.problem ? <Notice tone="warning" text={endedBecause} /> : null}
      <DemoSignIn />
      {colleagues.length > 0 && (
        <Chips
          label={t.name}
          choices={colleagues.map(({ loginId, displayName }) => ({ value: loginId, label: displayName }))}
          value={form.values.login}
          onChange={pick}
        />
      )}
      <TextField form={form} name="login" label={t.login} autoComplete="username" inputMode="email" />
      <TextField form={form} name="password" label={t.password} autoComplete="current-password" secureTextEntry />
      <SaveButton form={form} saveLabel={t.signIn} />
      <Stack gap="none">
        <Button kind="quiet" label={t.invited} onPress={() => goTo("InviteCode")} />
        <Button kind="quiet" label={t.guide} onPress={() => goTo("Guide")} />
        <Button kind="quiet" label={t.apply} onPress={() => goTo("Apply")} />
        {changeServer}
      </Stack>
    </FrontDoor>
  );
}

/** Also stands in for any screen opened while signed out, which then shows at its own URL. */
export default function SignInScreen() {
  return <ServerGate>{(changeServer) => <SignInForm changeServer={changeServer} />}</ServerGate>;
}
