import { once } from "node:events";
import { LIVE_PATH, LIVE_UNAUTHORIZED } from "@game-meat/contract/live";
import { usersApi } from "@game-meat/contract/users";
import { expect } from "vitest";
import { WebSocket } from "ws";
import { createProcessor } from "../../../../testing/processor";
import { test } from "../../../../testing/server";
import { listen } from "../../../../testing/socket";

test("a price reaches its hunter and the staff, and nobody else", async ({ p, server }) => {
  const other = await createProcessor(server);
  const people = [p.hunter, p.admin, await p.addPerson("hunter"), other.admin];
  const [hunter, admin, neighbour, stranger] = await Promise.all(people.map((person) => listen(server.url, person)));

  const { id } = await p.graded();
  await Promise.all([hunter, admin].map(({ hears }) => hears({ table: "purchases", captureId: id })));
  await hunter.hears({ table: "notifications" });

  // Events come in order, so once these have arrived, any leak would have too.
  await Promise.all([p, other].map(({ setPrices }) => setPrices("2026-02-01")));
  await Promise.all([neighbour, stranger].map(({ hears }) => hears({ table: "price_versions" })));
  for (const outsider of [neighbour, stranger]) expect(JSON.stringify(outsider.events)).not.toContain(id);
  expect(admin.events.map(({ table }) => table)).not.toContain("notifications");
});

test("a socket closes when its account is disabled, and does not open without a true token", async ({ p, server }) => {
  const { closed } = await listen(server.url, p.hunter);
  await p.admin.call(usersApi.update, { params: { id: p.hunter.id }, body: { active: false } });
  expect(await closed).toEqual({ code: 4401, reason: "account_disabled" });
  expect((await (await listen(server.url, p.hunter)).closed).code).toBe(4401);
  expect((await (await listen(server.url, { session: { accessToken: "made up" } })).closed).code).toBe(4401);
});

test("a page of another site gets nothing from the socket with the user's cookie", async ({ p, server }) => {
  const headers = { origin: "https://elsewhere.example", cookie: `refresh_token=${p.hunter.session.refreshToken}` };
  const socket = new WebSocket(server.url.replace("http", "ws") + LIVE_PATH, { headers });
  await once(socket, "open");
  socket.send("{}");
  expect(await Promise.race([once(socket, "close"), once(socket, "message")])).toContain(LIVE_UNAUTHORIZED);
});
