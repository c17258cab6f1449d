import { parseRegistrationNumber, passesCheckDigit } from "@game-meat/domain/registration";
import { defineText } from "../i18n/language";
import type { Take } from "./check-request";

export const registrationText = defineText({
  en: {
    invoiceRegNo: "Registration number",
    checkDigit: "The registration number's check digit does not match. If it is a corporation's, check it for a slip.",
  },
  ja: {
    invoiceRegNo: "登録番号",
    checkDigit: "登録番号の検査数字が一致しません。法人の場合は、入力の誤りがないか確認してください。",
  },
});

export const takeRegistrationNumber = (typed: string, take: Take) =>
  typed.trim() ? take("invoiceRegNo", parseRegistrationNumber(typed)) : null;

export const failsCheckDigit = (number: string | null | undefined) => !!number && !passesCheckDigit(number);
