import postgres from "postgres";
import type { Connection } from "./connection";
import { migrate } from "./migrate";
import { driverOptions, type Pool } from "./sql";

/** With a separate `ownerUrl` for migrations, the login that serves requests need own nothing. */
export async function connectPostgres(url: string, ownerUrl = url, migrations?: string[]): Promise<Connection> {
  function withOwner<T>(work: (owner: Pool) => Promise<T>) {
    const owner = postgres(ownerUrl, { ...driverOptions, max: 1, connect_timeout: 10 });
    return work(owner).finally(() => owner.end());
  }

  await withOwner(async (owner) => {
    await owner`select`.catch((error) => {
      throw new Error(`Cannot reach the database at ${new URL(ownerUrl).host}: ${error.message || error.code}`);
    });
    await migrate(owner, migrations);
    const login = decodeURIComponent(new URL(url).username);
    if (ownerUrl === url) return;
    const [{ name } = {}] = await owner`select current_database() as name`;
    await owner`grant gm_server to ${owner.identifier(login)}`;
    await owner`grant connect on database ${owner.identifier(name)} to ${owner.identifier(login)}`;
  });

  const pool = postgres(url, {
    ...driverOptions,
    connect_timeout: 5,
    // Shorter than the app waits, so that an outage is answered as one.
    queue_timeout: 12,
    backoff: (attempt) => Math.min(0.1 * 2 ** attempt, 2),
    connection: { role: "gm_server", TimeZone: "UTC", jit: "off", work_mem: "16MB", application_name: "game-meat" },
  });
  return {
    pool,
    asOwner: (work) => withOwner((owner) => owner.begin(work)) as never,
    listen: async (channel, { onMessage, onListening }) => void (await pool.listen(channel, onMessage, onListening)),
    close: () => pool.end({ timeout: 5 }),
  };
}
