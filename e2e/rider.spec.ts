import { addApprovedClues, request } from './support/api';
import { expect, test } from './support/fixtures';
import { NEAREST } from './support/tours';
import { placeRider } from './support/walk';

const FAR_CLUE = 'A brick wall begins on your right.';
const NEAR_CLUE = 'The sidewalk changes from concrete to brick.';
const OTHER_WAY = 'A mailbox stands at the curb on your left.';

test.describe('on the real stops', () => {
  test('acceptance checks 1 and 4: a rider in Watertown is talked to stop 2046 and hears its clues in order', async ({
    app,
    mbta,
  }) => {
    await addApprovedClues(mbta, '2046', [
      [90, 20, NEAR_CLUE],
      [270, 40, OTHER_WAY],
      [90, 60, FAR_CLUE],
    ]);
    const rider = await placeRider(app, await request(mbta, '/stops/2046'), 90, 100);
    await app.open(mbta.url);

    await expect(app.stopRows()).toHaveCount(10);
    await app.expectText('No saved routes yet');
    const twins = app.button(/^Mount Auburn Street at Main Street/);
    await expect(twins).toHaveCount(2);
    await expect(twins.nth(0)).toHaveAccessibleName(/ feet\. 71 to Watertown.*3 clues$/);
    await expect(twins.nth(1)).toHaveAccessibleName(/ feet\. 71 to Harvard.*no clues$/);

    await twins.first().click();
    await app.stopClock();
    await app.press('Start guidance');
    await app.expectScreen('Mount Auburn Street at Main Street');
    await expect(app.button('Next clue')).toBeVisible();
    await rider.walkUntil(24);
    await app.hear(FAR_CLUE, 0);
    await rider.walkUntil(14);
    await app.hear(NEAR_CLUE, 0);
    await app.press('Previous clue');
    await app.hear('Clue 1 of 2');
    await app.press('Next clue');
    await app.hear('Clue 2 of 2');

    const said = (await app.spoken()).join('\n');
    const approach = said.slice(0, said.indexOf(FAR_CLUE));
    const feet = [...approach.matchAll(/(\d+) feet(?: away)?, (?:12 o'clock|to the east)/g)].map((found) =>
      Number(found[1]),
    );
    expect(feet.length).toBeGreaterThanOrEqual(3);
    expect(feet).toEqual([...new Set(feet)].sort((a, b) => b - a));
    expect(approach).toContain("12 o'clock");
    expect(approach).toContain('may point across traffic');
    expect(said).toMatch(
      new RegExp(
        `Clue 1 of 2, 60 feet before the sign(, probably behind you)?. ${FAR_CLUE}.*Clue 2 of 2, 20 feet before the sign. ${NEAR_CLUE}`,
        's',
      ),
    );
    expect(said).not.toContain(OTHER_WAY);
    expect(said).not.toContain('arrived');
  });
});

test("on the sample, two clicks start guidance, which runs to the beacon's arrival and on to Arrivals", async ({
  app,
  page,
  sample,
}) => {
  await app.open(sample.url);
  await app.expectText('Sample data');
  await app.press(NEAREST);
  await app.press('Start guidance');
  await app.hear('You have arrived. Check the clues to confirm.');
  await app.expectText('Beacon: very close');
  expect((await app.spoken()).join(' ')).toMatch(
    /The stop is \d+ feet away.*o'clock.*An iron fence begins.*concrete to brick.*square metal pole.*You have arrived/,
  );

  await app.press("I'm at the stop");
  await app.press('Arrivals');
  await app.expectScreen('Arrivals');
  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('At this stop');
  await expect(app.button(/^Route 70 .*(minute|Arriving).*Anchor Lane/).first()).toBeVisible();
});

test('the guidance buttons stay in place from the approach to the last clue', async ({
  app,
  page,
  sample,
}) => {
  const places = () =>
    page
      .getByRole('button', { name: /(Next|Previous) clue|Repeat|stop/i })
      .evaluateAll((buttons) => buttons.map((button) => button.getBoundingClientRect().toJSON()));
  await app.open(sample.url);
  await app.press(NEAREST);
  await app.press('Start guidance');
  await app.hear('feet');
  const before = await places();
  expect(before).toHaveLength(6);

  await app.hear('You have arrived');
  await app.press('Next clue');
  await app.press('Next clue');
  await app.hear('square metal pole');
  expect(await places()).toEqual(before);
});
