import { button, expect, field, seen, test } from "./support/test";

test("a new version waits until it is asked for, and the draft outlives it", async ({ p, open }) => {
  const page = await open(p.hunter, "/captures/new", { serviceWorkers: "allow" });
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
  await field(page, "Place name").fill("架空の沢");
  // To the browser, a worker at another address is a new version, as one with other bytes would be.
  await page.evaluate(() => navigator.serviceWorker.register("/sw.js?next"));
  await expect(seen(page, "A new version is ready")).toBeVisible();
  const running = () => page.evaluate(() => navigator.serviceWorker.controller.scriptURL);
  expect(await running()).not.toContain("next");

  await Promise.all([page.waitForEvent("load"), button(page, "Update").click()]);
  expect(await running()).toContain("next");
  await expect(field(page, "Place name")).toHaveValue("架空の沢");
});
