import { createScriptedScanner } from '..';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('plays its script once a second, reports each outage once, and stops', async () => {
  const script = [6, null, 'unavailable', 'unavailable', 0.5, 2];
  const scanner = createScriptedScanner((second) => script[second]);
  const heard = [];
  scanner.onReading(({ distanceM }) => heard.push(distanceM));
  scanner.onUnavailable(() => heard.push('unavailable'));

  await scanner.start('elm');
  jest.advanceTimersByTime(4000);
  scanner.stop();
  jest.advanceTimersByTime(4000);
  expect(heard).toEqual([6, 'unavailable', 0.5]);
});

test('a listener that has unsubscribed hears nothing', async () => {
  const scanner = createScriptedScanner(() => 2);
  const listener = jest.fn();
  scanner.onReading(listener)();
  await scanner.start('elm');
  scanner.stop();
  expect(listener).not.toHaveBeenCalled();
});
