import { randomUUID } from "node:crypto";
import { request } from "node:http";
import { Readable } from "node:stream";
import { api } from "@game-meat/contract/api";
import { zipSync } from "fflate";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { createDatabase, startPostgres } from "../testing/postgres";
import { createProcessor, DEER } from "../testing/processor";
import { startProduct } from "../testing/product";

const cluster = await startPostgres();
const product = await startProduct({
  variables: { DATABASE_URL: await createDatabase(cluster.superuserUrl), NODE_OPTIONS: "--max-old-space-size=128" },
});
const p = await createProcessor(product);
afterAll(async () => {
  await product.stop();
  await cluster.stop();
});

/** Sends a body that never ends, and gives the status that cuts it short. */
function sendForEver(method, path, type) {
  const headers = { authorization: `Bearer ${p.admin.session.accessToken}`, "content-type": type };
  const body = new Readable({ read: () => setImmediate(() => body.push(Buffer.alloc(2 ** 16, "["))) });
  return new Promise((answered, failed) => {
    const outgoing = request(`${product.url}/api${path}`, { method, headers }, ({ statusCode }) => {
      body.destroy();
      outgoing.destroy();
      answered(statusCode);
    });
    // The server may hang up before its answer has been read.
    body.pipe(outgoing.on("error", (error) => (/EPIPE|ECONNRESET/.test(error.code) ? answered(413) : failed(error))));
  });
}

test("a body without end is cut off", async () => {
  expect(await sendForEver("POST", "/captures", "application/json")).toBe(413);
  expect(await sendForEver("PUT", `/photos/${randomUUID()}`, "application/octet-stream")).toBe(413);
  await expect(p.registered({ notes: "x".repeat(2 ** 20) })).rejects.toMatchObject({ code: "too_large" });
});

test("deep nesting and long lists are refused", async () => {
  const headers = { authorization: `Bearer ${p.hunter.session.accessToken}`, "content-type": "application/json" };
  for (const hygiene of [
    "[".repeat(400_000) + "]".repeat(400_000),
    `${'{"a":'.repeat(150_000)}1${"}".repeat(150_000)}`,
  ]) {
    const body = JSON.stringify({ ...DEER, hygiene: "HERE" }).replace('"HERE"', hygiene);
    const reply = await fetch(`${product.url}/api/captures`, { method: "POST", headers, body });
    expect(reply.status).toBe(400);
  }
  await expect(p.registered({ photoIds: Array(400_000).fill(0) })).rejects.toMatchObject({ status: 400 });
});

test("a small file that unpacks into a huge picture or sheet is refused", async () => {
  const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: "white" } });
  const upload = async (picture) =>
    p.hunter.call(api.photos.upload, { params: { id: randomUUID() }, body: await picture.toBuffer() });
  for (const picture of [blank(10_001, 8).jpeg(), blank(4097, 4097).jpeg({ progressive: true }), blank(1e6, 12).png()])
    await expect(upload(picture)).rejects.toMatchObject({ code: "photo_too_large" });
  await upload(blank(10_000, 7500).jpeg());
  const workbook = zipSync({ "xl/worksheets/sheet1.xml": new Uint8Array(300 * 2 ** 20) }, { level: 1 });
  await expect(p.admin.call(api.imports.hunters, { body: workbook })).rejects.toMatchObject({ code: "too_large" });
  const rows = Buffer.from(`氏名\n${"見本\n".repeat(1_000_000)}`);
  await expect(p.admin.call(api.imports.hunters, { body: rows })).rejects.toMatchObject({ code: "too_many_rows" });
});

// The peak moves with the collector's timing. Unpacking the sheet alone would take it past 400 MB.
test.runIf(process.platform === "linux")("after all that it still serves, and has stayed under 350 MB", async () => {
  expect((await p.graded()).status).toBe("graded");
  expect(product.peakMb()).toBeLessThan(350);
  console.info(`The server's memory peaked at ${product.peakMb()} MB`);
});
