import { commonRefusals } from "@game-meat/contract/core/common-refusals";
import { LRUCache } from "lru-cache";
import postgres from "postgres";

export type Pool = postgres.Sql;
export type Transaction = postgres.TransactionSql;
export type Fragment = postgres.PendingQuery<postgres.Row[]>;

const columnNames = new LRUCache<string, string>({ max: 1000, memoMethod: postgres.fromCamel });

/** Rows come back in the API's terms: camelCase, days and instants as text, sums as numbers. */
export const driverOptions = {
  transform: { column: { from: postgres.toCamel, to: (field: string) => columnNames.memo(field) } },
  types: {
    day: { to: 1082, from: [1082], serialize: String, parse: String },
    instant: {
      to: 1184,
      from: [1184],
      // Text goes as it is, so that Postgres is the one to refuse what is no time.
      serialize: (at: string | Date) => (typeof at === "string" ? at : at.toISOString()),
      parse: (at: string) => new Date(at).toISOString(),
    },
    total: { to: 20, from: [20], serialize: String, parse: Number },
  },
  // Our domains travel as text. Looking them up would take a second connection, which the embedded database lacks.
  fetch_types: false,
  onnotice: () => {},
} as postgres.Options<Record<never, never>>;

/** Builds pieces of SQL for a transaction to run. It has no connection, so nothing can run outside a role. */
export const sql: Pool = postgres({
  ...driverOptions,
  socket: () => {
    throw new Error("A fragment was awaited. Run it through `db` or a transaction.");
  },
} as typeof driverOptions);

/** Joins conditions, leaving out those of filters that were not given. */
export const allOf = (...conditions: (Fragment | false | "" | null | undefined)[]) =>
  sql`${sql`and`.join([sql`true`, ...conditions.map((condition) => condition || undefined)])}`;

/** The first row, or a 404: under row security, somebody else's record is simply missing. */
export function found<Row>([row]: readonly Row[]): Row {
  if (row === undefined) throw commonRefusals.not_found();
  return row;
}

/** The columns that a body gave, for an insert or update. */
export const columns = (values: postgres.Row) =>
  sql(
    values,
    Object.keys(values).filter((field) => values[field] !== undefined),
  );
