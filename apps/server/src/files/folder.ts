import { access, constants, mkdir } from "node:fs/promises";
import { storeFailure } from "./store";

/** Makes a folder for its owner alone, or says which setting names one that cannot be written. */
export async function requireFolder(setting: "DATA_DIR" | "BACKUP_DIR", folder: string) {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await access(folder, constants.W_OK);
  } catch (error) {
    throw storeFailure(`${setting}: Cannot write in ${folder} (${(error as NodeJS.ErrnoException).code})`);
  }
}
