import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test as base, inject } from "vitest";
import { ActorDatabase, asSystem } from "../apps/server/src/db/database";
import { verifyAccessToken } from "../apps/server/src/features/auth/access-tokens";
import { createInvite, showInvite } from "../apps/server/src/features/auth/invites";
import { createOrganization } from "../apps/server/src/features/organization/create";
import { buildServer } from "../apps/server/src/http/server";
import { openServices } from "../apps/server/src/services";
import { readSettings } from "../apps/server/src/settings";
import { createDatabase } from "./postgres";
import { createProcessor } from "./processor";
import { freePort } from "./wait";

/** The real server in this process, on the Postgres that the test project provides or else an embedded database. */
async function startServer(variables = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), "game-meat-"));
  const settings = readSettings({
    DATA_DIR: dataDir,
    // One each, because a chore that one test runs reaches every processor in its database.
    DATABASE_URL: onRealPostgres ? await createDatabase(inject("superuserUrl")) : undefined,
    PORT: `${await freePort()}`,
    // Nothing listens here, so no test can reach the real provider.
    TILE_URL: `http://127.0.0.1:${await freePort()}/{z}/{x}/{y}.png`,
    ...variables,
  });
  const services = await openServices(settings);
  const http = await buildServer(services, { level: "error" });
  return {
    services,
    url: await http.listen({ host: "127.0.0.1", port: settings.port }),

    createOrganization: (fields) =>
      asSystem(services.pool, async (tx) => {
        const { adminId } = await createOrganization(tx, { displayName: "見本 所長", ...fields });
        return showInvite(services, await createInvite(tx, services.derive, adminId));
      }),

    /** Runs SQL under a person's database role, with the API out of the way. */
    sqlAs: async (person, work) =>
      new ActorDatabase(
        services.pool,
        await verifyAccessToken(services.derive, person.session.accessToken),
      ).transaction(work),

    async stop() {
      await http.close();
      await services.close();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

/** Tests share a `server`, and each gets a processor `p` of its own. */
export const test = base.extend({
  server: [
    // biome-ignore lint/correctness/noEmptyPattern: vitest reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
  p: async ({ server }, use) => use(await createProcessor(server)),
});

/** For what needs several connections at once, such as a race. */
export const onRealPostgres = inject("superuserUrl") !== undefined;
