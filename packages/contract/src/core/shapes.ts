// Shapes are arktype definitions kept as plain data. Nothing is compiled until something is validated, so a screen
// that only reads never loads the validator.
import {
  CLOCK_SKEW_MS,
  type Day,
  type Instant,
  isDay,
  isFuture,
  isInstant,
  isMonth,
  japanDay,
  type Month,
} from "@game-meat/domain/calendar";
import { parseCode } from "@game-meat/domain/codes";
import { parseRegistrationNumber } from "@game-meat/domain/registration";
import { type Grams, MAX_GRAMS, MAX_YEN, type Yen } from "@game-meat/domain/units";
import { keysOf, type Parsed, type Wording } from "@game-meat/domain/wording";
import type { Traversal, type } from "arktype";

type Shape<T> = type.cast<T>;
export type Infer<Definition> = type.infer<Definition>;

/** Names the type of a definition that is built at run time. */
export const yielding = <T>(definition: unknown) => definition as Shape<T>;

/** Keeps an object definition's literal types. */
export const object = <const Definition extends object>(definition: Definition) => definition;

declare module "arktype" {
  interface ArkEnv {
    meta(): { problem?: Wording };
  }
}

const rejection = (problem: Wording) => ({ message: problem.en, meta: { problem } });

/** Adds a condition of our own, with what to tell a person who breaks it. */
export const rule = <const Base>(base: Base, holds: (value: Infer<Base>) => boolean, problem: Wording) =>
  yielding<Infer<Base>>([
    base,
    ":",
    (value: Infer<Base>, context: Traversal) => holds(value) || context.reject(rejection(problem)),
  ]);

/** Text that a domain parser tidies or refuses. */
export const parsedBy = (parse: (text: string) => Parsed<string>) =>
  yielding<string>([
    "string <= 200",
    "=>",
    (typed: string, context: Traversal) => {
      const parsed = parse(typed);
      return parsed.problem ? context.error(rejection(parsed.problem)) : parsed.value;
    },
  ]);

export const nullable = <const Of>(of: Of) => yielding<Infer<Of> | null>([of, "|", "null"]);
export const oneOf = <const T extends string | number>(values: readonly T[]) => yielding<T>(["===", ...values]);
/** A key of a table of names. */
export const keyOf = <Key extends string>(names: Record<Key, Wording>) => oneOf(keysOf(names));
export const listOf = <const Of>(of: Of, { min = 0, max }: { min?: number; max?: number } = {}) =>
  yielding<Infer<Of>[]>(max === undefined ? [of, "[]"] : [[of, "[]"], "&", `${min} <= unknown[] <= ${max}`]);

/** The same fields, each optional: the body of a PATCH. */
export const partial = <const Fields extends object>(fields: Fields) =>
  Object.fromEntries(Object.entries(fields).map(([name, shape]) => [name.replace(/\??$/, "?"), shape])) as {
    [Name in keyof Fields & string as Name extends `${string}?` ? Name : `${Name}?`]: Fields[Name];
  };

export const integer = <T extends number = number>(min: number, max: number) =>
  yielding<T>(`${min} <= number.integer <= ${max}`);

export const id = yielding<string>(["string.uuid", "=>", (uuid: string) => uuid.toLowerCase()]);
export const revision = integer(1, 2 ** 31 - 1);
export const grams = integer<Grams>(1, MAX_GRAMS);
export const gramsOrZero = integer<Grams>(0, MAX_GRAMS);
export const yen = integer<Yen>(0, MAX_YEN);
export const signedYen = integer<Yen>(-MAX_YEN, MAX_YEN);
/** Sums in replies, which have no upper limit. */
export const totalGrams = yielding<Grams>("number.integer");
export const totalYen = yielding<Yen>("number.integer");
export const count = yielding<number>("number.integer >= 0");

// Postgres stores neither NUL nor half of a surrogate pair, and no other control character belongs in a record.
// XML forbids the last two, so one of them in a name would make a whole workbook unreadable.
const UNPRINTABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}\ufffe\uffff]/u;

/** Text that may be empty. It is stored as typed. */
export const text = (max: number) =>
  rule(yielding<string>(`string <= ${max}`), (value) => !UNPRINTABLE.test(value), {
    en: "Contains a character that cannot be stored",
    ja: "保存できない文字が含まれています",
  });

export const REQUIRED: Wording = { en: "Required", ja: "入力してください" };
export const filledText = (max: number) => rule(text(max), (value) => value.trim() !== "", REQUIRED);

const NOT_FUTURE = { en: "Cannot be in the future", ja: "未来の日時は指定できません" };

export const day: Shape<Day> = rule(["string", "@", { format: "date" }], isDay, {
  en: "Enter a real date, as YYYY-MM-DD",
  ja: "正しい日付を入力してください",
});
export const pastDay = rule(day, (value) => value <= japanDay(Date.now() + CLOCK_SKEW_MS), NOT_FUTURE);
export const month: Shape<Month> = rule("string", isMonth, {
  en: "Enter a month, as YYYY-MM",
  ja: "正しい年月を入力してください",
});
export const instant: Shape<Instant> = rule(["string", "@", { format: "date-time" }], isInstant, {
  en: "Enter a date and time with its offset, as 2026-11-10T09:00:00+09:00",
  ja: "正しい日時を入力してください",
});
export const pastInstant = rule(instant, (value) => !isFuture(value, Date.now()), NOT_FUTURE);

export const code = parsedBy(parseCode);
export const registrationNumber = parsedBy(parseRegistrationNumber);

export const person = object({ id, displayName: "string" });

/** Query strings carry text, so numbers and flags arrive in these. */
export const queryInteger = (min: number, max: number) =>
  yielding<number>(["string.integer.parse", "|>", integer(min, max)]);
export const queryFlag = yielding<boolean>(["'true' | 'false'", "=>", (flag: string) => flag === "true"]);

/** What an administrator typed to prove which record they mean to delete. */
export const typedConfirmation = object({ confirm: text(200) });
export const signedLink = object({ expires: queryInteger(0, Number.MAX_SAFE_INTEGER), signature: text(100) });

export const pageQuery = object({ "cursor?": yielding<string>(/^[\w-]{1,400}$/), "limit?": queryInteger(1, 200) });
export type PageQuery = Infer<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
export const pageOf = <const Item>(item: Item) =>
  yielding<Page<Infer<Item>>>({ items: listOf(item), nextCursor: "string | null" });
