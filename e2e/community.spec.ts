import { addClues, request, newModerator, newVolunteer } from './support/api';
import { expect, test } from './support/fixtures';
import { placeRider } from './support/walk';

const CLUE = 'A granite curb begins on your left, after a driveway.';
const STOP_ID = '2050';

test('a clue written offline is sent, approved, heard by a rider, and taken away by three flags', async ({
  app,
  page,
  context,
  mbta,
}) => {
  const stop = await request(mbta, `/stops/${STOP_ID}`);
  const [author, moderator, ...flaggers] = await Promise.all(
    [newVolunteer, newModerator, newVolunteer, newVolunteer, newVolunteer].map((create) => create(mbta)),
  );
  const approved = () => request(mbta, `/stops/${STOP_ID}/clues`);
  const rider = await placeRider(app, stop, 90, 20);
  const row = (clues) => app.button(new RegExp(`^${stop.spokenName}.*, ${clues}$`)).first();

  /** A fresh install, as on another person's phone. */
  async function pickUpPhone(account?) {
    await page.goto(`${mbta.url}/health`);
    await page.evaluate(() => localStorage.clear());
    await app.open(mbta.url);
    if (account) await app.signIn(account);
  }

  await test.step('a volunteer writes it offline and reconnects', async () => {
    await pickUpPhone(author);
    await app.press('Volunteer map');
    await row('no clues').click();
    await app.press('Add clue');
    await context.setOffline(true);
    await app.writeClue(CLUE, 'Walking east', '30 ft');
    await app.press('Save clue');
    await app.hear('Kept on this phone');
    await app.expectText('Waiting to send.');
    expect(await request(mbta, '/moderation/clues', undefined, moderator.token)).toEqual([]);

    await context.setOffline(false);
    await app.expectText('Pending review.');
    await app.hear('1 waiting change was sent.');
    expect(await approved()).toEqual([]);
  });

  await test.step('a moderator approves it', async () => {
    await pickUpPhone(moderator);
    await app.press('Moderation queue');
    await app.expectText(CLUE);
    await app.press('Approve clue 1');
    await app.hear('Clue approved.');
    await expect(app.heading('Clues to review: 0')).toBeFocused();
  });

  await test.step('a rider hears it', async () => {
    await pickUpPhone();
    await row('1 clue').click();
    await app.stopClock();
    await app.press('Start guidance');
    await expect(app.button('Next clue')).toBeVisible();
    await rider.walkUntil(12);
    await app.hear(CLUE);
    await page.clock.resume();
  });

  await test.step('three volunteers flag it', async () => {
    for (const flagger of flaggers) {
      expect(await approved()).toHaveLength(1);
      await pickUpPhone(flagger);
      await app.press('Volunteer map');
      await row('1 clue').click();
      await app.press('Flag clue 1');
      await app.field('What is wrong with it?').fill('The curb is on the right.');
      await app.press('Send flag');
      await app.hear('Flag sent.');
    }
    expect(await approved()).toEqual([]);
    await pickUpPhone();
    await row('no clues').click();
    await app.expectText('This stop has no clues yet');
  });
});

test('a double click or a repeated Enter decides one clue, and dismisses one report', async ({
  app,
  page,
  ownSample: backend,
}) => {
  const moderator = await newModerator(backend);
  // The cards are all one size, so that the second click falls on the next one's button.
  for (const { id } of await request(backend, '/moderation/clues', undefined, moderator.token))
    await request(backend, '/moderation/clues', { clueId: id, action: 'retire' }, moderator.token);
  const texts = ['A granite post.', 'A wooden post.', 'A concrete post.', 'A painted post.'];
  await addClues(
    backend,
    moderator.token,
    'sample-6',
    texts.map((text) => [90, 30, text]),
  );
  for (const reason of texts.slice(1)) await request(backend, '/stops/sample-6/reports', { reason });
  await app.open(backend.url);
  await app.signIn(moderator);
  await app.press('Moderation queue');

  for (const [button, list] of [
    ['Approve clue 1', 'Clues to review'],
    ['Dismiss report 1', 'Problem reports'],
  ]) {
    await app.button(button).dblclick({ delay: 120 });
    await expect(app.heading(`${list}: 3`)).toBeVisible();
    await app.button(button).press('Enter');
    await expect(app.heading(`${list}: 2`)).toBeFocused();
    await page.keyboard.press('Enter');
  }
  for (const list of ['clues', 'reports'])
    expect(await request(backend, `/moderation/${list}`, undefined, moderator.token)).toHaveLength(2);
});
