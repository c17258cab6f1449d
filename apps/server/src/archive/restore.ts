import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { access } from "node:fs/promises";
import { pipeline } from "node:stream";
import { buffer } from "node:stream/consumers";
import { createGunzip } from "node:zlib";
import { extract } from "tar-stream";
import { shippedMigrations } from "../db/migrate";
import type { Transaction } from "../db/sql";
import { openServices, type Services } from "../services";
import type { Settings } from "../settings";
import { ARCHIVE_FORMAT, HEADER, type Progress, SEAL } from "./backup";
import { appliedMigrations, hasRecords, matchesKey, type StoredTable, storedTables } from "./catalogue";

type Contents = { migrations: string[]; parts: number };

/** Ends only if the archive is whole and its seal is true. */
async function* entriesOf(file: string) {
  const seal = createHash("sha256");
  let sealed = false;
  try {
    for await (const entry of pipeline(createReadStream(file), createGunzip(), extract(), () => {})) {
      const [{ name }, content] = [entry.header, await buffer(entry)];
      sealed = name === SEAL && content.toString() === seal.copy().digest("hex");
      seal.update(name).update(content);
      if (name !== SEAL) yield { name, content };
    }
  } catch (error) {
    throw new Error(`The archive is damaged (${(error as Error).message}). Nothing was restored.`);
  }
  if (!sealed) throw new Error("The archive is damaged (its seal does not match). Nothing was restored.");
}

/** Reads it through once, so that a damaged archive leaves not even a file behind. */
async function verify(file: string, progress: Progress) {
  const known = await shippedMigrations();
  let header: { format: number; version: string; migrations: string[] } | undefined;
  let parts = 0;
  for await (const { name, content } of entriesOf(file)) {
    if (name === HEADER) header = JSON.parse(content.toString());
    if (++parts % 1000 === 0) progress(`Checked ${parts} parts`);
  }
  if (!header) throw new Error("This is no backup: it has no header.");
  if (header.format > ARCHIVE_FORMAT || header.migrations.some((name) => !known.includes(name)))
    throw new Error(`This backup is from a newer version of Game Meat Trading (${header.version}). Upgrade first.`);
  return { migrations: header.migrations, parts };
}

/** Rows go in as they were, so triggers must not log or derive them again, and keys are checked once all are in. */
async function withoutRules(tx: Transaction, tables: StoredTable[], load: () => Promise<void>) {
  const keys = await tx<{ owner: string; name: string; definition: string }[]>`
    select conrelid::regclass::text as owner, conname as name, pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`;
  for (const { owner, name } of keys) await tx`alter table ${tx(owner)} drop constraint ${tx(name)}`;
  for (const { name } of tables) await tx`alter table ${tx(name)} disable trigger user`;
  await load();
  for (const { name } of tables) await tx`alter table ${tx(name)} enable trigger user`;
  for (const { owner, name, definition } of keys)
    await tx`alter table ${tx(owner)} add constraint ${tx(name)} ${tx.unsafe(definition)}`;
}

async function load({ asOwner, files }: Services, file: string, { migrations, parts }: Contents, progress: Progress) {
  let lostFiles = 0;
  await asOwner(async (tx) => {
    await tx`lock table organizations, applications`;
    if (await hasRecords(tx)) throw new Error("This store has data already. Restore into an empty one.");
    if ((await appliedMigrations(tx)).length > migrations.length)
      throw new Error("The backup is older than this store's empty tables. Restore into a new folder or database.");

    const tables = await storedTables(tx);
    await withoutRules(tx, tables, async () => {
      for (const { name } of tables) await tx`delete from ${tx(name)}`;
      let count = 0;
      for await (const { name, content } of entriesOf(file)) {
        const table = tables.find((each) => name.startsWith(`tables/${each.name}/`));
        const key = name.replace(/^files\//, "");
        if (table)
          await tx`
            insert into ${tx(table.name)} (${tx.unsafe(table.columns.map((column) => `"${column}"`).join())}) overriding system value
            select ${tx(table.columns)} from json_populate_recordset(null::${tx(table.name)}, ${content.toString()}::text::json)`;
        else if (matchesKey(key, content)) await files.put(key, content);
        else if (name !== HEADER) lostFiles++;
        if (++count % 100 === 0 || count === parts) progress(`Loaded ${count} of ${parts} parts`);
      }
    });
    for (const { name, serials } of tables)
      for (const column of serials)
        await tx`select setval(pg_get_serial_sequence(${name}, ${column}), coalesce(max(${tx(column)}), 0) + 1, false) from ${tx(name)}`;
    await tx`analyze`;
  });
  return { lostFiles };
}

/** Fills an empty store, all or nothing. Rows go into the tables of the version that wrote them, and are then migrated. */
export async function restore(settings: Settings, file: string, progress: Progress) {
  await access(file);
  progress("Checking the archive…");
  const contents = await verify(file, progress);
  const services = await openServices(settings, contents.migrations);
  const outcome = await load(services, file, contents, progress).finally(services.close);
  await (await openServices(settings)).close();
  return outcome;
}
