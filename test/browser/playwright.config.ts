import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { findChromium } from "./support/chromium";

const DISABLED_FEATURES = [
  // Each new context would render the address bar's popups, which costs as much as starting the app.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // This switch replaces Playwright's own, so it repeats the features that affect tests or use the network.
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch"
];

export default defineConfig({
  // The tour is the longest file, so it starts first.
  projects: [
    { name: "tour", testMatch: "tour.spec.ts" },
    { name: "journeys", testMatch: "*.spec.ts", testIgnore: "tour.spec.ts" }
  ],
  globalSetup: "./support/global_setup.ts",
  outputDir: "test-results",
  reporter: "list",
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  // Each worker's server opens up to 20 of PostgreSQL's default 100 connections.
  workers: Math.min(availableParallelism(), 3),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Asia/Shanghai",
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-background-networking",
        "--disable-component-update",
        `--disable-features=${DISABLED_FEATURES.join()}`,
        "--disable-gpu",
        "--disable-sync",
        "--use-fake-device-for-media-stream"
      ]
    }
  }
});
