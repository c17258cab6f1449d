import { type Payment, paymentsApi, type StoredAccount } from "@game-meat/contract/payments";
import { jsonPage, jsonRow, load } from "../../db/json";
import { requireRevision } from "../../db/revisions";
import { allOf, columns, sql, type Transaction } from "../../db/sql";
import { implement } from "../../http/handlers";
import { requireConfirmation } from "../captures/deletion";
import { byReading, personJson, personMatches } from "../users/queries";
import { storedAccountJson } from "./bank-accounts";
import { balanceOf, dueYen, type Ledger, ledgerJson, loadLedger, lockMoney } from "./ledger";
import { checkPayment, recordPayment } from "./store";

const paymentColumns = () => sql`
  p.id, p.revision, ${personJson(sql`p.hunter_id`)} as hunter, p.yen, p.method, p.paid_on as "paidOn", p.capture_ids as "captureIds", p.note,
  staff_name(p.recorded_by) as "recordedBy"`;

const loadPayment = (tx: Transaction, id: string) =>
  load<Payment>(tx, jsonRow(sql`select ${paymentColumns()} from payments p where p.id = ${id}`));

export const paymentRoutes = implement(paymentsApi, {
  list: ({ query, db }) =>
    db.read(
      jsonPage(query, {
        select: paymentColumns(),
        from: sql`payments`,
        as: "p",
        where: allOf(query.hunterId && sql`p.hunter_id = ${query.hunterId}`),
        // Within a day, as they were recorded. One transfer file's payments share their instant.
        orderBy: [sql`p.paid_on`, sql`(extract(epoch from p.created_at) || p.id::text)`],
      }),
    ),

  create: ({ body, db }) =>
    db.transaction(async (tx) => {
      await lockMoney(tx);
      return loadPayment(tx, await recordPayment(tx, await loadLedger(tx, body.hunterId), body));
    }),

  correct: ({ params: { id }, body: { revision, ...changes }, db }) =>
    db.transaction(async (tx) => {
      await lockMoney(tx);
      const payment = await loadPayment(tx, id);
      requireRevision(payment, revision);
      checkPayment(
        await loadLedger(tx, payment.hunter.id),
        changes.yen - payment.yen,
        changes.captureIds?.filter((named) => !payment.captureIds.includes(named)),
      );
      await tx`update payments set ${columns(changes)} where id = ${id}`;
      return loadPayment(tx, id);
    }),

  delete: ({ params: { id }, query, db }) =>
    db.transaction(async (tx) => {
      await lockMoney(tx);
      requireConfirmation(query.confirm, String((await loadPayment(tx, id)).yen));
      await tx`delete from payments where id = ${id}`;
    }),

  balance: async ({ params, db }) => balanceOf(await db.load<Ledger>(ledgerJson(params.id))),

  balances: ({ query, db }) =>
    db.read(
      jsonPage(query, {
        select: sql`u.id, u.display_name as "displayName", ${dueYen(sql`u.id`)} as "dueYen"`,
        from: sql`users`,
        as: "u",
        where: allOf(sql`u.role = 'hunter'`, query.search && personMatches(query.search)),
        orderBy: [byReading(), sql`u.id`],
        ascending: true,
      }),
    ),

  account: ({ params, db }) => db.read(storedAccountJson(params.id)),

  saveAccount: ({ params: { id }, body: { revision, ...account }, actor, db }) =>
    db.transaction(async (tx) => {
      await lockMoney(tx);
      requireRevision((await load<{ account: StoredAccount }>(tx, storedAccountJson(id))).account, revision);
      await tx`
        insert into bank_accounts ${columns({ ...account, hunterId: id === actor.orgId ? null : id })}
        on conflict (org_id, hunter_id) do update set ${columns(account)}`;
      return load(tx, storedAccountJson(id));
    }),
});
