import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from '../server/__tests__/support/spawn';
import palette from '../src/components/ui/palette.json';
import { auditFaults, axeFaults, measuredFaults } from './support/audit';
import { expect, test } from './support/fixtures';
import { TOURS } from './support/tours';

const SMALL_PHONE = { width: 320, height: 568 };
const SIDEWAYS = { width: 667, height: 375 };

/** With SCREENSHOTS set to a folder, every state is also pictured there. */
async function picture(page, name) {
  if (process.env.SCREENSHOTS) await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}.png`) });
}

for (const [screen, tour] of Object.entries(TOURS)) {
  test(`acceptance check 12: ${screen} passes the audit in every state, light and dark`, async ({
    app,
    page,
    sample,
  }) => {
    await tour(
      app,
      async (state) => {
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          expect.soft(await auditFaults(page), `${state}, ${colorScheme}`).toEqual([]);
          await picture(page, `${colorScheme} ${screen} ${state}`);
        }
      },
      sample,
    );
  });

  for (const scale of [2, 3]) {
    test(`${screen} fits a small phone, upright and sideways, at ${scale * 100}% text`, async ({
      app,
      page,
      sample,
    }) => {
      await app.setTextScale(scale);
      await tour(
        app,
        async (state) => {
          for (const size of [SIDEWAYS, SMALL_PHONE]) {
            await page.setViewportSize(size);
            expect.soft(await measuredFaults(page), `${state}, ${size.width} wide`).toEqual([]);
            await picture(page, `${scale}x${size.width} ${screen} ${state}`);
          }
        },
        sample,
      );
    });
  }
}

test('every screen has a tour', () => {
  const screens = readdirSync(join(ROOT, 'src/screens')).flatMap(
    (file) => /^(.+)Screen\.tsx$/.exec(file)?.[1] ?? [],
  );
  expect(Object.keys(TOURS).sort()).toEqual(screens.sort());
});

test('the audit finds an unnamed control, a small target, faint text in a row and clipping', async ({
  app,
  page,
  sample,
}) => {
  await app.open(sample.url);
  await app
    .stopRows()
    .first()
    .evaluate((row) => {
      const [name, facts] = row.querySelectorAll<HTMLElement>('[dir]');
      name.style.color = '#666';
      facts.style.cssText = 'white-space: nowrap; width: 20px';
    });
  await page
    .getByRole('tab', { name: 'Saved' })
    .evaluate((tab) => (tab.style.cssText = 'min-width: 0; max-width: 40px'));
  await app
    .stopRows()
    .nth(1)
    .evaluate((row) => row.removeAttribute('aria-label'));

  expect((await axeFaults(page)).join('\n')).toMatch(/^button-name/m);
  expect(await measuredFaults(page)).toEqual(
    expect.arrayContaining([
      'small target: Saved',
      'low contrast: Harbor Street at Anchor Lane',
      expect.stringMatching(/^clipped: .*5 clues/),
    ]),
  );
});

test('icons follow a change of theme', async ({ app, page, sample }) => {
  await app.open(sample.url);
  await app.tab('Settings');
  await app.expectScreen('Settings');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator(`svg[stroke="${palette.dark.brand}"]`)).not.toHaveCount(0);
  await expect(page.locator(`svg[stroke="${palette.light.brand}"]`)).toHaveCount(0);
});
