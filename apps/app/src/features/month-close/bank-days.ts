import { addDays, type Day } from "@game-meat/domain/calendar";

const [SUNDAY, SATURDAY] = [0, 6];
const NEW_YEAR = ["12-31", "01-01", "01-02", "01-03"];

/** Weekends and the New Year. Public holidays move by law from year to year, and are left to the person. */
export const banksAreClosed = (day: Day) =>
  [SATURDAY, SUNDAY].includes(new Date(day).getUTCDay()) || NEW_YEAR.includes(day.slice(5));

export function nextBankDay(after: Day): Day {
  const next = addDays(after, 1);
  return banksAreClosed(next) ? nextBankDay(next) : next;
}
