// A hunter's latest replies are kept on the device, so that their records and QR codes open with no signal.
// Staff share tablets, so nothing of theirs is.
import type { SignedInUser } from "@game-meat/contract/auth";
import { SWRConfig } from "swr";
import { storage } from "../platform/storage";

const STORAGE_KEY = "reads";
/** Android's storage cannot read back a value much over 2 MB. */
const MAX_CHARACTERS = 600_000;

/** JSON text by cache key, oldest first. Undefined while nothing is to be kept. */
let kept: Map<string, string> | undefined;

export async function restoreReads({ role }: SignedInUser) {
  kept = role === "hunter" ? new Map(await storage.read<[string, string][]>(STORAGE_KEY)) : undefined;
}

export function keptRead<T>(key: string | null): T | undefined {
  const text = key && kept?.get(key);
  return text ? JSON.parse(text) : undefined;
}

export function keepRead(key: string, reply: unknown) {
  const text = kept && JSON.stringify(reply);
  if (!kept || !text || kept.get(key) === text) return;
  kept.delete(key);
  kept.set(key, text);

  let size = [...kept.values()].reduce((total, each) => total + each.length, 0);
  for (const [oldest, { length }] of kept) {
    if (size <= MAX_CHARACTERS) break;
    kept.delete(oldest);
    size -= length;
  }
  void storage.write(STORAGE_KEY, [...kept]);
}

export async function forgetReads() {
  kept = undefined;
  const { cache } = SWRConfig.defaultValue;
  for (const key of [...cache.keys()]) cache.delete(key);
  await storage.remove(STORAGE_KEY);
}
