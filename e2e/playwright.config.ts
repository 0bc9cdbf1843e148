import { defineConfig } from '@playwright/test';
import { findChromium } from './support/chromium.js';

export default defineConfig({
  projects: [
    { name: 'tests', testDir: 'tests' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      testMatch: '*.capture.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  globalSetup: './support/previewServer.ts',
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: true,
  timeout: 600_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
