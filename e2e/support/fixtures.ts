/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its first parameter. */
import { test as base, expect } from '@playwright/test';

import { NO_SHARED_FOLDER, sharedPath } from '../../scripts/shared-folder.cjs';
import { type Backend, startBackend } from '../../server/__tests__/support/spawn';
import { App } from './app';

/** Chromium logs each request that a test fails on purpose. */
const FAILED_REQUEST = /^Failed to load resource: (net::|.* status of (401|503))/;

const serving =
  (options: Parameters<typeof startBackend>[0]) =>
  async ({}, provide) => {
    const backend = await startBackend({ web: true, ...options });
    await provide(backend);
    await backend.stop();
  };

interface TestFixtures {
  app: App;
  ownSample: Backend;
  shared: (inside: string) => string;
  mbta: Backend;
}

export const test = base.extend<TestFixtures, { sample: Backend; started: { mbta?: Backend } }>({
  /** Shared by a worker's tests, so they leave its clues and queue alone. */
  sample: [serving({}), { scope: 'worker', timeout: 180_000 }],
  ownSample: serving({}),

  /** Gives paths in the shared folder. Where that is absent, a test that asks for this, or for `mbta`, skips. */
  async shared({}, provide, testInfo) {
    testInfo.skip(!sharedPath, NO_SHARED_FOLDER);
    await provide(sharedPath);
  },

  /** The backend on the MBTA's own stops, started once for a worker. */
  async mbta({ shared, started }, provide) {
    await provide((started.mbta ??= await startBackend({ web: true, gtfsSource: shared('mbta/gtfs') })));
  },

  started: [
    async ({}, provide) => {
      const started: { mbta?: Backend } = {};
      await provide(started);
      await started.mbta?.stop();
    },
    { scope: 'worker' },
  ],

  async app({ page }, provide) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !FAILED_REQUEST.test(message.text())) errors.push(message.text());
    });
    const app = new App(page);
    await app.prepare();
    await provide(app);
    expect(errors, 'errors in the page').toEqual([]);
  },
});

export { expect };
