import { documentsApi } from "@game-meat/contract/documents";
import { button, choose, DESKTOP, expect, field, save, seen, test } from "./support/test";

test("month close sends for the registration number first, and goes on once it is entered", async ({ p, open }) => {
  await p.graded({}, { receivedAt: new Date().toISOString() });
  const admin = await open(p.admin, "/", DESKTOP);
  await admin.getByRole("link", { name: "Month close" }).click();
  await button(admin, /^Open \w+ \d{4}$/).click();
  await expect(button(admin, "Issue invoices for 1 hunter")).toBeDisabled();
  await expect(button(admin, "Back")).toBeHidden();
  await button(admin, "Enter it").click();
  await expect(button(admin, "Back")).toBeVisible();
  await expect(field(admin, /registration number/i)).toBeFocused();
  await admin.keyboard.type("T1234567890123");
  await save(admin);
  await save(admin, "Issue invoices for 1 hunter");
  await expect.poll(async () => (await p.admin.call(documentsApi.list)).items).toMatchObject([{ totalYen: 14_580 }]);
});

test("labels say that the address is missing before anything is printed", async ({ p, open }) => {
  const label = { process: "cut", expiresOn: "2099-01-01", storage: "frozen", metalDetected: true };
  const { id } = await p.lot([[await p.butchered(), 5000]], label);
  const [staff, admin] = await Promise.all([open(p.staff, `/lots/${id}`), open(p.admin, `/lots/${id}`)]);
  await button(staff, "Print labels").click();
  await expect(seen(staff, "An administrator adds it under Organization.")).toBeVisible();
  await expect(button(staff, "Print")).toBeDisabled();

  await button(admin, "Print labels").click();
  await button(admin, "Enter it").click();
  await field(admin, "Address").fill("見本県架空町1-2-3");
  await save(admin);
  await expect(admin).toHaveURL(`/lots/${id}`);
  await staff.reload();
  await button(staff, "Print labels").click();
  await expect(button(staff, "Print")).toBeEnabled();
});

test("an animal received before the first prices leads to prices from its day", async ({ p, open }) => {
  const early = await p.registered({ capturedAt: "2025-12-20T06:00:00+09:00" });
  const { id } = await p.receive(early, { receivedAt: "2025-12-20T08:00:00+09:00" });
  const admin = await open(p.admin, "/prices/edit", DESKTOP);
  await field(admin, "Prime Loin").fill("9999");
  await button(admin, "Back").click();
  await admin.goto(`/captures/${id}/grading`);
  await button(admin, "Enter prices").click();
  await expect(admin.locator("input[type=date]")).toHaveValue("2025-12-20");
  await save(admin);
  await expect(admin).toHaveURL(/grading$/);
  await choose(admin, "Prime");
  await field(admin, "Loin").fill("2.5");
  await expect(seen(admin, "¥8,100")).toBeVisible();
});

test("a part added from the price grid joins it, and what was typed stays", async ({ p, open }) => {
  const admin = await open(p.admin, "/prices/edit", DESKTOP);
  await field(admin, "Prime Loin").fill("3200");
  await button(admin, "Ranks and parts").click();
  await button(admin, "Add a part").click();
  await field(admin, "Name").fill("Heart");
  await save(admin);
  await button(admin, "Back").click();
  await expect(field(admin, "Prime Heart")).toHaveValue("");
  await expect(field(admin, "Prime Loin")).toHaveValue("3200");
});
