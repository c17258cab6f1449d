import type { Day } from "@game-meat/domain/calendar";
import { type Allocation, allocate, type Charge, type Paid, type PaymentMethod } from "@game-meat/domain/payments";
import { sum } from "@game-meat/domain/units";
import { jsonRow, jsonRows, load } from "../../db/json";
import { type Fragment, sql, type Transaction } from "../../db/sql";

/** All that a hunter has been owed and paid, oldest first. */
export interface Ledger {
  charges: (Charge & { receivedOn: Day })[];
  payments: (Paid & { paidOn: Day; method: PaymentMethod })[];
  receipted: Allocation[];
  roundingYen: number;
  awaitingTransferYen: number;
}

/** What is owed for a row of `delivery_figures`, or null until it is graded. */
export const chargedYen = () => sql`total_yen + rounding_yen`;

export const ledgerJson = (hunterId: string) =>
  jsonRow(sql`
    select
      ${jsonRows(sql`
        select capture_id as "captureId", received_on as "receivedOn", ${chargedYen()} as yen
        from delivery_figures where hunter_id = ${hunterId} and total_yen is not null order by received_at, tag_number`)} as charges,
      ${jsonRows(sql`
        select id, yen, capture_ids as "captureIds", paid_on as "paidOn", method
        from payments where hunter_id = ${hunterId} order by created_at, id`)} as payments,
      ${jsonRows(sql`
        select payment_id as "paymentId", capture_id as "captureId", yen
        from receipt_lines where hunter_id = ${hunterId} and live order by payment_id, capture_id`)} as receipted,
      (select coalesce(sum(rounding_yen), 0) from delivery_figures where hunter_id = ${hunterId}) as "roundingYen",
      awaiting_transfer_yen(u.id) as "awaitingTransferYen"
    from users u where u.hunter_id = ${hunterId}`);

/** The `dueYen` of `balanceOf`, as sums alone, for a list of hunters. */
export const dueYen = (hunterId: Fragment) => sql`
  (select coalesce(sum(${chargedYen()}), 0) from delivery_figures where hunter_id = ${hunterId})
  - (select coalesce(sum(yen), 0) from payments where hunter_id = ${hunterId})`;

export const loadLedger = (tx: Transaction, hunterId: string) => load<Ledger>(tx, ledgerJson(hunterId));

/** Payments, documents and transfer files of one processor take turns, so that none is decided on a stale balance. */
export const lockMoney = (tx: Transaction) => tx`select pg_advisory_xact_lock(hashtextextended(actor_org()::text, 0))`;

export function balanceOf(ledger: Ledger) {
  const { charges, payments, roundingYen, awaitingTransferYen } = ledger;
  const { due } = allocate(ledger);
  const [owedYen, paidYen] = [sum(charges.map(({ yen }) => yen)), sum(payments.map(({ yen }) => yen))];
  const unpaid = charges
    .map(({ captureId, receivedOn }) => ({ captureId, receivedOn, dueYen: due.get(captureId) ?? 0 }))
    .filter(({ dueYen }) => dueYen > 0);
  return {
    dueYen: owedYen - paidYen,
    purchasesYen: owedYen - roundingYen,
    roundingYen,
    paidYen,
    awaitingTransferYen,
    unpaid,
  };
}
