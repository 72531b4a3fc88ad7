import { defineConfig, type PlaywrightTestOptions } from "@playwright/test"

import { findChromium } from "./e2e/support/chromium"
import type { PreviewOptions } from "./e2e/support/fixtures"

const PREVIEW_PORT = 8083
const PHONE = { width: 360, height: 780 }

const SCREENSHOT_VARIANTS: Record<string, Partial<PreviewOptions & PlaywrightTestOptions>> = {
  "ar-light": { language: "ar" },
  "ar-dark": { language: "ar", colorScheme: "dark" },
  "en-light": { language: "en" },
  "en-dark": { language: "en", colorScheme: "dark" },
  "ar-landscape": { language: "ar", viewport: { width: PHONE.height, height: PHONE.width } },
  "ar-large-text": { language: "ar", fontScale: 2 },
  "en-large-text": { language: "en", fontScale: 2 },
}

export default defineConfig<PreviewOptions>({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: PHONE,
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ["--use-fake-device-for-media-stream"],
    },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
    // A tour visits every state of some screens. It checks each with axe, or saves it as a PNG.
    {
      name: "accessibility",
      testDir: "e2e/tours",
      testMatch: "*.tour.ts",
      use: { language: "ar" },
    },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, options]) => ({
      name: `screenshots-${name}`,
      testDir: "e2e/tours",
      testMatch: "*.tour.ts",
      use: { ...options, deviceScaleFactor: 2, screenshotDirectory: `screenshots/${name}` },
    })),
  ],
  // With PREVIEW_URL, the tests use a preview that is already running.
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npm run preview:build && npm run serve --workspace dev -- --port ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
        timeout: 600_000,
      },
})
