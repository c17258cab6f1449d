import { mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { japanDay, japanTime } from "@game-meat/domain/calendar";
import { storeFailure } from "../files/store";
import type { Services } from "../services";
import { backUp } from "./backup";

const DAILY = /^daily-\d{4}-\d\d-\d\d\.tar\.gz$/;

/**
 * The embedded database has nobody else to back it up. It answers no request while its tables are read, so this
 * waits for the first round after 03:00 in Japan, which on a machine that sleeps at night is the day's first.
 */
export async function backUpDaily(services: Services, now = Date.now()) {
  const { databaseUrl, backupDir, backupsKept } = services.settings;
  if (databaseUrl || services.demoPeople || japanTime(now) < "03:00") return;
  await mkdir(backupDir, { recursive: true, mode: 0o700 });
  const [existing, name] = [await readdir(backupDir), `daily-${japanDay(now)}.tar.gz`];
  if (existing.includes(name)) return;

  const { lost } = await backUp(services, join(backupDir, name), () => {});
  // While a file is missing, an older backup may be the only place that still has it.
  if (lost.length > 0) throw storeFailure(`The file store has lost ${lost.length} files. Run game-meat check.`);
  for (const old of [...existing, name]
    .filter((each) => DAILY.test(each))
    .sort()
    .slice(0, -backupsKept))
    await rm(join(backupDir, old));
}
