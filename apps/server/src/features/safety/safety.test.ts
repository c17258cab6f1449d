import { capturesApi } from "@game-meat/contract/captures";
import { lotsApi } from "@game-meat/contract/lots";
import { notificationsApi } from "@game-meat/contract/notifications";
import { queuesApi } from "@game-meat/contract/queues";
import { receptionsApi } from "@game-meat/contract/receptions";
import { safetyApi } from "@game-meat/contract/safety";
import { NO_SIGNS, QUESTIONS, unfitFindings, usualAnswers } from "@game-meat/domain/hygiene";
import { expect } from "vitest";
import { pagesOf, textOf } from "../../../../../testing/pdf";
import { test } from "../../../../../testing/server";

const act = (p, route, params, body) => p.staff.call(route, { params, body: { reason: "PCR検査", ...body } });
const closeLast = (person, { restrictions }, body = {}) =>
  person.call(safetyApi.close, { params: restrictions.at(-1), body });

test("a refused animal tells its hunter why, is locked, and cannot be received until that is reversed", async ({
  p,
}) => {
  const refused = await act(p, safetyApi.refuse, await p.registered(), { reason: "腹部に被弾" });
  expect(refused).toMatchObject({ status: "registered", condition: "refused" });
  expect((await p.hunter.call(notificationsApi.list)).items).toMatchObject([
    { kind: "refused", facts: { reason: "腹部に被弾" } },
  ]);
  await expect(p.hunter.call(capturesApi.delete, { params: refused })).rejects.toMatchObject({
    code: "capture_locked",
  });
  await expect(p.receive(refused)).rejects.toMatchObject({ code: "animal_refused" });
  await closeLast(p.staff, refused);
  await expect(act(p, safetyApi.refuse, await p.receive(refused))).rejects.toMatchObject({ code: "already_received" });
});

test("a late hold stops the animal's lots, in the database itself, until it is released", async ({ p, server }) => {
  const animal = await p.butchered();
  const [lot, other] = [await p.lot([[animal, 5000]]), await p.lot([[await p.butchered(), 5000]])];
  const held = await act(p, safetyApi.hold, animal, { test: "swineFever" });
  await expect(p.ship(lot, 1000)).rejects.toMatchObject({ code: "lot_stopped" });
  const draw = (sql) => sql`insert into lot_sources (lot_id, capture_id, grams) values (${other.id}, ${animal.id}, 1)`;
  await expect(server.sqlAs(p.admin, draw)).rejects.toThrow("animal_restricted");

  expect((await closeLast(p.staff, held, { result: "negative" })).condition).toBeNull();
  await expect(closeLast(p.staff, held)).rejects.toMatchObject({ code: "already_closed" });
  expect((await p.ship(lot, 1000)).onHandGrams).toBe(4000);
});

test("a positive result condemns, and the animal leaves the queues with no invented weight", async ({ p }) => {
  const held = await act(p, safetyApi.hold, await p.received(), { test: "caesium" });
  expect(await p.staff.call(queuesApi.get)).toMatchObject({ awaitingGrading: { count: 0 }, onHold: { count: 1 } });
  const condemned = await closeLast(p.staff, held, { result: "positive", condemn: false });
  expect(condemned).toMatchObject({ status: "received", condition: "condemned", purchase: null });
  expect(condemned.restrictions.at(-1).reason).toBe("Caesium · Positive");
  expect(await p.staff.call(queuesApi.get)).toMatchObject({ awaitingGrading: { count: 0 }, onHold: { count: 0 } });
  await expect(p.butcher(await p.grade(condemned))).rejects.toMatchObject({ code: "animal_condemned" });
  await expect(closeLast(p.staff, condemned)).rejects.toMatchObject({ code: "not_permitted" });
  expect((await closeLast(p.admin, condemned)).condition).toBeNull();
});

test("a positive result before reception turns the animal away, and its hunter is told", async ({ p }) => {
  const held = await act(p, safetyApi.hold, await p.registered());
  expect((await closeLast(p.staff, held, { result: "positive", note: "豚熱陽性" })).condition).toBe("refused");
  expect((await p.hunter.call(notificationsApi.list)).items).toMatchObject([
    { kind: "refused", facts: { reason: "豚熱陽性" } },
  ]);
});

test("a part is condemned out of the stock, paid or unpaid", async ({ p }) => {
  const animal = await p.butchered();
  expect(await act(p, safetyApi.condemn, animal, { grams: 3000 })).toMatchObject({
    condition: null,
    butchering: { leftGrams: 15_000 },
    purchase: { totalYen: 14_580 },
  });
  await expect(p.lot([[animal, 15_001]])).rejects.toThrow("Only 15 kg");
  await expect(act(p, safetyApi.condemn, animal, { grams: 15_001 })).rejects.toThrow("Only 15 kg");
  await expect(act(p, safetyApi.condemn, await p.received(), { grams: 40_001 })).rejects.toThrow("only 40.0 kg");
  const unpaid = await act(p, safetyApi.condemn, animal, { deductYen: 13_500 });
  expect(unpaid.purchase).toMatchObject({ totalYen: 0, adjustments: [{ label: "Condemnation", yen: -13_500 }] });
});

test("a recall reaches every lot, buyer and same-day animal, and holds them all", async ({ p }) => {
  const [sick, mate, sameDay] = [await p.butchered(), await p.butchered(), await p.butchered()];
  const earlier = "2026-11-10T12:00:00+09:00";
  await p.butcher(await p.graded({ gradedAt: earlier }), { doneAt: earlier });
  const [mixed, own, apart] = [
    await p.lot([
      [sick, 2000],
      [mate, 2000],
    ]),
    await p.lot([[sick, 3000]]),
    await p.lot([[sameDay, 3000]]),
  ];
  await p.ship(mixed, 1500);

  const ids = (records) => records.map(({ id }) => id).sort();
  const recall = await p.staff.call(safetyApi.recall, { params: sick });
  expect([ids(recall.lots), ids(recall.sameDay)]).toEqual([ids([mixed, own]), ids([mate, sameDay])]);
  expect(ids((await p.staff.call(safetyApi.recall, { params: mixed })).origins)).toEqual(ids([sick, mate]));
  expect(textOf(await p.staff.call(safetyApi.recallPdf, { params: sick }))).toMatch(
    /見本食堂\s+000-1234-5678.*1\.5 kg.*2\.5 kg/s,
  );

  const tested = await act(p, safetyApi.hold, sameDay, { reason: "検査結果待ち" });
  await act(p, safetyApi.holdRecalled, sick);
  await act(p, safetyApi.holdRecalled, sick);
  for (const params of [sick, mate])
    expect((await p.staff.call(capturesApi.get, { params })).restrictions).toHaveLength(1);
  await closeLast(p.staff, tested, { result: "negative" });
  await expect(p.ship(apart, 1)).rejects.toMatchObject({ code: "lot_stopped" });
  const recalled = async (params) => (await p.anyone(lotsApi.forShoppers, { params })).recalled;
  expect([await recalled(mixed), await recalled(apart)]).toEqual([true, false]);
});

test("unanswered stays unanswered, and a whole record prints on one page without coordinates", async ({ p }) => {
  expect((await p.registered()).hygiene).toEqual({});
  expect(unfitFindings({ ...NO_SIGNS, thinness: "yes", struck: "abdomen" }, "en")).toEqual([
    "Severe thinness",
    "Shot in the abdomen",
  ]);
  expect(usualAnswers({ ...NO_SIGNS, gear: "snare", feverish: "no" })).toEqual({ gear: "snare" });

  const someAnswer = ({ answers }) =>
    ({ text: "見本第1号", instant: "2026-11-10T07:15:00+09:00" })[answers] ?? Object.keys(answers).at(-1);
  const hygiene = Object.fromEntries(
    QUESTIONS.filter(([key]) => key !== "weather").map(([key, question]) => [key, someAnswer(question)]),
  );
  const received = await p.receive(await p.registered({ hygiene, lat: 35.658581, lng: 139.745433 }), {
    temperatureTenths: 385,
  });
  expect(received.meshCode).toBe("5339354");
  const [page, ...more] = pagesOf(await p.staff.call(safetyApi.hygienePdf, { params: received }));
  expect(more).toEqual([]);
  for (const fact of [/Weather\s+\(not answered\)/, /1 h 45 min/, /38\.5 °C/]) expect(page).toMatch(fact);
  expect(page).not.toMatch(/35\.65|139\.74/);
  expect((await p.staff.call(capturesApi.update, { params: received, body: { meshOverride: "K-12" } })).meshCode).toBe(
    "K-12",
  );
});

test("tags count up in each processor, and find their animal", async ({ p }) => {
  const [first, second] = [await p.received(), await p.received()];
  expect([first, second].map(({ reception }) => reception.tagNumber)).toEqual([1, 2]);
  expect((await p.staff.call(receptionsApi.byTag, { query: { number: 2 } })).id).toBe(second.id);
  expect(pagesOf(await p.staff.call(safetyApi.tagPdf, { params: second }))).toEqual([
    expect.stringContaining("40.0 kg"),
  ]);
});
