import fc from "fast-check";
import { expect, test } from "vitest";
import { CODE_ENTROPY_BYTES, codeFromBytes, formatCode, parseCode } from "./codes";
import { parseRegistrationNumber, passesCheckDigit } from "./registration";

test("a code has no look-alikes, and reads back however it is typed", () => {
  const fullWidth = (text) =>
    text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
  fc.assert(
    fc.property(fc.uint8Array({ minLength: CODE_ENTROPY_BYTES, maxLength: CODE_ENTROPY_BYTES }), (bytes) => {
      const code = codeFromBytes(bytes);
      expect(code).toMatch(/^[^01OIL]{12}$/);
      const shown = formatCode(code);
      for (const typed of [
        shown.toLowerCase(),
        fullWidth(shown),
        shown.replace(/-/g, "ー"),
        ` ${shown.replace(/-/g, "　")} `,
      ])
        expect(parseCode(typed)).toEqual({ value: code });
    }),
    { seed: 1 },
  );
});

test("a wrong code is explained", () => {
  expect(parseCode("ACDE").problem.en).toContain("12");
  expect(parseCode("ACDE-FGHJ-KMN0").problem.en).toContain("“0”");
});

test("a registration number is T and 13 digits, and its check digit is a separate matter", () => {
  expect(parseRegistrationNumber("ｔ8700-1100-05901")).toEqual({ value: "T8700110005901" });
  expect(parseRegistrationNumber("8700110005901").problem).toBeDefined();
  expect([passesCheckDigit("T8700110005901"), passesCheckDigit("T1234567890123")]).toEqual([true, false]);
});
