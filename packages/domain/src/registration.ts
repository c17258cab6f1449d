import type { Day } from "./calendar";
import { normalizeCode } from "./codes";
import type { Parsed } from "./wording";

export function parseRegistrationNumber(text: string): Parsed<string> {
  const number = normalizeCode(text);
  return /^T\d{13}$/.test(number)
    ? { value: number }
    : { problem: { en: "A registration number is T followed by 13 digits", ja: "登録番号は T と13桁の数字です" } };
}

/** The rule is published for corporations only, so a failure is a reason to warn and never to refuse. */
export function passesCheckDigit(number: string) {
  const fromRight = [...number.slice(2)].reverse().map(Number);
  const weighted = fromRight.reduce((total, digit, place) => total + digit * (place % 2 === 0 ? 1 : 2), 0);
  return Number(number[1]) === 9 - (weighted % 9);
}

export interface Registration {
  invoiceRegNo: string | null;
  registeredFrom: Day | null;
  registeredTo: Day | null;
}

export const isRegisteredOn = ({ invoiceRegNo, registeredFrom, registeredTo }: Registration, day: Day) =>
  invoiceRegNo !== null && (registeredFrom ?? day) <= day && day <= (registeredTo ?? day);
