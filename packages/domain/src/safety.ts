/** What keeps an animal out of food. It stands beside the status and never replaces it. */
export const CONDITION_NAMES = {
  refused: { en: "Refused", ja: "受入不可" },
  held: { en: "On hold", ja: "保留中" },
  condemned: { en: "Condemned", ja: "廃棄" },
};
export type Condition = keyof typeof CONDITION_NAMES;

export const RESTRICTION_NAMES = {
  refusal: { en: "Refusal", ja: "受入不可" },
  hold: { en: "Hold", ja: "保留" },
  condemnation: { en: "Condemnation", ja: "廃棄" },
};
export type RestrictionKind = keyof typeof RESTRICTION_NAMES;

export const TEST_NAMES = {
  swineFever: { en: "Swine fever", ja: "豚熱" },
  caesium: { en: "Caesium", ja: "放射性セシウム" },
  other: { en: "Other", ja: "その他" },
};
export type Test = keyof typeof TEST_NAMES;

export const RESULT_NAMES = {
  negative: { en: "Negative", ja: "陰性・基準内" },
  positive: { en: "Positive", ja: "陽性・基準超過" },
};
export type Result = keyof typeof RESULT_NAMES;

export const INSPECTION_NAMES = {
  passed: { en: "Nothing abnormal", ja: "異常なし" },
  abnormal: { en: "Abnormal", ja: "異常あり" },
};
export type Inspection = keyof typeof INSPECTION_NAMES;

const TAG_PREFIX = "TAG:";

/** A tag's QR differs from the hunter's, so that scanning it opens the next step instead of "already received". */
export const tagPayload = (code: string) => TAG_PREFIX + code;

export const publicLotPath = (publicCode: string) => `/p/${publicCode}`;

/** What a scan or a typed entry points at. */
export function readScan(
  text: string,
): { tagOf: string } | { lotCode: string } | { tagNumber: number } | { code: string } {
  const typed = text.normalize("NFKC").trim();
  const lotCode = /\/p\/([\w-]+)$/.exec(typed)?.[1];
  if (lotCode) return { lotCode };
  if (typed.toUpperCase().startsWith(TAG_PREFIX)) return { tagOf: typed.slice(TAG_PREFIX.length) };
  const tagNumber = /^#?(\d{1,7})$/.exec(typed)?.[1];
  return tagNumber ? { tagNumber: Number(tagNumber) } : { code: typed };
}
