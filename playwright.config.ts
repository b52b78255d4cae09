import { defineConfig } from '@playwright/test';
import { systemChromium } from './dev/chromium.ts';
import { PHONE } from './test/browser/support/screens.ts';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: systemChromium(),
    actionTimeout: 15_000,
    viewport: PHONE,
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    contextOptions: { reducedMotion: 'reduce' },
    // Filling its cache would slow every test. A spec that reloads while offline allows it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
