import { expect } from '@playwright/test';

import type { App } from './app';

const MODULE_PATH = '/virtual-screen-reader.js';
const MOST_SWIPES = 80;

/** Takes out what depends on the date and time, or on how far the simulated walker has got. */
const steady = (phrase: string) =>
  phrase
    .replace(', probably behind you', '')
    .replace(/(Arriving|\d+ minutes?)( \(scheduled\))?/gi, 'N minutes')
    .replace(/\w+ \d+, \d{4}/g, 'DATE')
    .replace(/The stop is \d+ feet away.*/, 'The stop is N feet away, DIRECTION.')
    .replace(/\. Then N[^.]*/g, '');

/** A screen reader user with next, previous, activate and a keyboard for text. It keeps what they hear. */
export class Reader {
  private readonly lines: string[] = [];
  private phrase = '';
  swipes = 0;
  activations = 0;

  constructor(private readonly app: App) {}

  /** Starts where the app has put focus. */
  async start() {
    const { page } = this.app;
    const path = require.resolve('@guidepup/virtual-screen-reader/browser.js');
    await page.route(`**${MODULE_PATH}`, (route) => route.fulfill({ path }));
    await expect(page.getByRole('heading', { level: 1 })).toBeFocused();
    await page.evaluate(async (url) => {
      // A browser leaves this out of its accessibility tree, but the virtual reader does not.
      document.querySelector('noscript').remove();
      window.reader = (await import(url)).virtual;
      await window.reader.start({ container: document.body });
    }, MODULE_PATH);
    await this.rejoinFocus();
    await this.lands('launch', /^heading/);
  }

  /** The virtual reader loses its place when a field's value changes, which real ones do not. */
  private async rejoinFocus() {
    await this.app.page.evaluate(async () => {
      const focused = document.activeElement as HTMLElement;
      await window.reader.clearSpokenPhraseLog();
      focused.blur();
      focused.focus();
    });
    await expect.poll(() => this.current()).toBeDefined();
  }

  /** What is under the cursor. Announcements arrive at times of their own, so `hear` takes those. */
  private async current() {
    const log = await this.app.page.evaluate(() => window.reader.spokenPhraseLog());
    return log.findLast((phrase) => !/^(polite|assertive):/.test(phrase));
  }

  private note(move: string, phrase: string) {
    this.lines.push(`${move.padEnd(9)}${steady(phrase)}`.trimEnd());
  }

  private async lands(move: string, expected: RegExp) {
    await expect.poll(async () => (this.phrase = await this.current())).toMatch(expected);
    this.note(move, this.phrase);
  }

  async swipeTo(wanted: RegExp, move: 'next' | 'previous' = 'next') {
    for (let swipes = 0; swipes < MOST_SWIPES; swipes++) {
      await this.app.page.evaluate((name) => window.reader[name](), move);
      this.swipes++;
      await this.lands(move, /./);
      if (wanted.test(this.phrase)) return;
    }
    throw new Error(`${wanted} was never reached:\n${this.transcript()}`);
  }

  /** Activates the control under the cursor, and follows focus if it should move. */
  async activate(focusMovesTo?: RegExp) {
    this.activations++;
    await this.app.page.evaluate(() => window.reader.act());
    if (focusMovesTo) await this.lands('activate', focusMovesTo);
    else this.note('activate', '');
  }

  async use(control: RegExp, focusMovesTo?: RegExp) {
    await this.swipeTo(control);
    await this.activate(focusMovesTo);
  }

  /** The tabs come last, so going back from the top is the short way to them. */
  async openTab(name: string, heading: RegExp) {
    await this.swipeTo(new RegExp(`^tab, ${name}`), 'previous');
    await this.activate(heading);
  }

  async type(field: RegExp, text: string) {
    await this.swipeTo(field);
    await this.app.page.evaluate(() => window.reader.activeNode.focus());
    await this.app.page.keyboard.type(text);
    await this.rejoinFocus();
    this.note('type', text);
  }

  /** Waits for an announcement, notes all of it, and lets it leave the page. */
  async hear(words: string) {
    await this.app.hear(words);
    this.note(
      'hear',
      (await this.app.spoken()).findLast((line) => line.includes(words)),
    );
    await this.app.page.clock.runFor(3000);
  }

  transcript() {
    return `${this.lines.join('\n')}\n`;
  }
}
