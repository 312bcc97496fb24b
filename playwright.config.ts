import { defineConfig } from "@playwright/test";

import { launchOptions } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 375, height: 780 },
    locale: "en-US",
    timezoneId: "America/New_York",
  },
});
