import type { Parsed } from "./wording";

/** Whole numbers always. The tags keep a weight from being passed as money. */
export type Grams = number & { readonly unit?: "grams" };
export type Yen = number & { readonly unit?: "yen" };

export const MAX_GRAMS: Grams = 500_000;
export const MAX_YEN: Yen = 999_999_999;

export const sum = (amounts: readonly number[]) => amounts.reduce((total, amount) => total + amount, 0);

/** Rounds down without a fractional step, so no float error can move a yen. */
export const divideDown = (dividend: number, divisor: number) => (dividend - (dividend % divisor)) / divisor;

const refuse = (en: string, ja: string) => ({ problem: { en, ja } });

/** A Japanese IME gives full-width digits, and 。 and 、 for the point and the comma. */
const fromIme = (text: string) => text.normalize("NFKC").replace(/。/g, ".").replace(/、/g, ",").trim();

interface WeightLimits {
  allowZero?: boolean;
  max?: Grams;
}

/** Reads kilograms as people type them. */
export function parseWeight(text: string, { allowZero = false, max = MAX_GRAMS }: WeightLimits = {}): Parsed<Grams> {
  const typed = fromIme(text).replace(/\s*(kg|キロ|きろ)$/i, "");
  if (typed === "") return refuse("Enter a weight", "重量を入力してください");
  if (typed.includes(","))
    return refuse("Use a point, not a comma: 2.5", "カンマではなく小数点を使ってください（例：2.5）");
  const [, whole, fraction = ""] = /^(?=\.?\d)(\d*)(?:\.(\d*))?$/.exec(typed) ?? [];
  if (whole === undefined)
    return refuse("Enter kilograms in digits, like 2.5", "kg を数字で入力してください（例：2.5）");
  if (/[1-9]/.test(fraction.slice(3))) return refuse("Use at most three decimal places", "小数は3桁までにしてください");

  const grams = Number(whole + fraction.padEnd(3, "0").slice(0, 3));
  if (grams === 0 && !allowZero) return refuse("Must be more than 0 kg", "0 kg より大きい値にしてください");
  if (grams > max) return refuse(`Must be no more than ${formatKg(max)}`, `${formatKg(max)} 以下にしてください`);
  return { value: grams };
}

export function parseYen(text: string, { max = MAX_YEN }: { max?: Yen } = {}): Parsed<Yen> {
  const typed = fromIme(text).replace(/^[¥\\]\s*|\s*(円|えん|yen)$/gi, "");
  if (typed === "") return refuse("Enter an amount", "金額を入力してください");
  if (!/^(\d+|\d{1,3}(,\d{3})+)$/.test(typed))
    return refuse("Enter whole yen in digits, like 3,000", "1円単位の数字で入力してください（例：3,000）");

  const yen = Number(typed.replace(/,/g, ""));
  if (yen > max) return refuse(`Must be no more than ${formatYen(max)}`, `${formatYen(max)} 以下にしてください`);
  return { value: yen };
}

export const groupDigits = (whole: number) => String(whole).replace(/\B(?=(\d{3})+$)/g, ",");

const decimalsOf = (grams: Grams) =>
  String(Math.abs(grams) % 1000)
    .padStart(3, "0")
    .replace(/0{1,2}$/, "");

/** Kilograms as a field holds them, which `parseWeight` reads back exactly: 2500 is "2.5". */
export const kgText = (grams: Grams) =>
  `${grams < 0 ? "-" : ""}${divideDown(Math.abs(grams), 1000)}.${decimalsOf(grams)}`;

export const formatKg = (grams: Grams) => `${kgText(grams).replace(/\B(?=(\d{3})+\.)/g, ",")} kg`;

export const formatYen = (yen: Yen) => `${yen < 0 ? "−" : ""}¥${groupDigits(Math.abs(yen))}`;

/** The grams of a field that may be half typed, for a live preview. */
export function gramsSoFar(text: string | undefined, limits?: WeightLimits): Grams | undefined {
  const parsed = parseWeight(text ?? "", limits);
  return parsed.problem ? undefined : parsed.value;
}

/** A typed weight as the confirmation shows it. */
export function weightOrNothing(text: string | undefined) {
  const grams = gramsSoFar(text, { allowZero: true, max: Number.MAX_SAFE_INTEGER });
  return grams === undefined ? "" : formatKg(grams);
}

export function parsePercent(text: string): Parsed<number> {
  const typed = fromIme(text).replace(/\s*%$/, "");
  return /^\d{1,3}$/.test(typed)
    ? { value: Number(typed) }
    : refuse("Enter a whole percentage, like 8", "整数のパーセントで入力してください（例：8）");
}

/** Degrees Celsius, as tenths. */
export function parseTemperature(text: string): Parsed<number> {
  const [, minus, whole, tenth = "0"] =
    /^([-−ー])?(\d{1,2})(?:\.(\d))?$/.exec(fromIme(text).replace(/\s*(°C|度)$/i, "")) ?? [];
  if (whole === undefined)
    return refuse(
      "Enter degrees with at most one decimal, like 38.5",
      "小数1桁までの数字で入力してください（例：38.5）",
    );
  return { value: (minus ? -1 : 1) * Number(whole + tenth) };
}

export const temperatureText = (tenths: number) => (tenths / 10).toFixed(1);
