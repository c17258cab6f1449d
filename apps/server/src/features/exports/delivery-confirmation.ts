import type { Organization } from "@game-meat/contract/organization";
import { AGE_CLASS_NAMES, PURPOSE_NAMES, SEX_NAMES, speciesName } from "@game-meat/domain/animals";
import { formatDay, japanDay } from "@game-meat/domain/calendar";
import { formatCode } from "@game-meat/domain/codes";
import { type Content, html } from "@game-meat/domain/print/html";
import { printable, table } from "@game-meat/domain/print/paper";
import { formatKg } from "@game-meat/domain/units";
import type { ReportedCapture } from "./town-reports";

const WORDS = {
  ja: {
    title: "搬入確認書",
    to: (name: string) => `${name} 様`,
    lead: (count: number) => `下記の${count}頭が当施設に搬入されたことを確認します。`,
    heads: ["捕獲日", "受入日", "個体", "市町村", "メッシュ", "区分", "と体重量"],
  },
  en: {
    title: "Delivery confirmation",
    to: (name: string) => `To ${name}`,
    lead: (count: number) => `We confirm that these animals were delivered to us: ${count} in all.`,
    heads: ["Captured", "Received", "Animal", "Municipality", "Mesh", "Purpose", "Carcass"],
  },
};

/** One hunter's page, with which they claim the town's bounty. */
export function deliveryConfirmation(captures: ReportedCapture[], { name, address, language }: Organization) {
  const t = WORDS[language];
  const cells: [width: number, cell: (capture: ReportedCapture) => Content][] = [
    [13, ({ capturedOn }) => capturedOn],
    [13, ({ receivedOn }) => receivedOn],
    [
      23,
      (capture) =>
        html`${speciesName(capture, language)} ${SEX_NAMES[capture.sex][language]} ${AGE_CLASS_NAMES[capture.ageClass][language]}<div class="small">${formatCode(capture.code)}</div>`,
    ],
    [15, ({ municipality }) => municipality],
    [11, ({ meshCode }) => meshCode],
    [13, ({ purpose }) => purpose && PURPOSE_NAMES[purpose][language]],
    [12, ({ carcassGrams }) => formatKg(carcassGrams ?? 0)],
  ];
  return printable(
    t.title,
    language,
    html`<h1>${t.title}</h1>
    <div class="columns">
      <div><div class="strong" style="font-size:13pt">${t.to(captures[0]?.hunter ?? "")}</div>${captures[0]?.address}</div>
      <div class="figure"><div>${formatDay(japanDay(Date.now()), language)}</div><div class="strong">${name}</div>${address}</div>
    </div>
    <p style="margin:5mm 0 2mm">${t.lead(captures.length)}</p>
    ${table(
      cells.map(([width, cell], at) => ({ title: t.heads[at] ?? "", width, cell, figure: at === cells.length - 1 })),
      captures,
    )}`,
  );
}
