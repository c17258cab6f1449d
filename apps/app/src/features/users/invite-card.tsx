import type { Invite, User } from "@game-meat/contract/users";
import { formatInstant } from "@game-meat/domain/calendar";
import { formatCode } from "@game-meat/domain/codes";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share-2";
import { useUser } from "../../api/session";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { canShareText, shareText } from "../../platform/share";
import { Button } from "../../ui/button";
import { Row, Stack } from "../../ui/layout";
import { QrCode } from "../../ui/qr-code";
import { FactRow } from "../../ui/rows";
import { Text } from "../../ui/text";
import { toastSuccess } from "../../ui/toast";
import { personText } from "./text";

const text = defineText({
  en: {
    how: (name: string) => `Have ${name} scan this with their phone's camera, or send them the link. It works once.`,
    qr: "QR code of the invite",
    code: "Invite code",
    link: "Link",
    expires: "Valid until",
    share: "Share",
    copy: "Copy link",
    copied: "Copied",
    message: (processor: string) =>
      `${processor} invites you to Game Meat Trading. Open the link and choose a password.`,
  },
  ja: {
    how: (name) => `${name}さんのスマートフォンのカメラで読み取るか、リンクを送ってください。1回だけ使えます。`,
    qr: "招待のQRコード",
    code: "招待コード",
    link: "リンク",
    expires: "有効期限",
    share: "共有する",
    copy: "リンクをコピー",
    copied: "コピーしました",
    message: (processor) => `${processor}から「ジビエ取引帳」への招待です。リンクを開いてパスワードを決めてください。`,
  },
});

export function InviteCard({ person, invite: { code, url, expiresAt } }: { person: User; invite: Invite }) {
  const t = { ...useText(personText), ...useText(text) };
  const message = `${t.message(useUser().orgName)}\n${url}\n${t.code}: ${formatCode(code)}`;
  return (
    <Stack gap="lg">
      <Text>{t.how(person.displayName)}</Text>
      <Row style={{ justifyContent: "center" }}>
        <QrCode value={url} label={t.qr} size={220} />
      </Row>
      <Stack gap="none">
        <FactRow label={t.code} value={formatCode(code)} />
        <FactRow label={t.loginId} value={person.loginId} />
        <FactRow label={t.link} value={url} />
        <FactRow label={t.expires} value={formatInstant(expiresAt, useLanguage())} />
      </Stack>
      <Row wrap>
        {canShareText && (
          <Button grow kind="outlined" icon={Share} label={t.share} onPress={() => shareText(message)} />
        )}
        <Button
          grow
          kind="outlined"
          icon={Copy}
          label={t.copy}
          onPress={() => setStringAsync(url).then(() => toastSuccess(t.copied))}
        />
      </Row>
    </Stack>
  );
}
