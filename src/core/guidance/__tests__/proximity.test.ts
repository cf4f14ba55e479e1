import { DEFAULT_SETTINGS } from '@/core/models/settings';

import { PILOT_STOP, rider, STOP } from './rider';

const atPilotStop = (options) =>
  rider({ stop: PILOT_STOP, fromM: 10, ...options })
    .stand(1)
    .fromNow();
const levels = (r) => r.cuesOf('proximity').map((cue) => cue.level);

test('acceptance 7: far, near and immediate pulse faster and harder, and the tone and notice come once', () => {
  const r = atPilotStop().beacon(6, 2, 0.5);
  expect(r.cuesOf('pulse')).toMatchObject([
    { intervalMs: 1000, strength: 'light' },
    { intervalMs: 500, strength: 'medium' },
    { intervalMs: 200, strength: 'heavy' },
  ]);
  expect(r.cues.filter(({ kind }) => kind !== 'retract').slice(-2)).toMatchObject([
    { kind: 'tone' },
    { topic: 'arrival', priority: 'urgent', text: 'You have arrived. Check the clues to confirm.' },
  ]);
  r.beacon(0.5, 2, 0.5);
  expect([r.cuesOf('tone').length, r.heard('arrival').length]).toEqual([1, 1]);
  expect(r.press('next').view()).toMatchObject({ phase: 'clues', clueId: 'mailbox' });
});

test('acceptance 8: three near readings after immediate slow the pulses to 1500 ms', () => {
  const r = atPilotStop().beacon(6, 2, 0.5).fromNow().beacon(2, 2);
  expect(r.pulses()).toEqual([500]);
  expect(r.beacon(2).pulses()).toEqual([500, 1500]);
  expect(r.beacon(2, 5).heard('passed')).toEqual(['You may have passed the sign.']);
  expect(r.view()).toMatchObject({ beaconLine: 'Beacon: passed', warning: 'You may have passed the sign.' });
});

test.each([
  [0.99, ['immediate']],
  [1, ['near']],
  [3, ['near']],
  [3.01, ['far']],
  [10, ['far']],
  [10.01, []],
  [-1, []],
  [NaN, []],
])('a reading of %d m gives %j', (distanceM, expected) => {
  expect(levels(atPilotStop().beacon(distanceM))).toEqual(expected);
});

test('the three readings must be in a row, and after immediate', () => {
  expect(levels(atPilotStop().beacon(2, 2, 2, 5, 0.5, 2, 2, 0.5, 2, 5))).not.toContain('passed');
});

test('immediate again clears passed, with no second tone', () => {
  const r = atPilotStop().beacon(0.5, 2, 5, 5).fromNow().beacon(0.5);
  expect([r.pulses(), r.cuesOf('tone'), r.heard()]).toEqual([[200], [], ['Beacon very close again.']]);
  expect(r.view().warning).toBeNull();
});

test('pulses stop 10 s after the beacon is lost, and a return is a new approach', () => {
  const r = atPilotStop().beacon(0.5, 2, 2, 2).fromNow().stand(9);
  expect(r.pulses()).toEqual([]);
  expect(r.stand(20).heard()).toEqual(['Beacon signal lost.']);
  expect(r.view().beaconLine).toBe('Beacon: signal lost');
  expect(r.beacon(6, 6, 6).pulses()).toEqual([null, 1000]);
});

test('a signal that wavers between levels is spoken once for each', () => {
  expect(atPilotStop().beacon(6, 2, 6, 2, 11, 6, 2).heard()).toEqual(['Beacon in range.', 'Beacon near.']);
});

test('GPS neither repeats the beacon\'s "passed" nor contradicts a beacon that is near', () => {
  const r = rider({ stop: PILOT_STOP, fromM: 50 }).walk(50).beacon(0.5, 2, 2, 2);
  expect(r.walk(30).heard('passed')).toHaveLength(1);
  expect(r.beacon(2).fromNow().press('where').heard()).toEqual(['Beacon: near.']);
});

test.each([
  ['a stop outside the pilot', { stop: STOP }],
  ['another route', { stop: { ...PILOT_STOP, routeIds: ['73'] } }],
  ['beacon alerts off', { settings: { beaconAlerts: false } }],
])('%s ignores the beacon', (_, options) => {
  const r = atPilotStop(options).beacon(0.5).send({ type: 'beaconUnavailable' });
  expect([levels(r), r.heard(), r.view().beaconLine]).toEqual([[], [], null]);
});

test('an unavailable scanner is said once, even across a pause, and readings may resume', () => {
  const r = atPilotStop().beacon(6).send({ type: 'beaconUnavailable' });
  r.send({ type: 'pause' }).send({ type: 'resume' }).send({ type: 'beaconUnavailable' });
  expect(
    r
      .stand(30)
      .heard()
      .filter((text) => text.includes('unavailable')),
  ).toHaveLength(1);
  expect(r.view()).toMatchObject({ beaconLine: 'Beacon: unavailable', clueId: 'mailbox' });
  expect(r.beacon(2).pulses()).toEqual([1000, null, 500]);
});

test('the pulses follow the settings as they change, and the tone does not need them', () => {
  const change = (settings) => ({ type: 'settings', settings: { ...DEFAULT_SETTINGS, ...settings } });
  const r = atPilotStop({ settings: { haptics: false } }).beacon(0.5);
  expect([r.pulses(), r.cuesOf('tone').length]).toEqual([[], 1]);
  expect(
    r
      .send(change({}))
      .send(change({ beaconAlerts: false }))
      .pulses(),
  ).toEqual([200, null]);
});
