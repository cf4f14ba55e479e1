import * as fc from 'fast-check';

import { moveBy } from '../../utils/geometry';
import { NO_COURSE, rider, STOP } from './rider';

const POINTS = [0, 45, 90, 135, 180, 225, 270, 315];
const hoursApart = (a, b) => Math.min(Math.abs(a - b), 12 - Math.abs(a - b));

describe('clock hours', () => {
  const ways = {
    'a course': (r) => r.walk(12),
    'fixes alone': (r) => Object.assign(r, { phone: NO_COURSE }).walk(12),
    "Android's zeros": (r) => Object.assign(r, { phone: { courseDeg: 0, speedMps: 0 } }).walk(12, 1.2),
    'a compass': (r) => r.send({ type: 'compass', headingDeg: r.headingDeg }).stand(3),
  };

  test.each(Object.keys(ways))('eight headings by eight bearings give the right hour from %s', (way) => {
    for (const heading of POINTS) {
      for (const bearing of POINTS) {
        const r = rider({ fromM: 900, headingDeg: bearing }).turn(heading);
        const [answer] = ways[way](r).fromNow().press('where').heard();
        const hour = Number(/(\d+) o'clock/.exec(answer)?.[1]);
        expect(hoursApart(hour % 12, ((bearing - heading + 360) % 360) / 30)).toBeLessThanOrEqual(0.5);
      }
    }
  });

  test('no heading gives a compass word and no hour', () => {
    const r = rider({ headingDeg: 45 }).stand(20).press('where');
    expect(r.heard().at(-1)).toBe('330 feet, to the northeast.');
    expect(r.heard().join()).not.toContain("o'clock");
  });

  test('a walker is not oriented by the compass, nor by their last course once they stop', () => {
    const r = rider().send({ type: 'compass', headingDeg: 0 }).walk(10);
    expect(r.view().direction).toBe("12 o'clock");
    expect(r.stand(4).view().direction).toBe("3 o'clock");
    expect(r.send({ type: 'compass', headingDeg: null }).stand(1).view().direction).toBe('to the east');
  });

  test('a course expires when fixes stop', () => {
    expect(rider().walk(10).wait(5).view().direction).toBe('to the east');
  });

  test('a rider who set out with a compass word gets an hour once they are walking', () => {
    expect(rider().stand(10).fromNow().walk(5).heard()).toEqual(["320 feet, 12 o'clock."]);
  });
});

describe('calls', () => {
  test('come every 20 m until the clues begin at 40 m', () => {
    const r = rider({ fromM: 113.5, settings: { units: 'm', verbosity: 'short' } }).walk(73);
    expect(r.heard('approach').map((text) => Number(/\d+/.exec(text)))).toEqual([110, 90, 70, 50]);
    expect(r.view().phase).toBe('approach');
    expect(r.walk(1).view().phase).toBe('clues');
  });

  test('carry on to the sign at a stop with no clues, which says so once', () => {
    const r = rider({ clues: [], fromM: 70 }).walk(25).fromNow().walk(45);
    expect(r.heard()).toEqual([
      'This stop has no clues.',
      "100 feet, 12 o'clock.",
      "60 feet, 12 o'clock.",
      'The sign should be close. Look for it.',
    ]);
  });

  test('are rounded to what the accuracy supports', () => {
    const distanceAt = (accuracyM) => rider({ fromM: 83, phone: { accuracyM } }).stand(1).view().distance;
    expect([4, 16, 35].map(distanceAt)).toEqual(['270 feet', '250 feet', '300 feet']);
  });

  test('give no direction once the stop is within the error of the fix', () => {
    const view = rider({ fromM: 20 }).walk(19).view();
    expect(view).toMatchObject({
      distance: expect.stringMatching(/^within about \d+ feet$/),
      direction: null,
    });
  });

  test('are rare kilometres from the stop', () => {
    expect(rider({ fromM: 3000 }).walk(10).fromNow().walk(600).heard()).toHaveLength(1);
  });

  test('are rare on a bus, have no hour, and do not start the clues as it drives by', () => {
    const r = rider({ fromM: 700 }).walk(50, 10).fromNow().walk(1100, 10);
    expect(r.heard()).toEqual([expect.stringMatching(/feet, to the (east|west)/)]);
    expect(r.cuesOf('phase')).toEqual([]);
  });
});

describe('passing the stop', () => {
  test.each([
    ['with a course', {}],
    ['from fixes alone', NO_COURSE],
  ])('is noticed within 15 m and said once, %s', (_, phone) => {
    const r = rider({ fromM: 60, phone }).walk(65);
    expect(r.heard('passed')).toEqual([]);
    expect(r.walk(10).heard().slice(-2).join(' ')).toMatch(/probably passed.*6 o'clock/);
    expect(r.view().warning).toBe('You have probably passed the stop.');
    expect(r.walk(80).heard('passed')).toHaveLength(1);
  });

  test('is said again after turning back and passing it the other way', () => {
    const r = rider({ fromM: 60 }).walk(85).turn(270).walk(10);
    expect(r.view().warning).toBeNull();
    expect(r.walk(35).heard('passed')).toHaveLength(2);
  });

  test('is told apart from turning back before the sign, and from setting out the wrong way', () => {
    const away = [expect.stringContaining('moving away')];
    expect(rider({ fromM: 60 }).walk(45).turn(270).walk(30).heard('passed')).toEqual(away);
    expect(rider().turn(270).walk(50).heard('passed')).toEqual(away);
  });

  test('is not concluded from a hop in the fixes of a rider waiting at the sign', () => {
    const r = rider({ fromM: 50, phone: NO_COURSE }).walk(50).stand(15);
    r.at = moveBy(STOP, 90, 14);
    expect(r.stand(30).heard('passed')).toEqual([]);
  });

  test('GPS alone never says arrived', () => {
    const r = rider({ fromM: 50, phone: { accuracyM: 1 } })
      .walk(50)
      .stand(60)
      .press('where');
    expect(r.heard().join()).not.toMatch(/arrived|\b0 feet/);
    expect(r.cuesOf('tone')).toEqual([]);
    expect(r.view().phase).toBe('clues');
  });
});

describe('a straight walk on scattered fixes with no course', () => {
  const throws = fc.sample(fc.noBias(fc.tuple(fc.nat(359), fc.nat(7))), { seed: 3, numRuns: 3000 });
  function step(r, [deg, meters]) {
    r.at = moveBy(r.at, r.headingDeg, 1);
    return r.fix(moveBy(r.at, deg, meters));
  }

  test('gets no wrong hour', () => {
    const r = rider({ fromM: 3200, phone: NO_COURSE });
    const hours = throws.flatMap((off) => /(\d+) o'clock/.exec(step(r, off).view().direction)?.[1] ?? []);
    expect(hours.filter((hour) => !['11', '12', '1'].includes(hour))).toEqual([]);
    expect(hours.length / throws.length).toBeGreaterThan(0.4);
  });

  test('hears an hour in most calls, as each waits a few steps for one', () => {
    const calls = Array.from({ length: 7 }, (_, walk) =>
      throws
        .slice(walk * 400, (walk + 1) * 400)
        .reduce(step, rider({ fromM: 480, phone: NO_COURSE }))
        .heard('approach'),
    ).flat();
    expect(calls.filter((call) => call.includes("o'clock")).length / calls.length).toBeGreaterThan(0.8);
  });
});
