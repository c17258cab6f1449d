import postgres from "postgres";
import type { Connection } from "./connection";
import { migrate } from "./migrate";
import { driverOptions } from "./sql";

export async function connectPostgres(url: string): Promise<Connection> {
  const owner = postgres(url, { ...driverOptions, max: 1, connect_timeout: 10 });
  await migrate(owner).finally(() => owner.end());

  const pool = postgres(url, {
    ...driverOptions,
    connect_timeout: 5,
    connection: { role: "gm_server", TimeZone: "UTC", jit: "off", application_name: "game-meat" },
  });
  return {
    pool,
    listen: async (channel, { onMessage, onListening }) => void (await pool.listen(channel, onMessage, onListening)),
    close: () => pool.end({ timeout: 5 }),
  };
}
