import { readFileSync } from "node:fs";
import { test as base, expect } from "@playwright/test";
import { createProcessor, PASSWORD } from "../../testing/processor";
import { startProduct } from "../../testing/product";

export { expect };

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const DESKTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false };

/** Text on the screen in view. The screens behind it in the stack are still in the page, hidden. */
export const seen = (page, text) => page.getByText(text).filter({ visible: true }).first();

export const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });

export const field = (page, label) =>
  page.getByLabel(label, { exact: typeof label === "string" }).filter({ visible: true });

/** Answers the confirmation dialog. */
export const confirm = (page, name = /^(Confirm|確定する)$/) => button(page.getByRole("dialog"), name).click();

export async function signIn(page, { loginId }) {
  await field(page, /^(Login ID or e-mail|ログインIDまたはメールアドレス)$/).fill(loginId);
  await field(page, /^(Password|パスワード)$/).fill(PASSWORD);
  await button(page, /^(Sign in|ログイン)$/).click();
  await expect(button(page, /^(Sign in|ログイン)$/)).toBeHidden();
}

/**
 * `p` is a processor of the test's own. `open(person, path, options)` gives that person (or nobody) a window of their
 * own, signed in: a phone in English, unless the options say otherwise. An uncaught error in a window fails the test.
 */
export const test = base.extend({
  product: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const product = await startProduct();
      await use(product);
      await product.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  p: async ({ product }, use) => use(await createProcessor(product)),

  open: async ({ browser, product }, use) => {
    const [contexts, crashes] = [[], []];
    await use(async (person, path = "/", { using = browser, ...options } = {}) => {
      const context = await using.newContext({
        ...PHONE,
        baseURL: product.url,
        serviceWorkers: "block",
        locale: "en-US",
        timezoneId: "America/Los_Angeles",
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => crashes.push(error.stack));
      await page.goto(path);
      if (person) await signIn(page, person);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

export const choose = (page, name) => page.getByRole("radio", { name, exact: true }).click();

/** Presses a form's save button and confirms. */
export async function save(page, name = "Save") {
  await button(page, name).click();
  await confirm(page);
}

/** Lets the next matching write reach the server, and loses its reply. */
export const loseNextReply = (page, url, method = "POST") => {
  let lost = false;
  return page.route(url, async (route) => {
    if (lost || route.request().method() !== method) return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
};

/** Reloads once the device has stored what it was given. A reload in the same instant would abort those writes. */
export async function reopen(page) {
  await page.evaluate(
    () =>
      new Promise((stored) => {
        // A transaction waits its turn behind the writes that began before it.
        indexedDB.open("keyval-store").onsuccess = ({ target }) => {
          target.result.transaction("keyval").objectStore("keyval").count().onsuccess = () => stored();
        };
      }),
  );
  await page.reload();
}

/** The bytes of the file that an action makes the browser save. */
export async function downloadOf(page, action) {
  const [download] = await Promise.all([page.waitForEvent("download"), action()]);
  return readFileSync(await download.path());
}
