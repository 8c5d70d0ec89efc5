import { defineConfig } from "@playwright/test";

import { launchOptions, PHONE } from "./e2e/support/chromium";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE, launchOptions, actionTimeout: 20_000, serviceWorkers: "block" },
});
