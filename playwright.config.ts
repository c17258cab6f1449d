import { defineConfig } from "@playwright/test";
import { launchOptions } from "./testing/chromium";

export default defineConfig({
  testDir: "e2e",
  timeout: 120_000,
  expect: { timeout: 10_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  reporter: "list",
  use: {
    actionTimeout: 15_000,
    launchOptions: launchOptions(),
  },
});
