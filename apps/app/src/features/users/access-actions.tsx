import { type Invite, type User, usersApi } from "@game-meat/contract/users";
import { useState } from "react";
import { perform } from "../../forms/perform";
import { commonText } from "../../i18n/common-text";
import { defineText, useText } from "../../i18n/language";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { Row } from "../../ui/layout";
import { InviteCard } from "./invite-card";

const text = defineText({
  en: {
    reset: "Reset password",
    resetEffect: "Their password stops working and they are signed out everywhere. You get a new invite to hand them.",
    reinvite: "New invite",
    reinviteEffect: "Any earlier invite stops working.",
    disable: "Disable",
    disableEffect: "They are signed out at once. Their records stay, and they can still be paid.",
    enable: "Enable",
  },
  ja: {
    reset: "パスワードを再設定",
    resetEffect: "現在のパスワードは無効になり、すべての端末でログアウトされます。新しい招待を渡してください。",
    reinvite: "招待を再発行",
    reinviteEffect: "以前の招待は使えなくなります。",
    disable: "利用を停止",
    disableEffect: "すぐにログアウトされます。記録は残り、支払いや書類の発行は続けられます。",
    enable: "利用を再開",
  },
});

export function AccessActions({ person }: { person: User }) {
  const t = { ...useText(commonText), ...useText(text) };
  const [invite, setInvite] = useState<Invite>();
  const { id, displayName, active, hasPassword } = person;
  const [resetLabel, resetEffect] = hasPassword ? [t.reset, t.resetEffect] : [t.reinvite, t.reinviteEffect];
  const switchLabel = active ? t.disable : t.enable;
  const close = () => setInvite(undefined);

  const reset = () =>
    perform(
      usersApi.reset,
      { params: { id } },
      { confirm: { title: displayName, message: resetEffect, confirmLabel: resetLabel }, onDone: setInvite },
    );
  const confirmSwitch = {
    title: displayName,
    message: active ? t.disableEffect : undefined,
    confirmLabel: switchLabel,
    destructive: active,
  };
  const switchAccess = () =>
    perform(
      usersApi.update,
      { params: { id }, body: { active: !active } },
      { confirm: confirmSwitch, doneMessage: t.saved },
    );
  return (
    <Row wrap>
      {active && <Button grow kind="outlined" label={resetLabel} needsNetwork onPress={reset} />}
      <Button grow kind="outlined" destructive={active} label={switchLabel} needsNetwork onPress={switchAccess} />
      {invite && (
        <Dialog title={resetLabel} onClose={close} actions={<Button grow label={t.done} onPress={close} />}>
          <InviteCard person={person} invite={invite} />
        </Dialog>
      )}
    </Row>
  );
}
