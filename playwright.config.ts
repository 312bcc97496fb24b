import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

import { launchOptions } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  // The bundle tests share the machine, and the tour of every screen can take a minute.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  reporter: "list",
  outputDir: "test-results/browser",
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 375, height: 780 },
    locale: "en-US",
    timezoneId: "America/New_York",
  },
});
