// The pieces that every printed page is built from. They keep to the CSS that phones and the server's renderer share.
import { qrPath } from "../qr";
import type { Language } from "../wording";
import { type Content, html, trusted } from "./html";

interface Sheet {
  widthMm: number;
  heightMm: number;
  marginMm: number;
  /** Prints "1 / 3" at the foot. */
  numbered: boolean;
}

export const A4: Sheet = { widthMm: 210, heightMm: 297, marginMm: 15, numbered: true };
export const A4_TO_CUT: Sheet = { ...A4, marginMm: 0, numbered: false };
export const ROLL: Sheet = { widthMm: 100, heightMm: 62, marginMm: 0, numbered: false };

export interface Printable {
  title: string;
  language: Language;
  sheet: Sheet;
  html: string;
}

const STYLES = `
* { box-sizing: border-box; }
body { margin: 0; font-family: "Noto Sans JP", "Hiragino Sans", sans-serif; font-size: 9.5pt; line-height: 1.45; color: #111; overflow-wrap: break-word; }
h1 { margin: 0 0 5mm; font-size: 19pt; text-align: center; letter-spacing: 0.08em; }
h2 { margin: 5mm 0 1.5mm; font-size: 11pt; }
p { margin: 1mm 0; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; }
th, td { padding: 1.1mm 2mm; border-bottom: 0.5px solid #999; text-align: left; vertical-align: top; }
th { background: #e8eee8; font-size: 8.5pt; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
thead th { border-top: 1px solid #111; border-bottom: 1px solid #111; }
tr, .whole { break-inside: avoid; }
.figure { text-align: right; }
.strong { font-weight: 700; }
.small { font-size: 8pt; }
.columns { display: flex; justify-content: space-between; align-items: flex-start; gap: 8mm; }
.columns > * { flex: 1; min-width: 0; }
.page + .page { break-before: page; }`;

export function printable(
  title: string,
  language: Language,
  body: Content,
  { sheet = A4, styles = "" } = {},
): Printable {
  const numbers = sheet.numbered
    ? `@bottom-center { content: counter(page) " / " counter(pages); font-size: 8pt; }`
    : "";
  const page = `@page { size: ${sheet.widthMm}mm ${sheet.heightMm}mm; margin: ${sheet.marginMm}mm; ${numbers} }`;
  const head = html`<meta charset="utf-8"><title>${title}</title><style>${trusted(page + STYLES + styles)}</style>`;
  return {
    title,
    language,
    sheet,
    html: html`<!doctype html><html lang="${language}"><head>${head}</head><body>${body}</body></html>`.text,
  };
}

export interface PrintColumn<Row> {
  title: string;
  /** Its share of the width, in percent. */
  width: number;
  figure?: boolean;
  cell(row: Row): Content;
}

/** Its head repeats on every page. Widths go out in millimetres, since the server's renderer applies a cell's percentage twice. */
export function table<Row>(columns: PrintColumn<Row>[], rows: readonly Row[], widthMm = A4.widthMm - 2 * A4.marginMm) {
  const kind = ({ figure }: PrintColumn<Row>) => (figure ? "figure" : "");
  return html`<table>
    <thead><tr>${columns.map((column) => html`<th class="${kind(column)}" style="width:${(column.width * widthMm) / 100}mm">${column.title}</th>`)}</tr></thead>
    <tbody>${rows.map((row) => html`<tr>${columns.map((column) => html`<td class="${kind(column)}">${column.cell(row)}</td>`)}</tr>`)}</tbody>
  </table>`;
}

export const facts = (rows: readonly (readonly [label: string, value: Content])[], labelMm = 36) =>
  html`<table><tbody>${rows.map(([label, value]) => html`<tr><th style="width:${labelMm}mm">${label}</th><td>${value}</td></tr>`)}</tbody></table>`;

export function qrCode(value: string, sizeMm: number) {
  const { modules, path } = qrPath(value, "M");
  return html`<svg xmlns="http://www.w3.org/2000/svg" style="flex:none;width:${sizeMm}mm;height:${sizeMm}mm" viewBox="0 0 ${modules} ${modules}"><path d="${path}"/></svg>`;
}

export const inGroups = <T>(items: readonly T[], size: number) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, group) => items.slice(group * size, (group + 1) * size));
