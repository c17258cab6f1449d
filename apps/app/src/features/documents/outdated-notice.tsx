import type { QueryOf } from "@game-meat/contract/core/route";
import { type DocumentSummary, documentsApi } from "@game-meat/contract/documents";
import { documentName } from "@game-meat/domain/documents/content";
import { call } from "../../api/client";
import { ApiError } from "../../api/http";
import { useRead } from "../../api/reads";
import { counted } from "../../i18n/counted";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { ask } from "../../ui/ask";
import { Notice } from "../../ui/notice";
import { toastSuccess } from "../../ui/toast";
import { renderOnDevice, uploadRendered } from "./render-on-device";
import { documentText } from "./text";

const text = defineText({
  en: {
    outdatedCount: (count: number) => `A correction has outdated ${counted(count, "document")}.`,
    effect: "Each is replaced by a new one with today's figures. The old ones are kept.",
    failed: "Some documents were not superseded",
  },
  ja: {
    outdatedCount: (count) => `訂正により、${count}件の書類の再発行が必要です。`,
    effect: "現在の内容で新しい書類を発行し、差し替えます。元の書類も保存されます。",
    failed: "再発行できなかった書類があります",
  },
});

/** Returns what went wrong. A document has one successor at most, so running this again is safe. */
async function supersedeEach(documents: DocumentSummary[]) {
  const problems: string[] = [];
  for (const { id, number } of documents) {
    try {
      await uploadRendered(await call(documentsApi.supersede, { params: { id }, body: { renderOnDevice } }));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      problems.push(`${number}: ${error.message}`);
      if (error.passing) break;
    }
  }
  return problems;
}

/** Tells staff of outdated documents among those that match, and supersedes them in one action. */
export function OutdatedNotice(filters: QueryOf<typeof documentsApi.list>) {
  const t = { ...useText(documentText), ...useText(text) };
  const language = useLanguage();
  const documents = useRead(documentsApi.list, { query: { ...filters, outdated: true, limit: 200 } }).data?.items ?? [];
  if (documents.length === 0) return null;

  async function supersede() {
    const rows = documents.map((document) => ({
      label: `${documentName(document)[language]} · ${document.hunter.displayName}`,
      value: document.number,
    }));
    if (!(await ask({ title: t.supersede, message: t.effect, rows }))) return;
    const problems = await supersedeEach(documents);
    if (problems.length === 0) toastSuccess(t.reissued);
    else await ask({ title: t.failed, warnings: problems, notice: true });
  }
  return (
    <Notice
      tone="warning"
      text={t.outdatedCount(documents.length)}
      action={{ label: t.supersede, onPress: supersede, needsNetwork: true }}
    />
  );
}
