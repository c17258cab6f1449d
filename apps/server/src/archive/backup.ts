// An archive is a .tar.gz: header.json, each table as JSON arrays of rows, the files, and last a seal over all of them.
// Nothing in it depends on the database engine or the file store.

import { createHash } from "node:crypto";
import { createWriteStream, statSync } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";
import { pack } from "tar-stream";
import { asSystem } from "../db/database";
import { type Fragment, sql, type Transaction } from "../db/sql";
import { fileKeyOf } from "../features/documents/files";
import { requireRoom } from "../files/room";
import { syncPath } from "../files/sync-path";
import type { Services } from "../services";
import { VERSION } from "../version";
import { appliedMigrations, readIntact, type StoredTable, storedFiles, storedTables } from "./catalogue";

export const ARCHIVE_FORMAT = 1;
export const [HEADER, SEAL] = ["header.json", "seal.sha256"];
const ROWS_AN_ENTRY = 500;

export type Progress = (line: string) => void;
type NamedFile = { key: string; name?: string };
type Add = (name: string, content: string | Buffer) => Promise<void>;

/** The file appears under its name only once it is whole and on the disk. */
async function writeArchive(file: string, fill: (add: Add) => Promise<void>) {
  if (statSync(file, { throwIfNoEntry: false })?.isFile() === false)
    throw new Error(`${file} is not a file. Name one that ends in .tar.gz.`);
  const unfinished = `${file}.part`;
  const tar = pack();
  const seal = createHash("sha256");
  const written = pipeline(tar, createGzip({ level: 3 }), createWriteStream(unfinished, { mode: 0o600, flush: true }));
  const put: Add = (name, content) =>
    new Promise((done, fail) => tar.entry({ name }, content, (error) => (error ? fail(error) : done())));

  async function fillAndSeal() {
    await fill(async (name, content) => {
      await requireRoom(dirname(file));
      seal.update(name).update(content);
      return put(name, content);
    });
    await put(SEAL, seal.digest("hex"));
    tar.finalize();
  }
  const outcomes = await Promise.allSettled([written, fillAndSeal().catch((error) => void tar.destroy(error))]);
  if (outcomes[0].status === "rejected") {
    await rm(unfinished, { force: true });
    throw outcomes[0].reason;
  }
  await rename(unfinished, file);
  syncPath(dirname(file));
}

async function addTable(
  tx: Transaction,
  add: Add,
  { name, columns }: StoredTable,
  where: Fragment,
  progress: Progress,
) {
  let [entries, count] = [0, 0];
  const rows = tx<
    { json: string }[]
  >`select to_json(t)::text as json from (select ${tx(columns)} from ${tx(name)} where ${where}) t`;
  for await (const batch of rows.cursor(ROWS_AN_ENTRY)) {
    await add(
      `tables/${name}/${String(++entries).padStart(6, "0")}.json`,
      `[${batch.map(({ json }) => json).join(",\n")}]`,
    );
    count += batch.length;
    if (entries % 200 === 0) progress(`${name}: ${count} rows so far`);
  }
  if (count > 0) progress(`${name}: ${count} rows`);
}

/** Returns the keys of files that are missing or damaged. A backup of all the rest is still worth having. */
async function addFiles(
  { files }: Services,
  add: Add,
  wanted: AsyncIterable<NamedFile> | NamedFile[],
  progress: Progress,
) {
  const lost: string[] = [];
  let count = 0;
  for await (const { key, name = `files/${key}` } of wanted) {
    const { content } = await readIntact(files, key);
    if (content) await add(name, content);
    else lost.push(key);
    if (++count % 200 === 0) progress(`files: ${count} so far`);
  }
  progress(`files: ${count}`);
  return lost;
}

/** Every table as of one moment. Stored files never change or go, so they can be copied once it has passed. */
const inOneMoment = <T>({ pool }: Services, work: (tx: Transaction) => Promise<T>) =>
  pool.begin("isolation level repeatable read read only", async (tx) => {
    await tx`set local role gm_system`;
    return work(tx);
  }) as Promise<T>;

export async function backUp(services: Services, file: string, progress: Progress) {
  let lost: string[] = [];
  await writeArchive(file, async (add) => {
    await inOneMoment(services, async (tx) => {
      await add(
        HEADER,
        JSON.stringify({
          format: ARCHIVE_FORMAT,
          version: VERSION,
          madeAt: new Date(),
          migrations: await appliedMigrations(tx),
        }),
      );
      for (const table of await storedTables(tx)) await addTable(tx, add, table, sql`true`, progress);
    });
    lost = await addFiles(services, add, storedFiles(services.pool), progress);
    for (const key of lost) await add(`lost/${key}`, "");
  });
  return { lost };
}

/** One processor's own records, to hand to them. It holds no secret, and cannot be restored. */
export async function exportOrganization(services: Services, orgId: string, file: string, progress: Progress) {
  for (const { id } of await asSystem(
    services.pool,
    (tx) => tx<{ id: string }[]>`select id from documents where org_id = ${orgId} and file_key is null`,
  ))
    await fileKeyOf(services, id);

  await writeArchive(file, async (add) => {
    const files = await inOneMoment(services, async (tx) => {
      for (const table of await storedTables(tx)) {
        const owner = table.name === "organizations" ? "id" : "org_id";
        if (table.columns.includes(owner) && table.name !== "invites")
          await addTable(tx, add, table, sql`${sql(owner)} = ${orgId}`, progress);
      }
      return tx<NamedFile[]>`
        select file_key as key, 'documents/' || number || '.pdf' as name from documents where org_id = ${orgId} and file_key is not null
        union all select file_key, 'photos/' || id || '.jpg' from photos where org_id = ${orgId}`;
    });
    for (const key of await addFiles(services, add, files, progress)) progress(`The file store has lost ${key}.`);
  });
}
