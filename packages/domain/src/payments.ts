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

/**
 * Says which money paid for which delivery. A payment goes first to those it names and then to the oldest that is
 * open; what is left over waits for the next. Both lists are oldest first.
 */
export function allocate(charges: readonly Charge[], payments: readonly Paid[]) {
  const due = new Map(charges.map(({ captureId, yen }) => [captureId, yen]));
  const purses = payments.map(({ id, yen, captureIds }) => ({ id, captureIds, left: yen as number }));
  const allocations: Allocation[] = [];

  function apply(purse: (typeof purses)[number], captureId: string) {
    const open = due.get(captureId) ?? 0;
    const yen = Math.min(open, purse.left);
    if (yen === 0) return;
    purse.left -= yen;
    due.set(captureId, open - yen);
    allocations.push({ paymentId: purse.id, captureId, yen });
  }

  for (const purse of purses) for (const captureId of purse.captureIds) apply(purse, captureId);

  let oldest = 0;
  for (const purse of purses)
    for (let charge = charges[oldest]; charge && purse.left > 0; charge = charges[oldest]) {
      apply(purse, charge.captureId);
      if (due.get(charge.captureId) === 0) oldest++;
    }
  return { allocations, due };
}

/** The money for these deliveries that is on no live receipt yet. */
export function unreceipted(
  allocations: readonly Allocation[],
  receipted: readonly Allocation[],
  payments: readonly Paid[],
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
