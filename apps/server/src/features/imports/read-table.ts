import { Refusal } from "@game-meat/contract/core/refusal";
import { importRefusals, MAX_IMPORT_ROWS } from "@game-meat/contract/imports";
import { groupDigits } from "@game-meat/domain/units";
import { parse } from "csv-parse/sync";
import Encoding from "encoding-japanese";
import { isWorkbook, sheetsOf } from "./workbook";

/** Room for a title, the heading, and blank rows between the others. */
const MAX_LINES = 2 * MAX_IMPORT_ROWS + 100;

const tooManyRows = () => importRefusals.too_many_rows({ max: groupDigits(MAX_IMPORT_ROWS) });

/** Headings and names are compared without width, case, spaces or marks. */
export const looseKey = (text: string) =>
  text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s*※_:.·・-]/g, "");

/** Also without a closing note in brackets. */
export const headingKey = (text: string) => looseKey(text).replace(/(?<=.)[([【].*[)\]】]$/, "");

type Rows = string[][];

const HEADING_WITHIN = 50;

/** Each way of reading the file, a workbook's sheets or a text's separators: its first rows, and a way to get them all. */
async function readings(bytes: Uint8Array): Promise<{ sheet?: string; top: Rows; all(): Rows }[]> {
  if (isWorkbook(bytes))
    return (await sheetsOf(bytes)).map(({ sheet, rows }) => ({
      sheet,
      top: rows.slice(0, HEADING_WITHIN),
      all: () => rows,
    }));
  const text = Encoding.convert(bytes, { from: "AUTO", to: "UNICODE", type: "string" }).replace(/^\uFEFF/, "");
  return [",", "\t", ";"].map((delimiter) => {
    const options = { delimiter, relax_column_count: true, relax_quotes: true, record_delimiter: ["\r\n", "\n", "\r"] };
    return {
      top: parse(text, { ...options, to: HEADING_WITHIN, skip_records_with_error: true }),
      all: () => parse(text, { ...options, to: MAX_LINES + 1 }),
    };
  });
}

/** People break a cell's line to fit its column, and text copied from a page brings no-break spaces. */
const onOneLine = (cell: string) => cell.trim().replace(/[\t\r\n\u00a0]+/g, " ");

/**
 * Finds the table in a file as an office saved it. The heading is the row in which `recognises` counts the most
 * columns; null if it counts none anywhere.
 */
export async function readTable(bytes: Uint8Array, recognises: (cells: string[]) => number) {
  try {
    const [best, ...others] = (await readings(bytes))
      .flatMap(({ top, ...reading }) =>
        top.map((cells, at) => ({ ...reading, at, heading: cells.map(onOneLine), score: recognises(cells) })),
      )
      .sort((a, b) => b.score - a.score);
    if (!best?.score) return null;
    const rival = others.find(({ sheet, score }) => score === best.score && sheet !== best.sheet);
    if (rival) throw importRefusals.several_sheets({ first: best.sheet, second: rival.sheet });

    const lines = best.all();
    const rows = lines
      .map((cells, at) => ({ row: at + 1, cells: cells.map(onOneLine) }))
      .slice(best.at + 1)
      .filter(({ cells }) => cells.some(Boolean) && cells.join() !== best.heading.join());
    if (rows.length > MAX_IMPORT_ROWS || lines.length > MAX_LINES) throw tooManyRows();
    return { heading: best.heading, headingRow: best.at + 1, rows };
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : importRefusals.unreadable_file({ cause: (error as Error).message.slice(0, 200) });
  }
}
