import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  tsconfig: './tsconfig.json',
  fullyParallel: true,
  workers: '100%',
  timeout: 300_000,
  // Twice the longest that the queue waits between two tries.
  expect: { timeout: 60_000 },
  reporter: 'list',
  use: {
    viewport: { width: 1180, height: 820 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 60_000,
    serviceWorkers: 'block',
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
});
