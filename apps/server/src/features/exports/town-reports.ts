// Reports for the town, the prefecture and the ministry. They carry municipality and mesh, never a position.
import type { Organization } from "@game-meat/contract/organization";
import {
  AGE_CLASS_NAMES,
  type AgeClass,
  MEAT_USE_NAMES,
  METHOD_NAMES,
  type Method,
  PURPOSE_NAMES,
  type Purpose,
  SEX_NAMES,
  type Sex,
  SPECIES_NAMES,
  type Species,
  speciesName,
} from "@game-meat/domain/animals";
import { addDays, type Day, formatDay, japanDay, japanInstant, type Period } from "@game-meat/domain/calendar";
import { formatCode } from "@game-meat/domain/codes";
import { html } from "@game-meat/domain/print/html";
import { printable, table } from "@game-meat/domain/print/paper";
import { CONDITION_NAMES } from "@game-meat/domain/safety";
import { formatKg } from "@game-meat/domain/units";
import { jsonRows } from "../../db/json";
import { type Fragment, sql } from "../../db/sql";
import { byReading } from "../users/queries";
import { inWindows, kgCell, type SheetContext, sheetOf } from "./sheet";

export interface ReportedCapture {
  hunterId: string;
  hunter: string;
  address: string;
  code: string;
  capturedOn: Day;
  municipality: string | null;
  meshCode: string | null;
  purpose: Purpose | null;
  species: Species;
  speciesOther: string | null;
  sex: Sex;
  ageClass: AgeClass;
  method: Method;
  receivedOn: Day | null;
  carcassGrams: number | null;
}

const reportedCaptures = ({ from, to }: Period, condition: Fragment = sql`true`, order = sql`c.captured_at`) => sql`
  select u.id as "hunterId", u.display_name as hunter, u.address, c.code, japan_day(c.captured_at) as "capturedOn", c.municipality,
    c.mesh_code as "meshCode", c.purpose, c.species, c.species_other as "speciesOther", c.sex, c.age_class as "ageClass", c.method,
    r.received_on as "receivedOn", r.carcass_grams as "carcassGrams"
  from captures c join users u on u.id = c.hunter_id left join receptions r on r.capture_id = c.id
  where c.captured_at >= ${japanInstant(from)} and c.captured_at < ${japanInstant(addDays(to, 1))} and ${condition} order by ${order}`;

export const receivedByHunterJson = (period: Period, hunterId?: string) =>
  jsonRows(
    reportedCaptures(
      period,
      sql`r.id is not null ${hunterId ? sql`and u.id = ${hunterId}` : sql``}`,
      sql`${byReading()}, u.id, c.captured_at`,
    ),
  );

export const capturesSheet = ({ db, language }: SheetContext, period: Period) =>
  sheetOf(language, inWindows<ReportedCapture>(db, period, reportedCaptures), [
    ["Captured on", "捕獲日", ({ capturedOn }) => ({ day: capturedOn })],
    ["Municipality", "市町村", ({ municipality }) => municipality],
    ["Mesh code", "メッシュ番号", ({ meshCode }) => meshCode],
    ["Purpose", "捕獲区分", ({ purpose }) => purpose && PURPOSE_NAMES[purpose][language]],
    ["Species", "獣種", (capture) => speciesName(capture, language)],
    ["Sex", "性別", ({ sex }) => SEX_NAMES[sex][language]],
    ["Age class", "年齢区分", ({ ageClass }) => AGE_CLASS_NAMES[ageClass][language]],
    ["Method", "捕獲方法", ({ method }) => METHOD_NAMES[method][language]],
    ["Hunter", "捕獲者", ({ hunter }) => hunter],
    ["Code", "個体番号", ({ code }) => formatCode(code)],
    ["Received on", "受入日", ({ receivedOn }) => (receivedOn ? { day: receivedOn } : null)],
    ["Carcass kg", "と体重量 kg", ({ carcassGrams }) => kgCell(carcassGrams)],
  ]);

const OUTCOMES = {
  ...MEAT_USE_NAMES,
  condemned: CONDITION_NAMES.condemned,
  ungraded: { en: "Not graded", ja: "未格付け" },
};

export async function* surveySheet({ db, language }: SheetContext, { from, to }: Period) {
  const groups = await db.load<
    { species: Species; outcome: keyof typeof OUTCOMES; count: number; carcass: number; meat: number | null }[]
  >(
    jsonRows(sql`
      select c.species, case when c.condition = 'condemned' then 'condemned' else coalesce(k.use, 'ungraded') end as outcome,
        count(*), sum(r.carcass_grams) as carcass, sum(b.meat_grams) as meat
      from receptions r join captures c on c.id = r.capture_id left join purchases p on p.capture_id = c.id
      left join ranks k on k.id = p.rank_id left join butcherings b on b.capture_id = c.id
      where r.received_on between ${from} and ${to} group by 1, 2 order by 1, 2`),
  );
  yield* sheetOf(
    language,
    [groups],
    [
      ["Species", "獣種", ({ species }) => SPECIES_NAMES[species][language]],
      ["Use", "用途", ({ outcome }) => OUTCOMES[outcome][language]],
      ["Head", "頭数", ({ count }) => count],
      ["Carcass kg", "と体重量 kg", ({ carcass }) => kgCell(carcass)],
      ["Butchered kg", "精肉重量 kg", ({ meat }) => kgCell(meat)],
    ],
  );
}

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

/** One hunter's. */
export function deliveryConfirmation(captures: ReportedCapture[], { name, address, language }: Organization) {
  const t = WORDS[language];
  const cells: [width: number, cell: (capture: ReportedCapture) => ReturnType<typeof html> | string | null][] = [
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
