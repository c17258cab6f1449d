import { randomUUID } from "node:crypto";
import { mkdir, open, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { requireFolder } from "./folder";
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

  check: () => requireFolder("DATA_DIR", root),

  async get(key) {
    try {
      return (await open(join(root, key))).createReadStream();
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
      throw error;
    }
  },
});
