import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { monitoringApi } from "@game-meat/contract/monitoring";
import { photosApi } from "@game-meat/contract/photos";
import { framesOf } from "@game-meat/domain/stack-frames";
import sharp from "sharp";
import { expect, onTestFinished, vi } from "vitest";
import { test } from "../../../../../testing/server";

const crash = {
  kind: "TypeError",
  fatal: true,
  platform: "web",
  version: "0.1.0",
  role: "hunter",
  frames: [{ file: "index.js", line: 1, column: 2 }],
};

async function standInForRaygun({ settings }) {
  const entries = [];
  const raygun = createServer(async (request, response) => {
    entries.push({ path: request.url, key: request.headers["x-apikey"], ...(await json(request)) });
    response.writeHead(202).end();
  }).listen(0, "127.0.0.1");
  await once(raygun, "listening");
  settings.raygun = { apiKey: "key", url: new URL(`http://127.0.0.1:${raygun.address().port}`) };
  onTestFinished(() => {
    settings.raygun = undefined;
    raygun.close();
  });
  return { entries, raygun };
}

test("an app's crash is forwarded with role and version, and nothing else that it sent", async ({ p, server }) => {
  const { entries, raygun } = await standInForRaygun(server.services);
  await p.anyone(monitoringApi.report, { body: { ...crash, message: "架空 太郎", url: "/captures/1" } });
  await expect.poll(() => entries).toHaveLength(1);
  expect(entries[0]).toMatchObject({ path: "/entries", key: "key" });
  expect(entries[0].details).toEqual({
    version: "0.1.0",
    tags: ["role:hunter", "version:0.1.0", "web", "crash"],
    error: {
      className: "TypeError",
      message: "TypeError",
      stackTrace: [{ fileName: "index.js", lineNumber: 1, columnNumber: 2 }],
    },
  });

  raygun.close();
  expect(await p.anyone(monitoringApi.report, { body: crash })).toBeUndefined();
});

test("a fault of the server's is reported without its message", async ({ p, server }) => {
  const { entries } = await standInForRaygun(server.services);
  vi.spyOn(server.services.files, "put").mockRejectedValueOnce(new RangeError("架空 太郎 at 35.658581"));
  const body = await sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
    .png()
    .toBuffer();
  await expect(p.hunter.call(photosApi.upload, { params: p.hunter, body })).rejects.toMatchObject({ status: 500 });
  await expect.poll(() => entries).toHaveLength(1);
  expect(entries[0].details.tags).toEqual(expect.arrayContaining(["role:hunter", "server", "/api/photos/:id"]));
  expect(JSON.stringify(entries)).not.toMatch(new RegExp(`架空|35\\.65|${p.hunter.id}`));
});

test("a message that looks like a frame is left out too", () => {
  const error = Object.assign(new Error("taro.js:35:139"), {
    stack: "Error: taro.js:35:139\n at f (https://plant.example/static/index-ab.js:3:40)",
  });
  expect(framesOf(error)).toEqual([{ file: "index-ab.js", line: 3, column: 40 }]);
});
