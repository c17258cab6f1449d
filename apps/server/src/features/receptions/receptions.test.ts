import { capturesApi } from "@game-meat/contract/captures";
import { changeLogApi } from "@game-meat/contract/change-log";
import { notificationsApi } from "@game-meat/contract/notifications";
import { purchasesApi } from "@game-meat/contract/purchases";
import { queuesApi } from "@game-meat/contract/queues";
import { receptionsApi } from "@game-meat/contract/receptions";
import { formatCode } from "@game-meat/domain/codes";
import { expect } from "vitest";
import { createProcessor } from "../../../../../testing/processor";
import { test } from "../../../../../testing/server";

const confirmed = ({ id, code }) => ({ params: { id }, query: { confirm: code } });

test("a code is found however it is typed, and a stranger's tells only whose it is not", async ({ p, server }) => {
  const { id, code } = await p.registered();
  expect((await p.receive({ code: formatCode(code).toLowerCase() })).id).toBe(id);
  await expect(p.receive({ code: "AAAAAAAAAAAA" })).rejects.toMatchObject({ code: "unknown_code" });

  const foreign = await (await createProcessor(server)).registered();
  const refusal = await p.receive(foreign).catch((error) => error);
  expect({ ...refusal }).toEqual({
    status: 404,
    code: "other_processor",
    message: expect.any(String),
    fields: { code: refusal.message },
  });
});

test("no stage is skipped, or dated before the one it follows or in the future", async ({ p }) => {
  const capture = await p.registered();
  await expect(p.grade(capture)).rejects.toMatchObject({ code: "stage_not_reached" });
  await expect(p.receive(capture, { receivedAt: "2026-01-12T06:29:00+09:00" })).rejects.toMatchObject({
    code: "stage_out_of_order",
  });
  const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();
  await expect(p.receive(capture, { receivedAt: inMinutes(7) })).rejects.toMatchObject({
    fields: { receivedAt: "Cannot be in the future" },
  });
  expect((await p.grade(await p.receive(capture, { receivedAt: inMinutes(4) }))).status).toBe("graded");

  const { id } = await p.received();
  const later = { params: { id }, body: { capturedAt: "2026-11-11T09:00:00+09:00" } };
  await expect(p.staff.call(capturesApi.update, later)).rejects.toMatchObject({ code: "stage_out_of_order" });
});

test("an admin undoes the stages from the last one back, and the hunter is told", async ({ p }) => {
  const graded = await p.graded();
  await expect(p.staff.call(purchasesApi.delete, confirmed(graded))).rejects.toMatchObject({
    status: 403,
    message: "Not permitted",
  });
  await expect(p.admin.call(receptionsApi.delete, confirmed(graded))).rejects.toThrow(
    "Delete these first: the purchase",
  );
  await expect(p.admin.call(purchasesApi.delete, confirmed({ ...graded, code: "yes" }))).rejects.toMatchObject({
    code: "wrong_confirmation",
  });

  expect((await p.admin.call(purchasesApi.delete, confirmed(graded))).status).toBe("received");
  expect((await p.admin.call(receptionsApi.delete, confirmed(graded))).status).toBe("registered");
  const log = await p.admin.call(changeLogApi.list, { query: { recordId: graded.reception.id } });
  expect(log.items[0]).toMatchObject({
    action: "delete",
    user: { id: p.admin.id },
    before: { carcass_grams: 40_000 },
    after: null,
  });
  const { items } = await p.hunter.call(notificationsApi.list, { query: { limit: 2 } });
  expect(items.map(({ kind }) => kind)).toEqual(["receptionDeleted", "purchaseDeleted"]);
});

test("of a hunter's delete and a reception at the same moment, exactly one wins", async ({ p }) => {
  for (let round = 0; round < 12; round++) {
    const capture = await p.registered();
    const outcomes = await Promise.allSettled([
      p.receive(capture),
      p.hunter.call(capturesApi.delete, { params: { id: capture.id } }),
    ]);
    expect(outcomes.map(({ reason }) => reason?.code).filter(Boolean)).toEqual([
      expect.stringMatching(/^(unknown_code|capture_locked)$/),
    ]);
  }
});

test("the queues hold today's receptions and what waits for each stage", async ({ p }) => {
  const today = await p.received({ receivedAt: new Date().toISOString() });
  const [graded] = await Promise.all([p.graded(), p.received(), p.registered()]);
  expect(await p.staff.call(queuesApi.get)).toMatchObject({
    receivedToday: { count: 1, items: [{ id: today.id }] },
    awaitingGrading: { count: 2 },
    awaitingButchering: { count: 1, items: [{ id: graded.id }] },
  });
});
