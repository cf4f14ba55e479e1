import { SAMPLE_SIGN_INS } from '../server/sample/facts';
import { expect, test } from './support/fixtures';
import { Reader } from './support/reader';

async function launch(app, backend) {
  await app.open(backend.url);
  await expect(app.stopRows()).toHaveCount(10);
  const reader = new Reader(app);
  await reader.start();
  return reader;
}

async function openNearest(app, reader) {
  await reader.use(/^button, Harbor Street at Anchor Lane/, /^heading, Harbor Street/);
  await app.expectText(/^Then /);
}

test('a rider reaches guidance in at most 8 swipes and 2 activations, then the sign and its arrivals', async ({
  app,
  sample,
}) => {
  const reader = await launch(app, sample);
  await openNearest(app, reader);
  await reader.use(/^button, Start guidance/, /^heading, Harbor Street/);
  expect(reader.swipes).toBeLessThanOrEqual(8);
  expect(reader.activations).toBe(2);

  for (const words of [
    'The stop is',
    'An iron fence',
    'concrete to brick',
    'square metal pole',
    'You have arrived',
  ]) {
    await reader.hear(words);
  }
  await reader.use(/^button, Repeat/);
  await reader.hear('Clue 3 of 3');
  await reader.use(/^button, I'm at the stop/, /^heading, At the stop/);
  await reader.hear('Guidance has ended');
  await reader.use(/^button, Arrivals/, /^heading, Arrivals/);
  await expect(app.heading('Route 70')).toBeVisible();
  await reader.swipeTo(/^button, Route 71/);
  expect(reader.transcript()).toMatchSnapshot('rider.txt');
});

test('a rider searches for a stop', async ({ app, sample }) => {
  const reader = await launch(app, sample);
  await reader.type(/^textbox, Search/, 'anchor and harbor');
  await reader.use(/^button, Search/, /^heading, Search/);
  await app.expectText(/^2 stops found\.$/);
  await app.page.clock.runFor(15_000);
  await reader.hear('stops found');
  await reader.use(/^button, .*Tidewater/, /^heading, Harbor Street/);
  await reader.use(/^button, Back/, /^button, .*Tidewater/);
  expect(reader.transcript()).toMatchSnapshot('search.txt');
});

test('a rider saves two routes and reorders them', async ({ app, sample }) => {
  const reader = await launch(app, sample);
  await openNearest(app, reader);
  for (const route of [70, 71]) {
    await reader.use(new RegExp(`^button, Save route ${route}`));
    await reader.hear(`Saved route ${route}`);
  }
  await reader.use(/^tab, Saved/, /^heading, Saved routes/);
  await reader.use(/^button, Reorder or delete/);
  await reader.hear('Each route now has');
  await reader.use(/^button, Move down: Route 70/);
  await reader.hear('Moved to 2 of 2');
  await reader.swipeTo(/^Route 71/, 'previous');
  expect(reader.transcript()).toMatchSnapshot('saved-routes.txt');
});

test('a rider changes settings, and Home then speaks in meters', async ({ app, sample }) => {
  const reader = await launch(app, sample);
  await reader.openTab('Settings', /^heading, Settings/);
  await reader.use(/^radio, Meters/);
  await reader.use(/^switch, Haptics/);
  await reader.swipeTo(/^radio, Meters, checked/, 'previous');
  await reader.swipeTo(/^switch, Haptics.*not checked/);
  await reader.use(/^tab, Home/, /^heading, Find a bus stop/);
  await reader.swipeTo(/^button, .*100 meters/);
  expect(reader.transcript()).toMatchSnapshot('settings.txt');
});

test('a volunteer signs up and adds a clue without touching the map', async ({ app, ownSample }) => {
  const reader = await launch(app, ownSample);
  await reader.openTab('Account', /^heading, Sign in/);
  await reader.use(/^button, I need an account/, /^textbox, Email/);
  await reader.hear('Creating an account');
  await reader.swipeTo(/^Riders need no account/, 'previous');
  await reader.type(/^textbox, Email/, 'robin@example.org');
  await reader.type(/Password/, 'a long password');
  await reader.type(/^textbox, Your name/, 'Robin');
  await reader.use(/^checkbox, I want to add clues/);
  await reader.use(/^button, Create account/, /^heading, (Your account|Sign in)/);
  await reader.hear('Signed in as Robin');
  await reader.use(/^button, Volunteer map/, /^heading, Volunteer map/);
  await reader.use(/^button, Harbor Street at Anchor Lane/, /^heading, Clues at/);
  await reader.use(/^button, Add clue/, /^heading, Add a clue/);
  await reader.type(/^combobox, Kind of landmark/, 'Other');
  await reader.type(/^textbox, Clue text/, 'A fire hydrant stands on your left.');
  await reader.type(/^combobox, Way the rider walks/, 'Walking e');
  await reader.type(/^textbox, Distance/, '30 ft');
  await reader.use(/^checkbox, This is a permanent/);
  await reader.use(/^button, Save clue/, /^button, Add clue/);
  await reader.hear('Clue saved');
  await app.expectText('Pending review.');
  await reader.swipeTo(/fire hydrant/);
  expect(reader.transcript()).toMatchSnapshot('volunteer.txt');
});

test('a moderator rejects one clue and approves another', async ({ app, ownSample }) => {
  const reader = await launch(app, ownSample);
  await reader.openTab('Account', /^heading, Sign in/);
  await reader.type(/^textbox, Email/, SAMPLE_SIGN_INS.moderator.email);
  await reader.type(/Password/, SAMPLE_SIGN_INS.moderator.password);
  await reader.use(/^button, Sign in/, /^heading/);
  await reader.hear('Signed in as');
  await reader.use(/^button, Moderation queue/, /^heading, Moderation queue/);
  await expect(app.heading('Clues to review: 2')).toBeVisible();
  await reader.use(/^button, Reject clue 1/, /^heading, Reject this clue/);
  await reader.type(/^textbox, Reason/, 'Wrong side.');
  await reader.use(/^button, Reject clue/, /^heading, Clues to review/);
  await reader.hear('Clue rejected');
  await reader.use(/^button, Approve clue 1/, /^heading, Clues to review/);
  await reader.hear('Clue approved');
  await reader.swipeTo(/^No clues are waiting/);
  expect(reader.transcript()).toMatchSnapshot('moderator.txt');
});
