import { commonRefusals } from "@game-meat/contract/core/common-refusals";
import { type Document, type DocumentRequest, documentRefusals, documentsApi } from "@game-meat/contract/documents";
import type { DocumentContent } from "@game-meat/domain/documents/content";
import { documentPage } from "@game-meat/domain/documents/template";
import type { ActorDatabase } from "../../db/database";
import { found, sql } from "../../db/sql";
import { fileLink } from "../../files/links";
import { storeFile } from "../../files/store";
import { implement } from "../../http/handlers";
import { isPdf, mergePdfs } from "../../pdf/pages";
import { renderPdf } from "../../pdf/render";
import type { Services } from "../../services";
import { requireConfirmation } from "../captures/deletion";
import { lockMoney } from "../payments/ledger";
import { draftDocuments } from "./draft";
import { fileKeyOf, pdfOf } from "./files";
import { issueDraft, totalToIssue } from "./issue";
import { documentJson, documentPageJson, loadDocument } from "./queries";
import { retireDocument } from "./retire";
import { draftSuccessor } from "./successor";

const rehearse = (db: ActorDatabase, request: DocumentRequest) =>
  db.rehearsal(async (tx) => {
    const draft = await draftDocuments(tx, request);
    return { ...draft, ungraded: await draft.ungraded() };
  });

/** The document is issued whether or not this works: whoever opens it next renders it. */
async function withFiles<Issued extends { id: string; others: { id: string }[] }>(
  services: Services,
  issued: Issued,
  onDevice = false,
) {
  if (!onDevice) for (const { id } of [issued, ...issued.others]) await fileKeyOf(services, id).catch(() => {});
  return issued;
}

export const documentRoutes = implement(documentsApi, {
  list: ({ query, db }) => db.read(documentPageJson(query)),

  async get({ params: { id }, db, services }) {
    const document = await db.load<Document>(documentJson(id));
    return { ...document, fileUrl: fileLink(services.derive, await fileKeyOf(services, id), `${document.number}.pdf`) };
  },

  async pdf({ params: { id }, db, services }) {
    const { number } = await db.load<Document>(documentJson(id));
    return { content: await pdfOf(services, id), fileName: `${number}.pdf` };
  },

  async preview({ body, db }) {
    const { contents, ungraded, dueYen } = await rehearse(db, body);
    const documents = contents.map(({ seller, deliveries, taxes, totalYen }) => ({
      qualified: seller.invoiceRegNo !== null,
      deliveries: deliveries.length,
      taxes,
      totalYen,
    }));
    return { documents, ungraded, dueYen };
  },

  async previewPdf({ body, db }) {
    const { contents, whyEmpty } = await rehearse(db, body);
    if (contents.length === 0) throw whyEmpty();
    return {
      content: await mergePdfs(contents, (content) => renderPdf(documentPage(content))),
      fileName: "preview.pdf",
    };
  },

  async issue({ body, db, services }) {
    const issued = await db.transaction(async (tx) =>
      issueDraft(tx, await draftDocuments(tx, body), body.expectedTotalYen),
    );
    return withFiles(services, issued, body.renderOnDevice);
  },

  previewSuccessor: ({ params, db }) =>
    db.rehearsal(async (tx) => ({ totalYen: totalToIssue((await draftSuccessor(tx, params.id)).draft) })),

  async supersede({ params, body, db, services }) {
    const issued = await db.transaction(async (tx) => {
      const { draft, replaced } = await draftSuccessor(tx, params.id);
      return issueDraft(tx, draft, body.expectedTotalYen, replaced);
    });
    return withFiles(services, issued, body.renderOnDevice);
  },

  html: async ({ params, db }) => ({
    html: documentPage(await db.load<DocumentContent>(sql`select content from documents where id = ${params.id}`)).html,
  }),

  async attach({ params: { id }, body, actor, db, services }) {
    if ((await db.load<string>(sql`select to_json(issued_by) from documents where id = ${id}`)) !== actor.userId)
      throw commonRefusals.not_permitted();
    if (!(await isPdf(body))) throw documentRefusals.not_a_pdf();
    const key = await storeFile(services.files, actor.orgId, "pdf", body);
    await db.transaction(async (tx) => {
      if ((await tx`update documents set file_key = ${key} where id = ${id} and file_key is null`).count === 0)
        throw documentRefusals.file_already_stored();
    });
  },

  confirm: ({ params: { id }, db }) =>
    db.transaction(async (tx) => {
      const { state, outdated } = found(
        await tx<
          Pick<Document, "state" | "outdated">[]
        >`select state, outdated from documents where id = ${id} and type = 'invoice'`,
      );
      if (state !== "live") throw documentRefusals.document_not_live();
      if (outdated) throw documentRefusals.invoice_outdated();
      await tx`update documents set confirmation = 'hunter', confirmed_at = now() where id = ${id} and confirmation is null`;
      return loadDocument(tx, id);
    }),

  delete: ({ params: { id }, query, db }) =>
    db.transaction(async (tx) => {
      await lockMoney(tx);
      const document = await loadDocument(tx, id);
      requireConfirmation(query.confirm, document.number);
      await retireDocument(tx, document, "deleted");
    }),
});
