import { defineConfig } from '@playwright/test';
import { findHeadlessChromium } from './dev/support/chromium';

export default defineConfig({
  testDir: 'test/journeys',
  globalSetup: './test/support/template-database.ts',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findHeadlessChromium(),
      // Without a GPU, Chromium would emulate one, which takes more CPU time than all the rest.
      args: ['--disable-gpu', '--disable-software-rasterizer'],
    },
  },
  projects: [
    { name: 'web-export', testMatch: 'web-export.setup.ts', timeout: 600_000 },
    {
      name: 'journeys',
      testIgnore: 'production.spec.ts',
      dependencies: ['web-export'],
      // The server would otherwise compress the bundle and the fonts again for every test.
      use: { extraHTTPHeaders: { 'Accept-Encoding': 'identity' } },
    },
    { name: 'production', testMatch: 'production.spec.ts' },
  ],
});
