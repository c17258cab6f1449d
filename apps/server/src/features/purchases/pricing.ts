import type { Capture } from "@game-meat/contract/capture-record";
import type { PriceList } from "@game-meat/contract/prices";
import { purchaseRefusals } from "@game-meat/contract/purchases";
import { type Instant, japanDay } from "@game-meat/domain/calendar";
import { type Grading, isRefused, type Quote, quotePurchase } from "@game-meat/domain/price";
import { formatYen, type Grams, MAX_YEN, type Yen } from "@game-meat/domain/units";
import { load } from "../../db/json";
import type { Transaction } from "../../db/sql";
import { priceListJson, versionIdOn } from "../prices/queries";

interface Arrival {
  receivedAt: Instant;
  carcassGrams: Grams;
}

export type PricedGrading = Grading & Quote & { priceVersionId: string };

/**
 * Prices a grading for a delivery as it is, or as a correction would make it. A purchase keeps its price version
 * unless it is re-priced or its reception moves to a day under another version.
 */
export async function priceGrading(
  tx: Transaction,
  capture: Capture,
  delivery: Arrival,
  grading: Grading & { reprice?: boolean },
): Promise<PricedGrading> {
  const { species, purchase: previous, reception } = capture;
  const day = japanDay(delivery.receivedAt);
  const formerDay = japanDay((reception ?? delivery).receivedAt);
  const moved = day !== formerDay;
  const underAnother =
    moved && (await tx`select where ${versionIdOn(day)} is distinct from ${versionIdOn(formerDay)}`).length > 0;

  const terms = await load<PriceList>(
    tx,
    priceListJson(day, grading.reprice || underAnother ? undefined : previous?.priceVersionId),
  );
  const quote = quotePurchase(
    terms,
    { species, carcassGrams: delivery.carcassGrams, previous, retakeTaxRate: moved || grading.reprice },
    grading,
  );
  if (isRefused(quote)) {
    const { code, ...details } = quote;
    throw purchaseRefusals[code](details);
  }
  if (quote.totalYen > MAX_YEN) throw purchaseRefusals.amount_too_large({ limit: formatYen(MAX_YEN) });
  // A quote has at least one priced line, so there is a version.
  return { ...grading, ...quote, priceVersionId: terms.version?.id as string };
}

/** Nothing is saved at a total other than the one that the person confirmed. */
export function requireTotal({ totalYen }: { totalYen: Yen }, expected: Yen | undefined) {
  if (expected !== undefined && expected !== totalYen)
    throw purchaseRefusals.total_changed({ totalYen, total: formatYen(totalYen) });
}
