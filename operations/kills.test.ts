import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { api } from "@game-meat/contract/api";
import { expect, onTestFinished, test } from "vitest";
import { clientOf } from "../testing/client";
import { smallPhoto } from "../testing/examples";
import { createDatabase, startPostgres } from "../testing/postgres";
import { createProcessor } from "../testing/processor";
import { startProduct } from "../testing/product";
import { freePort } from "../testing/wait";

const KILLS = Number(process.env.KILLS ?? 3);

/** Takes an animal from photo to slip, and notes the way to find each write again as soon as it is acknowledged. */
async function writeAnimal(p, proofs) {
  const photo = { id: randomUUID() };
  await p.hunter.call(api.photos.upload, { params: photo, body: await smallPhoto() });
  const params = await p.registered({ photoIds: [photo.id] });
  const expectLater = (route, input, stored) =>
    proofs.push(async () => expect(await p.staff.call(route, input)).toMatchObject(stored));

  expectLater(api.photos.ofCapture, { params }, { items: [photo] });
  await p.receive(params);
  expectLater(api.captures.get, { params }, { reception: { carcassGrams: 40_000 } });
  await p.grade(params);
  expectLater(api.captures.get, { params }, { purchase: { totalYen: 14_580 } });
  await p.butcher(params);
  expectLater(api.captures.get, { params }, { butchering: { yieldPct: 45 } });
  const body = { type: "slip", captureIds: [params.id], renderOnDevice: true };
  const slip = await p.staff.call(api.documents.issue, { body });
  expectLater(api.documents.html, { params: slip }, { html: expect.stringContaining(slip.number) });
}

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

  const proofs = [];
  async function writeUntilKilled() {
    for (;;) await writeAnimal(p, proofs);
  }
  for (let kill = 0; kill < KILLS; kill++) {
    await writeAnimal(p, proofs);
    const writers = Promise.allSettled([1, 2, 3].map(writeUntilKilled));
    await sleep(100 + ((kill * 137) % 400));
    await product.stop();
    // A refusal has a status, and would mean that its writer had stopped before the kill.
    expect((await writers).filter(({ reason }) => reason.status)).toEqual([]);
    product = await startProduct({ variables });
    // A long run outlasts an access token.
    for (const person of [p.hunter, p.staff]) {
      person.session = await p.anyone(api.auth.refresh, { body: person.session });
      person.call = clientOf(product.url, person.session.accessToken);
    }
  }
  for (const prove of proofs) await prove();
  expect(await product.cli("check")).toContain("All records and files hold");
  console.info(`${kind}: ${KILLS} kills, ${proofs.length} acknowledged writes found again`);
});
