import { expect, test } from "vitest";
import { fiscalYearOf, formatInstant, isDay, isFuture, isInstant, japanDay, japanMonth, monthPeriod } from "./calendar";

test("days and months turn at midnight in Japan", () => {
  expect([japanDay("2026-01-31T14:59:59Z"), japanDay("2026-01-31T15:00:00Z")]).toEqual(["2026-01-31", "2026-02-01"]);
  expect(japanMonth("2026-02-01T08:30:00+09:00")).toBe("2026-02");
  expect(formatInstant("2026-12-31T15:05:00Z", "ja")).toBe("2027年1月1日 00:05");
});

test("months and fiscal years have their true bounds", () => {
  expect(monthPeriod("2028-02")).toEqual({ from: "2028-02-01", to: "2028-02-29" });
  expect([fiscalYearOf("2027-03-31"), fiscalYearOf("2027-04-01")]).toEqual([2026, 2027]);
});

test("only real days, and instants with an offset, are accepted", () => {
  expect(["2026-02-28", "2026-02-30", "2026-2-3", "0026-02-03"].filter(isDay)).toEqual(["2026-02-28"]);
  expect(["2028-02-29", "2027-02-29", "2026-04-31", "2026-13-01", "2026-01-00"].filter(isDay)).toEqual(["2028-02-29"]);
  expect(["2026-11-10T09:00+09:00", "2026-11-10T09:00:00", "2026-11-10T24:00:00Z"].filter(isInstant)).toEqual([
    "2026-11-10T09:00+09:00",
  ]);
});

test("a clock may run five minutes ahead", () => {
  const now = Date.parse("2026-11-10T00:00:00Z");
  expect([isFuture("2026-11-10T00:05:00Z", now), isFuture("2026-11-10T00:05:01Z", now)]).toEqual([false, true]);
});
