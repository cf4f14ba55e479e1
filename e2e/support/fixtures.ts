import { test as base, expect } from '@playwright/test';

import { App } from './app';
import { type Backend, sharedData, startBackend } from '../../server/__tests__/support/spawn';

export const MBTA_FEED = sharedData('mbta/gtfs');

/** Chromium logs each request that a test fails on purpose. */
const FAILED_REQUEST = /^Failed to load resource: (net::|.* status of (401|503))/;

const serving =
  (options: Parameters<typeof startBackend>[0]) =>
  // Playwright reads a fixture's needs from this pattern.
  // eslint-disable-next-line no-empty-pattern
  async ({}, provide) => {
    const backend = await startBackend({ web: true, ...options });
    await provide(backend);
    await backend.stop();
  };

export const test = base.extend<{ app: App; ownSample: Backend }, { sample: Backend; mbta: Backend }>({
  /** Shared by a worker's tests, so they leave its clues and queue alone. */
  sample: [serving({}), { scope: 'worker', timeout: 180_000 }],
  ownSample: serving({}),
  mbta: [serving({ gtfsSource: MBTA_FEED.path }), { scope: 'worker', timeout: 180_000 }],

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
