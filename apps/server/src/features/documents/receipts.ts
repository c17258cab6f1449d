import type { DocumentRequest } from "@game-meat/contract/documents";
import type { Delivery } from "@game-meat/domain/documents/content";
import { type Allocation, allocate, unreceipted } from "@game-meat/domain/payments";
import { sum } from "@game-meat/domain/units";
import type { Transaction } from "../../db/sql";
import { loadLedger } from "../payments/ledger";
import { recordPayment } from "../payments/store";

/** The money that a receipt for these deliveries would acknowledge, after recording the payment if one comes with it. */
export async function moneyToReceipt(tx: Transaction, hunterId: string, all: Delivery[], pay: DocumentRequest["pay"]) {
  const ids = all.map(({ captureId }) => captureId);
  let ledger = await loadLedger(tx, hunterId);
  const { due } = allocate(ledger.charges, ledger.payments);
  const dueYen = sum(ids.map((id) => due.get(id) ?? 0));
  if (pay && dueYen > 0) {
    await recordPayment(tx, { ...pay, hunterId, yen: dueYen, captureIds: ids.filter((id) => due.get(id)) });
    ledger = await loadLedger(tx, hunterId);
  }

  const receipted = await tx<
    Allocation[]
  >`select payment_id, capture_id, yen from receipt_lines where hunter_id = ${hunterId} and live`;
  const lines = unreceipted(allocate(ledger.charges, ledger.payments).allocations, receipted, ledger.payments, ids);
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
