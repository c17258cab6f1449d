import { defineConfig } from "vitest/config";

// Far from Japan, so that a day taken from the machine's clock shows.
process.env.TZ = "America/Los_Angeles";

const server = { include: ["apps/server/**/*.test.ts"], isolate: false, testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: "unit", include: ["packages/**/*.test.ts", "apps/app/src/**/*.test.ts"] } },
      { test: { name: "postgres", ...server, globalSetup: ["testing/build-workers.ts", "testing/global-setup.ts"] } },
      { test: { name: "embedded", ...server, globalSetup: "testing/build-workers.ts" } },
      { test: { name: "operations", include: ["operations/*.test.ts"], testTimeout: 300_000, hookTimeout: 180_000 } },
    ],
  },
});
