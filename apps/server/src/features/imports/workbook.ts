import { commonRefusals } from "@game-meat/contract/core/common-refusals";
import { Unzip, UnzipInflate, zipSync } from "fflate";
import readWorkbook from "read-excel-file/node";

const MAX_UNPACKED_MB = 50;

export const isWorkbook = (bytes: Uint8Array) => Buffer.from(bytes.subarray(0, 4)).toString() === "PK\u0003\u0004";

/** Counts while unpacking, since a zip's own sizes can lie. */
function unpack(zipped: Uint8Array) {
  const parts = new Map<string, Uint8Array[]>();
  let unpacked = 0;
  const unzip = new Unzip((file) => {
    const chunks: Uint8Array[] = [];
    parts.set(file.name, chunks);
    file.ondata = (error, bytes) => {
      if (error) throw error;
      unpacked += bytes.length;
      chunks.push(bytes);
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
  return [...parts].map(([name, chunks]) => ({ name, content: Buffer.concat(chunks) }));
}

const ERROR_CELL = ' t="e"';

/** The reader takes a failed formula for an empty cell, which would remove a price. As text, #REF! gets reported. */
function withErrorsAsText(zipped: Uint8Array) {
  const parts = unpack(zipped);
  if (!parts.some(({ content }) => content.includes(ERROR_CELL))) return zipped;
  const retyped = parts.map(({ name, content }) => [
    name,
    Buffer.from(content.toString("latin1").replaceAll(ERROR_CELL, ' t="str"'), "latin1"),
  ]);
  return zipSync(Object.fromEntries(retyped), { level: 0 });
}

/** Excel shows 15 digits, so its 3000 × 1.1 is 3300 although the file holds 3300.0000000000005. */
const asShown = (cell: unknown) => String(typeof cell === "number" ? Number(cell.toPrecision(15)) : (cell ?? ""));

export async function sheetsOf(zipped: Uint8Array) {
  const sheets = await readWorkbook(Buffer.from(withErrorsAsText(zipped)));
  return sheets.map(({ sheet, data }) => ({ sheet, rows: data.map((row) => row.map(asShown)) }));
}
