import { randomUUID } from "node:crypto";
import { api } from "@game-meat/contract/api";
import { expect } from "vitest";
import { createProcessor, DEER } from "../../../../testing/processor";
import { test } from "../../../../testing/server";
import { verifyAccessToken } from "../features/auth/access-tokens";
import { endpoints } from "../features/endpoints";
import { refusalOf } from "../http/errors";
import { ActorDatabase } from "./database";

/** Past HTTP, so that the captures are sure to arrive in one turn. */
async function captureTogether({ services: { pool, derive } }, requests) {
  const { handle } = endpoints.find(({ route }) => route === api.captures.create);
  const actors = await Promise.all(requests.map(([{ session }]) => verifyAccessToken(derive, session.accessToken)));
  return Promise.all(
    actors.map((actor, at) =>
      handle({ body: { ...DEER, ...requests[at][1] }, actor, db: new ActorDatabase(pool, actor) }).then(
        (reply) => reply.parse(),
        (error) => refusalOf(error).code,
      ),
    ),
  );
}

test("captures that share a commit are each stored, logged and answered as their own person's", async ({
  p,
  server,
}) => {
  const rival = await createProcessor(server);
  const saved = await captureTogether(server, [[p.hunter], [rival.staff, { hunterId: rival.hunter.id }]]);
  expect(saved.map(({ hunter }) => hunter.id)).toEqual([p.hunter.id, rival.hunter.id]);

  const logOf = ({ admin }) =>
    server.sqlAs(
      admin,
      (sql) => sql`select xmin::text, record_id, user_id from change_log where table_name = 'captures'`,
    );
  const [own, theirs] = [await logOf(p), await logOf(rival)];
  expect(own).toEqual([{ xmin: theirs[0].xmin, recordId: saved[0].id, userId: p.hunter.id }]);
  expect(theirs).toMatchObject([{ recordId: saved[1].id, userId: rival.staff.id }]);
});

test("a refused capture neither borrows the rights of the one before it nor takes the others down", async ({
  p,
  server,
}) => {
  const [other, disabled] = [await p.addPerson("hunter"), await p.addPerson("hunter")];
  await p.admin.call(api.users.update, { params: disabled, body: { active: false } });
  const forHunter = { hunterId: p.hunter.id };
  const stored = { hunter: { id: p.hunter.id } };
  for (const [request, refusal] of [
    [[other, forHunter], "not_permitted"],
    [[disabled], "account_disabled"],
    [[other, { photoIds: [randomUUID()] }], "unknown_photo"],
    [[other, { notes: "\0" }], "unreadable_request"],
  ])
    expect(await captureTogether(server, [[p.admin, forHunter], request, [p.hunter]])).toMatchObject([
      stored,
      refusal,
      stored,
    ]);
  expect((await p.staff.call(api.captures.list)).items).toHaveLength(8);
});
