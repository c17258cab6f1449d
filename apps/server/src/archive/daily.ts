import { mkdir, readdir, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { japanDay, japanTime } from "@game-meat/domain/calendar";
import { storeFailure } from "../files/store";
import type { Services } from "../services";
import { backUp } from "./backup";

const DAILY = /^daily-[\d-]{10}(-incomplete)?\.tar\.gz$/;
const UNFINISHED = /^daily-[\d-]{10}\.tar\.gz\.part$/;
const KEPT_ON_A_FULL_DISK = 2;

const namesIn = async (folder: string, kind: RegExp) =>
  (await readdir(folder)).filter((name) => kind.test(name)).sort();

/** Oldest first. The last complete backup is never among them: it may be the only place that has a lost file. */
async function expendable(folder: string, kept: number) {
  const all = await namesIn(folder, DAILY);
  const lastComplete = all.findLast((name) => !name.includes("incomplete"));
  return all.slice(0, -kept).flatMap((name) => (name === lastComplete ? [] : join(folder, name)));
}

/**
 * The embedded database answers no request while its tables are read, so this waits for the first round after 03:00 in
 * Japan, which on a machine that sleeps at night is the day's first.
 */
export async function backUpDaily(services: Services, now = Date.now()): Promise<void> {
  const { backupDir: folder, backupsKept } = services.settings;
  if (!folder || services.demoPeople || japanTime(now) < "03:00") return;
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const today = `daily-${japanDay(now)}`;
  if ((await namesIn(folder, DAILY)).some((name) => name.startsWith(today))) return;
  for (const name of await namesIn(folder, UNFINISHED)) await rm(join(folder, name));

  const file = join(folder, `${today}.tar.gz`);
  const write = (): ReturnType<typeof backUp> =>
    backUp(services, file, () => {}).catch(async (error) => {
      const [oldest] = error.code === "ENOSPC" ? await expendable(folder, KEPT_ON_A_FULL_DISK) : [];
      if (!oldest) throw error;
      return rm(oldest).then(write);
    });
  const { lost } = await write();
  if (lost.length > 0) await rename(file, join(folder, `${today}-incomplete.tar.gz`));
  for (const old of await expendable(folder, backupsKept)) await rm(old);
  if (lost.length > 0) throw storeFailure(`${lost.length} files are missing or damaged. Run game-meat check.`);
}
