import { capturesApi } from "@game-meat/contract/captures";
import { photosApi } from "@game-meat/contract/photos";
import sharp from "sharp";
import { button, choose, confirm, expect, field, loseNextReply, reopen, save, seen, test } from "./support/test";

test("a repeat capture takes six taps from home to its QR code, with no typing", async ({ p, open }) => {
  await p.registered({ lat: 35.1, lng: 135.1 });
  const page = await open(p.hunter);
  const taps = [
    button(page, "New capture"),
    ...["架空の沢", "Male", "Adult"].map((name) => page.getByRole("radio", { name, exact: true })),
    button(page, "Save"),
    button(page, "Confirm"),
  ];
  for (const target of taps) await target.tap();
  await expect(page.getByRole("img", { name: /^QR code/ })).toBeVisible();
  expect(taps).toHaveLength(6);
  const [{ id }] = (await p.hunter.call(capturesApi.list)).items;
  expect(await p.hunter.call(capturesApi.get, { params: { id } })).toMatchObject({
    species: "deer",
    method: "trap",
    sex: "male",
    lat: 35.1,
  });
});

test("with location denied, the map pin and the place name remain", async ({ p, open }) => {
  const page = await open(p.hunter, "/captures/new", { permissions: [] });
  await expect(seen(page, "Location is not allowed")).toBeVisible();
  await expect(button(page, "Use GPS")).toHaveCount(0);
  await choose(page, "Other");
  await button(page, "Save").click();
  await expect(seen(page, "Name the place, or give its position")).toBeVisible();

  await field(page, "Kind of animal").fill("アナグマ");
  await choose(page, "Trap");
  await button(page, "Pin on the map").click();
  const map = page.frameLocator("iframe");
  await expect(map.locator(".leaflet-tile-loaded").first()).toBeVisible();
  await map.locator("#map").click();
  await expect(seen(page, /^36\.\d{5}, 137\.\d{5}$/)).toBeVisible();
  await save(page);
  await expect(page.getByRole("heading", { name: "アナグマ" })).toBeVisible();
});

test("the list filters, and shows the chosen codes on one sheet", async ({ p, open }) => {
  await Promise.all([p.registered(), p.registered({ species: "boar" }), p.received()]);
  const page = await open(p.hunter, "/captures");
  await button(page, "Status").click();
  await choose(page, "Registered");
  await expect(page).toHaveURL(/status=registered/);
  await expect(button(page, /架空の沢/)).toHaveCount(2);
  await button(page, "Select").click();
  for (const species of [/^Deer/, /^Boar/]) await button(page, species).click();
  await button(page, "Show 2 QR codes").click();
  await expect(page.getByRole("img", { name: /^QR code/ })).toHaveCount(2);
});

test("three drafts with photos, kept with no signal, become exactly three captures", async ({ p, open }) => {
  await p.registered();
  const page = await open(p.hunter, "/", { serviceWorkers: "allow" });
  await expect(button(page, /^Show QR codes/)).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
  await page.context().setOffline(true);
  const buffer = await sharp({ create: { width: 2400, height: 1800, channels: 3, background: "brown" } })
    .jpeg()
    .toBuffer();

  for (const place of ["一の沢", "二の沢", "三の沢"]) {
    await button(page, "New capture").click();
    await field(page, "Place name").fill(place);
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Choose a photo").click()]);
    await chooser.setFiles({ name: "deer.jpg", mimeType: "image/jpeg", buffer });
    await expect(button(page, "Photo 1")).toBeVisible();
    await expect(seen(page, "You are offline")).toBeVisible();
    await expect(button(page, "Save")).toBeDisabled();
    await button(page, "Keep as a draft").click();
    await expect(seen(page, `Deer · ${place}`)).toBeVisible();
  }

  await reopen(page);
  await expect(button(page, "Send 3 drafts")).toBeDisabled();
  await button(page, /^Show QR codes/).click();
  await expect(page.getByRole("img", { name: /^QR code/ })).toBeVisible();
  await button(page, "Back").click();

  await page.context().setOffline(false);
  await loseNextReply(page.context(), "**/api/captures");
  await button(page, "Send 3 drafts").click();
  await confirm(page);
  await button(page, "Retry").click();
  await expect(seen(page, "3 saved")).toBeVisible();
  await expect(seen(page, "Drafts not sent yet")).toBeHidden();

  const sent = (await p.hunter.call(capturesApi.list)).items.slice(0, -1);
  expect(sent.map(({ placeName }) => placeName)).toEqual(["三の沢", "二の沢", "一の沢"]);
  for (const params of sent) expect((await p.hunter.call(photosApi.ofCapture, { params })).items).toHaveLength(1);
});
