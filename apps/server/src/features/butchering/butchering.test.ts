import { butcheringApi } from "@game-meat/contract/butchering";
import { outweighsCarcass, yieldPercent } from "@game-meat/domain/butchering";
import fc from "fast-check";
import { expect } from "vitest";
import { test } from "../../../../../testing/server";

test("butchered weights give the yield, and leave the paid weights alone", async ({ p }) => {
  const butchered = await p.butchered();
  expect(butchered).toMatchObject({
    status: "butchered",
    butchering: { yieldPct: 45, doneBy: "見本 花子" },
    purchase: { totalYen: 14_580, parts: [{ grams: 2500 }, { grams: 4000 }] },
  });
  expect((await p.butcher(butchered, { parts: p.parts(17_900), lossGrams: 0 })).butchering).toMatchObject({
    yieldPct: 44.8,
    parts: [{ grams: 17_900 }],
  });
  await expect(p.butcher(butchered)).rejects.toMatchObject({ code: "stale_revision" });
  expect(
    (await p.admin.call(butcheringApi.delete, { params: butchered, query: { confirm: butchered.code } })).status,
  ).toBe("graded");
});

test("it follows grading, and takes cuts only", async ({ p }) => {
  await expect(p.butcher(await p.received())).rejects.toMatchObject({ code: "stage_not_reached" });
  await expect(p.butchered({ parts: [{ partTypeId: p.wholeDeer.id, grams: 1000 }] })).rejects.toMatchObject({
    code: "unknown_part",
  });
  await expect(p.butchered({ doneAt: "2026-11-10T10:00:00+09:00" })).rejects.toMatchObject({
    code: "stage_out_of_order",
  });
});

test("more than 2% over the carcass warns, and still saves", async ({ p }) => {
  expect([
    outweighsCarcass(40_800, 40_000),
    outweighsCarcass(40_801, 40_000),
    outweighsCarcass(21_318, 20_900),
  ]).toEqual([false, true, false]);
  expect((await p.butchered({ lossGrams: 22_801 })).status).toBe("butchered");
});

test("the screen's yield is the database's", async ({ server }) => {
  const grams = fc.integer({ min: 1, max: 500_000 });
  const pairs = [[17_900, 40_000], [1, 2000], ...fc.sample(fc.tuple(grams, grams), { seed: 1, numRuns: 2000 })];
  const rows = await server.services.pool`
    select yield_pct(meat, carcass)::float as percent from unnest(${pairs.map(([meat]) => meat)}::int[], ${pairs.map(([, carcass]) => carcass)}::int[]) pair (meat, carcass)`;
  expect(rows.map(({ percent }) => percent)).toEqual(pairs.map(([meat, carcass]) => yieldPercent(meat, carcass)));
});
