import { addApprovedClues, request } from './support/api';
import { auditFaults, measuredFaults } from './support/audit';
import { expect, test } from './support/fixtures';
import { placeRider } from './support/walk';

/** The longest spoken name in the feed. */
const STOP_ID = '8471';
const CLUE = 'An uninterrupted wrought-iron fence runs along your right. '.repeat(4).slice(0, 199) + '.';

for (const scale of [2, 3]) {
  test(`the longest name and a 200-character clue fit 320 points at ${scale * 100}% text`, async ({
    app,
    page,
    mbta,
  }) => {
    const stop = await request(mbta, `/stops/${STOP_ID}`);
    if (!stop.clueCount) await addApprovedClues(mbta, STOP_ID, [[90, 30, CLUE]]);
    const rider = await placeRider(app, stop, 90, 20);
    await page.setViewportSize({ width: 320, height: 568 });
    await app.setTextScale(scale);
    await app.open(mbta.url);
    await expect(app.stopRows().first()).toBeVisible();
    await expect(page.getByText('Settings', { exact: true })).toHaveCSS('font-size', `${13 * scale}px`);
    expect(await measuredFaults(page)).toEqual([]);

    await app.press(/, 1 clue$/);
    await app.expectScreen(stop.spokenName);
    await page.getByRole('radio').click();
    expect(await measuredFaults(page)).toEqual([]);

    await app.stopClock();
    await app.press('Start guidance');
    await expect(app.button('Next clue')).toBeInViewport({ ratio: 1 });
    await rider.walkUntil(12);
    await app.hear(CLUE);
    await expect(page.getByTestId('guidance-panel').getByText(CLUE)).toBeInViewport();
    expect(await measuredFaults(page)).toEqual([]);
    await app.press('Stop guidance');
    await expect(app.button('Start guidance')).toBeVisible();
  });
}

test('without location, Home explains and search works, and guidance says why it cannot start', async ({
  app,
  page,
  mbta,
}) => {
  await app.open(mbta.url);
  await app.expectText('Location is not allowed');
  expect(await auditFaults(page)).toEqual([]);
  await app.search('stop 2048');
  await app.press(/^Mount Auburn Street at Main Street/);
  await app.press('Start guidance');
  await expect(app.heading("Guidance can't start")).toBeFocused();
  expect(await auditFaults(page)).toEqual([]);
});
