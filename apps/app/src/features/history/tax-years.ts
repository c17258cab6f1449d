import { type Day, fiscalYearOf } from "@game-meat/domain/calendar";

const yearOf = (period: string) => Number(period.slice(0, 4));

/** The year of the period in view. Until the end of March last year's return is still to be filed, and comes first. */
export function taxYears(periods: string[], shown: string, today: Day) {
  const toFile = fiscalYearOf(today);
  const pending = yearOf(shown) > toFile && periods.map(yearOf).includes(toFile);
  return pending ? [toFile, yearOf(shown)] : [yearOf(shown)];
}
