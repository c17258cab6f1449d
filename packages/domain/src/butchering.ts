import { divideDown, type Grams, type Yen } from "./units";

const TOLERANCE_PERCENT = 2;

/** Half-up to one decimal. The database's `yield_pct` is its twin for lists and totals, and a test holds them together. */
export const yieldPercent = (meatGrams: Grams, carcassGrams: Grams) =>
  divideDown(meatGrams * 2000 + carcassGrams, carcassGrams * 2) / 10;

export const formatPercent = (percent: number | null) => (percent === null ? "—" : `${percent.toFixed(1)}%`);

/** Scales differ a little, so parts and loss may pass the carcass by 2% before anybody is warned. */
export const outweighsCarcass = (meatAndLossGrams: Grams, carcassGrams: Grams) =>
  meatAndLossGrams * 100 > carcassGrams * (100 + TOLERANCE_PERCENT);

/** Before tax, rounded down. */
export const costPerKg = (subtotalYen: Yen, meatGrams: Grams): Yen => divideDown(subtotalYen * 1000, meatGrams);
