import { changeLogApi } from "@game-meat/contract/change-log";
import { type Document, documentsApi } from "@game-meat/contract/documents";
import { formatDay, formatInstant } from "@game-meat/domain/calendar";
import { documentName } from "@game-meat/domain/documents/content";
import { formatYen } from "@game-meat/domain/units";
import Download from "lucide-react-native/icons/download";
import FileText from "lucide-react-native/icons/file-text";
import History from "lucide-react-native/icons/history";
import Mail from "lucide-react-native/icons/mail";
import Printer from "lucide-react-native/icons/printer";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash-2";
import { Linking } from "react-native";
import { fetchFile } from "../../api/files";
import { useRead } from "../../api/reads";
import { useMay } from "../../api/session";
import { perform } from "../../forms/perform";
import { commonText } from "../../i18n/common-text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { goTo, openFromMenu } from "../../navigation/use-navigate";
import { files } from "../../platform/files";
import { serverAddress } from "../../platform/server-address";
import { Button } from "../../ui/button";
import { Stack } from "../../ui/layout";
import { Notice } from "../../ui/notice";
import { FactRow, ListRow } from "../../ui/rows";
import { LoadedScreen, Screen } from "../../ui/screen";
import { DocumentBadge, daysOf, taxRows } from "./document-row";
import { supersede } from "./supersede";
import { documentText } from "./text";

const text = defineText({
  en: {
    open: "Open the PDF",
    share: "Share",
    download: "Download",
    print: "Print",
    mail: "E-mail",
    outdatedBecause: "Something that this document states was corrected after it was issued.",
    replaces: (number: string) => `Replaces ${number}`,
    replacedBy: (number: string) => `Replaced by ${number}`,
    deleteEffect: "It leaves the lists. Its number is not used again, and administrators can still open it.",
    confirmation: "Seller's confirmation",
    byHunter: "Confirmed",
    bySilence: "Confirmed by silence",
    confirmIt: "It is correct",
    pleaseConfirm: (day: string) =>
      `Please check this invoice. If the processor hears nothing by ${day}, it counts as confirmed.`,
  },
  ja: {
    open: "PDFを開く",
    share: "共有する",
    download: "ダウンロード",
    print: "印刷する",
    mail: "メールで送る",
    outdatedBecause: "発行後に、この書類の内容に関わる訂正がありました。",
    replaces: (number) => `${number} の差し替え`,
    replacedBy: (number) => `${number} に差し替え済み`,
    deleteEffect: "一覧から外れます。番号は再利用されず、管理者は引き続きファイルを開けます。",
    confirmation: "売手の確認",
    byHunter: "確認済み",
    bySilence: "期限の経過により確認済み",
    confirmIt: "内容に間違いありません",
    pleaseConfirm: (day) => `内容をご確認ください。${day}までにご連絡がない場合は、確認済みとして扱います。`,
  },
});

function DocumentDetail({ document }: { document: Document & { fileUrl: string } }) {
  const t = { ...useText(documentText), ...useText(commonText), ...useText(text) };
  const language = useLanguage();
  const may = {
    supersede: useMay(documentsApi.supersede),
    confirm: useMay(documentsApi.confirm),
    delete: useMay(documentsApi.delete),
    readLog: useMay(changeLogApi.list),
  };
  const { id, number, state, outdated, confirmBy, confirmation, confirmedAt, supersedes, supersededBy } = document;
  const params = { id };
  const live = state === "live";

  async function reissue() {
    const [successor] = await supersede([document]);
    if (successor) goTo("Document", { id: successor.id });
  }
  const confirm = () =>
    perform(
      documentsApi.confirm,
      { params },
      {
        confirm: { title: t.confirmIt, rows: [{ label: number, value: formatYen(document.totalYen) }] },
        doneMessage: t.saved,
      },
    );
  const remove = () =>
    perform(
      documentsApi.delete,
      { params, query: { confirm: number } },
      {
        confirm: { title: t.confirmDelete(number), message: t.deleteEffect, typeToConfirm: number },
        doneMessage: t.deleted,
        onDone: () => openFromMenu("Documents"),
      },
    );

  return (
    <Screen
      title={documentName(document)[language]}
      actions={<DocumentBadge document={document} />}
      footer={
        <Button
          icon={FileText}
          label={t.open}
          needsNetwork
          onPress={() => Linking.openURL(serverAddress() + document.fileUrl)}
        />
      }
    >
      {live && outdated && (
        <Notice
          tone="warning"
          text={t.outdatedBecause}
          action={may.supersede ? { label: t.supersede, onPress: reissue, needsNetwork: true } : undefined}
        />
      )}
      {live && !outdated && may.confirm && confirmBy && !confirmation ? (
        <Notice
          text={t.pleaseConfirm(formatDay(confirmBy, language))}
          action={{ label: t.confirmIt, onPress: confirm, needsNetwork: true }}
        />
      ) : null}
      <Stack gap="none">
        <FactRow label={t.number} value={number} />
        <FactRow label={t.hunter} value={document.hunter.displayName} />
        <FactRow label={t.deliveries} value={daysOf(document, language)} />
        <FactRow label={t.issued} value={formatInstant(document.issuedAt, language)} />
        {confirmedAt ? (
          <FactRow
            label={t.confirmation}
            value={confirmation === "hunter" ? t.byHunter : t.bySilence}
            note={formatInstant(confirmedAt, language)}
          />
        ) : null}
        {taxRows(document.taxes, language).map((row) => (
          <FactRow key={row.label} {...row} />
        ))}
        <FactRow total label={t.total} value={formatYen(document.totalYen)} />
      </Stack>
      <Stack gap="none">
        <ListRow
          icon={files.viaShareSheet ? Share : Download}
          title={files.viaShareSheet ? t.share : t.download}
          onPress={() => fetchFile(documentsApi.pdf, { params })}
        />
        <ListRow icon={Printer} title={t.print} onPress={() => fetchFile(documentsApi.pdf, { params }, "print")} />
        <ListRow icon={Mail} title={t.mail} onPress={() => fetchFile(documentsApi.pdf, { params }, "mail")} />
        {supersedes && (
          <ListRow
            icon={FileText}
            title={t.replaces(supersedes.number)}
            onPress={() => goTo("Document", { id: supersedes.id })}
          />
        )}
        {supersededBy && (
          <ListRow
            icon={FileText}
            title={t.replacedBy(supersededBy.number)}
            onPress={() => goTo("Document", { id: supersededBy.id })}
          />
        )}
        {live && !outdated && may.supersede && <ListRow icon={RefreshCw} title={t.supersede} onPress={reissue} />}
        {may.readLog && (
          <ListRow icon={History} title={t.changeLog} onPress={() => goTo("ChangeLog", { recordId: id })} />
        )}
      </Stack>
      {may.delete && state !== "deleted" && (
        <Button kind="outlined" destructive icon={Trash} label={t.delete} needsNetwork onPress={remove} />
      )}
    </Screen>
  );
}

export default function DocumentScreen({ id }: Params<"Document">) {
  return (
    <LoadedScreen read={useRead(documentsApi.get, { params: { id } })}>
      {(document) => <DocumentDetail document={document} />}
    </LoadedScreen>
  );
}
