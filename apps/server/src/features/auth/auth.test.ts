import { authApi } from "@game-meat/contract/auth";
import { capturesApi } from "@game-meat/contract/captures";
import { usersApi } from "@game-meat/contract/users";
import { expect, vi } from "vitest";
import { clientOf } from "../../../../../testing/client";
import { PASSWORD, unique } from "../../../../../testing/processor";
import { test } from "../../../../../testing/server";
import { asSystem } from "../../db/database";
import { setupCode } from "./first-run";

const signIn = (p, login, password = PASSWORD) => p.anyone(authApi.signIn, { body: { login, password } });
const refresh = (p, { refreshToken }) => p.anyone(authApi.refresh, { body: { refreshToken } });
const update = (p, { id }, body) => p.admin.call(usersApi.update, { params: { id }, body });
const SIGNED_OUT = { status: 401, code: "not_signed_in" };

test("signs in by login ID or e-mail, in any case or width", async ({ p }) => {
  const email = `${unique("taro")}@example.jp`;
  await update(p, p.hunter, { email });
  for (const login of [p.hunter.loginId.replace("hunter", "ＨＵＮＴＥＲ"), ` ${email.toUpperCase()}`])
    expect((await signIn(p, login)).user.id).toBe(p.hunter.id);
});

test("unknown, disabled and wrong get one reply", async ({ p }) => {
  await update(p, p.staff, { active: false });
  const attempts = [
    signIn(p, unique("nobody")),
    signIn(p, p.staff.loginId),
    signIn(p, p.hunter.loginId, "not the password"),
  ];
  const replies = await Promise.all(attempts.map((attempt) => attempt.catch((error) => ({ ...error }))));
  for (const reply of replies)
    expect(reply).toEqual({
      status: 401,
      code: "sign_in_failed",
      message: expect.stringContaining("Ask your processor for an account"),
    });
});

test("failures are throttled and successes are not", async ({ p }) => {
  await Promise.all(Array.from({ length: 15 }, () => signIn(p, p.hunter.loginId)));
  for (let attempt = 0; attempt < 10; attempt++)
    await expect(signIn(p, p.hunter.loginId, "a guess")).rejects.toMatchObject({ status: 401 });
  await expect(signIn(p, p.hunter.loginId)).rejects.toMatchObject({ status: 429 });
  expect((await signIn(p, p.staff.loginId)).user.role).toBe("staff");
});

test("a burst of guesses gets ten answers, and does not lock the account for other addresses", async ({ p }) => {
  const guess = {
    body: { login: p.hunter.loginId, password: "a guess" },
    headers: { "x-forwarded-for": "198.51.100.1" },
  };
  const burst = await Promise.allSettled(Array.from({ length: 60 }, () => p.anyone(authApi.signIn, guess)));
  expect(burst.map(({ reason }) => reason.status).sort()).toEqual([...Array(10).fill(401), ...Array(50).fill(429)]);
  expect((await signIn(p, p.hunter.loginId)).user.id).toBe(p.hunter.id);
});

test("an invite survives being looked at, works once, and expires", async ({ p, server }) => {
  const invite = async () =>
    (await p.admin.call(usersApi.create, { body: { role: "hunter", displayName: "見本 三郎", loginId: unique("h") } }))
      .invite;
  const accept = ({ code }) => p.anyone(authApi.acceptInvite, { body: { code, password: PASSWORD } });
  const [first, second] = [await invite(), await invite()];
  expect(await p.anyone(authApi.readInvite, { body: first })).toMatchObject({
    displayName: "見本 三郎",
    orgName: "見本ジビエ工房",
  });
  expect((await Promise.allSettled([accept(first), accept(first)])).map(({ status }) => status).sort()).toEqual([
    "fulfilled",
    "rejected",
  ]);

  await asSystem(
    server.services.pool,
    (sql) => sql`
      with old as (delete from invites where org_id = ${p.orgId} returning *)
      insert into invites select gen_random_uuid(), org_id, user_id, code_hash, now() - interval '1 minute' from old`,
  );
  await expect(accept(second)).rejects.toMatchObject({ code: "invalid_invite" });
});

test("a lost reply or two tabs keep the session, and a replay ends it", async ({ p, server }) => {
  const first = p.hunter.session;
  const [second, twin] = await Promise.all([refresh(p, first), refresh(p, first)]);
  expect(twin.refreshToken).toBe(second.refreshToken);
  expect(second.refreshToken).not.toBe(first.refreshToken);
  const third = await refresh(p, await refresh(p, first));

  const stored = await asSystem(server.services.pool, (sql) => sql`select encode(hash, 'escape') from refresh_tokens`);
  expect(JSON.stringify(stored)).not.toContain(third.refreshToken);
  await expect(refresh(p, first)).rejects.toMatchObject(SIGNED_OUT);
  await expect(refresh(p, third)).rejects.toMatchObject(SIGNED_OUT);
  await expect(clientOf(server.url, third.accessToken)(capturesApi.list)).rejects.toMatchObject(SIGNED_OUT);
});

test("an access token lasts a quarter of an hour", async ({ p }) => {
  await p.hunter.call(capturesApi.list);
  const clock = vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + 16 * 60_000 });
  await expect(p.hunter.call(capturesApi.list).finally(clock.useRealTimers)).rejects.toMatchObject(SIGNED_OUT);
});

test("a browser's refresh token is a cookie that no script or other site can use", async ({ p, server }) => {
  const post = (path, body, headers) =>
    fetch(`${server.url}/api/auth/${path}`, {
      method: "POST",
      body: JSON.stringify(body),
      headers: { "content-type": "application/json", ...headers },
    });
  const reply = await post("sign-in", { login: p.hunter.loginId, password: PASSWORD, cookie: true });
  expect(await reply.json()).not.toHaveProperty("refreshToken");
  expect(reply.headers.get("set-cookie")).toMatch(/HttpOnly; SameSite=Strict/);

  const cookie = reply.headers.get("set-cookie").split(";")[0];
  expect((await post("refresh", { cookie: true }, { cookie, "content-type": "text/plain" })).status).toBe(400);
  expect((await post("refresh", { cookie: true }, { cookie })).status).toBe(200);
  await post("sign-out", { cookie: true }, { cookie });
  expect((await post("refresh", { cookie: true }, { cookie })).status).toBe(401);
});

test("a password change signs out the other devices, and a reset all of them", async ({ p }) => {
  const other = await signIn(p, p.hunter.loginId);
  const change = (currentPassword) =>
    p.hunter.call(authApi.changePassword, { body: { currentPassword, password: "ａｎｏｔｈｅｒ one" } });
  await expect(change("wrong")).rejects.toMatchObject({ code: "wrong_password" });
  await change(PASSWORD);
  await expect(refresh(p, other)).rejects.toMatchObject(SIGNED_OUT);
  await p.hunter.call(capturesApi.list);
  await signIn(p, p.hunter.loginId, "another one");

  const { code } = await p.admin.call(usersApi.reset, { params: { id: p.hunter.id } });
  await expect(p.hunter.call(capturesApi.list)).rejects.toMatchObject(SIGNED_OUT);
  await expect(signIn(p, p.hunter.loginId, "another one")).rejects.toMatchObject({ code: "sign_in_failed" });
  expect((await p.anyone(authApi.acceptInvite, { body: { code, password: PASSWORD } })).user.id).toBe(p.hunter.id);
});

test("the set-up link is dead once a processor exists", async ({ p, server }) => {
  const body = {
    code: setupCode(server.services.derive),
    name: "x",
    language: "ja",
    displayName: "x",
    loginId: unique("x"),
    password: PASSWORD,
  };
  await expect(p.anyone(authApi.setUp, { body })).rejects.toMatchObject({ code: "invalid_setup_link" });
});
