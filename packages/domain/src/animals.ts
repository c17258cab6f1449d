import { keysOf, type Language } from "./wording";

export const SPECIES_NAMES = {
  deer: { en: "Deer", ja: "シカ" },
  boar: { en: "Boar", ja: "イノシシ" },
  bear: { en: "Bear", ja: "クマ" },
  other: { en: "Other", ja: "その他" },
};
export const SPECIES = keysOf(SPECIES_NAMES);
export type Species = keyof typeof SPECIES_NAMES;

export const METHOD_NAMES = { trap: { en: "Trap", ja: "わな" }, gun: { en: "Gun", ja: "銃" } };
export const METHODS = keysOf(METHOD_NAMES);
export type Method = keyof typeof METHOD_NAMES;

export const SEX_NAMES = {
  male: { en: "Male", ja: "オス" },
  female: { en: "Female", ja: "メス" },
  unknown: { en: "Unknown", ja: "不明" },
};
export const SEXES = keysOf(SEX_NAMES);
export type Sex = keyof typeof SEX_NAMES;

export const AGE_CLASS_NAMES = {
  adult: { en: "Adult", ja: "成獣" },
  subadult: { en: "Subadult", ja: "亜成獣" },
  juvenile: { en: "Juvenile", ja: "幼獣" },
  unknown: { en: "Unknown", ja: "不明" },
};
export const AGE_CLASSES = keysOf(AGE_CLASS_NAMES);
export type AgeClass = keyof typeof AGE_CLASS_NAMES;

/** In the order that an animal passes through them. */
export const STATUS_NAMES = {
  registered: { en: "Registered", ja: "登録済み" },
  received: { en: "Received", ja: "受入済み" },
  graded: { en: "Graded", ja: "格付け済み" },
  butchered: { en: "Butchered", ja: "解体済み" },
  processed: { en: "Processed", ja: "加工済み" },
};
export const STATUSES = keysOf(STATUS_NAMES);
export type Status = keyof typeof STATUS_NAMES;

export const MEAT_USE_NAMES = { food: { en: "Food", ja: "食用" }, petFood: { en: "Pet food", ja: "ペットフード用" } };
export const MEAT_USES = keysOf(MEAT_USE_NAMES);
export type MeatUse = keyof typeof MEAT_USE_NAMES;

export const speciesName = (animal: { species: Species; speciesOther: string | null }, language: Language) =>
  (animal.species === "other" && animal.speciesOther) || SPECIES_NAMES[animal.species][language];

export const PURPOSE_NAMES = {
  hunting: { en: "Hunting", ja: "狩猟" },
  pestControl: { en: "Pest control", ja: "有害捕獲" },
};
export type Purpose = keyof typeof PURPOSE_NAMES;
