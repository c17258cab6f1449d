import { formatDay, formatInstant, isDay } from "../calendar";
import { CODE_PATTERN, formatCode } from "../codes";
import { answerInWords, type Hygiene, QUESTIONS } from "../hygiene";
import { formatKg, formatYen, temperatureText } from "../units";
import type { Language } from "../wording";
import { COLUMNS, MAIN_COLUMNS, TABLES } from "./vocabulary";

type Row = Record<string, unknown>;

interface Change {
  table: string;
  action: "insert" | "update" | "delete";
  user: { displayName: string } | null;
  before: Row | null;
  after: Row | null;
  names: Record<string, string>;
}

const FEW_VALUES = 4;

const WORDS = {
  en: { system: "The system", yes: "Yes", no: "No", insert: "added", update: "changed", delete: "deleted" },
  ja: { system: "システム", yes: "はい", no: "いいえ", insert: "登録", update: "変更", delete: "削除" },
};

function inWords(name: string, value: unknown, names: Change["names"], language: Language): string {
  const kind = COLUMNS[name]?.kind;
  if (value === null || value === undefined || kind === undefined) return "";
  if (typeof kind === "object")
    return [value]
      .flat()
      .map((choice) => kind[String(choice)]?.[language] ?? "")
      .join(", ");
  switch (kind) {
    case "grams":
      return formatKg(Number(value));
    case "yen":
      return formatYen(Number(value));
    case "percent":
      return `${value}%`;
    case "day":
      return formatDay(String(value), language);
    case "instant":
      return formatInstant(String(value), language);
    case "flag":
      return WORDS[language][value ? "yes" : "no"];
    case "degrees":
      return `${temperatureText(Number(value))} °C`;
    case "coordinate":
      return Number(value).toFixed(5);
    case "list":
      return (value as string[]).join(", ");
    case "hygiene":
      return "";
    case "count":
      return String((value as unknown[]).length || "");
    case "adjustments":
      return (value as { label: string; yen: number }[])
        .map(({ label, yen }) => `${label} ${formatYen(yen)}`)
        .join(", ");
    case "record": {
      const called = names[String(value)] ?? "";
      return isDay(called) ? formatDay(called, language) : CODE_PATTERN.test(called) ? formatCode(called) : called;
    }
    case "text":
      return name === "code" ? formatCode(String(value)) : String(value);
  }
}

/** A row of the change log as a sentence, with each value that changed as old and new. A long one has a `gist`. */
export function describeChange({ table, action, user, before, after, names }: Change, language: Language) {
  const words = WORDS[language];
  const row = after ?? before ?? {};
  const { namedBy = [], ...noun } = TABLES[table] ?? { en: "a record", ja: "記録" };
  const say = (name: string, from: Row | null) => inWords(name, from?.[name], names, language);

  const who = user?.displayName ?? words.system;
  const which = namedBy
    .map((name) => say(name, row))
    .filter(Boolean)
    .join(" ");
  const sentence =
    language === "ja"
      ? `${who}が${noun.ja}${which && `「${which}」`}を${words[action]}しました`
      : `${who} ${words[action]} ${noun.en}${which && ` “${which}”`}`;

  const answer = (from: Row | null, [key, question]: (typeof QUESTIONS)[number]) =>
    answerInWords(question, (from?.hygiene as Hygiene | undefined)?.[key], language);
  const cells = [
    ...Object.entries(COLUMNS).map(([name, label]) => ({
      label,
      main: MAIN_COLUMNS.includes(name),
      now: action === "update" || !namedBy.includes(name) ? say(name, row) : "",
      was: say(name, before),
      changed: JSON.stringify(before?.[name]) !== JSON.stringify(after?.[name]) && label.kind !== "hygiene",
    })),
    ...QUESTIONS.map((question) => {
      const [now, was] = [answer(row, question), answer(before, question)];
      return { label: question[1], main: false, now, was, changed: now !== was };
    }),
  ];
  const told = cells.filter(({ now, changed }) => (action === "update" ? changed : now));
  const values = told.map(({ label, now, was }) => ({
    label: label[language],
    value: now || "—",
    was: action === "update" ? was || "—" : undefined,
  }));
  const short = action === "update" || told.length <= FEW_VALUES;
  return { sentence, values, ...(!short && { gist: values.filter((_, at) => told[at]?.main) }) };
}
