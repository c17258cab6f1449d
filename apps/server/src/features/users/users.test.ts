import { capturesApi } from "@game-meat/contract/captures";
import { usersApi } from "@game-meat/contract/users";
import { expect } from "vitest";
import { createProcessor, unique } from "../../../../../testing/processor";
import { test } from "../../../../../testing/server";

const update = (admin, { id }, body) => admin.call(usersApi.update, { params: { id }, body });

test("names are kept as typed, and found by reading in either kana", async ({ p }) => {
  await p.addPerson("hunter", { displayName: "𠮷田 髙﨑", kana: "ヨシダ タカサキ" });
  const search = async (text) =>
    (await p.staff.call(usersApi.list, { query: { group: "hunters", search: text } })).items.map(
      ({ displayName }) => displayName,
    );
  for (const typed of ["よしだたか", "ﾖｼﾀﾞ", "𠮷田　髙"]) expect(await search(typed)).toEqual(["𠮷田 髙﨑"]);
  expect(await search("%")).toEqual([]);
  expect(await search(undefined)).toEqual(["架空 太郎", "𠮷田 髙﨑"]);
});

test("login IDs and e-mail addresses are unique across processors", async ({ p, server }) => {
  const other = await createProcessor(server);
  const email = `${unique("a")}@example.jp`;
  await update(other.admin, other.hunter, { email });
  await expect(p.addPerson("hunter", { loginId: other.hunter.loginId.replace("h", "Ｈ") })).rejects.toMatchObject({
    code: "login_taken",
  });
  await expect(p.addPerson("hunter", { loginId: email })).rejects.toMatchObject({ code: "login_taken" });
  await expect(update(p.admin, p.hunter, { email: email.toUpperCase() })).rejects.toMatchObject({
    code: "email_taken",
  });
});

test("disabling counts from the next request, and the hunter's animals can still be bought", async ({ p }) => {
  const capture = await p.registered();
  await update(p.admin, p.hunter, { active: false });
  await expect(p.hunter.call(capturesApi.list)).rejects.toMatchObject({ status: 401, code: "account_disabled" });
  expect((await p.grade(await p.receive(capture))).status).toBe("graded");
  await expect(update(p.admin, p.hunter, { role: "staff" })).rejects.toMatchObject({ code: "hunter_has_records" });
});

test("the last admin stays, even when two demote each other at once", async ({ p }) => {
  for (const body of [{ active: false }, { role: "staff" }])
    await expect(update(p.admin, p.admin, body)).rejects.toMatchObject({ code: "last_admin" });
  const second = await p.addPerson("admin");
  await Promise.allSettled([update(p.admin, second, { role: "staff" }), update(second, p.admin, { role: "staff" })]);
  expect((await p.staff.call(usersApi.list)).items.filter(({ role }) => role === "admin")).toHaveLength(1);
});
