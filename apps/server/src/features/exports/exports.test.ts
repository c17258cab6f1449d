import { documentsApi } from "@game-meat/contract/documents";
import { exportsApi, sheetRoutes } from "@game-meat/contract/exports";
import { organizationApi } from "@game-meat/contract/organization";
import { usersApi } from "@game-meat/contract/users";
import { parse } from "csv-parse/sync";
import { unzipSync } from "fflate";
import { readSheet } from "read-excel-file/node";
import { expect } from "vitest";
import { pagesOf, textOf } from "../../../../../testing/pdf";
import { test } from "../../../../../testing/server";

const query = { from: "2026-01-01", to: "2026-12-31" };
const csvOf = async (p, name) =>
  parse(await p.admin.call(sheetRoutes[name].csv, { query }), { bom: true, columns: true });

test("the ledger carries tax and the deductible share, and a name is never a formula", async ({ p }) => {
  const displayName = '=1+1,"𠮷田" <b>';
  await Promise.all([p.graded(), p.admin.call(usersApi.update, { params: p.hunter, body: { displayName } })]);
  expect(await csvOf(p, "purchases")).toMatchObject([
    {
      Date: "2026-11-10",
      Hunter: `'${displayName}`,
      "Purchased kg": "6.5",
      "Tax rate %": "8",
      Tax: "1080",
      "Deductible %": "70",
      "Deductible tax": "756",
    },
  ]);
  const [heading, row] = await readSheet(
    await p.admin.call(sheetRoutes.purchases.xlsx, { query, headers: { "accept-language": "ja" } }),
  );
  expect(Object.fromEntries(heading.map((title, at) => [title, row[at]]))).toMatchObject({
    取引日: new Date("2026-11-10"),
    捕獲者: displayName,
    登録番号: null,
    税込金額: 14_580,
  });
});

test("no name can hold a character that would break a workbook", async ({ p }) => {
  for (const displayName of ["見本\u0008", "見本\ufffe", "見本\uffff"])
    await expect(p.admin.call(usersApi.update, { params: p.hunter, body: { displayName } })).rejects.toThrow(
      "cannot be stored",
    );
});

test("an invoice's lines add up to the deductible tax that it states", async ({ p }) => {
  await p.admin.call(organizationApi.update, { body: { invoiceRegNo: "T1234567890123" } });
  const graded = await Promise.all([1, 2, 3].map(() => p.graded({ parts: p.parts(4504, 1) })));
  const invoice = await p.staff.call(documentsApi.issue, {
    body: { type: "invoice", captureIds: graded.map(({ id }) => id) },
  });
  expect(textOf(await p.staff.call(documentsApi.pdf, { params: invoice }))).toContain("deduct 70%: ¥2,270");
  expect((await csvOf(p, "purchases")).map((line) => line["Deductible tax"])).toEqual(["756", "757", "757"]);
});

test("the town's reports go by capture date, with mesh and no position", async ({ p }) => {
  await p.butcher(
    await p.grade(
      await p.receive(
        await p.registered({ lat: 35.658581, lng: 139.745433, municipality: "架空町", purpose: "pestControl" }),
      ),
    ),
  );
  await p.registered({ species: "boar" });
  const captures = await csvOf(p, "captures");
  expect(captures).toContainEqual(
    expect.objectContaining({
      "Captured on": "2026-01-12",
      Municipality: "架空町",
      "Mesh code": "5339354",
      Purpose: "Pest control",
    }),
  );
  expect(await csvOf(p, "survey")).toEqual([
    { Species: "Deer", Use: "Food", Head: "1", "Carcass kg": "40", "Butchered kg": "18" },
  ]);

  const pages = pagesOf(await p.hunter.call(exportsApi.deliveryConfirmations, { query }));
  expect(pages).toEqual([expect.stringMatching(/1 in all.*架空町\s+5339354/s)]);
  expect(JSON.stringify([captures, pages])).not.toMatch(/35\.65|139\.74|架空の沢/);
  const monthOfReception = { query: { from: "2026-11-01", to: "2026-11-30" } };
  await expect(p.hunter.call(exportsApi.deliveryConfirmations, monthOfReception)).rejects.toMatchObject({
    code: "nothing_received",
  });
});

test("a hunter gets the year's statement and PDFs in one download", async ({ p }) => {
  const { number } = await p.staff.call(documentsApi.issue, {
    body: { type: "slip", captureIds: [(await p.graded()).id], renderOnDevice: true },
  });
  const files = unzipSync(await p.hunter.call(exportsApi.yearArchive, { params: p.hunter, query: { year: 2026 } }));
  expect(Object.keys(files)).toEqual(["Statement for 2026.pdf", `${number}.pdf`]);
  expect(textOf(files["Statement for 2026.pdf"])).toMatch(
    /Nov 2026\s+1\s+6\.5 kg\s+¥14,580.*At 8%\s+¥13,500\s+¥1,080\s+¥14,580.*Unpaid at the end\s+¥14,580/s,
  );
});
