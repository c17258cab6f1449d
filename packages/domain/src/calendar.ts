import type { Language } from "./wording";

/** ISO 8601 with an offset. */
export type Instant = string;
/** YYYY-MM-DD in Japan. */
export type Day = string;
/** YYYY-MM in Japan. */
export type Month = string;

export interface Period {
  from: Day;
  to: Day;
}

// Japan has no daylight saving, and time zones in Hermes's Intl are unreliable, so the offset is fixed here.
const JAPAN_OFFSET_MS = 9 * 3_600_000;
const DAY_MS = 86_400_000;
export const CLOCK_SKEW_MS = 5 * 60_000;

const wallClock = (at: Instant | number) => new Date(new Date(at).getTime() + JAPAN_OFFSET_MS).toISOString();

export const japanDay = (at: Instant | number): Day => wallClock(at).slice(0, 10);
export const japanMonth = (at: Instant | number): Month => wallClock(at).slice(0, 7);
/** HH:MM */
export const japanTime = (at: Instant | number) => wallClock(at).slice(11, 16);
export const japanInstant = (day: Day, time = "00:00"): Instant => `${day}T${time}:00+09:00`;

/** A day past its month's end parses as one in the next month. */
export const isDay = (text: string) =>
  /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));

export const isMonth = (text: string) => isDay(`${text}-01`);

/** Without an offset the moment would depend on the reader's zone, so one is required. */
export const isInstant = (text: string) =>
  isDay(text.slice(0, 10)) &&
  /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/.test(text.slice(10));

export const isFuture = (at: Instant, now: number) => Date.parse(at) > now + CLOCK_SKEW_MS;

export const addDays = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export function addMonths(month: Month, months: number): Month {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}

export const monthPeriod = (month: Month): Period => ({
  from: `${month}-01`,
  to: addDays(`${addMonths(month, 1)}-01`, -1),
});
export const yearPeriod = (year: number): Period => ({ from: `${year}-01-01`, to: `${year}-12-31` });

/** The fiscal year runs April to March and is named for the year it starts in. */
export const fiscalYearOf = (day: Day) => Number(addMonths(day.slice(0, 7), -3).slice(0, 4));
export const fiscalPeriod = (year: number): Period => ({ from: `${year}-04-01`, to: `${year + 1}-03-31` });

const MONTH_NAMES = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];

export function formatMonth(month: Month, language: Language) {
  const [year, number] = [month.slice(0, 4), Number(month.slice(5, 7))];
  return language === "ja" ? `${year}年${number}月` : `${MONTH_NAMES[number - 1]} ${year}`;
}

export function formatDay(day: Day, language: Language) {
  const [month, date] = [formatMonth(day, language), Number(day.slice(8, 10))];
  return language === "ja" ? `${month}${date}日` : `${date} ${month}`;
}

export const formatInstant = (at: Instant, language: Language) =>
  `${formatDay(japanDay(at), language)} ${japanTime(at)}`;

/** The time for a stage done now. The stage before it may be stamped by a clock that runs a little ahead. */
export const nowOrAfter = (previousStage: Instant, now: number): Instant =>
  new Date(Math.max(now, Date.parse(previousStage))).toISOString();

export const earlierOf = (a: Day, b: Day) => [a, b].sort()[0] as Day;
export const laterOf = (a: Day, b: Day) => [a, b].sort()[1] as Day;
