import { organizationApi } from "@game-meat/contract/organization";
import { button, confirm, DESKTOP, expect, field, seen, test } from "./support/test";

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
  await page.reload();
  await expect(field(page, "Address")).toHaveValue("見本県架空市1-2");

  await button(page, "Save").click();
  await expect(seen(page, "check digit does not match")).toBeVisible();
  await confirm(page);
  await expect(seen(page, "Theirs: 000-0000-0000 · Yours: —")).toBeVisible();
  await confirm(page);
  await expect(seen(page, /^Saved$/)).toBeVisible();
  const saved = { address: "見本県架空市1-2", phone: "000-0000-0000", invoiceRegNo: "T1234567890123" };
  expect(await p.admin.call(organizationApi.get)).toMatchObject(saved);

  await page.reload();
  await expect(field(page, "Registration number")).toHaveValue("T1234567890123");
  await expect(seen(page, "draft was restored")).toBeHidden();
});
