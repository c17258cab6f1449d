import { ADMINS, EVERYONE } from "@game-meat/domain/roles";
import { analysisQuery } from "./analysis";
import { refusals } from "./core/refusal";
import { route } from "./core/route";
import { day, id, object, queryInteger } from "./core/shapes";

export const SHEET_FORMATS = {
  csv: "text/csv; charset=utf-8",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};
export type SheetFormat = keyof typeof SHEET_FORMATS;

const period = object({ from: day, to: day });
const year = object({ year: queryInteger(2000, 2999) });

const sheet = <const Query>(name: string, summary: string, query: Query) => {
  const as = (format: SheetFormat) =>
    route({
      method: "GET",
      path: `/exports/${name}.${format}` as "/exports",
      roles: ADMINS,
      summary,
      query,
      download: SHEET_FORMATS[format],
    });
  return { csv: as("csv"), xlsx: as("xlsx") };
};

export const sheetRoutes = {
  purchases: sheet("purchases", "The purchase ledger, with invoices' rounding lines", period),
  payments: sheet("payments", "Payments by the day that they were made", period),
  analysis: sheet("analysis", "The analysis", analysisQuery),
  captures: sheet("captures", "The capture list for the town, by capture date", period),
  survey: sheet("survey", "Head count and weight by species and use, for the ministry's survey", period),
};
export type SheetName = keyof typeof sheetRoutes;

export const sheetsApi = Object.fromEntries(
  Object.entries(sheetRoutes).flatMap(([name, { csv, xlsx }]) => [
    [`${name}Csv`, csv],
    [`${name}Xlsx`, xlsx],
  ]),
);

export const exportsApi = {
  deliveryConfirmations: route({
    method: "GET",
    path: "/exports/delivery-confirmations.pdf",
    roles: EVERYONE,
    summary: "For bounty claims: a page per hunter that confirms the animals received, by capture date",
    query: { ...period, "hunterId?": id },
    download: "application/pdf",
  }),
  statement: route({
    method: "GET",
    path: "/users/:id/statement.pdf",
    roles: EVERYONE,
    summary: "A hunter's yearly statement",
    query: year,
    download: "application/pdf",
  }),
  yearArchive: route({
    method: "GET",
    path: "/users/:id/documents.zip",
    roles: EVERYONE,
    summary: "That statement and all of the year's documents",
    query: year,
    download: "application/zip",
  }),
};

export const exportRefusals = refusals({
  nothing_received: {
    status: 409,
    en: "No animal captured in this period has been received",
    ja: "この期間に捕獲された個体の受入はありません",
  },
});
