import { DOCUMENT_NAMES } from "@game-meat/domain/documents/content";
import { PAYMENT_METHOD_NAMES } from "@game-meat/domain/payments";
import { ADMINS, EVERYONE, HUNTERS, STAFF } from "@game-meat/domain/roles";
import { MAX_YEN } from "@game-meat/domain/units";
import { captureSummary } from "./capture-record";
import { refusals } from "./core/refusal";
import { route } from "./core/route";
import {
  count,
  day,
  type Infer,
  id,
  instant,
  keyOf,
  listOf,
  nullable,
  object,
  oneOf,
  pageOf,
  pageQuery,
  pastDay,
  person,
  queryFlag,
  queryInteger,
  text,
  totalYen,
  typedConfirmation,
} from "./core/shapes";

export const MAX_DELIVERIES = 2000;

const taxes = listOf({ ratePercent: "number.integer", subtotalYen: totalYen, taxYen: totalYen });
const reference = object({ id, number: "string" });

const documentSummary = object({
  ...reference,
  type: keyOf(DOCUMENT_NAMES),
  /** The seller was registered on the days of its deliveries. */
  qualified: "boolean",
  hunter: person,
  firstDay: day,
  lastDay: day,
  totalYen,
  issuedAt: instant,
  state: oneOf(["live", "superseded", "deleted"]),
  /** Something that it states has been corrected since. */
  outdated: "boolean",
  /** On an invoice: the day after which silence counts as confirmation. */
  confirmBy: nullable(day),
  confirmation: nullable(oneOf(["hunter", "silence"])),
});
export type DocumentSummary = Infer<typeof documentSummary>;

const document = object({
  ...documentSummary,
  taxes,
  periodFrom: nullable(day),
  periodTo: nullable(day),
  captureIds: listOf(id),
  confirmedAt: nullable(instant),
  supersedes: nullable(reference),
  supersededBy: nullable(reference),
});
export type Document = Infer<typeof document>;

const request = object({
  type: keyOf(DOCUMENT_NAMES),
  "captureIds?": listOf(id, { min: 1, max: MAX_DELIVERIES }),
  "hunterId?": id,
  "periodFrom?": day,
  "periodTo?": day,
  /** For a receipt: first records a payment of whatever is still due on its deliveries. */
  "pay?": { method: keyOf(PAYMENT_METHOD_NAMES), paidOn: pastDay },
});
export type DocumentRequest = Infer<typeof request>;

const issuing = object({
  "expectedTotalYen?": totalYen,
  /** The caller will render the PDF and upload it. */
  "renderOnDevice?": "boolean",
});

/** A period that crosses the start or end of the hunter's registration gives further invoices, in `others`. */
const issued = object({ ...document, others: listOf(reference) });

const summary = object({
  documents: listOf({ qualified: "boolean", deliveries: count, taxes, totalYen }),
  ungraded: listOf(captureSummary),
  /** For a receipt: what is still unpaid on these deliveries. */
  dueYen: totalYen,
});

export const documentsApi = {
  list: route({
    method: "GET",
    path: "/documents",
    roles: EVERYONE,
    summary:
      "Search documents, latest first. from and to are days of delivery. Administrators may ask for the deleted ones",
    query: {
      "type?": keyOf(DOCUMENT_NAMES),
      "hunterId?": id,
      "captureId?": id,
      "from?": day,
      "to?": day,
      "minYen?": queryInteger(0, MAX_YEN),
      "maxYen?": queryInteger(0, MAX_YEN),
      "search?": text(100),
      "deleted?": queryFlag,
      /** Only those in force that a later correction has outdated. */
      "outdated?": queryFlag,
      ...pageQuery,
    },
    reply: pageOf(documentSummary),
  }),
  get: route({
    method: "GET",
    path: "/documents/:id",
    roles: EVERYONE,
    summary: "Read a document, with a time-limited link to its PDF",
    reply: { ...document, fileUrl: "string" },
  }),
  pdf: route({
    method: "GET",
    path: "/documents/:id/file",
    roles: EVERYONE,
    summary: "A document's PDF",
    download: "application/pdf",
  }),
  preview: route({
    method: "POST",
    path: "/documents/preview",
    asksOnly: true,
    roles: STAFF,
    summary: "What issuing would give. It stores nothing",
    body: request,
    reply: summary,
  }),
  previewPdf: route({
    method: "POST",
    path: "/documents/preview.pdf",
    asksOnly: true,
    roles: STAFF,
    summary: "The same as a PDF without a number",
    body: request,
    download: "application/pdf",
  }),
  issue: route({
    method: "POST",
    path: "/documents",
    roles: STAFF,
    summary: "Issue a document for some deliveries, or for a hunter and period",
    body: { ...request, ...issuing },
    reply: issued,
  }),
  previewSuccessor: route({
    method: "POST",
    path: "/documents/:id/supersede/preview",
    asksOnly: true,
    roles: STAFF,
    summary: "The total that superseding would give. It stores nothing",
    reply: { totalYen },
  }),
  supersede: route({
    method: "POST",
    path: "/documents/:id/supersede",
    roles: STAFF,
    summary: "Issue a document anew for the same deliveries, naming the one that it replaces",
    body: issuing,
    reply: issued,
  }),
  html: route({
    method: "GET",
    path: "/documents/:id/html",
    roles: STAFF,
    summary: "The page for a phone to render",
    reply: { html: "string" },
  }),
  attach: route({
    method: "PUT",
    path: "/documents/:id/file",
    roles: STAFF,
    summary: "Attach the PDF. Only its issuer may, and only once",
    upload: { maxBytes: 10 * 2 ** 20 },
  }),
  confirm: route({
    method: "POST",
    path: "/documents/:id/confirmation",
    roles: HUNTERS,
    summary: "Confirm an invoice as its seller",
    reply: document,
  }),
  delete: route({
    method: "DELETE",
    path: "/documents/:id",
    roles: ADMINS,
    summary: "Take a document off the lists. Its number and file are kept. confirm is its number",
    query: typedConfirmation,
  }),
};

export const documentRefusals = refusals({
  deliveries_unnamed: {
    status: 422,
    en: "Name either the captures, or a hunter and a period",
    ja: "個体か、捕獲者と期間のどちらかを指定してください",
  },
  mixed_hunters: {
    status: 422,
    en: "A document is for one hunter",
    ja: "1つの書類にできるのは、同じ捕獲者の搬入だけです",
  },
  not_graded: {
    status: 409,
    en: "An animal must be graded before it goes on a document",
    ja: "書類にできるのは格付け済みの個体だけです",
  },
  empty_period: {
    status: 409,
    en: "There are no graded deliveries in this period",
    ja: "この期間に格付け済みの搬入はありません",
  },
  too_many_deliveries: {
    status: 422,
    en: "A document holds {max} deliveries at most. Choose a shorter period",
    ja: "1つの書類にできるのは{max}頭までです。期間を短くしてください",
  },
  registration_missing: {
    status: 409,
    en: "A qualified invoice needs the organization's registration number. An administrator adds it under Organization",
    ja: "仕入明細書の発行には施設の登録番号が必要です。管理者が「施設情報」で入力してください",
  },
  already_invoiced: {
    status: 409,
    constraints: ["document_items_one_invoice"],
    en: "These deliveries are already on an invoice. Supersede that one to correct it",
    ja: "この搬入はすでに仕入明細書に載っています。訂正するには、その書類を再発行してください",
  },
  nothing_paid: {
    status: 409,
    en: "Nothing has been paid for this yet. Record the payment with the receipt",
    ja: "まだ支払いがありません。領収書と一緒に支払いを記録してください",
  },
  already_receipted: { status: 409, en: "This money is already on a receipt", ja: "この支払いの領収書は発行済みです" },
  receipt_emptied: {
    status: 409,
    en: "After the correction no money is left on this receipt, so it cannot be issued anew. An administrator deletes it",
    ja: "訂正により領収額が0円になったため、再発行できません。管理者がこの領収書を削除してください",
  },
  invoice_outdated: {
    status: 409,
    en: "Something on this invoice has been corrected. Confirm the one that replaces it",
    ja: "この仕入明細書の内容に訂正がありました。再発行されたものをご確認ください",
  },
  document_not_live: {
    status: 409,
    en: "This document has been superseded or deleted",
    ja: "この書類は差し替え済みか、削除されています",
  },
  file_already_stored: {
    status: 409,
    en: "This document already has its file",
    ja: "この書類のファイルは保存済みです",
  },
  not_a_pdf: { status: 422, en: "This file is not a PDF", ja: "PDF として読み取れません" },
});
