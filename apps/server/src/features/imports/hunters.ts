import { partial, REQUIRED } from "@game-meat/contract/core/shapes";
import { validate } from "@game-meat/contract/core/validate";
import { type HunterRow, type ImportProblem, importRefusals } from "@game-meat/contract/imports";
import { userFields } from "@game-meat/contract/users";
import type { Language, Wording } from "@game-meat/domain/wording";
import { headingKey, looseKey, readTable } from "./read-table";

/** The first two of each are the template's. */
export const HEADINGS = {
  displayName: [
    "氏名",
    "Name",
    "名前",
    "お名前",
    "捕獲者",
    "捕獲者名",
    "捕獲者氏名",
    "会員名",
    "Full name",
    "Display name",
    "Hunter",
  ],
  kana: [
    "ふりがな",
    "Reading",
    "フリガナ",
    "よみがな",
    "ヨミガナ",
    "読み",
    "よみ",
    "かな",
    "カナ",
    "氏名カナ",
    "Kana",
    "Furigana",
  ],
  loginId: ["ログインID", "Login ID", "ログイン名", "ユーザーID", "Login", "User name"],
  phone: ["電話番号", "Phone", "電話", "携帯", "携帯電話", "携帯番号", "TEL", "Phone number", "Telephone", "Mobile"],
  email: ["メールアドレス", "E-mail", "メール", "Eメール", "E-mail address", "Mail"],
  address: ["住所", "Address"],
  invoiceRegNo: [
    "登録番号",
    "Registration number",
    "インボイス登録番号",
    "インボイス番号",
    "適格請求書発行事業者登録番号",
    "Registration no",
    "Invoice number",
    "invoiceRegNo",
  ],
};
type Field = keyof typeof HEADINGS;
const FIELDS = Object.keys(HEADINGS) as Field[];
const FIELD_BY_HEADING = new Map(
  FIELDS.flatMap((field) => HEADINGS[field].map((heading) => [looseKey(heading), field] as const)),
);

// 氏名（カナ） is a reading, while 電話番号（任意） is a phone.
const fieldOf = (heading: string) =>
  FIELD_BY_HEADING.get(looseKey(heading).replace(/^氏名\((.+)\)$/, "$1")) ?? FIELD_BY_HEADING.get(headingKey(heading));

const PROBLEMS = {
  phone: {
    en: "This is not a phone number. If Excel shortened it, format the column as text",
    ja: "電話番号として読めません。Excel で省略された場合は、列の書式を文字列にしてください",
  },
  spill: {
    en: "This row has more cells than the heading. Is a separator missing its quotes?",
    ja: "見出しより列が多い行です。区切り文字を含む値がないか確認してください",
  },
  note: {
    en: "This looks like a note or a total, not a person. Remove the row",
    ja: "氏名ではなく、注記や合計の行のようです。この行を削除してください",
  },
  formula: { en: "The formula in this cell has failed", ja: "このセルの数式がエラーになっています" },
  twice: (row: number) => ({ en: `The same as in row ${row}`, ja: `${row}行目と重複しています` }),
};

/** Excel takes a phone number for a figure and drops its leading zero. */
function tidyPhone(typed: string) {
  const phone = typed
    .normalize("NFKC")
    .replace(/^'|^="|"$/g, "")
    .replace(/[‐-―−ー]/g, "-");
  return phone.replace(/^([1-9]\d{8,9})(\.0+)?$/, "0$1");
}

/** What offices write under a list. */
const isFooter = (name: string) =>
  /^([※*]|(注\d*|備考|note)[):])|^\P{L}+$|\d日現在$|^(以上|[小合総]?計|total)?:?(\d+[名人]?)?$/iu.test(
    name.normalize("NFKC").replace(/[\s(]|\)$/g, ""),
  );
const FAILED_FORMULA = /^#(N\/A|[A-Z/0]+[!?])$/;

const rowShape = partial(userFields);

export async function readHunters(bytes: Uint8Array, language: Language) {
  const table = await readTable(bytes, (cells) =>
    cells.some((cell) => fieldOf(cell) === "displayName") ? cells.filter(fieldOf).length : 0,
  );
  if (!table) throw importRefusals.no_heading({ needed: "氏名 / Name" });
  const fields = table.heading.map(fieldOf);
  const repeated = fields.findIndex((field, at) => field && fields.indexOf(field) < at);
  if (repeated >= 0)
    throw importRefusals.repeated_heading({
      first: table.heading[fields.indexOf(fields[repeated])],
      second: table.heading[repeated],
    });

  const errors: ImportProblem[] = [];
  const report = (row: number, field: string, problem: Wording) =>
    errors.push({ row, column: table.heading[fields.indexOf(field as Field)] ?? "", message: problem[language] });
  const firstRowOf = new Map<string, number>();

  const rows = table.rows.map(({ row, cells }): HunterRow => {
    const cell = (field: Field) => cells[fields.indexOf(field)] || undefined;
    const plain = (field: Field) => cell(field)?.normalize("NFKC");
    const typed = {
      displayName: cell("displayName"),
      kana: cell("kana"),
      address: cell("address"),
      loginId: plain("loginId"),
      email: plain("email"),
      invoiceRegNo: cell("invoiceRegNo"),
      phone: cell("phone") && tidyPhone(cell("phone") ?? ""),
    };
    const checked = validate(rowShape, typed);
    for (const [field, problem] of Object.entries(checked.problems ?? {})) report(row, field, problem);
    if (!typed.displayName) report(row, "displayName", REQUIRED);
    else if (isFooter(typed.displayName)) report(row, "displayName", PROBLEMS.note);
    for (const field of FIELDS) if (FAILED_FORMULA.test(cell(field) ?? "")) report(row, field, PROBLEMS.formula);
    if (typed.phone && !/^[+(]?\d[\d ()-]{8,}$/.test(typed.phone)) report(row, "phone", PROBLEMS.phone);
    if (cells.slice(fields.length).some(Boolean)) report(row, "", PROBLEMS.spill);

    const identities = [
      ["loginId", typed.loginId],
      ["email", typed.email],
      ["displayName", !typed.loginId && typed.displayName && looseKey(`${typed.displayName}|${typed.phone}`)],
    ] as const;
    for (const [field, identity] of identities.filter(([, value]) => value)) {
      const earlier = firstRowOf.get(String(identity).toLowerCase()) ?? row;
      if (earlier < row) report(row, field, PROBLEMS.twice(earlier));
      firstRowOf.set(String(identity).toLowerCase(), earlier);
    }

    const {
      displayName = "",
      kana = "",
      address = "",
      loginId = null,
      phone = null,
      email = null,
      invoiceRegNo = null,
    } = checked.problems ? typed : checked.value;
    return { row, displayName, kana, loginId, phone, email, address, invoiceRegNo, exists: false };
  });
  return { rows, errors, report };
}

export type HunterList = Awaited<ReturnType<typeof readHunters>>;
