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
