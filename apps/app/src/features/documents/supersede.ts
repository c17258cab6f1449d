import { type DocumentSummary, documentsApi } from "@game-meat/contract/documents";
import { documentName } from "@game-meat/domain/documents/content";
import { formatYen } from "@game-meat/domain/units";
import { call } from "../../api/client";
import { ApiError } from "../../api/http";
import { currentLanguage, defineText } from "../../i18n/language";
import { ask } from "../../ui/ask";
import { toastSuccess } from "../../ui/toast";
import { renderOnDevice, uploadRendered } from "./render-on-device";
import { documentText } from "./text";

const text = defineText({
  en: {
    effect: "A new document with this total replaces each old one. Both are kept.",
    reissued: "Issued anew",
    failed: "Not superseded",
  },
  ja: {
    effect: "この金額で新しい書類を発行し、差し替えます。元の書類も保存されます。",
    reissued: "再発行しました",
    failed: "再発行できなかった書類があります",
  },
});

/** Shows each new total, and issues at that total. A document has one successor at most, so a repeat is safe. */
export async function supersede(documents: DocumentSummary[]) {
  const language = currentLanguage();
  const t = { ...documentText[language], ...text[language] };
  const problems: string[] = [];

  async function forEach<Item extends { number: string }, Result>(
    items: Item[],
    work: (item: Item) => Promise<Result>,
  ) {
    const results: Result[] = [];
    for (const item of items) {
      try {
        results.push(await work(item));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        problems.push(`${item.number}: ${error.message}`);
        if (error.passing) break;
      }
    }
    return results;
  }

  const drafts = await forEach(documents, async (document) => ({
    ...document,
    newYen: (await call(documentsApi.previewSuccessor, { params: { id: document.id } })).totalYen,
  }));
  const rows = drafts.map((draft) => ({
    label: `${documentName(draft)[language]} ${draft.number}`,
    note: draft.hunter.displayName,
    value: formatYen(draft.newYen),
    was: draft.newYen === draft.totalYen ? undefined : formatYen(draft.totalYen),
  }));
  if (rows.length > 0 && !(await ask({ title: t.supersede, message: t.effect, rows }))) return [];

  const successors = await forEach(drafts, async ({ id, newYen }) => {
    const issued = await call(documentsApi.supersede, {
      params: { id },
      body: { renderOnDevice, expectedTotalYen: newYen },
    });
    await uploadRendered(issued);
    return issued;
  });
  if (problems.length === 0) toastSuccess(t.reissued);
  else await ask({ title: t.failed, warnings: problems, notice: true });
  return successors;
}
