import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type Backend, startBackend } from '../server/__tests__/support/spawn';
import { request } from './support/api';
import { auditFaults } from './support/audit';
import { test as base, expect } from './support/fixtures';
import { replayCapture } from './support/live-captures';

const UNCHECKED = 'Closures could not be checked.';
const ASKS = 'Guide me there anyway';

const madeUp = (id, effect, entity) => ({ id, alert: { effect, informedEntity: [entity] } });
const ADDED_ALERTS = [
  madeUp('with buses predicted', 'NO_SERVICE', { stopId: '2046' }),
  madeUp('station', 'NO_SERVICE', { stopId: 'place-davis' }),
  madeUp('one way', 'DETOUR', { routeId: '14', directionId: 0 }),
];

const CASES = [
  { stopId: '13829', kind: 'closed', lead: 'This stop is closed.' },
  { stopId: '2046', kind: 'closed', lead: 'This stop is closed.' },
  { stopId: '5104', kind: 'closed', lead: 'This stop is closed.' },
  { stopId: '17', kind: 'changed', lead: 'A relocation affects this stop.' },
  { stopId: '371', kind: 'changed', lead: 'A detour affects route 23 at this stop.' },
  { stopId: '1519', kind: 'notice', lead: '60, 65 detoured.' },
  { stopId: '64000', kind: 'notice', lead: 'Route 14 outbound detoured.' },
];

let running: Backend | undefined;

const test = base.extend<{ live: Backend }>({
  /** The MBTA's stops with both of its captures. The `mbta` fixture has the stops, and its feeds are down. */
  async live({ shared }, provide) {
    if (!running) {
      const folder = mkdtempSync(join(tmpdir(), 'navigator-'));
      const replay = (name, added) =>
        replayCapture(shared(`mbta/gtfs-rt/${name}`), join(folder, name), added);
      const env = {
        DATA_DIR: folder,
        TRIP_UPDATES_URL: replay('TripUpdates-2022-11-16.pb', []),
        ALERTS_URL: replay('Alerts-2024-07-24.pb', ADDED_ALERTS),
      };
      running = await startBackend({ web: true, gtfsSource: shared('mbta/gtfs'), env });
    }
    await provide(running);
  },
});

test.describe.configure({ mode: 'default' });
test.afterAll(async () => {
  await running?.stop();
  if (running) rmSync(running.dataDir, { recursive: true });
});

const FAULTS = {
  offline: (page) => page.context().setOffline(true),
  hanging: (page) => page.route('**/alerts', () => {}),
  async 'with the feed down'(page, mbta) {
    const refusal = await fetch(`${mbta.url}/alerts`);
    const answer = { status: refusal.status, json: await refusal.json() };
    await page.route('**/alerts', (route) => route.fulfill(answer));
  },
};

async function openBeside(app, live, stopId) {
  await app.allowLocation(await request(live, `/stops/${stopId}`));
  await app.open(live.url);
  await expect(app.stopRows().first()).toBeVisible();
}

for (const [state, fail] of Object.entries({ online: null, ...FAULTS })) {
  for (const { stopId, kind, lead } of CASES) {
    test(`${state}, the alert at stop ${stopId} reaches a rider who opened Home earlier`, async ({
      app,
      page,
      live,
      mbta,
    }) => {
      const answered = page.waitForResponse('**/alerts').then((response) => response.finished());
      await openBeside(app, live, stopId);
      await answered;
      await fail?.(page, mbta);
      if (fail) await page.clock.fastForward('06:00');

      const row = app.stopRows().first();
      await expect(row).toHaveAccessibleName(kind === 'notice' ? /^(?!.*detour)/ : new RegExp(`^${lead}`));
      await row.click();
      await app.hear(lead);
      // A hanging check is still under way here; the tests below wait for it to time out.
      if (state === 'online') await expect(page.getByText(UNCHECKED)).toHaveCount(0);
      else if (state !== 'hanging') await app.hear(UNCHECKED);
      if (kind === 'closed') await expect(page.getByText(/\d minute|Arriving|No buses due/)).toHaveCount(0);

      await app.press('Start guidance');
      if (kind === 'notice') return expect(app.button('Stop guidance')).toBeVisible();
      if (kind === 'closed')
        await expect(page.getByRole('dialog').locator(app.stopRows()).first()).toBeVisible();
      await app.press(ASKS);
      await app.press("I'm at the stop");
      await app.expectText(lead);
      await expect(page.getByText('Wait beside the sign')).toHaveCount(0);
    });
  }
}

for (const [state, fail] of Object.entries({
  ...FAULTS,
  offline: (page) => page.route('**/alerts', (route) => route.abort()),
})) {
  test(`${state} from the start, a rider at the stop hears that closures were not checked`, async ({
    app,
    page,
    live,
    mbta,
  }) => {
    await fail(page, mbta);
    await openBeside(app, live, '13829');
    await app.stopRows().first().click();
    await app.press('Start guidance');
    await app.press("I'm at the stop");
    await app.expectText(UNCHECKED);
    await app.hear(UNCHECKED);
  });
}

test("a closed stop's dialog leads to an open stop going the same way", async ({ app, page, live }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.setTextScale(2);
  await openBeside(app, live, '2046');
  await app.stopRows().first().click();
  await app.press('Start guidance');
  const offered = page.getByRole('dialog').locator(app.stopRows());
  await expect(offered).toHaveCount(2);
  for (const row of await offered.all())
    await expect(row).toHaveAccessibleName(/^Mount Auburn.*71 to Watertown/);
  expect(await auditFaults(page)).toEqual([]);
  const [name] = (await offered.first().getAttribute('aria-label'))!.split(',');
  await offered.first().click();
  await expect(app.heading(name)).toBeFocused();
});

test('Arrivals warns at stop 17, and lists each route and direction once at Nubian', async ({
  app,
  page,
  live,
}) => {
  await openBeside(app, live, '17');
  await app.tab('Arrivals');
  await expect(app.button(/^A relocation affects this stop\. Route 10 \w+, \d+ minute/)).toBeVisible();

  await openBeside(app, live, '64000');
  await app.tab('Arrivals');
  await expect(app.button(/^Route 44 outbound, \d+ minutes.* At Nubian/)).toBeVisible();
  const routes = await app
    .button(/^Route/)
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel!.split(',')[0]));
  expect(routes).toEqual([...new Set(routes)]);
  expect(await auditFaults(page)).toEqual([]);
});
