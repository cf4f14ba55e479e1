import { moveBy } from '../../utils/geometry';
import { rider, START_MS, STOP } from './rider';

const HOUR_MS = 3_600_000;
const AT_STOP = { lat: STOP.lat, lon: STOP.lon };

/** Fixes stamped with true time, whatever the phone's clock says. */
function standWithStamps(r, seconds, offsetMs) {
  for (let i = 0; i < seconds; i++) r.fix({ timestampMs: r.nowMs + 1000 + offsetMs });
  return r;
}

describe('a bad fix changes nothing', () => {
  test.each([
    ['not a number', () => ({ lat: NaN })],
    ['off the globe', () => ({ lat: 91 })],
    ['null island', () => ({ lat: 0, lon: 0 })],
    ['invalid on iOS', (r) => ({ ...moveBy(r.at, 90, 8), accuracyM: -1 })],
    ['stale', (r) => ({ ...moveBy(r.at, 90, 8), timestampMs: r.nowMs - 60_000 })],
    ['out of order', (r) => ({ ...moveBy(r.at, 90, 8), timestampMs: r.nowMs - 2000 })],
    ['a jump', () => AT_STOP],
  ])('%s', (_, bad) => {
    const r = rider().stand(5);
    const before = r.view();
    r.fromNow().fix(bad(r)).fix(bad(r));
    expect([r.view(), r.heard()]).toEqual([before, []]);
  });
});

test('a jump that lasts is believed', () => {
  const r = rider({ fromM: 300 }).stand(5);
  r.at = moveBy(STOP, 270, 30);
  expect(r.stand(4).view()).toMatchObject({ phase: 'clues', distance: '100 feet' });
});

test('a poor fix among good ones does not start the clues', () => {
  const r = rider()
    .walk(10)
    .fix({ ...AT_STOP, accuracyM: 200 })
    .walk(5);
  expect([r.view().phase, r.heard('signal')]).toEqual(['approach', []]);
});

describe('clocks', () => {
  test('an old cached fix is not believed, however often it is delivered', () => {
    const r = rider();
    for (let i = 0; i < 5; i++) r.fix({ ...AT_STOP, timestampMs: START_MS - HOUR_MS });
    expect(r.view().distance).toBeNull();
    expect(r.stand(1).view()).toMatchObject({ phase: 'approach', distance: '330 feet' });
  });

  test('nor is a burst of late fixes', () => {
    const r = rider();
    for (let i = 0; i < 20; i++) {
      const fix = {
        ...AT_STOP,
        accuracyM: 5,
        courseDeg: null,
        speedMps: 0,
        timestampMs: START_MS - 60_000 + i * 1000,
      };
      r.send({ type: 'fix', fix });
    }
    expect(r.view().distance).toBeNull();
  });

  test.each([-5, 5])('a phone %i hours off GPS time is guided within three fixes', (hours) => {
    const r = rider().fix({ ...AT_STOP, timestampMs: START_MS + (hours - 1) * HOUR_MS });
    expect(standWithStamps(r, 3, hours * HOUR_MS).view()).toMatchObject({
      phase: 'approach',
      distance: '330 feet',
    });
  });

  test.each([
    [HOUR_MS, 'follow it'],
    [-HOUR_MS, 'follow it'],
    [HOUR_MS, 'keep GPS time'],
    [-HOUR_MS, 'keep GPS time'],
  ])('a clock that jumps by %i ms, with fixes that %s, raises no alarm', (jumpMs, fixes) => {
    const r = rider().stand(5);
    r.nowMs += jumpMs;
    standWithStamps(r, 20, fixes === 'follow it' ? 0 : -jumpMs);
    expect([r.view().distance, r.heard('signal')]).toEqual(['330 feet', []]);
  });
});

describe('signal', () => {
  test('silence for 10 s is said once, hides the distance, and its end gives a fresh position', () => {
    const r = rider().stand(3).fromNow().wait(9);
    expect(r.heard()).toEqual([]);
    expect(r.wait(30).heard()).toEqual(['GPS signal lost.', 'Use Next clue to hear the clues.']);
    expect(r.view()).toMatchObject({ distance: null, direction: null, warning: 'GPS signal lost.' });
    expect(r.press('where').heard().at(-1)).toBe('GPS signal lost. The stop was last 330 feet to the east.');
    expect(r.fromNow().stand(8).heard()).toEqual(['GPS is back.', 'The stop is 330 feet away, to the east.']);
  });

  test('revoked location names its cause, and is not then called a lost signal', () => {
    const r = rider({ clues: [] })
      .walk(20)
      .fromNow()
      .send({ type: 'locationBlocked', access: 'denied' })
      .wait(30);
    expect([...r.heard(), r.view().warning]).toEqual(
      Array(2).fill('Location is no longer allowed for this app.'),
    );
    expect(r.stand(1).view().warning).toBeNull();
  });

  test('with no fix at all, the clues can still be read', () => {
    const r = rider().wait(10);
    expect(r.view().warning).toBe('No GPS signal yet.');
    expect(r.press('next').heard().at(-1)).toMatch(/direction is unknown.*written for walking east/);
  });

  test('poor accuracy forces the clues without saying that the stop is near, and good fixes undo it', () => {
    const r = rider({ fromM: 70, phone: { accuracyM: 90 } }).stand(1);
    expect(r.view()).toMatchObject({ phase: 'clues', clueId: 'fence', direction: null });
    expect(r.heard().join(' ')).toMatch(/GPS is weak.*may still be far/);
    r.phone = {};
    expect(r.stand(3).view()).toMatchObject({ phase: 'approach', clueId: null, warning: null });
  });

  test('a first guess from cell towers gets a moment to improve', () => {
    const start = () => rider({ fromM: 300 }).fix({ accuracyM: 1500 });
    expect(start().stand(5).cuesOf('phase')).toEqual([]);
    expect(start().wait(5).view().phase).toBe('clues');
  });

  test('accuracy that wavers around weak is announced once', () => {
    const r = rider({ fromM: 300 }).stand(3);
    for (let i = 0; i < 60; i++) r.fix({ accuracyM: i % 8 < 4 ? 30 : 22 });
    expect(r.heard('signal')).toEqual(['GPS is weak, so distances are rough.']);
  });
});
