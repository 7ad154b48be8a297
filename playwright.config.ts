import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGS, findChromium } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.build/test-results',
  globalSetup: './e2e/support/web-build.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  retries: Number(process.env.E2E_RETRIES ?? 0),
  timeout: process.env.SCREENSHOTS ? 600_000 : 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
  },
});
