import { chromiumPath } from '@dohani/dev/chromium';
import { defineConfig } from '@playwright/test';

// The tests and the browser must agree on what day it is.
process.env.TZ = 'Asia/Kolkata';

export default defineConfig({
  testDir: 'browser',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    viewport: { width: 360, height: 640 },
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
  projects: [
    { name: 'checks', testIgnore: 'screenshots.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts' },
  ],
});
