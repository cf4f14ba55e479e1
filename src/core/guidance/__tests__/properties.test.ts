import * as fc from 'fast-check';

import { moveBy } from '../../utils/geometry';
import { clue, PILOT_STOP, rider } from './rider';

const RUNS = { seed: 70, numRuns: 150 };

const bearing = fc.integer({ min: 0, max: 359 });
const anyNumber = fc.oneof(fc.double(), fc.double({ min: -2, max: 60 }));
const clues = fc
  .array(fc.tuple(bearing, fc.nat(300), fc.constantFrom('approved', 'approved', 'pending', 'retired')), {
    maxLength: 5,
  })
  .map((rows) => rows.map(([deg, ft, status], i) => clue(`${status}-${i}`, deg, ft, status)));
const settings = fc.record({
  verbosity: fc.constantFrom('short', 'full'),
  units: fc.constantFrom('ft', 'm'),
  haptics: fc.boolean(),
  beaconAlerts: fc.boolean(),
});
const input = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const reported = fc.option(anyNumber);

const move = fc.oneof(
  input('walk', { deg: bearing, meters: fc.nat(30) }),
  input('wait', { seconds: fc.nat(12) }),
  input('clock', { ms: fc.integer({ min: -1e7, max: 1e7 }) }),
  input('oddFix', {
    fix: fc.record(
      {
        lat: anyNumber,
        lon: anyNumber,
        timestampMs: anyNumber,
        accuracyM: reported,
        courseDeg: reported,
        speedMps: reported,
      },
      { requiredKeys: [] },
    ),
  }),
  input('compass', { headingDeg: reported }),
  input('beacon', { distanceM: fc.oneof(anyNumber, fc.constantFrom(0.5, 2, 6)) }),
  input('press', { control: fc.constantFrom('where', 'next', 'previous', 'repeat') }),
  input('direction', { bearingDeg: reported }),
  input('clues', { clues }),
  input('settings', { settings }),
  fc.constantFrom('pause', 'resume', 'resume', 'beaconUnavailable').map((type) => ({ type })),
);

/** Modules are strict, so writing to a frozen object throws. */
function freeze(value) {
  if (typeof value !== 'object' || value === null || Object.isFrozen(value)) return;
  Object.values(Object.freeze(value)).forEach(freeze);
}

function play(r, next) {
  if (next.type === 'walk') r.turn(next.deg).walk(next.meters, 2);
  else if (next.type === 'wait') r.wait(next.seconds);
  else if (next.type === 'clock') r.nowMs += next.ms;
  else if (next.type === 'oddFix') r.fix(next.fix);
  else r.send(next);
}

test('any events in any order: no crash, mutation, NaN, unapproved clue, order to move, or second tone', () => {
  const moves = fc.array(move, { maxLength: 60, size: 'max' });
  const property = fc.property(clues, fc.nat(90), moves, (firstClues, fromM, script) => {
    const r = rider({ stop: PILOT_STOP, clues: firstClues, fromM });
    const shown = [];
    for (const next of script) {
      freeze(r.state);
      play(r, next);
      shown.push(...Object.values(r.view()));
    }
    const words = [...r.heard(), ...shown, ...r.lists()].join(' | ');
    expect(words).not.toMatch(/NaN|Infinity|undefined|{{|guidance\.\w|pending|retired/);
    expect(words).not.toMatch(/\b(m|ft|min|go|turn|cross)\b/i);
    expect(r.cuesOf('tone').length).toBeLessThanOrEqual(1);
  });
  fc.assert(property, RUNS);
});

test('jitter of up to 1.5 m around a standing rider says nothing and barely changes the screen', () => {
  const jitters = fc.array(fc.tuple(bearing, fc.double({ min: 0, max: 1.5, noNaN: true })), {
    minLength: 40,
    maxLength: 40,
  });
  const property = fc.property(fc.integer({ min: 10, max: 35 }), jitters, (fromM, offsets) => {
    const r = rider({ fromM: 60 })
      .walk(60 - fromM)
      .stand(5)
      .fromNow();
    const distances = new Set();
    for (const [deg, meters] of offsets) distances.add(r.fix(moveBy(r.at, deg, meters)).view().distance);
    expect([r.lists(), r.heard()]).toEqual([[], []]);
    expect(distances.size).toBeLessThanOrEqual(2);
  });
  fc.assert(property, { ...RUNS, numRuns: 30 });
});

test('the state does not grow over a long walk', () => {
  const r = rider({ fromM: 2000 }).walk(200);
  const size = JSON.stringify(r.state).length;
  expect(JSON.stringify(r.walk(1500).state).length).toBeLessThan(size * 1.1);
});
