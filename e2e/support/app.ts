import { expect, type Locator, type Page } from '@playwright/test';

type Position = { lat: number; lon: number };

/** Keeps all that reaches the live regions, which drop each line after a few seconds. */
function recordSpeech() {
  window.spoken = [];
  new MutationObserver((changes) => {
    for (const { target, addedNodes } of changes) {
      if (target.parentNode !== document.body || !target.hasAttribute('aria-live')) continue;
      window.spoken.push(...[...addedNodes].map((line) => line.textContent));
    }
  }).observe(document, { childList: true, subtree: true });
}

/** The web build, driven as a user drives it. */
export class App {
  private presses = 0;

  constructor(readonly page: Page) {}

  /** The clock runs as usual, but a test can wind it on. */
  async prepare() {
    await this.page.clock.install();
    await this.page.addInitScript(recordSpeech);
  }

  async open(url: string) {
    await this.page.goto(url);
    await expect(this.heading('Find a bus stop')).toBeFocused();
  }

  /** The browser's own text size setting. It takes effect at the next `open`. */
  async setTextScale(scale: number) {
    const devTools = await this.page.context().newCDPSession(this.page);
    await devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
  }

  async standAt({ lat, lon }: Position) {
    await this.page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy: 4 });
  }

  async allowLocation(at: Position) {
    await this.page.context().grantPermissions(['geolocation']);
    await this.standAt(at);
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  heading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  field(name: string | RegExp): Locator {
    return this.page.getByRole('textbox', { name });
  }

  /** The rows of a list of stops. */
  stopRows(): Locator {
    return this.button(/clues?$/);
  }

  /** The pointer moves between presses, as a hand does. Two quick clicks on one spot are a double click. */
  press(name: string | RegExp) {
    return this.button(name)
      .first()
      .click({ position: { x: 12 + 8 * (this.presses++ % 4), y: 24 } });
  }

  tab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  expectScreen(title: string | RegExp) {
    return expect(this.page.getByRole('heading', { level: 1 })).toHaveText(title);
  }

  expectText(text: string | RegExp) {
    return expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  spoken(): Promise<string[]> {
    return this.page.evaluate(() => window.spoken);
  }

  /** Winds the clock on, a second at a time, until the app has said this. */
  async hear(words: string, withinS = 120) {
    for (let s = 0; s < withinS && !(await this.spoken()).join(' ').includes(words); s++) {
      await this.page.clock.runFor(1000);
    }
    await expect.poll(async () => (await this.spoken()).join(' ')).toContain(words);
  }

  /** From here, time passes only when the test winds it on. */
  async stopClock() {
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 3000);
  }

  async signIn({ email, password }: { email: string; password: string }) {
    await this.tab('Account');
    await this.field('Email').fill(email);
    await this.field('Password').fill(password);
    await this.press('Sign in');
    await this.expectScreen('Your account');
  }

  async search(query: string) {
    await this.field('Search stop or route').fill(query);
    await this.page.keyboard.press('Enter');
    await this.expectScreen('Search');
  }

  async pick(name: string, words: string) {
    const picker = this.page.getByRole('combobox', { name });
    await picker.selectOption({
      label: await picker.getByRole('option', { name: words }).first().textContent(),
    });
  }

  async writeClue(text: string, walking: string, distance: string) {
    await this.field('Clue text').fill(text);
    await this.pick('Kind of landmark', 'Curb');
    await this.pick('Way the rider walks', walking);
    await this.field('Distance from the sign').fill(distance);
    await this.page.getByRole('checkbox').click();
  }
}
