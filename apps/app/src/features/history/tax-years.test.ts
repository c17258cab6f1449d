import { expect, test } from "vitest";
import { taxYears } from "./tax-years";

const SEASON = ["2027-02", "2026-12", "2025-11"];

test("in the filing season, a hunter who has delivered this year is offered last year's papers first", () => {
  expect(taxYears(SEASON, "2027-02", "2027-02-16")).toEqual([2026, 2027]);
  expect(taxYears(["2027", "2026"], "2027", "2027-03-31")).toEqual([2026, 2027]);
});

test("otherwise the papers are those of the period in view", () => {
  expect(taxYears(SEASON, "2027-02", "2027-04-01")).toEqual([2027]);
  expect(taxYears(SEASON, "2026-12", "2027-02-16")).toEqual([2026]);
  expect(taxYears(SEASON, "2025-11", "2027-02-16")).toEqual([2025]);
  expect(taxYears(["2027-02"], "2027-02", "2027-02-16")).toEqual([2027]);
});
