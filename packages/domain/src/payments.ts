import type { Yen } from "./units";

export const PAYMENT_METHOD_NAMES = { cash: { en: "Cash", ja: "現金" }, transfer: { en: "Transfer", ja: "振込" } };
export type PaymentMethod = keyof typeof PAYMENT_METHOD_NAMES;

export interface Charge {
  captureId: string;
  /** The purchase's total, and any invoice's rounding that is owed with it. */
  yen: Yen;
}

export interface Paid {
  id: string;
  yen: Yen;
  /** The deliveries that it names. */
  captureIds: readonly string[];
}

export interface Allocation {
  paymentId: string;
  captureId: string;
  yen: Yen;
}

interface Account {
  /** Oldest first, as are the payments. */
  charges: readonly Charge[];
  payments: readonly Paid[];
  /** What live receipts state. */
  receipted: readonly Allocation[];
}

/**
 * Says which money paid for which delivery. Money stays where its receipt says. The rest of a payment goes to those
 * it names and then to the oldest that is open; what is left over waits for the next.
 */
export function allocate({ charges, payments, receipted }: Account) {
  const due = new Map(charges.map(({ captureId, yen }) => [captureId, yen]));
  const purses = new Map(payments.map(({ id, yen }) => [id, yen as number]));
  const allocations = new Map<string, Allocation>();

  function apply(paymentId: string, captureId: string, atMost = Number.POSITIVE_INFINITY) {
    const [open, left] = [due.get(captureId) ?? 0, purses.get(paymentId) ?? 0];
    const yen = Math.min(open, left, atMost);
    if (yen === 0) return;
    purses.set(paymentId, left - yen);
    due.set(captureId, open - yen);
    const pair = paymentId + captureId;
    allocations.set(pair, { paymentId, captureId, yen: yen + (allocations.get(pair)?.yen ?? 0) });
  }

  for (const { paymentId, captureId, yen } of receipted) apply(paymentId, captureId, yen);
  for (const { id, captureIds } of payments) for (const captureId of captureIds) apply(id, captureId);

  let oldest = 0;
  for (const { id } of payments)
    for (let charge = charges[oldest]; charge && purses.get(id); charge = charges[oldest]) {
      apply(id, charge.captureId);
      if (due.get(charge.captureId) === 0) oldest++;
    }
  return { allocations: [...allocations.values()], due };
}

/** The money for these deliveries that is on no live receipt yet. */
export function unreceipted(
  allocations: readonly Allocation[],
  { payments, receipted }: Account,
  captureIds: readonly string[],
) {
  const free = new Map(payments.map(({ id, yen }) => [id, yen as number]));
  const acknowledged = new Map<string, number>();
  for (const { paymentId, captureId, yen } of receipted) {
    free.set(paymentId, (free.get(paymentId) ?? 0) - yen);
    acknowledged.set(paymentId + captureId, (acknowledged.get(paymentId + captureId) ?? 0) + yen);
  }
  // After a correction, money can have moved to another delivery than its receipt says, so the payment caps it too.
  return allocations.flatMap(({ paymentId, captureId, yen: allocated }) => {
    const yen = Math.min(allocated - (acknowledged.get(paymentId + captureId) ?? 0), free.get(paymentId) ?? 0);
    if (yen <= 0 || !captureIds.includes(captureId)) return [];
    free.set(paymentId, (free.get(paymentId) ?? 0) - yen);
    return [{ paymentId, captureId, yen }];
  });
}
