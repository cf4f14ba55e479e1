import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { measure } from './measure';

const STANDARDS = ['wcag2a', 'wcag2aa', 'wcag2aaa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function axeFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({
      runOnly: STANDARDS,
      resultTypes: ['violations'],
      rules: { 'color-contrast-enhanced': { enabled: true }, 'heading-order': { enabled: true } },
    })
    // Without this, each run opens a second page to gather frames, and the app has none.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

export const measuredFaults = (page: Page): Promise<string[]> => page.evaluate(measure);

export const auditFaults = async (page: Page): Promise<string[]> => [
  ...(await axeFaults(page)),
  ...(await measuredFaults(page)),
];
