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
import { addDays, type Day, japanInstant, type Period } from "@game-meat/domain/calendar";
import { formatCode } from "@game-meat/domain/codes";
import { CONDITION_NAMES } from "@game-meat/domain/safety";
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
