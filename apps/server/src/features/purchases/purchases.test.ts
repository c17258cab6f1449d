import { capturesApi } from "@game-meat/contract/captures";
import { notificationsApi } from "@game-meat/contract/notifications";
import { pricesApi } from "@game-meat/contract/prices";
import { receptionsApi } from "@game-meat/contract/receptions";
import { expect } from "vitest";
import { test } from "../../../../../testing/server";

const noticesOf = async (hunter) => (await hunter.call(notificationsApi.list)).items.map(({ kind }) => kind);

test("the hunter sees the price, and hears of each change of total", async ({ p }) => {
  const graded = await p.graded();
  const seen = await p.hunter.call(capturesApi.get, { params: { id: graded.id } });
  expect(seen).toMatchObject({
    status: "graded",
    purchase: { subtotalYen: 13_500, taxYen: 1080, totalYen: 14_580, gradedBy: "見本 花子" },
  });

  const corrected = await p.grade(graded, { parts: p.parts(3000, 4000) });
  expect(corrected.purchase.totalYen).toBe(16_200);
  await p.grade(corrected, { parts: p.parts(3000, 4000) });
  expect(await noticesOf(p.hunter)).toEqual(["priceChanged", "priced", "received"]);
});

const totalOf = ({ purchase }) => purchase.totalYen;
const correctReception = (p, { id, reception }, changes) =>
  p.staff.call(receptionsApi.correct, { params: { id }, body: { ...reception, ...changes } });

test("the price is that of the reception's day in Japan", async ({ p }) => {
  await p.setPrices("2026-02-01", [p.loin, 3200], [p.thigh, 1500]);
  expect(totalOf(await p.graded({}, { receivedAt: "2026-01-31T23:59:00+09:00" }))).toBe(14_580);
  expect(totalOf(await p.graded({}, { receivedAt: "2026-02-01T08:30:00+09:00" }))).toBe(15_120);
});

test("of two versions with one date the later applies, and inherits nothing", async ({ p }) => {
  await p.setPrices("2026-01-01", [p.loin, 0]);
  await expect(p.graded()).rejects.toMatchObject({ code: "missing_price", details: { rank: "Prime", part: "Thigh" } });
  expect(totalOf(await p.graded({ parts: p.parts(2500) }))).toBe(0);
});

test("a correction keeps its version until it is re-priced", async ({ p }) => {
  const graded = await p.graded();
  await p.setPrices("2026-06-01", [p.loin, 3200], [p.thigh, 1500]);
  const corrected = await p.grade(graded, { parts: p.parts(3000, 4000) });
  expect(totalOf(corrected)).toBe(16_200);
  const moved = await correctReception(p, corrected, { receivedAt: "2026-11-09T09:00:00+09:00" });
  expect(totalOf(moved)).toBe(16_200);
  expect(totalOf(await p.grade(moved, { reprice: true }))).toBe(15_120);
});

test("moving the reception under another version re-prices, at the total that was shown", async ({ p }) => {
  await p.setPrices("2026-12-01", [p.loin, 3200], [p.thigh, 1500]);
  const graded = await p.graded();
  const query = { receivedAt: "2026-12-02T09:00:00+09:00", carcassGrams: 40_000 };
  expect(await p.staff.call(receptionsApi.quote, { params: { id: graded.id }, query })).toEqual({ totalYen: 15_120 });
  await expect(correctReception(p, graded, { ...query, expectedTotalYen: 14_580 })).rejects.toMatchObject({
    code: "total_changed",
  });
  expect(totalOf(await correctReception(p, graded, { ...query, expectedTotalYen: 15_120 }))).toBe(15_120);
  expect((await noticesOf(p.hunter))[0]).toBe("priceChanged");
});

test("nothing is saved at a total other than the confirmed one", async ({ p }) => {
  const received = await p.received();
  await expect(p.grade(received, { expectedTotalYen: 14_579 })).rejects.toMatchObject({
    code: "total_changed",
    details: { totalYen: 14_580 },
  });
  expect((await p.staff.call(capturesApi.get, { params: { id: received.id } })).purchase).toBeNull();
});

test("the tax rate follows the rank's use and the reception's day", async ({ p }) => {
  const pet = p.ranks.find(({ use }) => use === "petFood");
  await p.setPrices("2026-01-01", [p.loin, 3000], [p.thigh, 1500], [p.loin, 3000, pet], [p.thigh, 1500, pet]);
  expect(totalOf(await p.grade(await p.graded(), { rankId: pet.id }))).toBe(14_850);

  const graded = await p.graded();
  await p.admin.call(pricesApi.addTaxRate, { body: { use: "food", effectiveFrom: "2026-11-01", percent: 1 } });
  const reweighed = await p.grade(graded);
  expect(reweighed.purchase.taxPercent).toBe(8);
  expect(totalOf(await correctReception(p, reweighed, { receivedAt: "2026-11-11T09:00:00+09:00" }))).toBe(13_635);
});

test("a whole carcass follows its reception's weight, and a bonus outlives corrections", async ({ p }) => {
  await p.setPrices("2026-01-01", [p.wholeDeer, 300]);
  const parts = [{ partTypeId: p.wholeDeer.id, grams: 1 }];
  const graded = await p.graded({ parts, adjustments: [{ label: "Brought chilled", yen: 500 }] });
  expect(graded.purchase.subtotalYen).toBe(12_500);
  const corrected = await correctReception(p, graded, { carcassGrams: 42_000 });
  expect(corrected.purchase).toMatchObject({ subtotalYen: 13_100, parts: [{ grams: 42_000 }] });
  expect((await p.grade(corrected, { parts })).purchase.subtotalYen).toBe(13_100);
});

test("a retired rank or part stays on old records and is closed to new ones", async ({ p }) => {
  const graded = await p.graded();
  await p.admin.call(pricesApi.updatePartType, { params: { id: p.loin.id }, body: { active: false } });
  await expect(p.graded()).rejects.toMatchObject({ code: "unknown_part" });
  await p.admin.call(pricesApi.updateRank, { params: { id: p.rank.id }, body: { active: false } });
  await expect(p.graded()).rejects.toMatchObject({ code: "unknown_rank" });
  expect((await p.grade(graded, { parts: p.parts(3000, 4000) })).purchase).toMatchObject({
    rankName: "Prime",
    totalYen: 16_200,
  });
});

test("a save from an older revision, or from none, is a conflict", async ({ p }) => {
  const graded = await p.graded();
  await p.grade(graded, { parts: p.parts(3000, 4000) });
  await expect(p.grade(graded, { parts: p.parts(2500, 4500) })).rejects.toMatchObject({
    status: 409,
    code: "stale_revision",
  });
  await expect(p.grade(graded, { revision: undefined })).rejects.toMatchObject({ code: "stale_revision" });
  await expect(correctReception(p, graded, { revision: undefined })).rejects.toMatchObject({ code: "stale_revision" });
});
