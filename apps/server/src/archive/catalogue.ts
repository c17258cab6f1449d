import type { Transaction } from "../db/sql";

export interface StoredTable {
  name: string;
  /** Those that hold data, leaving out the ones that Postgres computes. */
  columns: string[];
  /** Its self-numbering columns. */
  serials: string[];
}

/** Read from the database itself, so that no new table can be left out of a backup. */
export const storedTables = (tx: Transaction) => tx<StoredTable[]>`
  select c.relname::text as name,
    array_agg(a.attname::text order by a.attnum) filter (where a.attgenerated = '') as columns,
    coalesce(array_agg(a.attname::text) filter (where a.attidentity <> ''), '{}') as serials
  from pg_class c join pg_attribute a on a.attrelid = c.oid and a.attnum > 0 and not a.attisdropped
  where c.relnamespace = 'public'::regnamespace and c.relkind = 'r' and c.relname <> 'migrations'
  group by c.relname order by c.relname`;

export const appliedMigrations = async (tx: Transaction) =>
  (await tx<{ name: string }[]>`select name from migrations order by name`).map(({ name }) => name);

/** A file's key ends in the SHA-256 of its bytes. */
export const hashInKey = (key: string) => /^[0-9a-f-]{36}\/([0-9a-f]{64})\.(jpg|pdf)$/.exec(key)?.[1];
