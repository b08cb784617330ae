import { defineConfig } from "@playwright/test";
import { APP_URL } from "./dev/stack/expo";
import { chromiumLaunchOptions, HEADLESS_SHELL } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  outputDir: ".local/test-results",
  globalTeardown: "./e2e/checkIndexes.ts",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 30_000,
    launchOptions: chromiumLaunchOptions(HEADLESS_SHELL),
  },
});
