import { capturesApi } from "@game-meat/contract/captures";
import { receptionsApi } from "@game-meat/contract/receptions";
import { usersApi } from "@game-meat/contract/users";
import { expect } from "vitest";
import { DEER, unique } from "../../../../testing/processor";
import { test } from "../../../../testing/server";

const headers = { "idempotency-key": "one attempt" };

test("repeats of a write, even at the same moment, store one record and get its reply", async ({ p }) => {
  const replies = await Promise.all(
    Array.from({ length: 4 }, () => p.hunter.call(capturesApi.create, { body: DEER, headers })),
  );
  for (const reply of replies) expect(reply).toEqual(replies[0]);
  expect((await p.hunter.call(capturesApi.list)).items).toHaveLength(1);
});

test("a retried reception succeeds, while a fresh scan is already received", async ({ p }) => {
  const capture = await p.registered();
  const body = { code: capture.code, receivedAt: "2026-11-10T09:00:00+09:00", carcassGrams: 40_000 };
  const first = await p.staff.call(receptionsApi.create, { body, headers });
  expect(await p.staff.call(receptionsApi.create, { body, headers })).toEqual(first);
  await expect(p.receive(capture)).rejects.toMatchObject({ code: "already_received" });
});

test("the same key with another body is a conflict that names what was saved", async ({ p }) => {
  const saved = await p.hunter.call(capturesApi.create, { body: DEER, headers });
  await expect(p.hunter.call(capturesApi.create, { body: { ...DEER, sex: "male" }, headers })).rejects.toMatchObject({
    code: "idempotency_conflict",
    details: { saved },
  });
});

test("a key belongs to one person", async ({ p }) => {
  const other = await p.addPerson("hunter");
  const [mine, theirs] = await Promise.all(
    [p.hunter, other].map(({ call }) => call(capturesApi.create, { body: DEER, headers })),
  );
  expect(theirs.id).not.toBe(mine.id);
});

test("a repeat gets its invite again, though the code is not stored", async ({ p, server }) => {
  const body = { role: "hunter", displayName: "見本 三郎", loginId: unique("saburo") };
  const first = await p.admin.call(usersApi.create, { body, headers });
  expect(await p.admin.call(usersApi.create, { body, headers })).toEqual(first);
  const stored = await server.sqlAs(p.admin, (sql) => sql`select result::text from idempotency_keys`);
  expect(stored).toHaveLength(1);
  expect(stored[0].result).not.toContain(first.invite.code);
});
