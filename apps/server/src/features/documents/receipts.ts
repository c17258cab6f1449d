import type { DocumentRequest } from "@game-meat/contract/documents";
import type { Delivery } from "@game-meat/domain/documents/content";
import { type Allocation, allocate, unreceipted } from "@game-meat/domain/payments";
import { sum } from "@game-meat/domain/units";
import type { Transaction } from "../../db/sql";
import { loadLedger } from "../payments/ledger";
import { recordPayment } from "../payments/store";

/** The money that a receipt for these deliveries would acknowledge, after recording the payment if one comes with it. */
export async function moneyToReceipt(
  tx: Transaction,
  hunterId: string,
  all: Delivery[],
  pay: DocumentRequest["pay"],
  replacedId?: string,
) {
  const ids = all.map(({ captureId }) => captureId);
  let ledger = await loadLedger(tx, hunterId);
  const { due } = allocate(ledger);
  const dueYen = sum(ids.map((id) => due.get(id) ?? 0));
  if (pay && dueYen > 0) {
    await recordPayment(tx, ledger, { ...pay, hunterId, yen: dueYen, captureIds: ids.filter((id) => due.get(id)) });
    ledger = await loadLedger(tx, hunterId);
  }

  // The money on a receipt that is being replaced stays with its deliveries, and is acknowledged again.
  const carried = replacedId
    ? await tx<
        Allocation[]
      >`select payment_id, capture_id, yen from receipt_lines where document_id = ${replacedId} order by 1, 2`
    : [];
  const { allocations } = allocate({ ...ledger, receipted: [...ledger.receipted, ...carried] });
  const lines = unreceipted(allocations, ledger, ids);
  const yenWhere = (wanted: (line: Allocation) => boolean) => sum(lines.filter(wanted).map(({ yen }) => yen));
  return {
    dueYen,
    lines,
    deliveries: all
      .map((each) => ({ ...each, paidYen: yenWhere(({ captureId }) => captureId === each.captureId) }))
      .filter(({ paidYen }) => paidYen > 0),
    payments: ledger.payments
      .map(({ id, paidOn, method }) => ({ paidOn, method, yen: yenWhere(({ paymentId }) => paymentId === id) }))
      .filter(({ yen }) => yen > 0),
  };
}
