import { expect, test } from './support/fixtures';
import { NEAREST, saveBothRoutes } from './support/tours';

test.use({ hasTouch: true });
test.beforeEach(({ app, sample }) => app.open(sample.url));

/** A point that lies in all of the boxes. */
function pointIn(...boxes) {
  const middle = (start, size) => {
    const from = Math.max(...boxes.map((box) => box[start]));
    const to = Math.min(...boxes.map((box) => box[start] + box[size]));
    expect(to, `an overlap of ${JSON.stringify(boxes)}`).toBeGreaterThan(from);
    return (from + to) / 2;
  };
  return { x: middle('x', 'width'), y: middle('y', 'height') };
}

const POINTERS = {
  finger: (page, { x, y }, tapNumber) => page.touchscreen.tap(x + 10 * (tapNumber % 2), y),
  async mouse(page, { x, y }, tapNumber) {
    const click = { clickCount: 1 + (tapNumber % 2) };
    await page.mouse.move(x, y);
    await page.mouse.down(click);
    await page.mouse.up(click);
  },
};

async function openSaved(app) {
  await saveBothRoutes(app);
  await app.tab('Saved');
}

/** In each, `second` appears where `first` was, and goes when it is pressed. `undo` leads from it back to `first`. */
const CASES = {
  'the next screen': {
    async prepare(app) {
      await app.press(NEAREST);
      await app.press('Start guidance');
    },
    first: "I'm at the stop",
    second: 'Arrivals',
    undo: ['Back to stop details', 'Start guidance'],
  },
  'a dialog': {
    async prepare(app) {
      await openSaved(app);
      await app.press('Reorder or delete');
    },
    first: /^Delete: Route 71/,
    second: 'Delete route',
    undo: ['Cancel'],
  },
  "what takes the button's place": {
    prepare: openSaved,
    first: 'Reorder or delete',
    second: 'Done',
    undo: ['Done'],
  },
};

for (const [pointer, tap] of Object.entries(POINTERS)) {
  for (const [place, { prepare, first, second, undo }] of Object.entries(CASES)) {
    test(`a ${pointer}'s double tap does not land on ${place}, and a later tap does`, async ({
      app,
      page,
    }) => {
      await prepare(app);
      const firstBox = await app.button(first).boundingBox();
      await app.press(first);
      const point = pointIn(firstBox, await app.button(second).boundingBox());
      for (const name of undo) await app.press(name);
      await expect(app.button(first)).toBeVisible();
      await app.stopClock();

      async function tapAndWait(tapNumber) {
        await tap(page, point, tapNumber);
        await page.clock.runFor(300);
      }
      await tapAndWait(0);
      await expect(app.button(second)).toBeVisible();
      const focused = await page.locator(':focus').textContent();
      await tapAndWait(1);
      await expect(app.button(second)).toBeVisible();
      await expect(page.locator(':focus')).toHaveText(focused);
      await tapAndWait(2);
      await expect(app.button(second)).toBeHidden();
    });
  }

  test(`a ${pointer}'s quick presses of one control all count`, async ({ app, page }) => {
    await app.tab('Settings');
    const toggle = page.getByRole('switch', { name: 'Haptics' });
    await toggle.scrollIntoViewIfNeeded();
    const point = pointIn(await toggle.boundingBox());
    await app.stopClock();
    for (const [tapNumber, checked] of [false, true, false].entries()) {
      await tap(page, point, tapNumber);
      await expect(toggle).toBeChecked({ checked });
    }
  });
}

test("a screen reader's click and a key both count, however soon they come", async ({ app }) => {
  await openSaved(app);
  await app.stopClock();
  const names = ['Reorder or delete', 'Done'];
  for (const name of names) await app.button(name).evaluate((button: HTMLElement) => button.click());
  for (const name of names) await app.button(name).press('Enter');
  await expect(app.button('Reorder or delete')).toBeVisible();
});
