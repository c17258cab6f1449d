import type { ReplyOf } from "@game-meat/contract/core/route";
import { importsApi } from "@game-meat/contract/imports";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState } from "react";
import { perform } from "../../forms/perform";
import { counted } from "../../i18n/counted";
import { defineText, useText } from "../../i18n/language";
import { useNavigate } from "../../navigation/use-navigate";
import { Badge } from "../../ui/badge";
import { Button } from "../../ui/button";
import { Section } from "../../ui/layout";
import { Notice } from "../../ui/notice";
import { ListRow } from "../../ui/rows";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { FileButtons, ImportProblems } from "./file-buttons";

const text = defineText({
  en: {
    lead: "Use your own list. It needs a heading row with Name; reading, login ID, phone, e-mail, address and registration number are optional. Nothing is saved until you confirm.",
    preview: "Preview",
    exists: "Already added",
    add: (count: number) => `Add ${counted(count, "hunter")}`,
    added: "Added. You can print their invites now.",
    nobodyNew: "Everybody in this file has been added already.",
    more: (count: number) => `and ${count} more`,
  },
  ja: {
    lead: "お手元の名簿をそのまま使えます。見出しの行に「氏名」が必要です。ふりがな、ログインID、電話番号、メールアドレス、住所、登録番号は任意です。確定するまで保存されません。",
    preview: "プレビュー",
    exists: "登録済み",
    add: (count) => `${count}人を追加する`,
    added: "追加しました。招待状を印刷できます。",
    nobodyNew: "この名簿の方は、全員登録済みです。",
    more: (count) => `ほか${count}人`,
  },
});

const MOST_SHOWN = 200;

export default function ImportHuntersScreen() {
  const t = useText(text);
  const { returnTo } = useNavigate();
  const [preview, setPreview] = useState<ReplyOf<typeof importsApi.hunters> & { body: Uint8Array }>();
  const { rows = [], errors = [] } = preview ?? {};
  const added = rows.filter(({ exists }) => !exists).length;

  const read = (body: Uint8Array) =>
    perform(importsApi.hunters, { body }, { onDone: (reply) => setPreview({ ...reply, body }) });
  const save = (body: Uint8Array) =>
    perform(
      importsApi.hunters,
      { body, query: { commit: true } },
      { confirm: { title: t.add(added) }, doneMessage: t.added, onDone: () => returnTo("Hunters") },
    );
  return (
    <Screen
      footer={
        preview &&
        added > 0 && (
          <Button label={t.add(added)} disabled={errors.length > 0} needsNetwork onPress={() => save(preview.body)} />
        )
      }
    >
      <Text>{t.lead}</Text>
      <FileButtons template={importsApi.huntersTemplate} onFile={read} />
      <ImportProblems errors={errors} />
      {rows.length > 0 && added === 0 && errors.length === 0 && <Notice text={t.nobodyNew} />}
      {preview && (
        <Section title={t.preview}>
          {rows
            .slice(0, MOST_SHOWN)
            .map(({ row, displayName, exists, kana, loginId, phone, email, address, invoiceRegNo }) => (
              <ListRow
                key={row}
                title={displayName || "—"}
                subtitle={[kana, loginId, phone, email, address, invoiceRegNo].filter(Boolean).join(" · ")}
                leading={
                  <Text variant="small" muted>
                    {row}
                  </Text>
                }
                trailing={exists && <Badge tone="neutral" icon={CircleCheck} label={t.exists} />}
              />
            ))}
          {rows.length > MOST_SHOWN && <ListRow title={t.more(rows.length - MOST_SHOWN)} />}
        </Section>
      )}
    </Screen>
  );
}
