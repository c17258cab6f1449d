import { buffer } from "node:stream/consumers";
import type { DocumentContent } from "@game-meat/domain/documents/content";
import { documentPage } from "@game-meat/domain/documents/template";
import { asSystem } from "../../db/database";
import { found } from "../../db/sql";
import { storeFailure, storeFile } from "../../files/store";
import { renderPdf } from "../../pdf/render";
import type { Services } from "../../services";

/**
 * The key of a document's PDF, which is rendered now if nobody has stored one. The first file stored is final.
 * This runs as the system, so the caller must already have read the document as the user.
 */
export async function fileKeyOf({ pool, files }: Services, id: string) {
  const { orgId, fileKey, content } = found(
    await asSystem(
      pool,
      (tx) => tx<{ orgId: string; fileKey: string | null; content: DocumentContent }[]>`
      select org_id, file_key, case when file_key is null then content end as content from documents where id = ${id}`,
    ),
  );
  if (fileKey) return fileKey;
  const rendered = await storeFile(files, orgId, "pdf", await renderPdf(documentPage(content)));
  const stored = await asSystem(
    pool,
    (tx) => tx<{ fileKey: string }[]>`
    update documents set file_key = coalesce(file_key, ${rendered}) where id = ${id} returning file_key`,
  );
  return found(stored).fileKey;
}

export async function pdfOf(services: Services, id: string) {
  const key = await fileKeyOf(services, id);
  const file = await services.files.get(key);
  if (!file) throw storeFailure(`The file store has lost ${key}. Run game-meat check.`);
  return buffer(file);
}
