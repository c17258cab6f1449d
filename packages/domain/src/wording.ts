export const LANGUAGES = ["ja", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

/** One phrase in both languages. */
export type Wording = Readonly<Record<Language, string>>;

/** What reading typed text gives: the value, or why there is none. */
export type Parsed<T> = { value: T; problem?: undefined } | { problem: Wording };

/** The values of a table of names, in its order. */
export const keysOf = <K extends string>(names: Record<K, Wording>) => Object.keys(names) as K[];

export const listed = (items: readonly Wording[]): Wording => ({
  en: items.map(({ en }) => en).join(", "),
  ja: items.map(({ ja }) => ja).join("、"),
});
