import { authApi } from "@game-meat/contract/auth";
import { importsApi } from "@game-meat/contract/imports";
import { usersApi } from "@game-meat/contract/users";
import Encoding from "encoding-japanese";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { expect } from "vitest";
import writeWorkbook from "write-excel-file/node";
import { textOf } from "../../../../../testing/pdf";
import { PASSWORD, unique } from "../../../../../testing/processor";
import { test } from "../../../../../testing/server";
import { asSystem } from "../../db/database";

const send = (p, body, commit) => p.admin.call(importsApi.hunters, { query: { commit }, body: Buffer.from(body) });
const join = (rows, separator = ",", end = "\r\n") => rows.map((row) => row.join(separator)).join(end);
const sheet = (rows) => rows.map((row) => row.map((value) => (value === "" ? null : { value })));
const places = ({ errors }) => errors.map(({ row, column }) => `${row} ${column}`);
const readPrices = (p, body) => p.admin.call(importsApi.prices, { body: Buffer.from(body) });
const LIST = [
  ["氏名", "ふりがな", "電話番号", "登録番号"],
  ["見本 髙子", "みほん たかこ", "09000001111", "T8700110005901"],
  ["架空 﨑夫", "かくう さきお", "", ""],
];
const MESSY = [
  ["猟友会 名簿"],
  [],
  ["ＴＥＬ", "備考", "Name", "氏名（フリガナ）", "登録番号（任意）"],
  [9000001111, "", " 見本 髙子", "みほん たかこ", "ｔ８７００-1100-05901"],
  ["", ""],
  ["", "新規", "架空 﨑夫", "かくう さきお"],
];

test("a list reads the same however an office saved it", async ({ p }) => {
  const read = async (body) => {
    const { rows, errors } = await send(p, body);
    return [errors, rows.map(({ row: _, ...hunter }) => hunter)];
  };
  const clean = await read(join(LIST));
  expect(clean).toMatchObject([
    [],
    [
      { displayName: "見本 髙子", phone: "09000001111", invoiceRegNo: "T8700110005901" },
      { displayName: "架空 﨑夫", phone: null },
    ],
  ]);

  const files = [
    `\uFEFF${join(MESSY, ";", "\n")}`,
    Buffer.from(`\uFEFF${join(MESSY, "\t")}`, "utf16le"),
    Encoding.convert(Encoding.stringToCode(join(MESSY)), { from: "UNICODE", to: "SJIS" }),
    await writeWorkbook(sheet(MESSY)).toBuffer(),
  ];
  for (const file of files) expect(await read(file)).toEqual(clean);
});

test("each problem is named by row and column, and nothing is saved until there is none", async ({ p }) => {
  const login = unique("h");
  const rows = [
    ["Name", "Login ID", "Phone", "Registration number"],
    ["", "a b", "9E+09", "T12"],
    ["見本 一", login],
    ["見本 二", login.toUpperCase()],
    ["見本 三", p.staff.loginId],
  ];
  expect(places(await send(p, join(rows))).sort()).toEqual([
    "2 Login ID",
    "2 Name",
    "2 Phone",
    "2 Registration number",
    "4 Login ID",
    "5 Login ID",
  ]);
  await expect(send(p, join(rows), true)).rejects.toMatchObject({ code: "import_has_errors" });
  await expect(send(p, "a,b\n1,2")).rejects.toMatchObject({ code: "no_heading" });
  await expect(send(p, 'Name,Phone\n"見本,090\n')).rejects.toMatchObject({ code: "unreadable_file" });
});

test("importing twice adds nobody twice, and the invite sheets let them in once", async ({ p }) => {
  await Promise.all([send(p, join(LIST), true), send(p, join(MESSY), true)]);
  expect((await p.admin.call(usersApi.list, { query: { group: "hunters" } })).items).toHaveLength(3);

  const codeOnSheet = async () => /Invite code: (\S+)/.exec(textOf(await p.admin.call(importsApi.inviteSheets)))[1];
  const accept = (code) => p.anyone(authApi.acceptInvite, { body: { code, password: PASSWORD } });
  const [code, spare] = [await codeOnSheet(), await codeOnSheet()];
  expect((await accept(code)).user.displayName).toBe("架空 﨑夫");
  await expect(accept(spare)).rejects.toMatchObject({ code: "invalid_invite" });
});

test("files past the limits are refused", async ({ p }) => {
  const names = (count) => `Name\n${Array.from({ length: count }, (_, at) => `見本 ${at}`).join("\n")}`;
  expect((await send(p, names(10_000))).rows).toHaveLength(10_000);
  await expect(send(p, names(10_001))).rejects.toMatchObject({ code: "too_many_rows" });
  await expect(
    send(p, zipSync({ "xl/worksheets/sheet1.xml": new Uint8Array(60 * 2 ** 20) }, { level: 1 })),
  ).rejects.toThrow("50 MB unpacked");
});

test("a price grid reads back from its template, and from a typed one", async ({ p }) => {
  const read = (body) => readPrices(p, body);
  const priced = ({ prices }) => prices.filter(({ yenPerKg }) => yenPerKg !== null);
  const current = [
    [p.loin, 3000],
    [p.thigh, 1500],
  ].map(([part, yenPerKg]) => ({ rankId: p.rank.id, partTypeId: part.id, yenPerKg }));
  expect(priced(await read(await p.admin.call(importsApi.pricesTemplate)))).toEqual(current);
  expect(
    priced(await read('単価表\n獣種,部位,Prime (円/kg),Choice\n鹿,loin,"３，０００円",-\n,Thigh,1500,\n')),
  ).toEqual(current);
  expect(places(await read("Species,Part,Prime,Gold\nDeer,Loin,3.5,\nDeer,Tail,1,\nDeer,Thigh,1,500,7"))).toEqual([
    "1 Gold",
    "2 Prime",
    "3 Part",
    "4 ",
  ]);
});

test("a footer or a failed formula is no hunter, and a broken line is one name", async ({ p }) => {
  const preview = await send(p, '氏名,住所\n"見本\n計",\n見本 二,#N/A\n合計 ２名,\n以上,\n※ 退会者を除く,\n----,');
  expect(preview.rows[0].displayName).toBe("見本 計");
  expect(places(preview)).toEqual(["3 住所", "4 氏名", "5 氏名", "6 氏名", "7 氏名"]);

  const footers = ["合　計", "合計（12名）", "注：退会者を除く", "（注1）同上", "＊は新規", "令和8年4月1日現在"];
  const list = await send(p, ["氏名", "注連 見本", "見本 計（北支部）", ...footers].join("\n"));
  expect(places(list)).toEqual(footers.map((_, at) => `${at + 4} 氏名`));
});

test("a preview stores nothing of the list", async ({ p, server }) => {
  await p.admin.call(importsApi.hunters, { body: Buffer.from(join(LIST)), headers: { "idempotency-key": "preview" } });
  const keys = (tx) => tx`select from idempotency_keys where user_id = ${p.admin.id}`;
  expect(await asSystem(server.services.pool, keys)).toHaveLength(0);
});

test("of two sheets with the same table, neither is taken for the whole file", async ({ p }) => {
  const file = await writeWorkbook(["北支部", "南支部"].map((name) => ({ sheet: name, data: sheet(LIST) }))).toBuffer();
  await expect(send(p, file)).rejects.toThrow("The sheets 北支部 and 南支部");
});

test("a formula's price is what Excel shows, and a failed one is not an empty cell", async ({ p }) => {
  const rows = [
    ["Species", "Part", "Prime", "Choice", "備考"],
    ["Deer", "Loin", 3000 * 1.1, 777, "値上げ"],
  ];
  const parts = unzipSync(await writeWorkbook(sheet(rows)).toBuffer());
  const name = "xl/worksheets/sheet1.xml";
  parts[name] = strToU8(
    strFromU8(parts[name]).replace(/<c r="D2".*?<\/c>/, '<c r="D2" t="e"><f>C9</f><v>#REF!</v></c>'),
  );
  const read = await readPrices(p, zipSync(parts));
  expect(read.prices).toMatchObject([{ yenPerKg: 3300 }]);
  expect(places(read)).toEqual(["2 Choice"]);
});

test("prices headed with tax or in another unit are not taken for yen a kg", async ({ p }) => {
  const read = await readPrices(
    p,
    "獣種,部位,Prime（税込）,Choice (円/100g),Standard【円／kg・税抜】\n鹿,Loin,3240,240,1800",
  );
  expect(read.prices).toMatchObject([{ yenPerKg: 1800 }]);
  expect(places(read)).toEqual(["1 Prime（税込）", "1 Choice (円/100g)"]);
});
