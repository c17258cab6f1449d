import fc from "fast-check";
import { expect, test } from "vitest";
import { formatKg, formatYen, kgText, MAX_GRAMS, parseWeight, parseYen } from "./units";

test.each([
  ["1.005", 1005],
  ["２．５", 2500],
  ["2。5", 2500],
  [" 2.5kg", 2500],
  ["2.5　㎏", 2500],
  [".5", 500],
  ["40.", 40_000],
  ["2.5000", 2500],
  ["500", 500_000],
])("%s is %i g", (typed, grams) => expect(parseWeight(typed)).toEqual({ value: grams }));

test.each([
  ["2,5", "not a comma"],
  ["2、5", "not a comma"],
  ["1e2", "in digits"],
  ["2 5", "in digits"],
  ["-1", "in digits"],
  [".", "in digits"],
  ["2.5555", "three decimal places"],
  ["0", "more than 0"],
  ["500.001", "no more than 500.0 kg"],
  ["", "Enter a weight"],
])("%s is refused as a weight, with the cause", (typed, cause) =>
  expect(parseWeight(typed).problem?.en).toContain(cause),
);

test("a loss may be nothing", () => expect(parseWeight("0", { allowZero: true })).toEqual({ value: 0 }));

test("every weight survives being shown in a field and read back", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_GRAMS }), (grams) => parseWeight(kgText(grams)).value === grams),
    { seed: 1, numRuns: 2000 },
  );
});

test.each(["3000", "3,000", "３，０００円", "¥3,000", "￥3、000"])("%s is 3,000 yen", (typed) =>
  expect(parseYen(typed)).toEqual({ value: 3000 }),
);

test.each(["3,00", "3.000", "3e3", "-5", "三千"])("%s is refused as yen", (typed) =>
  expect(parseYen(typed).problem).toBeDefined(),
);

test("figures are grouped and keep their sign", () => {
  expect([formatKg(1_234_050), formatKg(40_000), formatYen(14_580), formatYen(-1500)]).toEqual([
    "1,234.05 kg",
    "40.0 kg",
    "¥14,580",
    "−¥1,500",
  ]);
});
