// Playwright is only the test runner here: no browser starts.
import { defineConfig } from "@playwright/test";

import type { Options } from "./fixtures";

export default defineConfig<Options>({
  timeout: 120_000,
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  outputDir: "../test-results/phone",
  projects: [
    { name: "ios", use: { platform: "ios" }, testIgnore: "*.android.spec.ts" },
    { name: "android", use: { platform: "android" } },
  ],
});
