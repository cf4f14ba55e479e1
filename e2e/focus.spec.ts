import { moveBy } from '../src/core/utils/geometry';
import { request } from './support/api';
import { expect, test } from './support/fixtures';
import { NEAREST, saveBothRoutes } from './support/tours';

const focusedName = (page) => page.evaluate(() => document.activeElement.ariaLabel);

test.describe('on the sample', () => {
  test.beforeEach(({ app, sample }) => app.open(sample.url));

  test('the heading takes focus on arrival', async ({ app, page }) => {
    await expect(app.heading('Find a bus stop')).toBeFocused();
    for (const [tab, title] of [
      ['Arrivals', 'Arrivals'],
      ['Saved', 'Saved routes'],
      ['Account', 'Sign in or sign up'],
      ['Settings', 'Settings'],
      ['Home', 'Find a bus stop'],
    ]) {
      await app.tab(tab);
      await expect(app.heading(title)).toBeFocused();
    }
    await app.press(NEAREST);
    await expect(app.heading('Harbor Street at Anchor Lane')).toBeFocused();
    await app.press('Start guidance');
    await expect(app.button('Next clue')).toBeVisible();
    await expect(page.getByRole('heading', { level: 1 })).toBeFocused();
    await app.press("I'm at the stop");
    await expect(app.heading('At the stop')).toBeFocused();
  });

  test('Back and Escape both return focus to the seventh row', async ({ app, page }) => {
    const seventh = app.stopRows().nth(6);
    for (const goBack of [() => app.press('Back'), () => page.keyboard.press('Escape')]) {
      await seventh.click();
      await expect(app.button('Start guidance')).toBeVisible();
      await goBack();
      await expect(seventh).toBeFocused();
    }
  });

  test('Enter in a field keeps focus there, also when the field is refused', async ({ app, page }) => {
    await app.search('harbor');
    await app.field('Search stop or route').press('Enter');
    await app.hear('stops found');
    await expect(app.field('Search stop or route')).toBeFocused();

    await app.tab('Account');
    await app.expectScreen('Sign in or sign up');
    await app.field('Email').fill('pat');
    await page.keyboard.press('Enter');
    await app.hear('Enter an email address');
    await expect(app.field('Email')).toBeFocused();
  });

  test('leaving guidance returns focus to Start guidance', async ({ app }) => {
    await app.press(NEAREST);
    await app.press('Start guidance');
    await app.press('Stop guidance');
    await expect(app.button('Start guidance')).toBeFocused();
  });

  test('a moved route keeps focus, and a deleted one hands it on', async ({ app }) => {
    await saveBothRoutes(app);
    await app.tab('Saved');
    await app.press('Reorder or delete');
    await app.press(/^Move down: Route 70/);
    await app.hear('Moved to 2 of 2.');
    await expect(app.button(/^Move down: Route 70/)).toBeFocused();
    for (const next of [app.button('Done'), app.heading('Saved routes')]) {
      await app.press(/^Delete: /);
      await app.press('Delete route');
      await expect(next).toBeFocused();
    }
  });

  test('the first field in error takes focus, and its name says why', async ({ app }) => {
    await app.tab('Account');
    await app.field('Email').fill('robin@example.org');
    await app.press('Sign in');
    await expect(app.field('Password. Enter a password.')).toBeFocused();
    await app.hear('Enter a password.');
  });

  test('a dialog keeps focus, and Escape closes it alone and gives focus back', async ({ app, page }) => {
    await app.press(NEAREST);
    await app.press('Report problem');
    await expect(app.heading('Report a problem')).toBeFocused();
    const reached = new Set();
    for (const key of [...Array(5).fill('Tab'), ...Array(5).fill('Shift+Tab')]) {
      await page.keyboard.press(key);
      await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
      reached.add(await focusedName(page));
    }
    expect([...reached]).toEqual(
      expect.arrayContaining(['What is wrong at this stop?', 'Send report', 'Cancel']),
    );
    await page.keyboard.press('Escape');
    await expect(app.button('Report problem')).toBeFocused();
  });

  test('a refresh of the times leaves focus where it is', async ({ app, page }) => {
    await app.tab('Arrivals');
    const row = await app
      .button(/^Route 7/)
      .nth(1)
      .elementHandle();
    await row.focus();
    const before = await focusedName(page);
    await page.route(/predictions/, (route) => route.fulfill({ json: [] }));
    await page.clock.runFor(30_000);
    await expect.poll(() => focusedName(page)).not.toBe(before);
    expect(await row.evaluate((element) => element === document.activeElement)).toBe(true);
  });

  test('the keyboard and the screen reader reach nothing on other tabs or under this screen', async ({
    app,
    page,
  }) => {
    await app.press(NEAREST);
    await app.tab('Settings');
    await app.tab('Saved');
    await expect(app.heading('Saved routes')).toBeFocused();
    const reached = new Set();
    for (let presses = 0; presses < 14; presses++) {
      await page.keyboard.press('Tab');
      reached.add(await focusedName(page));
    }
    reached.delete(null);
    expect([...reached]).toEqual(['Home', 'Arrivals', 'Saved', 'Account', 'Settings']);
    await expect(page.getByRole('button')).toHaveCount(0);
    await expect(page.getByRole('heading')).toHaveCount(1);
  });

  test('a control shows a ring when the keyboard reaches it', async ({ app, page }) => {
    await app.stopRows().first().focus();
    await page.keyboard.press('Tab');
    await expect(app.stopRows().nth(1)).toBeFocused();
    await expect(app.stopRows().nth(1)).not.toHaveCSS('outline-style', 'none');
  });
});

test('walking does not re-sort the stops under focus until the rider asks', async ({ app, mbta }) => {
  const names = async () =>
    (await app.stopRows().allInnerTexts()).map((text) => text.replace(/\d+ feet/, ''));
  const start = await request(mbta, '/stops/2046');
  await app.allowLocation(start);
  await app.open(mbta.url);
  await expect(app.stopRows()).toHaveCount(10);
  const before = await names();
  await app.stopRows().nth(2).focus();

  await app.standAt(moveBy(start, 90, 100));
  await expect(app.button('You have moved. Update the list')).toBeVisible();
  expect(await names()).toEqual(before);
  await expect(app.stopRows().nth(2)).toBeFocused();

  await app.press('You have moved. Update the list');
  await expect(app.heading('Nearest stops')).toBeFocused();
  expect(await names()).not.toEqual(before);
});
