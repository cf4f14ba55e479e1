import { NO_COURSE, rider } from './rider';

const ANDROID_ZEROS = { courseDeg: 0, speedMps: 0 };

/** Does `step` each second while a bus counts down from `fromS`. */
function countDown(r, fromS, toS, step = () => r.stand(1)) {
  for (let seconds = fromS; seconds > toS; seconds--) {
    const words = `71, ${seconds < 60 ? 'arriving' : `${Math.floor(seconds / 60)} minutes`}`;
    r.send({ type: 'buses', buses: [{ service: '71', waitMs: seconds * 1000, words }] });
    step();
  }
  return r;
}

test('the next bus is said once, after the first distance, and not again to a rider who is walking or far off', () => {
  const r = rider({ fromM: 300 });
  countDown(r, 200, 100, () => r.walk(1));
  expect(countDown(r, 100, 0).heard('bus')).toEqual(['Next bus: 71, 3 minutes.']);
  expect(r.heard()[0]).toMatch(/^The stop is/);
});

test.each([
  ['stands near the sign', () => rider().walk(97)],
  ['says that they are at the stop', () => rider().walk(97).press('here')],
])('a rider who %s hears of each bus at two minutes and when it is arriving', (_, start) => {
  const r = countDown(countDown(start(), 300, 0), 400, 0);
  const coming = ['Route 71, 2 minutes.', 'Route 71, arriving.'];
  expect(r.heard('bus').slice(1)).toEqual([...coming, ...coming]);
});

test('a time that wavers around two minutes is said once', () => {
  const r = countDown(rider().walk(97), 200, 120).fromNow();
  expect(countDown(countDown(r, 160, 110), 150, 70).heard('bus')).toEqual([]);
});

test('"at the stop" is doubted only when good GPS puts the stop far off', () => {
  const said = (options) => rider(options).stand(20).fromNow().press('here').heard().join(' ');
  expect(said({ fromM: 60 })).toBe(
    'Guidance has ended. By GPS, you may not be at the stop yet. The stop is 200 feet away, to the east.',
  );
  expect(said({ fromM: 15 })).toBe('Guidance has ended.');
  expect(said({ fromM: 120, phone: { accuracyM: 40 } })).toBe('Guidance has ended.');
});

describe.each([
  ['a speed', {}],
  ['no speed', NO_COURSE],
  ["Android's zeros", ANDROID_ZEROS],
])('on a phone that reports %s', (_, phone) => {
  test('a rider who waits and rides away hears that guidance has ended, and no warning', () => {
    const r = rider({ phone }).walk(100).stand(60).fromNow();
    for (const speed of [0.5, 1, 2, 3, 4, 5, 6, 7, 8, 8, 8, 8, 8]) r.walk(speed, speed);
    expect([r.heard(), r.view().phase]).toEqual([
      ['You seem to be riding away from the stop. Guidance has ended.'],
      'ended',
    ]);
  });

  test('a bus that halts at the stop with the rider on board does not end the walk', () => {
    const r = rider({ phone, fromM: 400 }).walk(400, 8).stand(25).walk(200, 8);
    expect(r.view().phase).toBe('approach');
  });

  test.each([4, 10])('known fault: at %i m/s there is about one call a minute', (speed) => {
    const r = rider({ phone, fromM: 490 })
      .walk(10 * speed, speed)
      .fromNow()
      .walk(110 * speed, speed);
    expect(r.heard().filter((text) => !text.includes('traffic'))).toEqual([expect.stringContaining('feet')]);
  });
});

test('a walk ends after 30 minutes without progress, and not while the rider is getting nearer', () => {
  const r = rider({ fromM: 400 })
    .stand(29 * 60)
    .walk(30)
    .stand(29 * 60)
    .fromNow();
  expect(r.view().phase).toBe('approach');
  expect([r.stand(60).heard(), r.view().phase]).toEqual([
    ['Guidance has ended, after 30 minutes with no progress.'],
    'ended',
  ]);
});

test('a closure interrupts once, unless it was accepted, and is said again at the stop', () => {
  const closures = [{ id: 'a', lead: 'This stop is closed.', detail: 'Use Oak Street.' }];
  const news = (r) =>
    r.walk(20).fromNow().send({ type: 'closures', closures }).send({ type: 'closures', closures });
  expect(news(rider()).cuesOf('say')).toMatchObject([
    { priority: 'urgent', text: 'This stop is closed.' },
    { priority: 'normal', text: 'Use Oak Street.' },
  ]);
  const accepted = news(rider({ closures }));
  expect(accepted.heard()).toEqual([]);
  expect(accepted.press('here').heard('closure')).toEqual(['This stop is closed.', 'Use Oak Street.']);
});

test('a rider who gets off a bus beyond the stop hears where it is now', () => {
  const r = rider({ fromM: 400 }).walk(456, 8).fromNow().stand(10);
  expect(r.heard()).toEqual(['180 feet, to the west.']);
});

test('a bus that creeps away after a long wait is not a rider passing the stop', () => {
  const r = rider().walk(100).stand(120).fromNow().walk(18, 2).walk(60, 6);
  expect([r.heard('passed'), r.view().phase]).toEqual([[], 'ended']);
});
