import { ADMINS } from "@game-meat/domain/roles";
import { refusals } from "./core/refusal";
import { route } from "./core/route";
import {
  count,
  day,
  type Infer,
  id,
  listOf,
  month,
  nullable,
  object,
  oneOf,
  pastDay,
  person,
  totalYen,
} from "./core/shapes";

const row = object({
  hunter: person,
  /** They have never signed in, so their invoice must be printed. */
  onPaper: "boolean",
  deliveries: count,
  ungraded: count,
  uninvoiced: count,
  outdatedInvoices: count,
  totalYen,
  /** Unpaid on deliveries up to the month's end, earlier months' included. */
  dueYen: totalYen,
  bankProblem: "string | null",
});
export type MonthRow = Infer<typeof row>;

const transferFile = object({ id, month, payOn: day, count, totalYen, state: oneOf(["open", "paid", "cancelled"]) });
export type TransferFile = Infer<typeof transferFile>;

const overview = object({ rows: listOf(row), payerProblem: "string | null", openFile: nullable(transferFile) });
export type MonthOverview = Infer<typeof overview>;

export const monthCloseApi = {
  get: route({
    method: "GET",
    path: "/month-close",
    roles: ADMINS,
    summary: "Each hunter's month: deliveries, what is left to do, and what is due",
    query: { month },
    reply: overview,
  }),
  invoicesPdf: route({
    method: "GET",
    path: "/month-close/invoices.pdf",
    roles: ADMINS,
    summary: "The month's live invoices in one PDF: everybody's, or those of hunters who have never signed in",
    query: { month, of: oneOf(["all", "paper"]) },
    download: "application/pdf",
  }),
  makeFile: route({
    method: "POST",
    path: "/transfer-files",
    roles: ADMINS,
    summary: "Make a transfer file of what is due, leaving out hunters whose bank details will not do. It pays nobody",
    body: { month, payOn: day, "expectedTotalYen?": totalYen },
    reply: transferFile,
  }),
  downloadFile: route({
    method: "GET",
    path: "/transfer-files/:id/zengin.txt",
    roles: ADMINS,
    summary: "An open file, in the Zengin format",
    download: "text/plain; charset=Shift_JIS",
  }),
  markPaid: route({
    method: "POST",
    path: "/transfer-files/:id/paid",
    roles: ADMINS,
    summary: "Record the file's transfers as payments",
    body: { paidOn: pastDay },
    reply: transferFile,
  }),
  cancelFile: route({
    method: "POST",
    path: "/transfer-files/:id/cancel",
    roles: ADMINS,
    summary: "Drop a file that was not sent to the bank",
    reply: transferFile,
  }),
};

export const monthCloseRefusals = refusals({
  payer_missing: {
    status: 409,
    en: "Enter the account that you pay from, with its client code and its names in kana",
    ja: "振込元の口座を、委託者コードとカナの名義を含めて入力してください",
  },
  nothing_to_transfer: {
    status: 409,
    en: "Nothing is due to a hunter with a usable bank account",
    ja: "振込できる未払いはありません",
  },
  file_still_open: {
    status: 409,
    constraints: ["transfer_files_one_open"],
    en: "An earlier transfer file is still open. Mark it paid or cancel it first",
    ja: "未処理の振込ファイルがあります。先に振込済みにするか、取り消してください",
  },
  file_closed: {
    status: 409,
    en: "This transfer file has already been paid or cancelled",
    ja: "この振込ファイルは振込済みか、取り消されています",
  },
  no_invoices: {
    status: 409,
    en: "There are no such invoices for this month",
    ja: "この月に該当する仕入明細書はありません",
  },
});
