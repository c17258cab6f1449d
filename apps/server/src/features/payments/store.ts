import type { BodyOf } from "@game-meat/contract/core/route";
import { paymentRefusals, type paymentsApi } from "@game-meat/contract/payments";
import { formatYen } from "@game-meat/domain/units";
import { columns, found, type Transaction } from "../../db/sql";
import { balanceOf, type Ledger } from "./ledger";

type NewPayment = BodyOf<typeof paymentsApi.create>;

/** `moreYen` is what this save adds to the money paid. */
export function checkPayment(ledger: Ledger, moreYen: number, captureIds: string[] = []) {
  const theirs = new Set(ledger.charges.map(({ captureId }) => captureId));
  if (captureIds.some((id) => !theirs.has(id))) throw paymentRefusals.not_their_delivery();

  const { dueYen, awaitingTransferYen } = balanceOf(ledger);
  if (moreYen > 0 && awaitingTransferYen > 0 && moreYen > dueYen - awaitingTransferYen)
    throw paymentRefusals.transfer_pending({ pending: formatYen(awaitingTransferYen) });
}

/** Call `lockMoney` before loading the hunter's ledger. */
export async function recordPayment(tx: Transaction, ledger: Ledger, payment: NewPayment) {
  checkPayment(ledger, payment.yen, payment.captureIds);
  return found(await tx<{ id: string }[]>`insert into payments ${columns(payment)} returning id`).id;
}
