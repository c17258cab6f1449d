import { resolve } from "node:path";
import { Command } from "commander";
import { backUp } from "../archive/backup";
import { hasRecords } from "../archive/catalogue";
import { breaches } from "../archive/check";
import { restore } from "../archive/restore";
import { asSystem } from "../db/database";
import type { Services } from "../services";
import { readSettings } from "../settings";
import { operation } from "./operations";

/** A shell that lacks the server's settings opens another store, which is empty. */
async function emptiness({ pool, settings: { databaseUrl, dataDir } }: Services) {
  if (await asSystem(pool, hasRecords)) return;
  const store = databaseUrl ? `the database at ${new URL(databaseUrl).host}` : dataDir;
  return `There are no records in ${store}. Set DATA_DIR and DATABASE_URL as the server has them.`;
}

const backup = operation("backup", async (services, file: string, { print, progress }) => {
  const empty = await emptiness(services);
  if (empty) throw new Error(empty);
  const { lost } = await backUp(services, file, progress);
  print(`Wrote ${file}.`);
  if (lost.length > 0)
    throw new Error(`It lacks ${lost.length} files that are missing or damaged. Run game-meat check.`);
});

const check = operation("check", async (services, _: null, { print }) => {
  let count = 0;
  for await (const breach of breaches(services)) {
    print(breach);
    count++;
  }
  if (count > 0) throw new Error(`${count} ${count === 1 ? "breach" : "breaches"} found.`);
  print((await emptiness(services)) ?? "All records and files hold.");
});

export const backupCommand = new Command("backup")
  .description("write all records, photos and PDFs to one .tar.gz")
  .argument("<file>")
  .action((file) => backup(resolve(file)));

export const checkCommand = new Command("check")
  .description("scan amounts, statuses, stock, numbering and files, and name each breach")
  .action(() => check(null));

export const restoreCommand = new Command("restore")
  .description("fill an empty store from a backup, with the server stopped")
  .argument("<file>")
  .action(async (file) => {
    const { lostFiles } = await restore(readSettings(process.env), resolve(file), console.error);
    console.log("Restored.");
    if (lostFiles > 0)
      throw new Error(`${lostFiles} files were lost before this backup was made. Run game-meat check.`);
  });
