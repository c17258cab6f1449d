import { demoApi } from "@game-meat/contract/demo";
import { ROLE_NAMES } from "@game-meat/domain/roles";
import { clientOf } from "../testing/client";
import { startProduct } from "../testing/product";
import { screensOf } from "../testing/screens";
import { expectAccessible } from "./support/access";
import { test as base, button, DESKTOP, expect, PHONE } from "./support/test";

const test = base.extend({
  product: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const product = await startProduct({ command: "demo" });
      await use(product);
      await product.stop();
    },
    { scope: "worker", timeout: 180_000 },
  ],
});

/** Runs in the page. Lists the text that is cut off at the right edge, where no sideways scrolling can reach it. */
function cutOffText(scale) {
  const texts = [...document.querySelectorAll("[dir=auto]")].filter((each) => each.checkVisibility());
  const sizes = texts.map((each) => Number.parseFloat(getComputedStyle(each).fontSize) * scale);
  for (const [at, { style }] of texts.entries()) Object.assign(style, { fontSize: `${sizes[at]}px`, lineHeight: 1.4 });
  const scrolls = (node) => !!node && (getComputedStyle(node).overflowX === "auto" || scrolls(node.parentElement));
  return texts
    .filter((each) => each.getBoundingClientRect().right > innerWidth + 1 && !scrolls(each))
    .map(({ textContent }) => textContent);
}

async function inspect(page, path, picture) {
  const refused = [];
  // Sign-in screens ask whether there is a session, and 401 is the answer.
  const note = (reply) => reply.status() >= 400 && reply.status() !== 401 && refused.push(reply.url());
  page.on("response", note);
  await page.goto(`/${path}`, { waitUntil: "networkidle" });
  page.off("response", note);
  // A screen that failed to load would pass every check below.
  expect.soft(refused, path).toEqual([]);
  const name = path.replace(/[0-9a-f-]{36}/, "one").replaceAll("/", "-") || "home";
  const viewport = page.viewportSize();
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({ path: picture(`${name}-${colorScheme}.png`) });
    await expectAccessible(page, `${name}, ${colorScheme}`);
  }

  await page.setViewportSize({ width: 320, height: 700 });
  await page.screenshot({ path: picture(`${name}-narrow.png`) });
  expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(320);
  expect.soft(await page.evaluate(cutOffText, 1), `${name} at 320 px`).toEqual([]);
  await page.setViewportSize(PHONE.viewport);
  expect.soft(await page.evaluate(cutOffText, 2), `${name} at 200% text`).toEqual([]);
  await page.screenshot({ path: picture(`${name}-large.png`) });
  await page.setViewportSize(viewport);
}

const VIEWS = [
  { role: "hunter", language: "ja", ...PHONE },
  { role: "staff", language: "en", ...PHONE },
  { role: "admin", language: "ja", ...DESKTOP },
];

test.describe.configure({ timeout: 400_000 });

for (const { role, language, ...view } of VIEWS) {
  test(`the ${role}'s screens meet WCAG AA, and fit 320 px and 200% text`, async ({ product, open }, info) => {
    const page = await open(undefined, "/", { ...view, locale: language });
    const picture = (name) => info.outputPath(`${role}-${name}`);
    if (role === "hunter") for (const path of ["apply", "invite", "sign-in"]) await inspect(page, path, picture);
    await button(page, new RegExp(`^${ROLE_NAMES[role][language]}`)).click();
    await expect(page.locator("input[type=password]")).toBeHidden();
    const { accessToken, user } = await clientOf(product.url)(demoApi.signIn, { body: { role } });
    for (const path of await screensOf({ ...user, call: clientOf(product.url, accessToken) }))
      await inspect(page, path, picture);
  });
}
