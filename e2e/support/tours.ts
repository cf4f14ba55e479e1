import type { Backend } from '../../server/__tests__/support/spawn';
import { SAMPLE_SIGN_INS } from '../../server/sample/facts';
import type { App } from './app';
import { expect } from './fixtures';

export const NEAREST = /^Harbor Street at Anchor Lane.*5 clues$/;
const WITHOUT_CLUES = /^Harbor Street at Mount Gull/;
const CLOSED = /^This stop is closed\. Lantern Avenue at Harbor Street/;

type Check = (state: string) => Promise<void>;
export type Tour = (app: App, check: Check, sample: Backend) => Promise<void>;

/** Holds requests unanswered, and gives the function that fails them and all that follow. */
async function hold({ page }: App, path: RegExp) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(path, async (route) => {
    await released;
    await route.fulfill({ status: 503, json: { code: 'down', message: 'The server is not working.' } });
  });
  return release;
}

async function offline(app: App, check: Check) {
  await app.page.context().setOffline(true);
  await app.expectText(/Offline\./);
  await check('offline');
  await app.page.context().setOffline(false);
  await expect(app.page.getByText(/Offline\./)).toHaveCount(0);
}

async function dialog(app: App, check: Check, opener: string | RegExp, state: string, closer = 'Cancel') {
  await app.press(opener);
  await expect(app.page.getByRole('dialog')).toBeVisible();
  await check(state);
  await app.press(closer);
}

export async function saveBothRoutes(app: App) {
  await app.press(NEAREST);
  await app.press(/^Save route 70/);
  await app.press(/^Save route 71/);
  await app.expectText(/^Saved route 71/);
}

async function openMap(app: App, sample: Backend) {
  await app.open(sample.url);
  await app.signIn(SAMPLE_SIGN_INS.volunteer);
  await app.press('Volunteer map');
}

/** For each file in src/screens, a walk through the states that it has. */
export const TOURS: Record<string, Tour> = {
  async Home(app, check, sample) {
    const fail = await hold(app, /stops\/nearby/);
    await app.open(sample.url);
    await app.expectText('Loading nearby stops.');
    await check('loading');
    fail();
    await app.expectText('No stops near here are stored');
    await check('error');
    await app.page.unrouteAll();
    await app.press('Try again');
    await expect(app.stopRows()).toHaveCount(10);
    await check('full');
    await offline(app, check);
    await app.press(NEAREST);
    await app.press('Start guidance');
    await app.hear('feet');
    await app.open(sample.url);
    await app.expectText('was interrupted');
    await check('resume');
  },

  async StopSearch(app, check, sample) {
    await app.open(sample.url);
    await app.search('');
    await check('blank');
    const type = (query) => app.field('Search stop or route').fill(query);
    await type('59');
    await app.expectText(/\d stops found/);
    await check('full');
    await type('zzz');
    await app.expectText('No stops found');
    await check('empty');
    await type('long '.repeat(60));
    await app.expectText('That search is too long');
    await check('error');
    const fail = await hold(app, /stops\/search/);
    await type('kelp');
    fail();
    await app.expectText('only stops stored on this phone');
    await offline(app, check);
  },

  async StopDetail(app, check, sample) {
    await app.open(sample.url);
    const fail = await hold(app, /predictions/);
    await app.press(WITHOUT_CLUES);
    await app.expectText('Checking times');
    await check('loading');
    fail();
    await app.expectText('Arrival times unavailable');
    await check('error');
    await app.page.unrouteAll();
    await app.press('Back');
    await app.press(CLOSED);
    await app.expectScreen('Lantern Avenue at Harbor Street');
    await check('closed');
    await dialog(app, check, 'Start guidance', 'closure dialog');
    await app.press('Back');
    await app.press(NEAREST);
    await app.expectText(/^Then /);
    await app.page.getByRole('radio', { name: 'Walking east' }).click();
    await check('full');
    await offline(app, check);
    await dialog(app, check, 'Report problem', 'report dialog');
    await app.press('Back');
    await app.press(WITHOUT_CLUES);
    await app.expectText('This stop has no clues yet');
    await check('empty');
  },

  async Guidance(app, check, sample) {
    await app.open(sample.url);
    await app.press(NEAREST);
    await app.press('Start guidance');
    await app.hear('feet');
    await check('approach');
    await app.page.context().setOffline(true);
    await app.hear('You have arrived');
    await check('clues');
    await dialog(app, check, 'More about this walk', 'more dialog, offline', 'Close');
    await app.page.keyboard.press('Escape');
    await expect(app.heading('Stop guidance?')).toBeVisible();
    await check('stop dialog');
    await app.press('Keep guiding');
    await app.press("I'm at the stop");
    await app.expectScreen('At the stop');
    await check('finished');
  },

  async Arrivals(app, check, sample) {
    await app.open(sample.url);
    const fail = await hold(app, /predictions/);
    await app.tab('Arrivals');
    await app.expectText('Checking times');
    await check('loading');
    fail();
    await app.expectText('Arrival times unavailable');
    await check('error');
    await app.page.unrouteAll();
    await app.page.clock.runFor(30_000);
    await expect(app.heading('Route 70')).toBeVisible();
    await check('full');
    await app.page.getByRole('switch').click();
    await app.expectText('No buses due nearby on your saved routes');
    await check('empty');
    await offline(app, check);
  },

  async SavedRoutes(app, check, sample) {
    await app.open(sample.url);
    await app.tab('Saved');
    await app.expectScreen('Saved routes');
    await check('empty');
    await app.tab('Home');
    await saveBothRoutes(app);
    await app.tab('Saved');
    await app.expectScreen('Saved routes');
    await check('full');
    await offline(app, check);
    await app.press('Reorder or delete');
    await app.press(/^Move down/);
    await app.expectText('Moved to 2 of 2');
    await check('editing');
    await dialog(app, check, /^Delete: /, 'dialog');
  },

  async Account(app, check, sample) {
    await app.open(sample.url);
    await app.tab('Account');
    await app.expectScreen('Sign in or sign up');
    await check('empty');
    await app.press('I need an account');
    await app.press('Create account');
    await app.expectText('Enter your name');
    await check('field errors');
    await app.press('I have an account');
    const fail = await hold(app, /auth\/login/);
    await app.field('Email').fill(SAMPLE_SIGN_INS.volunteer.email);
    await app.field('Password').fill(SAMPLE_SIGN_INS.volunteer.password);
    await app.press('Sign in');
    await app.expectText('Working');
    await check('loading');
    fail();
    await app.expectText('The server is not working');
    await check('error');
    await app.page.unrouteAll();
    await app.press('Sign in');
    await app.expectScreen('Your account');
    await check('full');
    await offline(app, check);
    await dialog(app, check, 'Delete account', 'dialog');
  },

  async VolunteerMap(app, check, sample) {
    const fail = await hold(app, /stops\/nearby/);
    await openMap(app, sample);
    await app.expectScreen('Volunteer map');
    await check('loading');
    fail();
    await expect(app.button('Try again')).toBeVisible();
    await check('error');
    await app.page.unrouteAll();
    await app.press('Try again');
    await expect(app.button(NEAREST)).toBeVisible();
    await check('full');
    await offline(app, check);
  },

  async VolunteerStop(app, check, sample) {
    await openMap(app, sample);
    const fail = await hold(app, /\/clues$/);
    await app.press(WITHOUT_CLUES);
    await app.expectText('Loading clues');
    await check('loading');
    fail();
    await app.expectText('This list may be out of date');
    await check('error');
    await app.page.unrouteAll();
    await app.press('Back');
    await app.press(WITHOUT_CLUES);
    await app.expectText('No clues here yet');
    await check('empty');
    await app.press('Back');
    await app.press(NEAREST);
    await expect(app.button('Edit clue 5')).toBeVisible();
    await check('full');
    await offline(app, check);
    await dialog(app, check, 'Delete clue 1', 'dialog');
  },

  async ClueEditor(app, check, sample) {
    await openMap(app, sample);
    await app.press(WITHOUT_CLUES);
    await app.press('Add clue');
    await app.expectScreen('Add a clue');
    await check('empty');
    await app.press('Save clue');
    await app.expectText('The clue text is empty');
    await check('field errors');
    await app.writeClue('A granite post stands on your left.', 'Walking northwest', '30 ft');
    await app.press('Save clue');
    await app.expectText('Move closer to the stop');
    await check('full, refused');
    await offline(app, check);
    await dialog(app, check, 'Back', 'dialog', 'Keep editing');
  },

  async Moderation(app, check, sample) {
    await app.open(sample.url);
    await app.signIn(SAMPLE_SIGN_INS.moderator);
    const fail = await hold(app, /moderation/);
    await app.press('Moderation queue');
    await app.expectText('Loading clues');
    await check('loading');
    fail();
    await app.expectText('The server is not working');
    await check('error');
    await app.page.route(/moderation/, (route) => route.fulfill({ json: [] }));
    await app.press('Refresh the queue');
    await app.expectText('No clues are waiting');
    await check('empty');
    await app.page.unrouteAll();
    await app.press('Refresh the queue');
    await expect(app.button('Approve clue 2')).toBeVisible();
    await check('full');
    await offline(app, check);
    await dialog(app, check, 'Reject clue 1', 'dialog');
  },

  async Preferences(app, check, sample) {
    await app.open(sample.url);
    await app.tab('Settings');
    await app.expectScreen('Settings');
    await check('full');
    await offline(app, check);
  },
};
