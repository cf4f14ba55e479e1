import { SAMPLE_SIGN_INS, SAMPLE_STOP_IDS } from '../server/sample/facts';
import { expect, test } from './support/fixtures';
import { NEAREST, saveBothRoutes } from './support/tours';

test.beforeEach(({ app, sample }) => app.open(sample.url));

test('acceptance check 11: dragging reorders saved routes, and they survive a restart', async ({
  app,
  page,
  sample,
}) => {
  await saveBothRoutes(app);
  await app.tab('Saved');
  await app.press('Reorder or delete');
  const handles = page.getByTestId('drag-handle');
  const to = await handles.last().boundingBox();
  await handles.first().hover();
  await page.mouse.down();
  await page.mouse.move(to.x + to.width / 2, to.y + to.height, { steps: 10 });
  await page.mouse.up();
  await app.hear('Moved to 2 of 2.');

  await app.open(sample.url);
  await expect(app.button(/^Route 7/)).toHaveCount(2);
  await app.tab('Saved');
  await expect(app.button(/^Route 7/)).toHaveText([/^71/, /^70/]);
});

test('a double tap on the guidance panel says where the stop is, and one tap does not', async ({
  app,
  page,
}) => {
  await app.press(NEAREST);
  await app.press('Start guidance');
  await app.hear('You have arrived');
  await page.clock.runFor(30_000);
  await app.stopClock();
  await page.evaluate(() => (window.spoken = []));

  await page.getByTestId('guidance-panel').click();
  await page.clock.runFor(2000);
  expect(await app.spoken()).toEqual([]);
  await page.getByTestId('guidance-panel').dblclick();
  await app.hear('Beacon: very close', 2);
});

test('a marker on the plain plot opens its stop', async ({ app, page }) => {
  await app.signIn(SAMPLE_SIGN_INS.volunteer);
  await app.press('Volunteer map');
  await page.getByTestId(`marker-${SAMPLE_STOP_IDS.closed}`).click();
  await app.expectScreen('Clues at Lantern Avenue at Harbor Street');
});
