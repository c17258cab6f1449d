import { analysisApi } from "@game-meat/contract/analysis";
import { historyApi } from "@game-meat/contract/history";
import { expect } from "vitest";
import { test } from "../../../../../testing/server";

const YEAR = { from: "2026-01-01", to: "2026-12-31" };

test("money counts in the month of its reception in Japan, over all rows", async ({ p }) => {
  await Promise.all(Array.from({ length: 51 }, () => p.graded({}, { receivedAt: "2026-02-01T08:30:00+09:00" })));
  await p.graded({}, { receivedAt: "2026-01-31T23:59:00+09:00" });
  expect((await p.hunter.call(historyApi.get)).items).toMatchObject([
    { period: "2026-02", count: 51, totalYen: 743_580, purchasedGrams: 331_500, carcassGrams: 2_040_000 },
    { period: "2026-01", count: 1, totalYen: 14_580 },
  ]);
  expect((await p.admin.call(historyApi.get, { query: { by: "year", hunterId: p.hunter.id } })).items).toMatchObject([
    { period: "2026", totalYen: 758_160 },
  ]);
  expect(
    (await (await p.addPerson("hunter")).call(historyApi.get, { query: { hunterId: p.hunter.id } })).items,
  ).toEqual([]);
});

test("average yield is weighted, and every grouping has the same total", async ({ p }) => {
  for (const [meat, carcassGrams] of [
    [10_000, 20_000],
    [30_000, 100_000],
  ])
    await p.butcher(await p.graded({}, { carcassGrams }), { parts: p.parts(meat), lossGrams: 0 });
  await p.receive(await p.registered({ species: "boar" }));

  const [hunter, species, rank, month] = await Promise.all(
    ["hunter", "species", "rank", "month"].map((by) => p.admin.call(analysisApi.get, { query: { ...YEAR, by } })),
  );
  expect(hunter.items).toMatchObject([
    { key: p.hunter.id, name: "架空 太郎", count: 3, yieldPct: 33.3, totalYen: 29_160 },
  ]);
  expect(species.items).toMatchObject([
    { key: "deer", count: 2 },
    { key: "boar", yieldPct: null },
  ]);
  expect(rank.items).toMatchObject([{ name: "Prime" }, { key: null, count: 1 }]);
  expect(month.items).toMatchObject([{ key: "2026-11" }]);
  for (const { total } of [species, rank, month]) expect(total).toEqual(hunter.total);
  expect(await p.admin.call(analysisApi.get, { query: { from: "2020-01-01", to: "2020-12-31" } })).toMatchObject({
    items: [],
    total: { count: 0 },
  });
});
