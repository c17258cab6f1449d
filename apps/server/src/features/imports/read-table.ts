import { commonRefusals } from "@game-meat/contract/core/common-refusals";
import { Refusal } from "@game-meat/contract/core/refusal";
import { importRefusals, MAX_IMPORT_ROWS } from "@game-meat/contract/imports";
import { groupDigits } from "@game-meat/domain/units";
import { parse } from "csv-parse/sync";
import Encoding from "encoding-japanese";
import { Unzip, UnzipInflate } from "fflate";
import readWorkbook from "read-excel-file/node";

const MAX_UNPACKED_MB = 50;
/** Room for a title, the heading, and blank rows between the others. */
const MAX_LINES = 2 * MAX_IMPORT_ROWS + 100;

const tooManyRows = () => importRefusals.too_many_rows({ max: groupDigits(MAX_IMPORT_ROWS) });

/** Headings and names are compared without width, case, spaces, marks or a note in brackets. */
export const looseKey = (text: string) =>
  text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s*※_:.·・-]/g, "");
export const headingKey = (text: string) => looseKey(text).replace(/(?<=.)[([【].*[)\]】]$/, "");

/** Counts while unpacking, since a zip's own sizes can lie. */
function refuseIfHuge(zipped: Uint8Array) {
  let unpacked = 0;
  const unzip = new Unzip((file) => {
    file.ondata = (error, bytes) => {
      if (error) throw error;
      unpacked += bytes.length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < zipped.length; at += 4096) {
    unzip.push(zipped.subarray(at, at + 4096));
    if (unpacked > MAX_UNPACKED_MB * 2 ** 20)
      throw commonRefusals.too_large({
        limit: { en: `${MAX_UNPACKED_MB} MB unpacked`, ja: `展開後 ${MAX_UNPACKED_MB} MB` },
      });
  }
}

type Rows = string[][];

const HEADING_WITHIN = 50;

/** Each way of reading the file, a workbook's sheets or a text's separators: its first rows, and a way to get them all. */
async function readings(bytes: Uint8Array): Promise<{ top: Rows; all(): Rows }[]> {
  if (Buffer.from(bytes.subarray(0, 4)).toString() === "PK\u0003\u0004") {
    refuseIfHuge(bytes);
    const sheets = (await readWorkbook(Buffer.from(bytes))).map(({ data }) =>
      data.map((row) => row.map((cell) => String(cell ?? ""))),
    );
    return sheets.map((rows) => ({ top: rows.slice(0, HEADING_WITHIN), all: () => rows }));
  }
  const text = Encoding.convert(bytes, { from: "AUTO", to: "UNICODE", type: "string" }).replace(/^\uFEFF/, "");
  return [",", "\t", ";"].map((delimiter) => {
    const options = { delimiter, relax_column_count: true, relax_quotes: true, record_delimiter: ["\r\n", "\n", "\r"] };
    return {
      top: parse(text, { ...options, to: HEADING_WITHIN, skip_records_with_error: true }),
      all: () => parse(text, { ...options, to: MAX_LINES + 1 }),
    };
  });
}

/**
 * Finds the table in a file as an office saved it. The heading is the row in which `recognises` counts the most
 * columns; null if it counts none anywhere.
 */
export async function readTable(bytes: Uint8Array, recognises: (cells: string[]) => number) {
  try {
    const [best] = (await readings(bytes))
      .flatMap(({ top, all }) =>
        top.map((cells, at) => ({ all, at, heading: cells.map((cell) => cell.trim()), score: recognises(cells) })),
      )
      .sort((a, b) => b.score - a.score);
    if (!best?.score) return null;

    const lines = best.all();
    const rows = lines
      .map((cells, at) => ({ row: at + 1, cells: cells.map((cell) => cell.trim()) }))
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
