import { readdir, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { japanDay, japanTime } from "@game-meat/domain/calendar";
import { asSystem } from "../db/database";
import { requireFolder } from "../files/folder";
import { storeFailure } from "../files/store";
import type { Services } from "../services";
import { backUp } from "./backup";
import { hasRecords } from "./catalogue";

const DAILY = /^daily-[\d-]{10}-(\w+)(-incomplete)?\.tar\.gz$/;
const UNFINISHED = /^daily-[\d-]{10}-(\w+)\.tar\.gz\.part$/;
const KEPT_ON_A_FULL_DISK = 2;

/** Names the store, and goes with it through a restore. One begun afresh after a loss must not clear out the lost one's backups. */
export const storeMark = ({ derive }: Services) => derive("backup name").toString("hex", 0, 4);

/** Oldest first. The last complete backup is never among them: it may be the only place that has a lost file. */
function expendable(all: string[], kept: number) {
  const lastComplete = all.findLast((name) => !name.includes("incomplete"));
  return all.slice(0, -kept).filter((name) => name !== lastComplete);
}

/**
 * The embedded database answers no request while its tables are read, so this waits for the first round after 03:00 in
 * Japan, which on a machine that sleeps at night is the day's first.
 */
export async function backUpDaily(services: Services, now = Date.now()): Promise<void> {
  const { backupDir: folder, backupsKept } = services.settings;
  if (!folder || services.demoPeople || japanTime(now) < "03:00") return;
  if (!(await asSystem(services.pool, hasRecords))) return;
  await requireFolder("BACKUP_DIR", folder);
  const mark = storeMark(services);
  const own = async (kind: RegExp) => (await readdir(folder)).filter((name) => kind.exec(name)?.[1] === mark).sort();
  const remove = (name: string) => rm(join(folder, name));

  const today = `daily-${japanDay(now)}-${mark}`;
  if ((await own(DAILY)).some((name) => name.startsWith(today))) return;
  for (const name of await own(UNFINISHED)) await remove(name);

  const file = join(folder, `${today}.tar.gz`);
  const write = (): ReturnType<typeof backUp> =>
    backUp(services, file, () => {}).catch(async (error) => {
      const [oldest] = error.code === "ENOSPC" ? expendable(await own(DAILY), KEPT_ON_A_FULL_DISK) : [];
      if (!oldest) throw error;
      return remove(oldest).then(write);
    });
  const { lost } = await write();
  if (lost.length > 0) await rename(file, join(folder, `${today}-incomplete.tar.gz`));
  for (const old of expendable(await own(DAILY), backupsKept)) await remove(old);
  if (lost.length > 0) throw storeFailure(`${lost.length} files are missing or damaged. Run game-meat check.`);
}
