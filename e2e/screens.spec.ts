import AxeBuilder from "@axe-core/playwright";
import { capturesApi } from "@game-meat/contract/captures";
import { demoApi } from "@game-meat/contract/demo";
import { documentsApi } from "@game-meat/contract/documents";
import { lotsApi } from "@game-meat/contract/lots";
import { ROLE_NAMES } from "@game-meat/domain/roles";
import { clientOf } from "../testing/client";
import { startProduct } from "../testing/product";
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

/** The address of each screen that the role has, on records of the demo. */
async function screensOf(url, role) {
  const { accessToken, user } = await clientOf(url)(demoApi.signIn, { body: { role } });
  const call = clientOf(url, accessToken);
  const first = async (route, query) => (await call(route, { query })).items[0];
  const processed = await first(capturesApi.list, { status: "processed" });
  const document = await first(documentsApi.list, {});
  const common = ["", "captures", `captures/${processed.id}`, "prices", "documents", `documents/${document.id}`];
  if (role === "hunter")
    return [...common, "captures/new", "history", "payments", "notifications", "more", `bank-accounts/${user.id}`];

  const lot = await first(lotsApi.list, {});
  const stages = ["reception", "grading", "butchering", "trace"].map((stage) => `captures/${processed.id}/${stage}`);
  const lots = ["lots", "lots/new", `lots/${lot.id}`, `lots/${lot.id}/trace`];
  if (role === "staff") return [...common, ...stages, ...lots, "walk-in", "search", "documents/new"];
  const office = ["analysis", "month-close", "payments", "exports", "change-log", "hunters", "hunters/import"];
  return ["", "captures", ...lots, ...office, "prices/edit", "prices/tax-rates", "organization"];
}

const VIEWS = [
  { role: "hunter", language: "ja", colorScheme: "light", ...PHONE, viewport: { width: 320, height: 700 } },
  { role: "staff", language: "en", colorScheme: "dark", ...PHONE },
  { role: "admin", language: "ja", colorScheme: "light", ...DESKTOP },
];

test.describe.configure({ mode: "default", timeout: 300_000 });

for (const { role, language, ...view } of VIEWS) {
  test(`the ${role}'s screens fit ${view.viewport.width} px and meet WCAG AA`, async ({ product, open }, info) => {
    const page = await open(undefined, "/", { ...view, locale: language });
    await button(page, new RegExp(`^${ROLE_NAMES[role][language]}`)).click();
    await expect(page).not.toHaveURL(/sign-in/);

    for (const path of await screensOf(product.url, role)) {
      await page.goto(`/${path}`, { waitUntil: "networkidle" });
      const name = path.replace(/[0-9a-f-]{36}/, "one").replaceAll("/", "-") || "home";
      await page.screenshot({ path: info.outputPath(`${role}-${name}.png`) });
      const { violations } = await new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa"]).analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`),
          name,
        )
        .toEqual([]);
      expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(view.viewport.width);
    }
  });
}
