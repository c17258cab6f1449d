import { expect, test } from "vitest";
import { nextBankDay } from "./bank-days";

test.each([
  ["2027-01-07", "2027-01-08"],
  ["2027-01-15", "2027-01-18"],
  ["2027-01-16", "2027-01-18"],
  ["2026-12-30", "2027-01-04"],
  ["2025-12-30", "2026-01-05"],
])("a transfer prepared on %s is dated %s", (today, payOn) => {
  expect(nextBankDay(today)).toBe(payOn);
});
