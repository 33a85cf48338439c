import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './test/preview/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/build-once.ts',
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  // Generous, since only a failure waits this long.
  timeout: 180_000,
  expect: { timeout: 40_000 },
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 40_000, screenshot: 'only-on-failure' },
});
