import { ADMINS } from "@game-meat/domain/roles";
import { refusals } from "./core/refusal";
import { route } from "./core/route";
import { count, type Infer, id, listOf, object, queryFlag, yen } from "./core/shapes";
import { SHEET_FORMATS } from "./exports";

export const MAX_IMPORT_ROWS = 10_000;
export const MAX_IMPORT_BYTES = 10 * 2 ** 20;

const upload = { maxBytes: MAX_IMPORT_BYTES };

/** `row` counts as the spreadsheet does, and `column` is the heading as the file has it. */
const problem = object({ row: count, column: "string", message: "string" });
export type ImportProblem = Infer<typeof problem>;

const hunterRow = object({
  row: count,
  displayName: "string",
  kana: "string",
  /** Null where the file has none. One is made up on saving. */
  loginId: "string | null",
  phone: "string | null",
  email: "string | null",
  address: "string",
  invoiceRegNo: "string | null",
  /** They have an account already, which is left as it is. */
  exists: "boolean",
});
export type HunterRow = Infer<typeof hunterRow>;

export const importsApi = {
  hunters: route({
    method: "POST",
    path: "/imports/hunters",
    roles: ADMINS,
    summary: "Preview a list of hunters from xlsx or CSV. commit=true saves it, if it has no errors",
    query: { "commit?": queryFlag },
    upload,
    reply: { rows: listOf(hunterRow), errors: listOf(problem) },
  }),
  huntersTemplate: route({
    method: "GET",
    path: "/imports/hunters/template.xlsx",
    roles: ADMINS,
    summary: "An empty list to fill in",
    download: SHEET_FORMATS.xlsx,
  }),
  prices: route({
    method: "POST",
    path: "/imports/prices",
    asksOnly: true,
    roles: ADMINS,
    summary: "Read a price grid from xlsx or CSV, to be saved as a price version. A null price is an empty cell",
    upload,
    reply: { prices: listOf({ rankId: id, partTypeId: id, yenPerKg: [yen, "|", "null"] }), errors: listOf(problem) },
  }),
  pricesTemplate: route({
    method: "GET",
    path: "/imports/prices/template.xlsx",
    roles: ADMINS,
    summary: "Today's grid, to change and import",
    download: SHEET_FORMATS.xlsx,
  }),
  inviteSheets: route({
    method: "POST",
    path: "/invite-sheets.pdf",
    roles: ADMINS,
    summary: "New invites to cut out and hand to every active hunter who has not signed in yet",
    download: "application/pdf",
  }),
};

export const importRefusals = refusals({
  unreadable_file: {
    status: 422,
    en: "The file could not be read. Save it as xlsx or CSV. {cause}",
    ja: "ファイルを読み取れません。xlsx か CSV で保存してください。{cause}",
  },
  no_heading: {
    status: 422,
    en: "No heading row was found. It needs: {needed}",
    ja: "見出しの行が見つかりません。次の見出しが必要です：{needed}",
  },
  repeated_heading: {
    status: 422,
    en: "Two columns mean the same: {first} and {second}",
    ja: "同じ意味の列が2つあります：{first}、{second}",
  },
  several_sheets: {
    status: 422,
    en: "The sheets {first} and {second} both hold such a table. Import one sheet at a time",
    ja: "シート「{first}」と「{second}」の両方に表があります。1シートずつ読み込んでください",
  },
  too_many_rows: { status: 413, en: "The file has more than {max} rows", ja: "ファイルが {max} 行を超えています" },
  import_has_errors: {
    status: 422,
    en: "Nothing was saved. Mend the problems in the preview first",
    ja: "保存していません。先にプレビューの問題を直してください",
  },
  nobody_to_invite: { status: 409, en: "Every hunter has signed in already", ja: "すべての捕獲者がログイン済みです" },
});
