export const LANGUAGES = ["ja", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

/** One phrase in both languages. */
export type Wording = Readonly<Record<Language, string>>;

/** What reading typed text gives: the value, or why there is none. */
export type Parsed<T> = { value: T; problem?: undefined } | { problem: Wording };
