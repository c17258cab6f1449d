import type { MeatUse, Species } from "./animals";
import { percentOf } from "./tax";
import { divideDown, type Grams, sum, type Yen } from "./units";

export const MAX_YEN_PER_KG: Yen = 100_000;

/** The ranks, parts, prices and tax rates that apply to one purchase. */
interface PriceTerms {
  ranks: readonly { id: string; name: string; use: MeatUse; active: boolean }[];
  partTypes: readonly { id: string; name: string; species: Species; wholeCarcass: boolean; active: boolean }[];
  prices: readonly { rankId: string; partTypeId: string; yenPerKg: Yen }[];
  taxRates: readonly { use: MeatUse; percent: number }[];
}

export interface Grading {
  rankId: string;
  parts: readonly { partTypeId: string; grams: Grams }[];
  /** Bonuses are positive, deductions negative. */
  adjustments?: readonly { label: string; yen: Yen }[];
}

interface GradedAnimal {
  species: Species;
  carcassGrams: Grams;
  /** The purchase being corrected, whose retired rank and parts stay usable. */
  previous?: (Grading & { taxPercent: number }) | null;
  /** Set when the reception's day moves or the purchase is re-priced. A change of rank takes the rate anew anyway. */
  retakeTaxRate?: boolean;
}

export interface Quote {
  lines: { partTypeId: string; grams: Grams; yenPerKg: Yen; lineYen: Yen }[];
  subtotalYen: Yen;
  taxPercent: number;
  taxYen: Yen;
  totalYen: Yen;
}

export type QuoteRefusal =
  | {
      code:
        | "unknown_rank"
        | "unknown_part"
        | "repeated_part"
        | "whole_carcass_alone"
        | "no_tax_rate"
        | "negative_subtotal";
    }
  | { code: "missing_price"; rank: string; part: string };

const lineAmount = (grams: Grams, yenPerKg: Yen): Yen => divideDown(grams * yenPerKg, 1000);

/** Prices a grading. The screen previews with this and the server decides with it. */
export function quotePurchase(terms: PriceTerms, animal: GradedAnimal, grading: Grading): Quote | QuoteRefusal {
  const { previous } = animal;
  const sameRank = previous?.rankId === grading.rankId;
  const rank = terms.ranks.find(({ id, active }) => id === grading.rankId && (active || sameRank));
  if (!rank) return { code: "unknown_rank" };

  const lines: Quote["lines"] = [];
  for (const { partTypeId, grams: weighed } of grading.parts) {
    const part = terms.partTypes.find(({ id, species }) => id === partTypeId && species === animal.species);
    const boughtBefore = previous?.parts.some((earlier) => earlier.partTypeId === partTypeId);
    if (!part || !(part.active || boughtBefore)) return { code: "unknown_part" };
    if (lines.some((line) => line.partTypeId === partTypeId)) return { code: "repeated_part" };
    if (part.wholeCarcass && grading.parts.length > 1) return { code: "whole_carcass_alone" };

    const price = terms.prices.find((cell) => cell.rankId === rank.id && cell.partTypeId === partTypeId);
    if (!price) return { code: "missing_price", rank: rank.name, part: part.name };
    const grams = part.wholeCarcass ? animal.carcassGrams : weighed;
    lines.push({ partTypeId, grams, yenPerKg: price.yenPerKg, lineYen: lineAmount(grams, price.yenPerKg) });
  }

  const subtotalYen = sum(lines.map((line) => line.lineYen)) + sum((grading.adjustments ?? []).map(({ yen }) => yen));
  if (subtotalYen < 0) return { code: "negative_subtotal" };

  const keepsRate = sameRank && !animal.retakeTaxRate;
  const taxPercent = keepsRate ? previous.taxPercent : terms.taxRates.find(({ use }) => use === rank.use)?.percent;
  if (taxPercent === undefined) return { code: "no_tax_rate" };
  const taxYen = percentOf(subtotalYen, taxPercent);
  return { lines, subtotalYen, taxPercent, taxYen, totalYen: subtotalYen + taxYen };
}

export const isRefused = (quote: Quote | QuoteRefusal): quote is QuoteRefusal => "code" in quote;

/** Nearly always a slipped decimal point, so the dialog warns; the save still goes through. */
export const partsOutweighCarcass = (parts: Grading["parts"], carcassGrams: Grams) =>
  sum(parts.map(({ grams }) => grams)) > carcassGrams;
