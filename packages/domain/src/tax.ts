// Dated figures of Japan's consumption tax. Owners should have an accountant confirm them.
import type { Day } from "./calendar";
import { divideDown, type Yen } from "./units";

export const STANDARD_TAX_PERCENT = 10;

/** In the cabinet's outline of 2026-09-15, and not known to be law. It applies only where an admin accepts it. */
export const PROPOSED_FOOD_RATE = { percent: 1, from: "2027-04-01", to: "2029-03-31", percentAfter: 8 };

const DEDUCTIBLE_SHARES: { to: Day; percent: number }[] = [
  { to: "2026-09-30", percent: 80 },
  { to: "2028-09-30", percent: 70 },
  { to: "2030-09-30", percent: 50 },
  { to: "2031-09-30", percent: 30 },
];

/** How much of the tax a buyer may deduct when the seller has no registration number. */
export const deductiblePercentOn = (day: Day) => DEDUCTIBLE_SHARES.find(({ to }) => day <= to)?.percent ?? 0;

export const percentOf = (yen: Yen, percent: number): Yen => divideDown(yen * percent, 100);
