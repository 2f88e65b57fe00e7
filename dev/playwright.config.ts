import { defineConfig } from '@playwright/test';
import { PHONE_VIEWPORT } from './testing/browser/captureScreenshots';
import { findChromium } from './testing/browser/chromium';
import { TEST_CLOCK } from './testing/testClock';

export default defineConfig({
  globalSetup: './testing/browser/servePreview.ts',
  outputDir: 'output/playwright',
  reporter: 'list',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    // Workers load this file again, after the global setup has set the variable.
    baseURL: process.env.PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: TEST_CLOCK.timeZone,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Phones do not hint fonts, and hinting changes text widths.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
