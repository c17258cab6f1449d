import { capturesApi } from "@game-meat/contract/captures";
import { formatCode } from "@game-meat/domain/codes";
import { browserFilming } from "./support/camera";
import { button, choose, confirm, DESKTOP, expect, field, loseNextReply, save, seen, test } from "./support/test";

test("from a capture's QR code to a live price", async ({ p, open }) => {
  const hunter = await open(p.hunter, "/", {
    permissions: ["geolocation"],
    geolocation: { latitude: 35.658581, longitude: 139.745433 },
  });

  await test.step("a new hunter starts empty", () => expect(seen(hunter, "No captures yet")).toBeVisible());

  const qrCode = await test.step("a deer, with GPS, gets its QR code", async () => {
    await button(hunter, "New capture").click();
    await choose(hunter, "Deer");
    await button(hunter, "Use GPS").click();
    await expect(seen(hunter, "35.65858, 139.74543")).toBeVisible();
    await choose(hunter, "Trap");
    await save(hunter);
    await expect(seen(hunter, "Registered")).toBeVisible();
    await hunter.getByRole("img", { name: /^QR code/ }).click();
    const picture = await hunter.getByRole("dialog").getByRole("img").screenshot();
    await seen(hunter, "Tap to close").click();
    return picture;
  });

  const filming = await browserFilming(qrCode);
  const staff = await open(p.staff, "/", { using: filming, permissions: ["camera"] });

  await test.step("staff scan it and receive it with the weight and two taps, and the hunter is told", async () => {
    await button(staff, "Scan").click();
    await expect(field(staff, "Carcass weight")).toBeFocused();
    await staff.keyboard.type("40");
    await save(staff, "Receive");
    await expect(seen(hunter, "Your animal was received")).toBeVisible();
    await expect(seen(hunter, "Carcass 40.0 kg")).toBeVisible();
  });

  await test.step("a second scan is refused", async () => {
    await button(staff, "Scan next").click();
    await expect(seen(staff, "already received")).toBeVisible();
    expect((await p.staff.call(capturesApi.list)).items).toMatchObject([
      { status: "received", reception: { revision: 1 } },
    ]);
  });

  await test.step("the price moves as weights are typed, and reaches the hunter", async () => {
    await button(staff, "Grade and weigh").click();
    await choose(staff, "Prime");
    await field(staff, "Loin").fill("２．５");
    await expect(seen(staff, "¥8,100")).toBeVisible();
    await field(staff, "Thigh").fill("4.0");
    await expect(seen(staff, "¥14,580")).toBeVisible();
    await save(staff);
    for (const amount of ["¥13,500", "¥1,080", "¥14,580"])
      await expect(seen(hunter, new RegExp(`^${amount}$`))).toBeVisible();
  });

  await test.step("a correction notifies the hunter", async () => {
    await button(staff, "Correct the purchase").click();
    await field(staff, "Loin").fill("3.0");
    await button(staff, "Save").click();
    await expect(seen(staff, "¥14,580 → ¥16,200")).toBeVisible();
    await confirm(staff);
    await expect(seen(hunter, /^¥16,200$/)).toBeVisible();
    await button(hunter, "Back").click();
    await button(hunter, "Notifications, 3 unread").click();
    await button(hunter, /^Price changed: ¥14,580 → ¥16,200/).click();
    await expect(seen(hunter, "Rank Prime")).toBeVisible();
  });
  await filming.close();
});

test("a hunter may delete only a registered capture", async ({ p, open }) => {
  const [registered, received] = [await p.registered(), await p.received()];
  const page = await open(p.hunter, `/captures/${received.id}`);
  await expect(seen(page, "Carcass 40.0 kg")).toBeVisible();
  await expect(button(page, "Delete")).toHaveCount(0);

  await page.goto(`/captures/${registered.id}`);
  await button(page, "Delete").click();
  await confirm(page, "Delete");
  await expect(seen(page, "Recent captures")).toBeVisible();
  await expect(button(page, /^Deer/)).toHaveCount(1);
});

test("only an admin sees a delete, which is typed, logged and returns the capture to registered", async ({
  p,
  open,
}) => {
  const { id, code } = await p.received();
  const staff = await open(p.staff, `/captures/${id}`);
  await expect(button(staff, "Correct the reception")).toBeVisible();
  await expect(button(staff, /Delete/)).toHaveCount(0);

  const admin = await open(p.admin, `/captures/${id}`, DESKTOP);
  await button(admin, "Delete the reception").click();
  await expect(button(admin.getByRole("dialog"), "Delete")).toBeDisabled();
  await field(admin, `Type ${formatCode(code)} to delete`).fill(code.toLowerCase());
  await confirm(admin, "Delete");
  await expect(button(staff, "Receive")).toBeVisible();
  await button(admin, "Change log").click();
  await expect(seen(admin, `deleted the reception “${formatCode(code)}”`)).toBeVisible();
  await expect(seen(admin, "Status: Received → Registered")).toBeVisible();

  await staff.goto("/change-log");
  await expect(seen(staff, "Not permitted")).toBeVisible();
});

test("two people's corrections meet as a conflict, and both survive", async ({ p, open }) => {
  const graded = await p.graded();
  const page = await open(p.admin, `/captures/${graded.id}/grading`);
  await field(page, "Thigh").fill("4,5");
  await button(page, "Save").click();
  await expect(seen(page, "Use a point, not a comma")).toBeVisible();
  await field(page, "Thigh").fill("4.5");
  await p.grade(graded, { parts: p.parts(3000, 4000) });

  await save(page);
  await expect(seen(page, "Theirs: 3.0 kg · Yours: 2.5 kg")).toBeVisible();
  await confirm(page);
  await expect(seen(page, "Rank Prime")).toBeVisible();
  expect((await p.staff.call(capturesApi.get, { params: graded })).purchase.totalYen).toBe(17_010);
});

test("when prices change under the dialog, it asks again", async ({ p, open }) => {
  const { id } = await p.received();
  const page = await open(p.staff, `/captures/${id}/grading`);
  await choose(page, "Prime");
  await button(page, "Large keys").click();
  for (const key of ["2", ".", "5", "Next", "4"]) await button(page, key).click();
  await button(page, "Save").click();
  await expect(seen(page.getByRole("dialog"), "¥14,580")).toBeVisible();
  await p.setPrices("2026-11-01", [p.loin, 3200], [p.thigh, 1500]);
  await confirm(page);
  await expect(seen(page, "The total is now ¥15,120")).toBeVisible();
  await confirm(page);
  await expect(seen(page, "Rank Prime")).toBeVisible();
});

test("a typed code, a lost reply and a retry make one reception", async ({ p, open }) => {
  const { code } = await p.registered();
  const page = await open(p.staff, "/scan");
  await expect(seen(page, "Type the code below instead")).toBeVisible();
  // As a barcode reader does, with no field in focus.
  await page.keyboard.type("AAAAAAAAAAAA\n");
  await expect(seen(page, "Unknown code")).toBeVisible();
  await field(page, "Code").fill(formatCode(code).toLowerCase());
  await button(page, "Find").click();

  await field(page, "Carcass weight").fill("40");
  await field(page, "Carcass weight").dispatchEvent("keydown", { key: "Enter", isComposing: true, keyCode: 229 });
  await loseNextReply(page, "**/api/receptions");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await save(page, "Receive");
  await expect(seen(page, "Service unavailable, retry")).toBeVisible();
  await button(page, "Retry").click();
  await expect(button(page, "Grade and weigh")).toBeVisible();
  expect((await p.staff.call(capturesApi.list)).items).toMatchObject([
    { reception: { revision: 1, carcassGrams: 40_000 } },
  ]);
});

test("a request that hangs gives up after 15 seconds, and an edit after it becomes a correction", async ({
  p,
  open,
}) => {
  const page = await open(p.hunter, "/captures/new");
  await page.clock.install();
  await choose(page, "Boar");
  await choose(page, "Gun");
  await field(page, "Place name").fill("架空の尾根");
  await page.route("**/api/captures", (route) => route.fetch(), { times: 1 });
  await save(page);
  await expect.poll(async () => (await p.hunter.call(capturesApi.list)).items).toHaveLength(1);
  await page.clock.fastForward(15_000);
  await expect(seen(page, "The server took too long")).toBeVisible();

  await field(page, "Place name").fill("架空の谷");
  await save(page);
  await expect(seen(page, "Your earlier attempt was saved after all")).toBeVisible();
  await confirm(page, "Correct the earlier one");
  await expect(seen(page, "Tap to enlarge")).toBeVisible();
  expect((await p.hunter.call(capturesApi.list)).items).toMatchObject([{ placeName: "架空の谷" }]);
});

test("with the socket dead, polling brings the price", async ({ p, open }) => {
  const received = await p.received();
  const page = await open(p.hunter);
  await page.routeWebSocket("**/api/live", (socket) => socket.close());
  await page.goto(`/captures/${received.id}`);
  await expect(seen(page, "Carcass 40.0 kg")).toBeVisible();
  await p.grade(received);
  await expect(seen(page, /^¥14,580$/)).toBeVisible();
});
