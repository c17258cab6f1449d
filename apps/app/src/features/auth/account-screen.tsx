import { ROLE_NAMES } from "@game-meat/domain/roles";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import { useOnline } from "../../api/online";
import { signOut, useUser } from "../../api/session";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { LanguageChips } from "../../i18n/language-chips";
import { goHome, goTo } from "../../navigation/use-navigate";
import { ask } from "../../ui/ask";
import { Button } from "../../ui/button";
import { Labelled } from "../../ui/labelled";
import { Stack } from "../../ui/layout";
import { FactRow, ListRow } from "../../ui/rows";
import { Screen } from "../../ui/screen";
import { forgetDeviceUser } from "./device-users";
import { authText } from "./text";

const text = defineText({
  en: {
    role: "Role",
    changePassword: "Change password",
    language: "Language",
    signOut: "Sign out",
    question: "Sign out?",
    cleared: "Records are removed from this device. Your drafts stay, for you alone.",
    offline: "You cannot sign in again until there is signal.",
  },
  ja: {
    role: "権限",
    changePassword: "パスワードの変更",
    language: "表示言語",
    signOut: "ログアウト",
    question: "ログアウトしますか？",
    cleared: "この端末から記録を消去します。下書きは、あなただけが開ける状態で残ります。",
    offline: "電波が戻るまで、再びログインできません。",
  },
});

export default function AccountScreen() {
  const t = { ...useText(authText), ...useText(text) };
  const language = useLanguage();
  const online = useOnline();
  const { displayName, loginId, orgName, role } = useUser();

  async function leave() {
    if (
      !(await ask({ title: t.question, message: t.cleared, warnings: [!online && t.offline], confirmLabel: t.signOut }))
    )
      return;
    forgetDeviceUser(loginId);
    goHome();
    await signOut();
  }

  return (
    <Screen>
      <Stack gap="none">
        <FactRow label={t.name} value={displayName} />
        <FactRow label={t.loginId} value={loginId} />
        <FactRow label={t.processor} value={orgName} />
        <FactRow label={t.role} value={ROLE_NAMES[role][language]} />
        <ListRow icon={KeyRound} title={t.changePassword} onPress={() => goTo("Password")} />
      </Stack>
      <Labelled label={t.language}>
        <LanguageChips />
      </Labelled>
      <Button kind="outlined" icon={LogOut} label={t.signOut} onPress={leave} />
    </Screen>
  );
}
