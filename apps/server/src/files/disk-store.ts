import { randomUUID } from "node:crypto";
import { access, constants, mkdir, open, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { requireRoom } from "./room";
import type { FileStore } from "./store";
import { syncPath } from "./sync-path";

export const diskStore = (root: string): FileStore => ({
  async put(key, bytes) {
    const path = join(root, key);
    const unfinished = `${path}.${randomUUID()}.part`;
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await requireRoom(root);
    await writeFile(unfinished, bytes, { flush: true }).catch((error) =>
      rm(unfinished, { force: true }).then(() => Promise.reject(error)),
    );
    await rename(unfinished, path);
    syncPath(dirname(path));
  },

  async check() {
    await mkdir(root, { recursive: true, mode: 0o700 });
    await access(root, constants.W_OK);
  },

  async get(key) {
    try {
      return (await open(join(root, key))).createReadStream();
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
      throw error;
    }
  },
});
