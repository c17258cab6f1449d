import type { QueryOf } from "@game-meat/contract/core/route";
import { documentsApi } from "@game-meat/contract/documents";
import { useRead } from "../../api/reads";
import { counted } from "../../i18n/counted";
import { defineText, useText } from "../../i18n/language";
import { Notice } from "../../ui/notice";
import { supersede } from "./supersede";
import { documentText } from "./text";

const text = defineText({
  en: { outdatedCount: (count: number) => `A correction has outdated ${counted(count, "document")}.` },
  ja: { outdatedCount: (count) => `訂正により、${count}件の書類の再発行が必要です。` },
});

/** Tells staff of outdated documents among those that match, and supersedes them in one action. */
export function OutdatedNotice(filters: QueryOf<typeof documentsApi.list>) {
  const t = { ...useText(documentText), ...useText(text) };
  const documents = useRead(documentsApi.list, { query: { ...filters, outdated: true, limit: 200 } }).data?.items ?? [];
  if (documents.length === 0) return null;
  return (
    <Notice
      tone="warning"
      text={t.outdatedCount(documents.length)}
      action={{ label: t.supersede, onPress: () => supersede(documents), needsNetwork: true }}
    />
  );
}
