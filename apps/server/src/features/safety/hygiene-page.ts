import type { Capture } from "@game-meat/contract/capture-record";
import type { Organization } from "@game-meat/contract/organization";
import { AGE_CLASS_NAMES, METHOD_NAMES, SEX_NAMES, speciesName } from "@game-meat/domain/animals";
import { formatInstant } from "@game-meat/domain/calendar";
import { formatCode } from "@game-meat/domain/codes";
import { answerInWords, questionsFor, SIGNS, sinceBleeding } from "@game-meat/domain/hygiene";
import { html } from "@game-meat/domain/print/html";
import { facts, printable } from "@game-meat/domain/print/paper";
import { INSPECTION_NAMES, RESTRICTION_NAMES, RESULT_NAMES } from "@game-meat/domain/safety";
import { formatKg, temperatureText } from "@game-meat/domain/units";

const WORDS = {
  ja: {
    title: "捕獲・受入個体記録表",
    blank: "（未記入）",
    capture: "捕獲",
    handOver: "捕獲時の処理",
    signs: "異常の確認",
    reception: "受入",
    measures: "措置",
    closed: "解除",
    code: "個体番号",
    hunter: "捕獲者",
    animal: "個体",
    capturedAt: "捕獲日時",
    place: "捕獲地域",
    method: "捕獲方法",
    estimate: "推定体重",
    tag: "タグ番号",
    receivedAt: "受入日時",
    elapsed: "放血から搬入まで",
    carcass: "と体重量",
    temperature: "温度",
    inspection: "受入時の確認",
    inspector: "確認者",
  },
  en: {
    title: "Hygiene record",
    blank: "(not answered)",
    capture: "Capture",
    handOver: "Handling",
    signs: "Abnormality check",
    reception: "Reception",
    measures: "Measures",
    closed: "closed",
    code: "Code",
    hunter: "Hunter",
    animal: "Animal",
    capturedAt: "Captured at",
    place: "Area",
    method: "Method",
    estimate: "Estimated weight",
    tag: "Tag",
    receivedAt: "Received at",
    elapsed: "Bleeding to delivery",
    carcass: "Carcass weight",
    temperature: "Temperature",
    inspection: "Inspection",
    inspector: "Inspector",
  },
};

const STYLES = "th, td { padding: 0.6mm 1.5mm; font-size: 8pt; } h1 { margin-bottom: 1mm; } h2 { margin-top: 3mm; }";

export function hygienePage(capture: Capture, { name, language }: Organization) {
  const t = WORDS[language];
  const { reception, hygiene, restrictions } = capture;
  const block = (title: string, rows: [string, string | null | undefined][], labelMm = 42) =>
    html`<h2>${title}</h2>${facts(
      rows.map(([label, value]) => [label, value || t.blank]),
      labelMm,
    )}`;
  const answers = (ofSigns: boolean) =>
    questionsFor(hygiene)
      .filter(([key]) => key in SIGNS === ofSigns)
      .map(([key, question]): [string, string] => [
        question[language],
        answerInWords(question, hygiene[key], language),
      ]);
  const degrees = reception?.temperatureTenths ?? undefined;

  const left = [
    block(t.capture, [
      [t.code, formatCode(capture.code)],
      [t.hunter, capture.hunter.displayName],
      [
        t.animal,
        [
          speciesName(capture, language),
          SEX_NAMES[capture.sex][language],
          AGE_CLASS_NAMES[capture.ageClass][language],
        ].join(" · "),
      ],
      [t.estimate, capture.estimatedGrams ? formatKg(capture.estimatedGrams) : null],
      [t.capturedAt, formatInstant(capture.capturedAt, language)],
      [t.place, [capture.municipality, capture.placeName].filter(Boolean).join(" ")],
      [t.method, METHOD_NAMES[capture.method][language]],
    ]),
    block(t.handOver, answers(false)),
  ];
  const right = [
    block(t.signs, answers(true), 60),
    block(t.reception, [
      [t.tag, reception && String(reception.tagNumber)],
      [t.receivedAt, reception && formatInstant(reception.receivedAt, language)],
      [t.elapsed, reception && sinceBleeding(hygiene, reception.receivedAt, language)],
      [t.carcass, reception && formatKg(reception.carcassGrams)],
      [
        t.temperature,
        [degrees !== undefined && `${temperatureText(degrees)} °C`, reception?.tempNote].filter(Boolean).join(" "),
      ],
      [t.inspection, reception?.inspection && INSPECTION_NAMES[reception.inspection][language]],
      [t.inspector, reception?.receivedBy],
    ]),
    restrictions.length > 0 &&
      block(
        t.measures,
        restrictions.map(({ kind, placedAt, reason, grams, result, closedAt }) => [
          `${RESTRICTION_NAMES[kind][language]} ${formatInstant(placedAt, language)}`,
          [reason, grams && formatKg(grams), result && RESULT_NAMES[result][language], closedAt && t.closed]
            .filter(Boolean)
            .join(" · "),
        ]),
      ),
  ];
  const body = html`<h1>${t.title}</h1><p class="figure">${name}</p><div class="columns"><div>${left}</div><div>${right}</div></div>`;
  return printable(`${t.title} ${capture.code}`, language, body, { styles: STYLES });
}
