import type { Parsed } from "./wording";

/** Leaves out 0 O 1 I L, and the letters B S U Z that handwriting turns into 8 5 V 2. */
const ALPHABET = "23456789ACDEFGHJKMNPQRTVWXY";
const CODE_LENGTH = 12;
export const CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${CODE_LENGTH}}$`);

/** `pick` gives a random whole number below its bound, for each place in the code. */
export function codeFrom(pick: (bound: number, place: number) => number) {
  let code = "";
  while (code.length < CODE_LENGTH) code += ALPHABET[pick(ALPHABET.length, code.length)];
  return code;
}

/** Two bytes a character keep the pick close to even. */
export const CODE_ENTROPY_BYTES = CODE_LENGTH * 2;

export function codeFromBytes(random: Uint8Array) {
  const pairs = new DataView(random.buffer, random.byteOffset, CODE_ENTROPY_BYTES);
  return codeFrom((bound, place) => pairs.getUint16(place * 2) % bound);
}

/** Undoes case, width, spaces and every dash that a keyboard or an IME gives. */
export const normalizeCode = (text: string) =>
  text
    .normalize("NFKC")
    .replace(/[\s\-‐-―−ー]/g, "")
    .toUpperCase();

export function parseCode(text: string): Parsed<string> {
  const code = normalizeCode(text);
  if (CODE_PATTERN.test(code)) return { value: code };
  if (code.length !== CODE_LENGTH)
    return {
      problem: { en: `A code has ${CODE_LENGTH} letters and digits`, ja: `コードは英数字${CODE_LENGTH}文字です` },
    };
  const stranger = [...code].find((character) => !ALPHABET.includes(character));
  return { problem: { en: `Codes never contain “${stranger}”`, ja: `コードに「${stranger}」は使われていません` } };
}

export const formatCode = (code: string) => code.replace(/(.{4})(?=.)/g, "$1-");
