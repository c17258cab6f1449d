import { documentsApi } from "@game-meat/contract/documents";
import { organizationApi } from "@game-meat/contract/organization";
import { textOf } from "../testing/pdf";
import { button, confirm, DESKTOP, downloadOf, expect, field, save, seen, test } from "./support/test";

const NUMBER = "T1234567890123";

async function register({ admin }) {
  const { revision } = await admin.call(organizationApi.get);
  await admin.call(organizationApi.update, { body: { revision, invoiceRegNo: NUMBER } });
}

test("an invoice shows the registration number and tax by rate, and its hunter gets the PDF", async ({ p, open }) => {
  await register(p);
  const capture = await p.graded();
  const staff = await open(p.staff, `/documents/new?captureId=${capture.id}`, DESKTOP);
  await staff.getByRole("radio", { name: /invoice/i }).click();
  await button(staff, "Issue").click();
  await confirm(staff, "Issue");
  await expect(staff).toHaveURL(/documents\/[0-9a-f-]{36}/);

  const hunter = await open(p.hunter, "/documents");
  await button(hunter, /INV-/).click();
  const text = textOf(await downloadOf(hunter, () => button(hunter, /^(Download|Share)/).click()));
  for (const expected of [NUMBER, "8%", "13,500", "1,080", "14,580"]) expect(text).toContain(expected);
});

test("one action closes the month, with tax rounded once", async ({ p, open }) => {
  await register(p);
  for (let count = 0; count < 3; count++) await p.graded({ parts: p.parts(2504, 4000) });
  const admin = await open(p.admin, "/month-close?month=2026-11", DESKTOP);
  await button(admin, "Issue invoices for 1 hunter").click();
  await confirm(admin);
  await expect(seen(admin, "Every graded delivery is on an invoice.")).toBeVisible();
  await expect(seen(admin, "¥43,778")).toBeVisible();
  expect((await p.admin.call(documentsApi.list)).items).toMatchObject([{ type: "invoice", totalYen: 43_778 }]);
});

test("an office's list of hunters is previewed, then added", async ({ p, open }) => {
  const admin = await open(p.admin, "/hunters/import", DESKTOP);
  const chooser = admin.waitForEvent("filechooser");
  await button(admin, "Import xlsx or CSV").click();
  const buffer = Buffer.from("猟友会名簿\r\n\r\n氏名,ふりがな\r\n見本 髙志,みほん たかし\r\n");
  await (await chooser).setFiles({ name: "名簿.csv", mimeType: "text/csv", buffer });
  await expect(seen(admin, "見本 髙志")).toBeVisible();
  await save(admin, "Add 1 hunter");
  await expect(admin).toHaveURL(/\/hunters$/);
  await expect(seen(admin, "見本 髙志")).toBeVisible();
});

test("prices come into the grid from a file and from a pasted block", async ({ p, open }) => {
  const admin = await open(p.admin, "/prices/edit", { ...DESKTOP, permissions: ["clipboard-write"] });
  const chooser = admin.waitForEvent("filechooser");
  await button(admin, "Import xlsx or CSV").click();
  const buffer = Buffer.from('Species,Part,Prime\r\nDeer,Loin,"3,200"\r\n');
  await (await chooser).setFiles({ name: "prices.csv", mimeType: "text/csv", buffer });
  await expect(field(admin, "Prime Loin")).toHaveValue(/^3,?200$/);

  await field(admin, "Prime Thigh").click();
  await admin.evaluate(() => navigator.clipboard.writeText("1,600\t1,300\r\n"));
  await admin.keyboard.press("ControlOrMeta+V");
  await expect(field(admin, `${p.ranks[1].name} Thigh`)).toHaveValue(/^1,?300$/);
  await save(admin);
  await expect(admin).not.toHaveURL(/edit/);
  expect((await p.graded({}, { receivedAt: new Date().toISOString() })).purchase.subtotalYen).toBe(14_400);
});
