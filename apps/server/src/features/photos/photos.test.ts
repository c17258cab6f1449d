import { randomUUID } from "node:crypto";
import { photosApi } from "@game-meat/contract/photos";
import sharp from "sharp";
import { expect, vi } from "vitest";
import { test } from "../../../../../testing/server";

const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: "green" } });

async function upload(person, body) {
  const id = randomUUID();
  await person.call(photosApi.upload, { params: { id }, body });
  return id;
}

test("a photo is turned upright, shrunk and stripped, and served by a link that expires", async ({ p, server }) => {
  const original = await picture(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: "35/1 39/1 30/1" } })
    .jpeg()
    .toBuffer();
  expect((await sharp(original).metadata()).exif).toBeDefined();
  const { id } = await p.registered({ photoIds: [await upload(p.hunter, original)] });
  const [{ url }] = (await p.staff.call(photosApi.ofCapture, { params: { id } })).items;

  const stored = await sharp(await (await fetch(server.url + url)).arrayBuffer()).metadata();
  expect([stored.width, stored.height, stored.exif]).toEqual([1200, 1600, undefined]);
  expect((await fetch(server.url + url.replace("expires=", "expires=9"))).status).toBe(403);
  const clock = vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + 31 * 60_000 });
  expect((await fetch(server.url + url).finally(clock.useRealTimers)).status).toBe(403);
});

test("a hunter cannot name another's photo", async ({ p }) => {
  const theirs = await upload(await p.addPerson("hunter"), await picture(8, 8).png().toBuffer());
  await expect(p.registered({ photoIds: [theirs] })).rejects.toMatchObject({ code: "unknown_photo" });
});

test("what is no photo, or has too many pixels, is refused", async ({ p }) => {
  for (const text of ["not a picture", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])
    await expect(upload(p.hunter, Buffer.from(text))).rejects.toMatchObject({ code: "unreadable_photo" });
  const huge = await picture(8, 8).jpeg().toBuffer();
  huge.writeUInt32BE(0xea60ea60, huge.indexOf(Buffer.of(0xff, 0xc0)) + 5);
  await expect(upload(p.hunter, huge)).rejects.toMatchObject({ code: "photo_too_large" });
});
