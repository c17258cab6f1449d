import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

/** Holds what is on screen to WCAG AA. The test goes on, so that one run lists every fault. */
export async function expectAccessible(page, name) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(["wcag2a", "wcag2aa"]).analyze();
  const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
  expect.soft(found, name).toEqual([]);
}
