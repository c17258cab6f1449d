import { butcheringApi } from "@game-meat/contract/butchering";
import { capturesApi } from "@game-meat/contract/captures";
import { lotsApi } from "@game-meat/contract/lots";
import { organizationApi } from "@game-meat/contract/organization";
import { shipmentsApi } from "@game-meat/contract/shipments";
import { traceApi } from "@game-meat/contract/trace";
import { expect } from "vitest";
import { pagesOf, textOf } from "../../../../../testing/pdf";
import { test } from "../../../../../testing/server";

const read = (p, params) => p.staff.call(capturesApi.get, { params });
const remove = (p, lot) => p.admin.call(lotsApi.delete, { params: lot, query: { confirm: lot.number } });
const correct = (p, lot, draws, fields) =>
  p.staff.call(lotsApi.correct, { params: lot, body: { ...p.lotBody(draws, fields), revision: lot.revision } });

test("status follows the lots, forwards and back", async ({ p }) => {
  const animal = await p.butchered();
  const [first, second] = [await p.lot([[animal, 5000]]), await p.lot([[animal, 6000]])];
  expect(first).toMatchObject({
    number: expect.stringMatching(/^L-\d{4}-0001$/),
    process: null,
    expiresOn: null,
    storage: null,
    madeBy: "見本 花子",
    meatCostYen: 3750,
  });
  await expect(p.admin.call(butcheringApi.delete, { params: animal, query: { confirm: animal.code } })).rejects.toThrow(
    `lot ${first.number}, lot ${second.number}`,
  );
  await remove(p, first);
  expect(await read(p, animal)).toMatchObject({ status: "processed", butchering: { leftGrams: 12_000, revision: 1 } });
  await remove(p, second);
  expect((await read(p, animal)).status).toBe("butchered");
});

test("lots never take more than was butchered, however the draws are split", async ({ p }) => {
  const animal = await p.butchered();
  const lot = await p.lot([[animal, 10_000]]);
  await expect(p.lot([[animal, 10_000]])).rejects.toThrow("Only 8 kg");
  await expect(
    p.lot([
      [animal, 5000],
      [animal, 5000],
    ]),
  ).rejects.toMatchObject({ code: "repeated_source" });
  const two = [p.lotBody([[animal, 5000]]), p.lotBody([[animal, 5000]])];
  await expect(p.staff.call(lotsApi.createMany, { body: { lots: two } })).rejects.toThrow("Only 3 kg");
  await expect(correct(p, lot, [[animal, 18_001]])).rejects.toMatchObject({ code: "not_enough_meat" });
  expect((await p.staff.call(lotsApi.list)).items).toHaveLength(1);
  await expect(p.lot([[await p.graded(), 1000]])).rejects.toMatchObject({ code: "not_butchered" });
});

test("or timed", async ({ p }) => {
  const [a, b] = [await p.butchered(), await p.butchered()];
  const orders = [
    [a, b],
    [b, a],
    [a, b],
    [b, a],
    [a, b],
    [b, a],
  ];
  const outcomes = await Promise.allSettled(orders.map((animals) => p.lot(animals.map((animal) => [animal, 10_000]))));
  expect(outcomes.map(({ reason }) => reason?.code ?? "made").sort()).toEqual([
    "made",
    ...Array(5).fill("not_enough_meat"),
  ]);
});

test("a butchering corrected below what was used saves, shows the shortfall and stops draws", async ({ p }) => {
  const animal = await p.butchered();
  const lot = await p.lot([[animal, 10_000]]);
  expect((await p.butcher(animal, { parts: p.parts(9000) })).butchering.leftGrams).toBe(-1000);
  await expect(p.lot([[animal, 1]])).rejects.toThrow("Only 0 kg");
  expect((await p.staff.call(capturesApi.list, { query: { inStock: true } })).items).toEqual([]);
  expect((await correct(p, lot, [[animal, 9500]])).sources[0].capture.butchering.leftGrams).toBe(-500);
  expect((await p.staff.call(traceApi.ofCapture, { params: animal })).lots).toMatchObject([{ id: lot.id }]);
});

test("pet-food meat stays out of food lots, also when it is regraded later", async ({ p }) => {
  const pet = p.ranks.find(({ use }) => use === "petFood");
  await p.setPrices("2026-01-01", [p.loin, 3000], [p.thigh, 1500], [p.loin, 300, pet], [p.thigh, 150, pet]);
  const [forPets, forPeople] = [await p.butcher(await p.graded({ rankId: pet.id })), await p.butchered()];
  const refusal = { code: "pet_food_in_food_lot" };
  await expect(p.lot([[forPets, 1000]])).rejects.toMatchObject(refusal);
  await expect(
    correct(p, await p.lot([[forPets, 1000]], { use: "petFood" }), [[forPets, 1000]], { use: "food" }),
  ).rejects.toMatchObject(refusal);
  await p.lot([[forPeople, 1000]]);
  await expect(p.grade(forPeople, { rankId: pet.id })).rejects.toMatchObject(refusal);
  await expect(p.lot([[forPeople, 1000]], { producedOn: "2026-11-10" })).rejects.toMatchObject({
    code: "lot_before_butchering",
  });
});

test("a lot never ships more than it holds, and a shipped one is not deleted", async ({ p }) => {
  const animal = await p.butchered();
  const lot = await p.lot([[animal, 5000]]);
  const outcomes = await Promise.allSettled([p.ship(lot, 3000), p.ship(lot, 3000)]);
  expect(outcomes.flatMap(({ reason }) => reason?.message ?? [])).toEqual(["Only 2 kg of this lot remain"]);
  await expect(correct(p, lot, [[animal, 2000]])).rejects.toMatchObject({ code: "less_than_shipped" });
  await expect(remove(p, lot)).rejects.toThrow("the shipment to 見本食堂");

  const [shipment] = (await p.staff.call(lotsApi.get, { params: lot })).shipments;
  expect(
    (await p.staff.call(shipmentsApi.correct, { params: shipment, body: { ...shipment, grams: 5000 } })).onHandGrams,
  ).toBe(0);
  expect((await p.staff.call(lotsApi.list, { query: { inStock: true } })).items).toEqual([]);
  expect((await p.staff.call(lotsApi.list, { query: { search: "食堂" } })).items).toHaveLength(1);
  expect((await p.staff.call(shipmentsApi.buyers)).items).toEqual([
    { buyerName: "見本食堂", buyerContact: "000-1234-5678" },
  ]);
  expect(
    (await p.admin.call(shipmentsApi.delete, { params: shipment, query: { confirm: lot.number } })).onHandGrams,
  ).toBe(5000);
});

test("no label prints until its items are entered, and typed text stays text", async ({ p, server }) => {
  const animal = await p.butchered();
  const lot = await p.lot([[animal, 5000]], { storage: "frozen" });
  const print = (query) => p.staff.call(lotsApi.labels, { params: lot, query });
  await expect(print({ paper: "a4" })).rejects.toThrow(
    "No label prints without: process, expiry date, metal detection, the organization's address",
  );

  await p.admin.call(organizationApi.update, { body: { address: "見本県架空市1-2" } });
  await correct(p, lot, [[animal, 5000]], {
    productName: "<b>𠮷田</b> & 鹿",
    process: "cut",
    expiresOn: "2099-01-01",
    metalDetected: true,
  });
  expect(pagesOf(await print({ paper: "a4", count: 9 }))).toHaveLength(2);
  await expect(print({ paper: "roll", grams: 5001 })).rejects.toMatchObject({ code: "pack_heavier_than_lot" });
  const roll = await print({ paper: "roll", count: 3, grams: 500 });
  expect(pagesOf(roll)).toHaveLength(3);
  for (const item of ["<b>𠮷田</b> & 鹿", "0.5 kg", "Metal detection done", "Cook through", lot.number])
    expect(textOf(roll)).toContain(item);

  const page = await (await fetch(`${server.url}/p/${lot.publicCode}`)).text();
  expect(page).toContain("&lt;b&gt;𠮷田");
  expect(page).not.toMatch(/架空 太郎|架空の沢|見本 花子|14,?580/);
  expect((await fetch(`${server.url}/p/${lot.number}`)).status).toBe(404);
});
