import { resolve } from "node:path";
import { Command } from "commander";
import { backUp } from "../archive/backup";
import { breaches } from "../archive/check";
import { restore } from "../archive/restore";
import { readSettings } from "../settings";
import { operation } from "./operations";

const backup = operation("backup", async (services, file: string, { print, progress }) => {
  const { lost } = await backUp(services, file, progress);
  print(`Wrote ${file}.`);
  if (lost.length > 0) throw new Error(`It lacks ${lost.length} files that the store has lost. Run game-meat check.`);
});

const check = operation("check", async (services, _: null, { print }) => {
  let count = 0;
  for await (const breach of breaches(services)) {
    print(breach);
    count++;
  }
  if (count > 0) throw new Error(`${count} ${count === 1 ? "breach" : "breaches"} found.`);
  print("All records and files hold.");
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
    await restore(readSettings(process.env), resolve(file), console.error);
    console.log("Restored.");
  });
