import type { Readable } from "node:stream";
import { sha256 } from "../keys";

export const MEDIA_TYPES = { jpg: "image/jpeg", pdf: "application/pdf" } as const;
export type FileKind = keyof typeof MEDIA_TYPES;

/** Photos and PDFs. A table refers to one in a column named `file_key`. */
export interface FileStore {
  /** Resolves once the bytes are durable. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Null if there is no such file. */
  get(key: string): Promise<Readable | null>;
  /** Throws, in one line, if the store cannot be used. */
  check(): Promise<void>;
}

/** Its message is for whoever runs the server, and is logged. */
export const storeFailure = (message: string, code: "FILE_STORE" | "ENOSPC" = "FILE_STORE") =>
  Object.assign(new Error(message), { code });

/** Stores a file under its own hash, so a repeat is harmless and damage can be detected. Call it before the transaction. */
export async function storeFile(store: FileStore, orgId: string, kind: FileKind, bytes: Uint8Array) {
  const key = `${orgId}/${sha256(bytes).toString("hex")}.${kind}`;
  await store.put(key, bytes);
  return key;
}
