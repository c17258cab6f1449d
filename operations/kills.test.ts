import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { capturesApi } from "@game-meat/contract/captures";
import { expect, onTestFinished, test } from "vitest";
import { createDatabase, startPostgres } from "../testing/postgres";
import { createProcessor } from "../testing/processor";
import { startProduct } from "../testing/product";
import { freePort } from "../testing/wait";

const KILLS = Number(process.env.KILLS ?? 3);

test.for(["embedded", "postgres"])("no acknowledged write is lost to a kill, on %s", { timeout: 0 }, async (kind) => {
  const variables = { DATA_DIR: mkdtempSync(join(tmpdir(), "game-meat-kills-")), PORT: `${await freePort()}` };
  const cluster = kind === "postgres" ? await startPostgres() : undefined;
  if (cluster) variables.DATABASE_URL = await createDatabase(cluster.superuserUrl);
  let product = await startProduct({ variables });
  onTestFinished(async () => {
    await product.stop();
    await cluster?.stop();
    rmSync(variables.DATA_DIR, { recursive: true });
  });
  const p = await createProcessor(product);

  async function writeUntilKilled(acknowledged) {
    for (;;) acknowledged.push((await p.graded()).id);
  }
  for (let kill = 0; kill < KILLS; kill++) {
    const acknowledged = [(await p.graded()).id];
    const writers = Promise.allSettled([1, 2, 3].map(() => writeUntilKilled(acknowledged)));
    await sleep(100 + ((kill * 37) % 200));
    await product.stop();
    await writers;
    product = await startProduct({ variables });
    for (const id of acknowledged)
      expect((await p.hunter.call(capturesApi.get, { params: { id } })).purchase.totalYen).toBe(14_580);
  }
  expect(await product.cli("check")).toContain("All records and files hold");
});
