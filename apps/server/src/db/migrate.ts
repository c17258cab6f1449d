// Written here because node-pg-migrate needs a second driver, and the embedded database has one connection.
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { MIGRATIONS_DIR } from "../paths";
import type { Pool } from "./sql";

export const shippedMigrations = async () =>
  (await readdir(MIGRATIONS_DIR)).filter((name) => name.endsWith(".sql")).sort();

/** Applies the SQL files that this database has not seen, in name order, all or none. A restore asks for `only` its own. */
export async function migrate(owner: Pool, only?: string[]) {
  const shipped = await shippedMigrations();
  await owner.begin(async (tx) => {
    // Servers that start together take turns.
    await tx`select pg_advisory_xact_lock(hashtext('game-meat migrations'))`;
    await tx`create table if not exists migrations (name text primary key, applied_at timestamptz not null default now())`;
    await tx`grant select on migrations to public`;
    const applied = (await tx<{ name: string }[]>`select name from migrations`).map(({ name }) => name);

    const unknown = applied.find((name) => !shipped.includes(name));
    if (unknown)
      throw new Error(
        `This data is from a newer version of Game Meat Trading (it has ${unknown}). Upgrade the server.`,
      );

    for (const name of (only ?? shipped).filter((file) => !applied.includes(file))) {
      await tx.unsafe(await readFile(join(MIGRATIONS_DIR, name), "utf8")).simple();
      await tx`insert into migrations (name) values (${name})`;
    }
  });
}
