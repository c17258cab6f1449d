import { buffer } from "node:stream/consumers";
import { asSystem } from "../db/database";
import type { Pool, Transaction } from "../db/sql";
import type { FileStore } from "../files/store";
import { sha256 } from "../keys";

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

/** Every file that a record names, fetched a page at a time so that no transaction stays open while they are read. */
export async function* storedFiles(pool: Pool) {
  for (const table of ["photos", "documents"])
    for (let after: string | undefined = "00000000-0000-0000-0000-000000000000"; after; ) {
      const from: string = after;
      const page = await asSystem(
        pool,
        (tx) => tx<{ id: string; key: string }[]>`
          select id, file_key as key from ${tx(table)} where id > ${from} and file_key is not null order by id limit 1000`,
      );
      yield* page;
      after = page.at(-1)?.id;
    }
}

/** A file's key ends in the SHA-256 of its bytes. */
export const matchesKey = (key: string, content: Buffer) =>
  /^[0-9a-f-]{36}\/([0-9a-f]{64})\.(jpg|pdf)$/.exec(key)?.[1] === sha256(content).toString("hex");

/** A file's bytes, or what is wrong with it. */
export async function readIntact(files: FileStore, key: string) {
  const file = await files.get(key);
  if (!file) return { fault: "the file is missing" };
  const content = await buffer(file);
  return matchesKey(key, content) ? { content } : { fault: "the file's hash is wrong" };
}

export const hasRecords = async (tx: Transaction) =>
  (await tx`select from organizations union all select from applications limit 1`).length > 0;
