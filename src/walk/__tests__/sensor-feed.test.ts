import * as fc from 'fast-check';
import { AppState } from 'react-native';

import { openSensorFeed } from '../sensor-feed';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));
afterEach(() => jest.useRealTimers());

function setUp(backgroundWorks) {
  const running = [];
  const sent = [];
  const world = { access: 'granted', scanWanted: false };
  const stop = (name) => running.splice(running.indexOf(name), 1);
  const start = (name) => (running.push(name), () => stop(name));
  let onAppChange;
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => ((onAppChange = listener), { remove: start('app') });

  const position = {
    access: async () => world.access,
    watchFixes: () => start('fixes'),
    watchCompass: () => start('compass'),
    watchInBackground: () => ({ started: Promise.resolve(backgroundWorks), stop: start('task') }),
  };
  const scanner = {
    start: async () => start('scan'),
    stop: () => stop('scan'),
    onReading: () => () => {},
    onUnavailable: () => () => {},
  };
  // As the walk does, each input is answered with whether the beacon is wanted.
  const feed = openSensorFeed({ position, scanner, release() {} }, 'elm', ({ type }) => {
    sent.push(type);
    feed.setScanning(world.scanWanted);
  });

  function happen(event) {
    if (event === 'toggle scan') feed.setScanning((world.scanWanted = !world.scanWanted));
    else if (event === 'granted' || event === 'off') world.access = event;
    else onAppChange((AppState.currentState = event));
    return jest.advanceTimersByTimeAsync(3000);
  }
  return { feed, happen, running, sent, world };
}

test('after any run of locks and changes just what is needed runs, and after closing nothing does', () => {
  const anyEvent = fc.constantFrom('active', 'inactive', 'background', 'granted', 'off', 'toggle scan');
  const property = fc.asyncProperty(fc.boolean(), fc.array(anyEvent), async (backgroundWorks, events) => {
    const { feed, happen, running, sent, world } = setUp(backgroundWorks);
    const count = (type) => sent.filter((one) => one === type).length;
    for (const event of events) {
      await happen(event);
      const inFront = AppState.currentState !== 'background';
      const paused = !inFront && !backgroundWorks;
      expect([...running].sort()).toEqual([
        'app',
        ...(inFront && world.access === 'granted' ? ['compass', 'fixes'] : []),
        ...(world.scanWanted && !paused ? ['scan'] : []),
        'task',
      ]);
      expect(count('pause') - count('resume')).toBe(Number(paused));
    }
    feed.close();
    sent.length = 0;
    await jest.advanceTimersByTimeAsync(5000);
    expect([running, sent, jest.getTimerCount()]).toEqual([[], [], 0]);
  });
  return fc.assert(property, { seed: 1, numRuns: 60 });
});
