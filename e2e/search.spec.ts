import { request } from './support/api';
import { auditFaults } from './support/audit';
import { expect, test } from './support/fixtures';

test("known faults: search puts the rider's own stop first, and names the town", async ({
  app,
  page,
  mbta,
}) => {
  await page.setViewportSize({ width: 320, height: 800 });
  await app.allowLocation(await request(mbta, '/stops/918'));
  await app.open(mbta.url);
  await expect(app.stopRows().first()).toBeVisible();
  await app.search('washington street');
  await expect(app.stopRows().first()).toHaveAccessibleName(
    /^Washington Street at Chestnut Hill Avenue, Boston/,
  );

  await app.field('Search stop or route').fill('mt aubrun and main watertown');
  await app.expectText('2 stops found.');
  await expect(app.button(/^Mount Auburn Street at Main Street, Watertown/)).toHaveCount(2);
  expect(await auditFaults(page)).toEqual([]);
});
