import { authApi } from "@game-meat/contract/auth";
import useSWRImmutable from "swr/immutable";
import { call } from "../../api/client";
import { SaveButton } from "../../forms/form-screen";
import { useRecordForm } from "../../forms/use-record-form";
import { defineText, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { goHome } from "../../navigation/use-navigate";
import { appLinkTo } from "../../platform/app-link";
import { refreshToken } from "../../platform/refresh-token";
import { Button } from "../../ui/button";
import { Stack } from "../../ui/layout";
import { FactRow } from "../../ui/rows";
import { Loaded } from "../../ui/states";
import { FrontDoor } from "./front-door";
import { NewPasswordField } from "./new-password-field";
import { ServerGate } from "./server-gate";
import { authText } from "./text";

const text = defineText({
  en: {
    title: "Choose your password",
    start: "Start",
    openApp: "I have the app: open it there",
    signIn: "Go to sign-in",
    keep: "You will need this to sign in on another device.",
  },
  ja: {
    title: "パスワードを決めてください",
    start: "はじめる",
    openApp: "アプリをお持ちの方はアプリで開く",
    signIn: "ログイン画面へ",
    keep: "ほかの端末でログインするときに使います。",
  },
});

function InviteForm({ code }: { code: string }) {
  const t = { ...useText(authText), ...useText(text) };
  const { data, error, mutate } = useSWRImmutable(
    `invite ${code}`,
    () => call(authApi.readInvite, { body: { code } }),
    { refreshInterval: 0 },
  );
  const openApp = appLinkTo(`invite/${code}`);
  const form = useRecordForm({
    route: authApi.acceptInvite,
    draft: null,
    initial: { password: "" },
    request: ({ password }) => ({ body: { code, password, ...refreshToken.delivery } }),
    confirm: null,
    savedMessage: null,
    onSaved: goHome,
  });
  return (
    <FrontDoor title={t.title}>
      <Loaded read={{ data, error, retry: mutate }}>
        {({ orgName, displayName, loginId }) => (
          <>
            <Stack gap="none">
              <FactRow label={t.processor} value={orgName} />
              <FactRow label={t.name} value={displayName} />
              <FactRow label={t.loginId} value={loginId} note={t.keep} />
            </Stack>
            <NewPasswordField form={form} />
            <SaveButton form={form} saveLabel={t.start} />
            {openApp && <Button kind="quiet" label={t.openApp} onPress={openApp} />}
          </>
        )}
      </Loaded>
      {error && <Button kind="outlined" label={t.signIn} onPress={goHome} />}
    </FrontDoor>
  );
}

export default function InviteScreen({ code, server }: Params<"Invite">) {
  return <ServerGate offered={server}>{() => <InviteForm code={code} />}</ServerGate>;
}
