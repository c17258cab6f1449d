import { once } from "node:events";
import { createServer } from "node:http";
import { mapApi } from "@game-meat/contract/map";
import { expect, onTestFinished } from "vitest";
import { test } from "../../../../../testing/server";

test("tiles come through the server, which caches them and says nothing of who asked", async ({ p, server }) => {
  const asked = [];
  const provider = createServer((request, response) => asked.push(request) && response.end("tile")).listen(
    0,
    "127.0.0.1",
  );
  await once(provider, "listening");
  onTestFinished(() => provider.close());
  server.services.settings.tileUrl = `http://127.0.0.1:${provider.address().port}/{z}/{x}/{y}.png`;

  const { tileUrl } = await p.hunter.call(mapApi.source);
  const get = (tile, template = tileUrl) =>
    fetch(server.url + template.replace("{z}/{x}/{y}", tile), { headers: { referer: "http://phone.example" } });
  expect([await (await get("5/28/12")).text(), await (await get("5/28/12")).text()]).toEqual(["tile", "tile"]);
  expect((await get("5/99/12")).status).toBe(404);
  expect((await get("5/28/12", `${tileUrl}x`)).status).toBe(403);
  expect(asked.map(({ url, headers }) => [url, headers.referer, headers["x-forwarded-for"]])).toEqual([
    ["/5/28/12.png", undefined, undefined],
  ]);
});
