export const PROCESS_NAMES = {
  cut: { en: "Cut", ja: "カット" },
  sliced: { en: "Sliced", ja: "スライス" },
  minced: { en: "Minced", ja: "ミンチ" },
  frozen: { en: "Frozen", ja: "冷凍" },
  cured: { en: "Cured or smoked", ja: "塩漬・燻製" },
  dried: { en: "Dried", ja: "乾燥" },
  cooked: { en: "Cooked", ja: "加熱調理" },
  other: { en: "Other", ja: "その他" },
};
export type Process = keyof typeof PROCESS_NAMES;

export const STORAGE_NAMES = {
  chilled: { en: "Keep at 10 °C or below", ja: "10℃以下で保存" },
  frozen: { en: "Keep at −15 °C or below", ja: "−15℃以下で保存" },
  ambient: { en: "Keep cool and out of the sun", ja: "直射日光を避け常温で保存" },
};
export type Storage = keyof typeof STORAGE_NAMES;

/** How near its expiry a lot is pointed out in the stock. */
export const EXPIRES_SOON_DAYS = 14;

/** What a label cannot be printed without. None of it is ever guessed. */
export const LABEL_NEEDS = {
  process: { en: "process", ja: "加工方法" },
  expiresOn: { en: "expiry date", ja: "期限" },
  storage: { en: "storage conditions", ja: "保存方法" },
  metalDetected: { en: "metal detection", ja: "金属探知" },
};
