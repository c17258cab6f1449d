import { organizationApi } from "@game-meat/contract/organization";
import { usersApi } from "@game-meat/contract/users";
import { button, confirm, DESKTOP, expect, field, reopen, save, seen, test } from "./support/test";

test("a form explains bad input, keeps its draft, and merges with somebody else's save", async ({ p, open }) => {
  const page = await open(p.admin, "/organization", DESKTOP);
  await field(page, "Address").fill("見本県架空市1-2");
  await field(page, "Registration number").fill("T123");
  await button(page, "Save").click();
  await expect(seen(page, "A registration number is T followed by 13 digits")).toBeVisible();
  await field(page, "Registration number").fill("ｔ1234-5678-90123");

  await page.context().setOffline(true);
  await expect(seen(page, "You are offline")).toBeVisible();
  await expect(button(page, "Save")).toBeDisabled();
  await page.context().setOffline(false);
  await p.admin.call(organizationApi.update, { body: { phone: "000-0000-0000" } });
  await reopen(page);
  await expect(field(page, "Address")).toHaveValue("見本県架空市1-2");

  await button(page, "Save").click();
  await expect(seen(page, "check digit does not match")).toBeVisible();
  await confirm(page);
  await expect(seen(page, "Theirs: 000-0000-0000 · Yours: —")).toBeVisible();
  await confirm(page);
  await expect(seen(page, /^Saved$/)).toBeVisible();
  const saved = { address: "見本県架空市1-2", phone: "000-0000-0000", invoiceRegNo: "T1234567890123" };
  expect(await p.admin.call(organizationApi.get)).toMatchObject(saved);

  await reopen(page);
  await expect(field(page, "Registration number")).toHaveValue("T1234567890123");
  await expect(seen(page, "draft was restored")).toBeHidden();
});

test("the large keys go away while another kind of field is typed in", async ({ p, open }) => {
  const page = await open(p.staff, `/captures/${(await p.registered()).id}/reception`);
  await button(page, "Large keys").click();
  for (const key of "40.5") await button(page, key).click();
  await field(page, /^Temperature/)
    .first()
    .focus();
  await expect(button(page, "Erase")).toBeHidden();
  await field(page, "Carcass weight").focus();
  await button(page, "Erase").click();
  await expect(field(page, "Carcass weight")).toHaveValue("40.");
});

test("discarding the draft of a reception that a colleague has made opens its correction", async ({ p, open }) => {
  const capture = await p.registered();
  const page = await open(p.staff, `/captures/${capture.id}`);
  await button(page, "Receive").click();
  await field(page, "Carcass weight").fill("38");
  await button(page, "Back").click();
  await p.receive(capture);
  await button(page, "Correct the reception").click();
  await button(page, "Discard draft").click();
  await confirm(page, "Discard draft");
  await expect(field(page, "Carcass weight")).toHaveValue("40.0");
});

test("butchering starts from the server's weights, not from those last seen", async ({ p, open }) => {
  const graded = await p.graded();
  const page = await open(p.staff);
  await page.routeWebSocket("**/api/live", (socket) => socket.close());
  await page.goto(`/captures/${graded.id}`);
  await expect(seen(page, "¥14,580")).toBeVisible();
  await p.grade(graded, { parts: p.parts(3100, 4000) });
  await button(page, /^(Butcher|Record butchering)/).click();
  await expect(field(page, "Loin")).toHaveValue("3.1");
});

test("an optional date can be cleared", async ({ p, open }) => {
  await p.admin.call(usersApi.update, {
    params: p.hunter,
    body: { invoiceRegNo: "T8700110005901", registeredTo: "2026-12-31" },
  });
  const page = await open(p.admin, `/people/${p.hunter.id}/edit`);
  await button(page, "Clear").click();
  await save(page);
  await expect(seen(page, /^Saved$/)).toBeVisible();
  expect((await p.admin.call(usersApi.get, { params: p.hunter })).registeredTo).toBeNull();
});

test("the large keys leave the field that they type into in view", async ({ p, open }) => {
  const page = await open(p.staff, `/captures/${(await p.received()).id}/grading`);
  await field(page, "Shoulder").click();
  await button(page, "Large keys").click();
  await expect(field(page, "Shoulder")).toBeInViewport({ ratio: 0.9 });
});

test("a choice left open asks to be chosen, not typed", async ({ p, open }) => {
  const page = await open(p.hunter, "/captures/new", { locale: "ja-JP" });
  await field(page, "場所の名前").fill("架空の沢");
  await button(page, "保存").click();
  await expect(page.getByText("選んでください")).toHaveCount(2);
});
