import { answerInWords, type Hygiene, questionsFor, SIGNS } from "@game-meat/domain/hygiene";
import type { Language } from "@game-meat/domain/wording";
import { defineText } from "../../i18n/language";

export const hygieneText = defineText({
  en: {
    title: "Hygiene record",
    signs: "Abnormality check",
    nothingAbnormal: "Nothing abnormal",
    eachSign: "Answer each sign",
    asLastTime: "Fill in the usual answers",
    handling: "Handling",
  },
  ja: {
    title: "衛生記録",
    signs: "異常の確認",
    nothingAbnormal: "異常なし",
    eachSign: "項目ごとに答える",
    asLastTime: "いつもの内容を入れる",
    handling: "捕獲時の処理",
  },
});

export const noSignSeen = (hygiene: Hygiene) =>
  Object.keys(SIGNS).every((key) => hygiene[key as keyof Hygiene] === "no");

/** The answers in words. Eleven noes read as one line. */
export function hygieneRows(hygiene: Hygiene, language: Language) {
  const t = hygieneText[language];
  const clear = noSignSeen(hygiene);
  const rows = questionsFor(hygiene)
    .filter(([key]) => hygiene[key] && !(clear && key in SIGNS))
    .map(([key, question]) => ({ label: question[language], value: answerInWords(question, hygiene[key], language) }));
  return clear ? [{ label: t.signs, value: t.nothingAbnormal }, ...rows] : rows;
}
