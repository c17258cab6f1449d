import { usersApi } from "@game-meat/contract/users";
import { PASSWORD } from "../testing/processor";
import { startProduct } from "../testing/product";
import { expectAccessible } from "./support/access";
import { button, confirm, DESKTOP, expect, field, reopen, save, seen, signIn, test } from "./support/test";

test("an empty server leads from its link to prices and a first hunter, in Japanese", async ({ open }) => {
  const fresh = await startProduct();
  try {
    await expect.poll(fresh.output).toContain("/set-up/");
    const admin = await open(null, /http\S+\/set-up\/\w+/.exec(fresh.output())[0], {
      ...DESKTOP,
      locale: "ja-JP",
      permissions: ["clipboard-read", "clipboard-write"],
    });
    for (const [label, value] of [
      ["施設名", "見本ジビエ工房"],
      ["あなたの氏名", "見本 所長"],
      ["ログインID", "shocho"],
      ["新しいパスワード", PASSWORD],
    ])
      await field(admin, label).fill(value);
    await expectAccessible(admin, "set-up");
    await save(admin, "設定する");

    await button(admin, /単価を入力する/).click();
    await field(admin, "適用開始日").fill("2026-11-01");
    await expect(seen(admin, "2026年11月1日")).toBeVisible();
    await field(admin, "極上 ロース").click();
    await admin.evaluate(() => navigator.clipboard.writeText("3,000\t２５００円\r\n1500\t\r\n"));
    await admin.keyboard.press("ControlOrMeta+V");
    await expect(field(admin, "極上 モモ")).toHaveValue("1500");
    await button(admin, "保存").click();
    await expect(admin.getByRole("dialog")).toContainText("シカ 上 ロース¥2,500");
    await confirm(admin);

    await button(admin, /捕獲者を招待する/).click();
    await expect(button(admin, "名簿を取り込む")).toBeVisible();
    await button(admin, "捕獲者を追加").click();
    await field(admin, "氏名").fill("架空 太郎");
    await field(admin, "ログインID").fill("shocho");
    await save(admin, "保存して招待する");
    await expect(seen(admin, "このログインIDはすでに使われています")).toBeVisible();
    await field(admin, "ログインID").fill("taro");
    await save(admin, "保存して招待する");

    const hunter = await open(null, await seen(admin, /^http.*\/invite\//).textContent(), { locale: "ja-JP" });
    await field(hunter, "新しいパスワード").fill(PASSWORD);
    await expectAccessible(hunter, "accepting an invite");
    await button(hunter, "はじめる").click();
    await expect(seen(hunter, "捕獲の記録はまだありません")).toBeVisible();
    await hunter.getByRole("link", { name: "メニュー" }).click();
    await expect(hunter.getByRole("heading", { level: 2 })).toHaveCount(0);
    await button(hunter, "本日の買取単価").click();
    await expect(seen(hunter, "2,500")).toBeVisible();
  } finally {
    await fresh.stop();
  }
});

test("sign-in says what is wrong", async ({ open }) => {
  const page = await open(null);
  await field(page, "Login ID or e-mail").fill("nobody");
  await field(page, "Password").fill("no such password");
  await field(page, "Password").press("Enter");
  await expect(seen(page, "Ask your processor for an account")).toBeVisible();
  await page.route("**/api/**", (route) => route.abort());
  await button(page, "Sign in").click();
  await expect(seen(page, "Service unavailable, retry")).toBeVisible();
});

test("a failing network signs nobody out, and a disabled account does at once", async ({ p, open }) => {
  await p.registered();
  const page = await open(p.hunter);
  await expect(seen(page, "架空の沢")).toBeVisible();
  await page.route("**/api/**", (route) => route.abort());
  await reopen(page);
  await expect(seen(page, "架空の沢")).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await p.admin.call(usersApi.update, { params: p.hunter, body: { active: false } });
  await expect(seen(page, "This account is disabled")).toBeVisible();
});

test("the next person at a device sees neither the records nor the drafts of the last", async ({ p, open }) => {
  await p.registered();
  const page = await open(p.hunter);
  await expect(seen(page, "架空の沢")).toBeVisible();
  await button(page, "New capture").click();
  await field(page, "Place name").fill("秘密の谷");

  const changeTo = async (person) => {
    await page.goto("/account");
    await button(page, "Sign out").click();
    await confirm(page, "Sign out");
    await signIn(page, person);
  };
  await changeTo(await p.addPerson("hunter"));
  await expect(seen(page, "No captures yet")).toBeVisible();
  await expect(page.getByText(/架空の沢|秘密の谷/)).toHaveCount(0);
  await changeTo(p.hunter);
  await expect(seen(page, "秘密の谷")).toBeVisible();
});

test("a shared tablet changes user by name and password", async ({ p, open }) => {
  const tablet = await open(p.staff);
  await button(tablet, "Switch user").click();
  await signIn(tablet, p.admin);
  await button(tablet, "Switch user").click();
  await tablet.getByRole("radio", { name: "見本 花子" }).click();
  await expect(field(tablet, "Login ID or e-mail")).toHaveValue(p.staff.loginId);
  await expect(field(tablet, "Password")).toBeEmpty();
  await expect(field(tablet, "Password")).toBeFocused();
});

test("signing in needs no refresh after it", async ({ p, open }) => {
  await p.registered();
  const page = await open(null);
  const asked = [];
  page.on("request", (request) => asked.push(new URL(request.url()).pathname));
  await signIn(page, p.hunter);
  await expect(seen(page, "架空の沢")).toBeVisible();
  expect(asked.filter((path) => path.startsWith("/api/auth/"))).toEqual(["/api/auth/sign-in"]);
});

/** A slow network: holds a request until the next sign-in has overtaken it, if the app lets one. */
const holdPastSignIn = (page, url) =>
  page.route(
    url,
    async (route) => {
      const headers = await route.request().allHeaders();
      await page.waitForResponse("**/api/auth/sign-in", { timeout: 2000 }).catch(() => {});
      await route.fulfill({ response: await route.fetch({ headers }) });
    },
    { times: 1 },
  );

for (const late of ["sign-out", "refresh"])
  for (const scheme of ["HTTPS", "plain HTTP"])
    test(`one person's late ${late} leaves the next signed in, on ${scheme}`, async ({ p, open }) => {
      const tablet = await open(p.staff);
      if (scheme === "plain HTTP") await tablet.addInitScript(() => delete Navigator.prototype.locks);
      await holdPastSignIn(tablet, `**/api/auth/${late}`);
      const arrived = tablet.waitForResponse(`**/api/auth/${late}`);
      await tablet.reload();
      await button(tablet, "Switch user").click();
      await signIn(tablet, p.admin);
      await arrived;
      await expect(button(tablet, "Switch user")).toBeVisible();

      const [renewed] = await Promise.all([tablet.waitForResponse("**/api/auth/refresh"), tablet.goto("/account")]);
      expect(await renewed.json()).toMatchObject({ user: { loginId: p.admin.loginId } });
      await expect(seen(tablet, p.admin.loginId)).toBeVisible();
    });

test("a sign-out without signal is not undone by another tab", async ({ p, open }) => {
  const tablet = await open(p.staff);
  const context = tablet.context();
  await context.route("**/api/auth/*", (route) => route.abort());
  const other = await context.newPage();
  await other.goto("/");
  await expect(button(other, "Switch user")).toBeVisible();
  await Promise.all([
    tablet.waitForEvent("requestfailed", (request) => request.url().endsWith("/sign-out")),
    button(tablet, "Switch user").click(),
  ]);

  await context.unrouteAll();
  await expect(button(other, "Sign in")).toBeVisible({ timeout: 30_000 });
  expect(await context.cookies()).toEqual([]);
});

test("a sign-out without signal reaches the server when the signal is back", async ({ p, open }) => {
  const tablet = await open(p.staff, "/account");
  const context = tablet.context();
  await button(tablet, "Sign out").click();
  await context.setOffline(true);
  await confirm(tablet, "Sign out");
  await expect(button(tablet, "Sign in")).toBeVisible();
  expect(await context.cookies()).toHaveLength(1);

  await context.setOffline(false);
  await expect.poll(() => context.cookies()).toEqual([]);
});
