// Makes the pictures in docs/screenshots, from the sample.
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import config from '../playwright.config';
import { ROOT, startBackend } from '../server/__tests__/support/spawn';
import { App } from './support/app';
import { NEAREST } from './support/tours';

async function main() {
  const backend = await startBackend({ web: true });
  const browser = await chromium.launch(config.use.launchOptions);
  try {
    const page = await browser.newPage({ viewport: config.use.viewport, deviceScaleFactor: 2 });
    const picture = (name) => page.screenshot({ path: join(ROOT, `docs/screenshots/${name}.png`) });
    const app = new App(page);
    await app.prepare();
    await app.open(backend.url);
    await app.stopRows().nth(9).waitFor();
    await picture('home');
    await app.press(NEAREST);
    await app.expectText(/^Then /);
    await picture('stop');
    await app.press('Start guidance');
    await app.hear("o'clock");
    await picture('guidance');
    await page.emulateMedia({ colorScheme: 'dark' });
    await app.hear('An iron fence');
    await picture('guidance-dark');
  } finally {
    await browser.close();
    await backend.stop();
  }
}

main();
