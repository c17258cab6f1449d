import { addDays, type Day, earlierOf, type Period } from "@game-meat/domain/calendar";
import type { Language } from "@game-meat/domain/wording";
import type { ActorDatabase } from "../../db/database";
import { jsonRows } from "../../db/json";
import type { Fragment } from "../../db/sql";

export type Cell = string | number | { day: Day } | null;

/** The heading first, then the rows, in batches. */
export type Rows = AsyncIterable<Cell[][]>;

export interface SheetContext {
  db: ActorDatabase;
  language: Language;
}

type Column<Row> = [en: string, ja: string, cell: (row: Row) => Cell];

export async function* sheetOf<Row>(
  language: Language,
  batches: AsyncIterable<Row[]> | Iterable<Row[]>,
  columns: Column<Row>[],
): Rows {
  yield [columns.map(([en, ja]) => ({ en, ja })[language])];
  for await (const batch of batches) yield batch.map((row) => columns.map(([, , cell]) => cell(row)));
}

const WINDOW_DAYS = 62;

/** Reads a period a window at a time, so that neither memory nor the connection is held for the whole of it. */
export async function* inWindows<Row>(db: ActorDatabase, { from, to }: Period, query: (window: Period) => Fragment) {
  for (let start = from; start <= to; start = addDays(start, WINDOW_DAYS)) {
    const end = addDays(start, WINDOW_DAYS - 1);
    yield await db.load<Row[]>(jsonRows(query({ from: start, to: earlierOf(end, to) })));
  }
}

/** Exact, since three decimals survive a double. */
export const kgCell = (grams: number | null) => (grams === null ? null : grams / 1000);
