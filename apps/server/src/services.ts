import { join } from "node:path";
import type { Connection } from "./db/connection";
import { connectEmbedded } from "./db/embedded/connect";
import { connectPostgres } from "./db/postgres";
import { diskStore } from "./files/disk-store";
import type { FileStore } from "./files/store";
import { type Derive, loadKeys } from "./keys";
import type { Settings } from "./settings";

/** What requests and commands share. */
export interface Services extends Connection {
  settings: Settings;
  files: FileStore;
  derive: Derive;
}

export async function openServices(settings: Settings): Promise<Services> {
  const { databaseUrl, dataDir } = settings;
  const connection = await (databaseUrl ? connectPostgres(databaseUrl) : connectEmbedded(dataDir));
  return {
    ...connection,
    settings,
    files: diskStore(join(dataDir, "files")),
    derive: await loadKeys(connection.pool),
  };
}
