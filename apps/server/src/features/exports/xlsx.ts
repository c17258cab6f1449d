// Written here because the well-kept xlsx libraries build the whole sheet in memory, and a ledger must stream.

import { html } from "@game-meat/domain/print/html";
import { zipOf } from "../../files/zip";
import type { Cell, Rows } from "./sheet";

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS = "http://schemas.openxmlformats.org";
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const partType = (name: string, type: string) =>
  `<Override PartName="/xl/${name}.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;
const relations = (...pairs: [type: string, target: string][]) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${pairs
    .map(
      ([type, target]) =>
        `<Relationship Id="${type}" Type="${SCHEMAS}/officeDocument/2006/relationships/${type}" Target="${target}"/>`,
    )
    .join("")}</Relationships>`;

const FIXED_PARTS = {
  "[Content_Types].xml": `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>${partType("workbook", "sheet.main")}${partType("styles", "styles")}${partType("worksheets/sheet1", "worksheet")}</Types>`,
  "_rels/.rels": relations(["officeDocument", "xl/workbook.xml"]),
  "xl/_rels/workbook.xml.rels": relations(["worksheet", "worksheets/sheet1.xml"], ["styles", "styles.xml"]),
  "xl/workbook.xml": `<workbook ${MAIN} xmlns:r="${SCHEMAS}/officeDocument/2006/relationships"><sheets><sheet name="Sheet1" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
  // Style 1 is a date.
  "xl/styles.xml": `<styleSheet ${MAIN}><fonts><font><sz val="11"/></font></fonts><fills><fill><patternFill patternType="none"/></fill></fills><borders><border/></borders><cellStyleXfs><xf/></cellStyleXfs><cellXfs><xf/><xf numFmtId="14" applyNumberFormat="1"/></cellXfs></styleSheet>`,
};

const EXCEL_EPOCH = Date.parse("1899-12-30");

function xlsxCell(cell: Cell, column: number, row: number) {
  const at = `r="${String.fromCharCode(65 + column)}${row}"`;
  if (cell === null) return "";
  if (typeof cell === "number") return `<c ${at}><v>${cell}</v></c>`;
  if (typeof cell === "string")
    return `<c ${at} t="inlineStr"><is><t xml:space="preserve">${html`${cell}`.text}</t></is></c>`;
  return `<c ${at} s="1"><v>${(Date.parse(cell.day) - EXCEL_EPOCH) / 86_400_000}</v></c>`;
}

async function* worksheet(rows: Rows) {
  const frozenHeading =
    '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" state="frozen"/></sheetView></sheetViews>';
  yield `${XML}<worksheet ${MAIN}>${frozenHeading}<cols><col min="1" max="26" width="17" customWidth="1"/></cols><sheetData>`;
  let row = 0;
  for await (const batch of rows)
    yield batch
      .map((cells) => `<row r="${++row}">${cells.map((cell, column) => xlsxCell(cell, column, row)).join("")}</row>`)
      .join("");
  yield "</sheetData></worksheet>";
}

export const xlsx = (rows: Rows) =>
  zipOf([
    ...Object.entries(FIXED_PARTS).map(([name, xml]) => ({ name, content: [XML + xml] })),
    { name: "xl/worksheets/sheet1.xml", content: worksheet(rows) },
  ]);
