import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  tsconfig: './tsconfig.json',
  fullyParallel: true,
  workers: '100%',
  timeout: 240_000,
  expect: { timeout: 30_000 },

  reporter: 'list',
  use: {
    viewport: { width: 1180, height: 820 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    serviceWorkers: 'block',
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
});
