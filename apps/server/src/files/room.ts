import { statfs } from "node:fs/promises";
import { storeFailure } from "./store";

/** The embedded database shares the disk, and stops dead if its log cannot grow. Files leave it this much. */
const RESERVE_MB = 200;

export async function requireRoom(folder: string) {
  const { bavail, bsize } = await statfs(folder);
  if (bavail * bsize < RESERVE_MB * 2 ** 20)
    throw storeFailure(`The disk of ${folder} has under ${RESERVE_MB} MB free.`, "ENOSPC");
}
