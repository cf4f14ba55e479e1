import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/chromium.cjs';

export default defineConfig({
  testDir: 'e2e',
  snapshotPathTemplate: 'e2e/transcripts/{arg}{ext}',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions,
  },
});
