// Written here because csv-stringify takes three times as long, and lets a formula through behind a space.
import type { Cell, Rows } from "./sheet";

function csvCell(cell: Cell) {
  if (typeof cell !== "string") return typeof cell === "number" ? cell : (cell?.day ?? "");
  // Excel would run text that starts like a formula, in full width too.
  const text = /^[\s　]*[=+\-@＝＋－＠]|^[\t\r]/.test(cell) ? `'${cell}` : cell;
  return /[",\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/** The byte-order mark is how Excel knows that it is UTF-8. */
export async function* csv(rows: Rows) {
  yield "\uFEFF";
  for await (const batch of rows) yield batch.map((row) => `${row.map(csvCell).join(",")}\r\n`).join("");
}
