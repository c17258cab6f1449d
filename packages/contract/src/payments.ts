import { PAYMENT_METHOD_NAMES } from "@game-meat/domain/payments";
import { ADMINS, EVERYONE, STAFF } from "@game-meat/domain/roles";
import { MAX_YEN, type Yen } from "@game-meat/domain/units";
import { ACCOUNT_TYPE_NAMES, parseDigits } from "@game-meat/domain/zengin";
import { refusals } from "./core/refusal";
import { route } from "./core/route";
import {
  day,
  filledText,
  type Infer,
  id,
  integer,
  keyOf,
  listOf,
  nullable,
  object,
  pageOf,
  pageQuery,
  parsedBy,
  pastDay,
  person,
  revision,
  text,
  totalYen,
  typedConfirmation,
} from "./core/shapes";
import { MAX_DELIVERIES } from "./documents";

const paymentFields = object({
  yen: integer<Yen>(1, MAX_YEN),
  method: keyOf(PAYMENT_METHOD_NAMES),
  paidOn: pastDay,
  "captureIds?": listOf(id, { max: MAX_DELIVERIES }),
  "note?": text(200),
});

const payment = object({
  id,
  revision,
  hunter: person,
  yen: totalYen,
  method: keyOf(PAYMENT_METHOD_NAMES),
  paidOn: day,
  captureIds: listOf(id),
  note: "string",
  recordedBy: "string",
});
export type Payment = Infer<typeof payment>;

const balance = object({
  /** Purchases and rounding less payments. Below 0 when the hunter has been paid ahead. */
  dueYen: totalYen,
  purchasesYen: totalYen,
  roundingYen: totalYen,
  paidYen: totalYen,
  /** In a transfer file that is not yet marked as paid. */
  awaitingTransferYen: totalYen,
  unpaid: listOf({ captureId: id, receivedOn: day, dueYen: totalYen }),
});
export type Balance = Infer<typeof balance>;

const hunterDue = object({ ...person, dueYen: totalYen });

const accountFields = object({
  bankCode: parsedBy(parseDigits(4, 4)),
  bankName: text(30),
  branchCode: parsedBy(parseDigits(3, 3)),
  branchName: text(30),
  accountType: keyOf(ACCOUNT_TYPE_NAMES),
  accountNumber: parsedBy(parseDigits(1, 7)),
  holder: filledText(60),
  "clientCode?": nullable(parsedBy(parseDigits(1, 10))),
});
const storedAccount = object({ account: nullable({ ...accountFields, revision }) });
export type StoredAccount = Infer<typeof storedAccount>["account"];

const ACCOUNT_HOLDERS = ["hunter", "admin"] as const;

export const paymentsApi = {
  list: route({
    method: "GET",
    path: "/payments",
    roles: EVERYONE,
    summary: "List payments, latest first",
    query: { "hunterId?": id, ...pageQuery },
    reply: pageOf(payment),
  }),
  create: route({
    method: "POST",
    path: "/payments",
    roles: STAFF,
    summary: "Record a payment. Transfers are for administrators",
    body: { hunterId: id, ...paymentFields },
    reply: payment,
  }),
  correct: route({
    method: "PUT",
    path: "/payments/:id",
    roles: STAFF,
    summary: "Correct a payment",
    body: { ...paymentFields, "revision?": revision },
    reply: payment,
  }),
  delete: route({
    method: "DELETE",
    path: "/payments/:id",
    roles: ADMINS,
    summary: "Delete a payment. confirm is its amount in digits",
    query: typedConfirmation,
  }),
  balance: route({
    method: "GET",
    path: "/users/:id/balance",
    roles: EVERYONE,
    summary: "What a hunter is owed, and for which deliveries",
    reply: balance,
  }),
  balances: route({
    method: "GET",
    path: "/balances",
    roles: STAFF,
    summary: "What each hunter is owed, by reading. Below 0 is paid ahead",
    query: { "search?": text(100), ...pageQuery },
    reply: pageOf(hunterDue),
  }),
  account: route({
    method: "GET",
    path: "/bank-accounts/:id",
    roles: ACCOUNT_HOLDERS,
    summary: "A hunter's bank account, by their id; or by the organization's id, the one that it pays from",
    reply: storedAccount,
  }),
  saveAccount: route({
    method: "PUT",
    path: "/bank-accounts/:id",
    roles: ACCOUNT_HOLDERS,
    summary: "Enter or correct that account",
    body: { ...accountFields, "revision?": revision },
    reply: storedAccount,
  }),
};

export const paymentRefusals = refusals({
  not_their_delivery: {
    status: 422,
    en: "A payment can name only this hunter's graded deliveries",
    ja: "指定できるのは、この捕獲者の格付け済みの搬入だけです",
  },
  transfer_pending: {
    status: 409,
    field: "yen",
    en: "{pending} is in a transfer file already. An administrator must mark it paid or cancel it first",
    ja: "{pending} は振込ファイルに入っています。先に管理者が振込済みにするか、取り消してください",
  },
});
