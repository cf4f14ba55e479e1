import { screen } from '@testing-library/react-native';

import * as app from './support';

const { heard, hearBeacon, page, phone, press } = app;

app.withBackend();

async function guidanceAfter(setting, { restart = false } = {}) {
  await app.launch();
  await app.openTab('Settings');
  await press(setting);
  await (restart ? app.launch() : app.openTab('Home'));
  await app.startGuidance();
}

test.each([false, true])('meters apply to distances and clues (after a restart: %s)', async (restart) => {
  await guidanceAfter('Meters', { restart });
  await app.walk(90, 70);
  const said = await heard();
  expect(said).toMatch(/meters away[^]*18 meters before the sign/);
  expect(said).not.toContain('feet');
});

test("short speech drops hints, and keeps a clue's text", async () => {
  await guidanceAfter(/^Short/);
  await app.walk(90, 70);
  const said = await heard();
  expect(said).toContain('An iron fence begins on your right. Follow it with your cane.');
  expect(said).not.toContain('straight line');
});

test('with reading as I walk off, the first clue is read and the rest wait for a press', async () => {
  await guidanceAfter(/^Read clues as I walk/);
  await app.walk(90, 95);
  expect((await heard()).match(/Clue \d of 3|Ahead/g)).toEqual(['Clue 1 of 3']);
});

test('with haptics off, the beacon is still heard and shown', async () => {
  await guidanceAfter(/^Haptics/);
  await hearBeacon(0.5, 5);
  expect([phone.pulses, phone.tones, page().includes('Beacon: very close')]).toEqual([[], 1, true]);
});

test('with beacon alerts off, Bluetooth is left alone', async () => {
  await guidanceAfter(/^Beacon alerts/);
  await hearBeacon(0.5, 5);
  expect([phone.scanning, phone.pulses, phone.tones, page().includes('Beacon')]).toEqual([
    false,
    [],
    0,
    false,
  ]);
});

test('screens stop sliding when the phone asks for reduced motion', async () => {
  const animations = () =>
    new Set(
      screen.container.queryAll(({ props }) => props.stackAnimation).map(({ props }) => props.stackAnimation),
    );
  await app.launch();
  expect(animations()).toEqual(new Set(['default']));
  await app.happen(() => app.phone.events.emit('reduceMotionChanged', true));
  expect(animations()).toEqual(new Set(['none']));
});
