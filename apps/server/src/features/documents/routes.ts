import { commonRefusals } from "@game-meat/contract/core/common-refusals";
import { type Document, type DocumentRequest, documentRefusals, documentsApi } from "@game-meat/contract/documents";
import type { DocumentContent } from "@game-meat/domain/documents/content";
import { documentPage } from "@game-meat/domain/documents/template";
import type { ActorDatabase } from "../../db/database";
import { found, sql } from "../../db/sql";
import { fileLink } from "../../files/links";
import { storeFile } from "../../files/store";
import { implement } from "../../http/handlers";
import { isPdf, mergePdfs } from "../../pdf/read";
import { renderPdf } from "../../pdf/render";
import type { Services } from "../../services";
import { requireConfirmation } from "../captures/deletion";
import { lockMoney } from "../payments/ledger";
import { draftDocuments } from "./draft";
import { fileKeyOf, pdfOf } from "./files";
import { issueDraft } from "./issue";
import { documentJson, documentPageJson, loadDocument } from "./queries";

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

/** The period of the document that is replaced, if its deliveries are all still in it. */
const periodOf = ({ periodFrom: from, periodTo: to }: Document, days: string[]) =>
  from && to && days.every((day) => from <= day && day <= to) ? { from, to } : null;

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

  async supersede({ params: { id }, body, db, services }) {
    const issued = await db.transaction(async (tx) => {
      await lockMoney(tx);
      const replaced = await loadDocument(tx, id);
      if (replaced.state !== "live") throw documentRefusals.document_not_live();
      const { type, captureIds } = replaced;
      // The animals are locked before the document, as a correction of one does.
      const days = await tx<{ day: string }[]>`
        select r.received_on as day from captures c join receptions r on r.capture_id = c.id where c.id = any(${captureIds}) order by c.id for share of c`;
      await tx`update documents set state = 'superseded' where id = ${id}`;
      const draft = await draftDocuments(
        tx,
        { type, captureIds },
        periodOf(
          replaced,
          days.map(({ day }) => day),
        ),
      );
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
      const { state } = found(
        await tx<{ state: string }[]>`select state from documents where id = ${id} and type = 'invoice'`,
      );
      if (state !== "live") throw documentRefusals.document_not_live();
      await tx`update documents set confirmation = 'hunter', confirmed_at = now() where id = ${id} and confirmation is null`;
      return loadDocument(tx, id);
    }),

  delete: ({ params: { id }, query, db }) =>
    db.transaction(async (tx) => {
      await lockMoney(tx);
      requireConfirmation(query.confirm, (await loadDocument(tx, id)).number);
      await tx`update documents set state = 'deleted' where id = ${id}`;
    }),
});
