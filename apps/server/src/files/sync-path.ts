import { closeSync, fsyncSync, openSync } from "node:fs";

/** Waits until a file, or the entries of a folder, are on the disk. */
export function syncPath(path: string) {
  // Windows cannot open a folder, and commits changes to one by itself.
  if (process.platform === "win32") return;
  const descriptor = openSync(path, "r");
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}
