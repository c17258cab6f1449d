import { join } from "node:path";
import type { SignedInUser } from "@game-meat/contract/auth";
import type { Connection } from "./db/connection";
import { connectEmbedded } from "./db/embedded/connect";
import { connectPostgres } from "./db/postgres";
import { diskStore } from "./files/disk-store";
import { s3Store } from "./files/s3-store";
import type { FileStore } from "./files/store";
import { type Derive, loadKeys } from "./keys";
import type { Settings } from "./settings";

/** What requests and commands share. */
export interface Services extends Connection {
  settings: Settings;
  files: FileStore;
  derive: Derive;
  /** Set by the demo command alone. */
  demoPeople?: SignedInUser[];
}

/** The database is brought up to date first, or only as far as the `migrations` that are named. */
export async function openServices(settings: Settings, migrations?: string[]): Promise<Services> {
  const { databaseUrl, dataDir } = settings;
  const connection = await (databaseUrl
    ? connectPostgres(databaseUrl, settings.databaseOwnerUrl, migrations)
    : connectEmbedded(dataDir, migrations));
  return {
    ...connection,
    settings,
    files: settings.s3 ? s3Store(settings.s3) : diskStore(join(dataDir, "files")),
    derive: await loadKeys(connection.pool),
  };
}
