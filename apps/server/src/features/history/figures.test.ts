// Totals are read from a copy of each delivery's figures, which must follow every change to its stages.
import { setTimeout as sleep } from "node:timers/promises";
import { api } from "@game-meat/contract/api";
import { expect } from "vitest";
import { furnish } from "../../../../../testing/examples";
import { createProcessor } from "../../../../../testing/processor";
import { onRealPostgres, test } from "../../../../../testing/server";

const YEAR = { from: "2026-01-01", to: "2026-12-31" };
const totalsBy = async (p, by) => (await p.admin.call(api.analysis.get, { query: { ...YEAR, by } })).items;
const remove = (p, route, { id, code, number }) =>
  p.admin.call(route, { params: { id }, query: { confirm: code ?? number } });
const receiveOn = (p, { id, reception }, day, fields) =>
  p.staff.call(api.receptions.correct, {
    params: { id },
    body: { ...reception, receivedAt: `${day}T09:00:00+09:00`, ...fields },
  });

/** Two deliveries of 3,009 yen and 240 of tax each, whose invoice rounds the tax up by 1 yen with the later one. */
async function invoiceWithRounding(p) {
  const grading = { parts: p.parts(1003) };
  const animals = [];
  for (const day of ["2026-10-31", "2026-11-01"])
    animals.push(await p.graded(grading, { receivedAt: `${day}T09:00:00+09:00` }));
  const body = { type: "invoice", captureIds: animals.map(({ id }) => id), renderOnDevice: true };
  return { animals, invoice: await p.staff.call(api.documents.issue, { body }) };
}

test("totals follow each stage as it is added, corrected and deleted", async ({ p }) => {
  let animal = await p.receive(await p.registered({ species: "boar" }));
  expect(await totalsBy(p, "species")).toMatchObject([{ key: "boar", count: 1, carcassGrams: 40_000, totalYen: 0 }]);

  await p.staff.call(api.captures.update, { params: animal, body: { species: "deer" } });
  expect(await totalsBy(p, "species")).toMatchObject([{ key: "deer" }]);
  animal = await receiveOn(p, animal, "2026-10-31", { carcassGrams: 50_000 });
  expect(await totalsBy(p, "month")).toMatchObject([{ key: "2026-10", carcassGrams: 50_000 }]);

  animal = await p.grade(animal);
  expect(await totalsBy(p, "rank")).toMatchObject([{ key: p.rank.id, purchasedGrams: 6500, totalYen: 14_580 }]);
  animal = await p.grade(animal, { parts: p.parts(1000) });
  expect(await totalsBy(p, "rank")).toMatchObject([{ purchasedGrams: 1000, totalYen: 3240 }]);

  animal = await p.butcher(animal);
  expect(await totalsBy(p, "hunter")).toMatchObject([{ butcheredGrams: 18_000, yieldPct: 36 }]);
  await p.butcher(animal, { parts: p.parts(5000) });
  expect(await totalsBy(p, "hunter")).toMatchObject([{ butcheredGrams: 5000, yieldPct: 10 }]);

  await remove(p, api.butchering.delete, animal);
  expect(await totalsBy(p, "hunter")).toMatchObject([{ butcheredGrams: 0, yieldPct: null, totalYen: 3240 }]);
  await remove(p, api.purchases.delete, animal);
  expect(await totalsBy(p, "rank")).toMatchObject([{ key: null, count: 1, totalYen: 0 }]);
  await remove(p, api.receptions.delete, animal);
  expect(await totalsBy(p, "hunter")).toEqual([]);
});

test("an invoice's rounding stays in the invoice's month, and goes with the invoice", async ({ p }) => {
  await p.admin.call(api.organization.update, { body: { invoiceRegNo: "T1234567890123" } });
  const { animals, invoice } = await invoiceWithRounding(p);
  const monthClose = async (month) => (await p.admin.call(api.monthClose.get, { query: { month } })).rows;
  expect(await totalsBy(p, "species")).toMatchObject([{ key: "deer", count: 2, totalYen: 6499, roundingYen: 1 }]);
  expect(await monthClose("2026-10")).toMatchObject([{ dueYen: 3249, uninvoiced: 0, outdatedInvoices: 0 }]);

  await receiveOn(p, animals[1], "2026-10-31");
  expect(await totalsBy(p, "month")).toMatchObject([
    { key: "2026-10", count: 2, totalYen: 6498 },
    { key: "2026-11", count: 0, totalYen: 1 },
  ]);
  expect(await monthClose("2026-10")).toMatchObject([{ dueYen: 6499, outdatedInvoices: 1 }]);

  await remove(p, api.documents.delete, invoice);
  expect(await totalsBy(p, "month")).toMatchObject([{ key: "2026-10", totalYen: 6498, roundingYen: 0 }]);
  expect(await monthClose("2026-10")).toMatchObject([{ dueYen: 6498, uninvoiced: 2, outdatedInvoices: 0 }]);
});

test.runIf(onRealPostgres)("an invoice can be deleted while its deliveries are being corrected", async ({ server }) => {
  const p = await furnish(await createProcessor(server));
  const ROUNDS = 15;
  for (let round = 0; round < ROUNDS; round++) {
    const { animals, invoice } = await invoiceWithRounding(p);
    await Promise.all([
      ...animals.map((animal) => p.grade(animal, { parts: p.parts(1000) })),
      // Each round meets the corrections at a later step.
      sleep(round / 2).then(() => remove(p, api.documents.delete, invoice)),
    ]);
  }
  expect(await totalsBy(p, "hunter")).toMatchObject([{ totalYen: 14_580 + ROUNDS * 2 * 3240, roundingYen: 0 }]);
});
