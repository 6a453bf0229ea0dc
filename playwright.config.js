import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/support/device.js';

export default defineConfig({
  testDir: 'test/e2e',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  // The emulator can lose a write for a listener that starts during its commit. A retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 25_000 },
  projects: [
    { name: 'journeys', testMatch: '*.spec.js', testIgnore: 'routes.spec.js', dependencies: ['demo'] },
    { name: 'routes', testMatch: 'routes.spec.js', dependencies: ['demo'] },
    { name: 'demo', testMatch: 'demo.setup.js' },
  ],
  use: { launchOptions: getLaunchOptions(), actionTimeout: 25_000 },
});
