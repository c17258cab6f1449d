import fc from "fast-check";
import { expect, test } from "vitest";
import { announcePrice } from "./notices";
import { MAX_YEN_PER_KG, partsOutweighCarcass, quotePurchase } from "./price";
import { MAX_GRAMS } from "./units";

const part = (id, more) => ({ id, name: id, species: "deer", wholeCarcass: false, active: true, ...more });
const termsAt = (loin, thigh = 1500) => ({
  ranks: [{ id: "A", name: "A", use: "food", active: true }],
  partTypes: [
    part("loin"),
    part("thigh"),
    part("neck"),
    part("whole", { wholeCarcass: true }),
    part("belly", { species: "boar" }),
  ],
  prices: Object.entries({ loin, thigh, whole: 300 }).map(([partTypeId, yenPerKg]) => ({
    rankId: "A",
    partTypeId,
    yenPerKg,
  })),
  taxRates: [{ use: "food", percent: 8 }],
});
const quote = (weights, { terms = termsAt(3000), adjustments = [] } = {}) =>
  quotePurchase(
    terms,
    { species: "deer", carcassGrams: 40_000 },
    {
      rankId: "A",
      parts: Object.entries(weights).map(([partTypeId, grams]) => ({ partTypeId, grams })),
      adjustments,
    },
  );

test("prices to the yen", () => {
  expect(quote({ loin: 2500, thigh: 4000 })).toMatchObject({ subtotalYen: 13_500, taxYen: 1080, totalYen: 14_580 });
  expect(quote({ loin: 2300 }).subtotalYen).toBe(6900);
  expect(quote({ loin: 2300 }, { terms: termsAt(0) }).totalYen).toBe(0);
});

test("agrees with exact arithmetic over the whole range", () => {
  const [weight, price] = [fc.integer({ min: 1, max: MAX_GRAMS }), fc.integer({ min: 0, max: MAX_YEN_PER_KG })];
  fc.assert(
    fc.property(weight, weight, price, price, (loin, thigh, loinPrice, thighPrice) => {
      const subtotal = (BigInt(loin) * BigInt(loinPrice)) / 1000n + (BigInt(thigh) * BigInt(thighPrice)) / 1000n;
      return (
        BigInt(quote({ loin, thigh }, { terms: termsAt(loinPrice, thighPrice) }).totalYen) ===
        subtotal + (subtotal * 8n) / 100n
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test("invents no price", () => {
  expect(quote({ neck: 1000 })).toEqual({ code: "missing_price", rank: "A", part: "neck" });
  expect(quote({ belly: 1000 }).code).toBe("unknown_part");
});

test("a whole carcass weighs what was received, and stands alone", () => {
  expect(quote({ whole: 1 }).lines).toMatchObject([{ grams: 40_000, lineYen: 12_000 }]);
  expect(quote({ whole: 1, loin: 1000 }).code).toBe("whole_carcass_alone");
});

test("bonuses and deductions move the subtotal, never below 0", () => {
  const adjusted = (...yens) => quote({ loin: 1000 }, { adjustments: yens.map((yen) => ({ label: "x", yen })) });
  expect(adjusted(500, -200)).toMatchObject({ subtotalYen: 3300, taxYen: 264 });
  expect(adjusted(-3000).totalYen).toBe(0);
  expect(adjusted(-3001).code).toBe("negative_subtotal");
});

test("25 typed for 2.5 is noticed", () => {
  expect([20_000, 25_000].map((carcass) => partsOutweighCarcass([{ grams: 25_000 }], carcass))).toEqual([true, false]);
});

test("the hunter hears of a first price and of a changed total only", async () => {
  const sent = [];
  const recorder = { send: async ({ kind }) => void sent.push(kind) };
  for (const [previousTotalYen, totalYen] of [
    [undefined, 0],
    [0, 0],
    [0, 108],
  ])
    await announcePrice(recorder, { hunterId: "h", captureId: "c", previousTotalYen, totalYen });
  expect(sent).toEqual(["priced", "priceChanged"]);
});
