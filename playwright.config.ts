import { defineConfig } from "@playwright/test";

import { chromiumOptions } from "./scripts/lib/chromium.js";
import { WORKERS } from "./scripts/lib/cores.js";

export default defineConfig<{ language: string }>({
  testDir: "e2e",
  globalSetup: "./e2e/support/globalSetup.ts",
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  retryStrategy: "isolated",
  fullyParallel: true,
  workers: WORKERS,
  timeout: 300_000,
  // As long as it can be: once a held request has run out, a phone would learn its news without being woken.
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 45_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "app", testMatch: "*.spec.ts" },
    // It drives a browser of its own, and takes from Playwright only the builds and the report.
    { name: "webkit", testMatch: "webKit.test.ts", timeout: 600_000 },
    ...["en", "ko"].map((language) => ({
      name: `screens-${language}`,
      testMatch: "*.screens.ts",
      timeout: 600_000,
      use: { language },
    })),
  ],
});
