// The Japanese Bankers Association's bulk transfer file (総合振込): records of 120 single-byte characters.

import type { Day } from "./calendar";
import { normalizeCode } from "./codes";
import { sum, type Yen } from "./units";
import type { Parsed, Wording } from "./wording";

export const ACCOUNT_TYPE_NAMES = {
  ordinary: { en: "Ordinary", ja: "普通" },
  current: { en: "Current", ja: "当座" },
  savings: { en: "Savings", ja: "貯蓄" },
  other: { en: "Other", ja: "その他" },
};
const ACCOUNT_TYPE_CODES = { ordinary: 1, current: 2, savings: 4, other: 9 };

export interface BankAccount {
  bankCode: string;
  bankName: string;
  branchCode: string;
  branchName: string;
  accountType: keyof typeof ACCOUNT_TYPE_NAMES;
  accountNumber: string;
  holder: string;
  /** The payer's, from their bank. */
  clientCode?: string | null;
}

const HALF_WIDTH = "ｱｲｳｴｵｶｷｸｹｺｻｼｽｾｿﾀﾁﾂﾃﾄﾅﾆﾇﾈﾉﾊﾋﾌﾍﾎﾏﾐﾑﾒﾓﾔﾕﾖﾗﾘﾙﾚﾛﾜﾝﾞﾟ";
const SPELLINGS = new Map([
  ...[...HALF_WIDTH].map((half): [string, string] => [half.normalize("NFKD"), half]),
  ...[..."ァィゥェォッャュョヮヵヶヰヱヲー‐−・"].map((full, at): [string, string] => [
    full,
    "ｱｲｳｴｵﾂﾔﾕﾖﾜｶｹｲｴｵ---."[at] ?? "",
  ]),
]);

const toKatakana = (text: string) => text.replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + 0x60));

/** A name as banks spell it. Decomposing gives each voicing mark a byte of its own. */
export function bankSpelling(name: string): Parsed<string> {
  // A mark that was typed by itself, as in カ゛, decomposes with a space before it.
  const decomposed = name.normalize("NFKD").replace(/ (?=\p{M})/gu, "");
  const spelled = [...toKatakana(decomposed).toUpperCase().trim()]
    .map((character) => SPELLINGS.get(character) ?? character)
    .join("");
  const stranger = [...spelled].find(
    (character) => !HALF_WIDTH.includes(character) && !/[A-Z0-9 ().-]/.test(character),
  );
  return stranger
    ? {
        problem: {
          en: `Write it in kana: banks do not accept “${stranger}”`,
          ja: `カナで入力してください。「${stranger}」は振込に使えません`,
        },
      }
    : { value: spelled };
}

export const parseDigits =
  (least: number, most: number) =>
  (text: string): Parsed<string> => {
    const digits = normalizeCode(text);
    const length = least === most ? most : `${least}–${most}`;
    return new RegExp(`^\\d{${least},${most}}$`).test(digits)
      ? { value: digits.padStart(most, "0") }
      : { problem: { en: `Enter ${length} digits`, ja: `${length}桁の数字で入力してください` } };
  };

/** Why a transfer to this hunter cannot go in the file. */
export function accountProblem(account: BankAccount | null): Wording | undefined {
  if (!account) return { en: "No bank account", ja: "口座が未登録です" };
  return [account.holder, account.bankName, account.branchName].map((name) => bankSpelling(name).problem).find(Boolean);
}

const digits = (value: string | number, width: number) => String(value).padStart(width, "0");
const blank = (width: number) => " ".repeat(width);

function words(name: string, width: number) {
  const spelled = bankSpelling(name);
  if (spelled.problem) throw new RangeError(spelled.problem.en);
  return spelled.value.slice(0, width).padEnd(width);
}

const branch = (account: BankAccount) => [
  digits(account.bankCode, 4),
  words(account.bankName, 15),
  digits(account.branchCode, 3),
  words(account.branchName, 15),
];
const number = (account: BankAccount) => [ACCOUNT_TYPE_CODES[account.accountType], digits(account.accountNumber, 7)];

/** The text of the file, to be encoded as Shift_JIS. */
export function zenginText(payer: BankAccount, payOn: Day, transfers: readonly { account: BankAccount; yen: Yen }[]) {
  const records = [
    [
      "1",
      "21",
      "0",
      digits(payer.clientCode ?? "", 10),
      words(payer.holder, 40),
      payOn.slice(5).replace("-", ""),
      ...branch(payer),
      ...number(payer),
      blank(17),
    ],
    ...transfers.map(({ account, yen }) => [
      "2",
      ...branch(account),
      blank(4),
      ...number(account),
      words(account.holder, 30),
      digits(yen, 10),
      "0",
      blank(20),
      "7",
      blank(8),
    ]),
    ["8", digits(transfers.length, 6), digits(sum(transfers.map(({ yen }) => yen)), 12), blank(101)],
    ["9", blank(119)],
  ];
  return records.map((fields) => `${fields.join("")}\r\n`).join("");
}
