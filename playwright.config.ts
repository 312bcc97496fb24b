import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

import { launchOptions } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  // The tests spend much of their time waiting, so there are more workers than cores to spare.
  workers: availableParallelism() > 2 ? 4 : 3,
  reporter: "list",
  outputDir: "test-results/browser",
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 375, height: 780 },
    locale: "en-US",
    timezoneId: "America/New_York",
  },
});
