import { capturesApi } from "@game-meat/contract/captures";
import { button, choose, confirm, expect, field, save, seen, test } from "./support/test";

test("a walk-in is received, and merged with the hunter's own record when that turns up", async ({ p, open }) => {
  const staff = await open(p.staff);
  await button(staff, "Walk-in").click();
  await staff.getByPlaceholder("Search by name or reading").fill("カクウ");
  await button(staff, /^架空 太郎/).click();
  await choose(staff, "Deer");
  await field(staff, /^Place name/).fill("架空の沢");
  await choose(staff, "Trap");
  await button(staff, /^Save/).last().click();
  await confirm(staff);
  await field(staff, "Carcass weight").fill("40");
  await save(staff, "Receive");
  await expect(seen(staff, "Carcass 40.0 kg")).toBeVisible();

  await p.registered({ capturedAt: new Date(Date.now() - 3_600_000).toISOString() });
  await button(staff, "Same animal: merge them").click();
  await confirm(staff);
  await expect.poll(async () => (await p.hunter.call(capturesApi.list)).items).toMatchObject([{ status: "received" }]);
});
