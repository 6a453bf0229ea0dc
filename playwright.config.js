import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/support/device.js';

export default defineConfig({
  testDir: 'test/e2e',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 25_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 25_000 },
});
