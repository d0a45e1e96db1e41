import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './tools/chromium';

// Clear of the dev page's ports, so that the tests can run beside it.
const PORT = '8181';
const baseURL = `http://localhost:${PORT}`;

// It is always about noon in the browser, so that no test runs over midnight. These zones count westwards.
const hoursPastNoon = new Date().getUTCHours() - 12;
const timezoneId = `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    locale: 'en-GB',
    timezoneId,
    // The coach then moves only in a workout, which leaves the CPU to the tests.
    contextOptions: { reducedMotion: 'reduce' },
    viewport: { width: 1200, height: 900 },
    actionTimeout: 30_000,
    launchOptions: chromiumOptions(),
  },
  webServer: {
    command: 'npm run preview',
    env: { PORT },
    url: baseURL,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
