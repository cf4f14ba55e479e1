// The native halves are stand-ins written from the libraries' source: this tests our side only.
import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

const BEACON = {
  id: 'b1',
  stopId: 'elm',
  uuid: '00112233-4455-6677-8899-aabbccddeeff',
  major: 70,
  minor: 1,
  txPowerDbm: -60,
  active: true,
};
const onAndroid = Platform.OS === 'android' ? describe : () => {};

function setUp({ state = 'on', beacons = [BEACON], apiLevel = 33 } = {}) {
  jest.resetModules();
  const native = new EventEmitter();
  const phone = { native, loaded: false, listening: false, starts: 0, granted: true, heard: [] };
  const watch = (event, listener) => {
    native.on(event, listener);
    return { remove: () => native.off(event, listener) };
  };
  const start = async () => void Object.assign(phone, { listening: true, starts: phone.starts + 1 });
  const stop = async () => void (phone.listening = false);

  phone.bluetooth = {
    start: jest.fn(async () => {}),
    checkState: async () => {
      native.emit('state', { state });
      return state;
    },
    scan: start,
    stopScan: stop,
    onDidUpdateState: (listener) => watch('state', listener),
    onDiscoverPeripheral: (listener) => watch('peripheral', listener),
    onStopScan: (listener) => watch('stopped', listener),
  };
  jest.doMock('react-native-ble-manager', () => {
    phone.loaded = true;
    return { default: phone.bluetooth };
  });
  jest.doMock('../../../../modules/beacon-ranging', () => ({
    loadBeaconRanging: () => ({ start, stop, addListener: watch }),
  }));
  phone.request = jest.fn(async () => {});
  jest.doMock('react-native', () => ({
    Platform: { OS: Platform.OS, Version: apiLevel },
    PermissionsAndroid: { PERMISSIONS: {}, request: phone.request, check: async () => phone.granted },
  }));

  phone.broadcast = (rssi, minor = BEACON.minor) => {
    const bytes = [2, 0x15, ...Buffer.from(BEACON.uuid.replace(/-/g, ''), 'hex'), 0, 70, 0, minor, 0xc4];
    native.emit('peripheral', { rssi, advertising: { manufacturerData: { '004c': { bytes } } } });
    native.emit('onPacket', { uuid: BEACON.uuid.toUpperCase(), major: 70, minor, rssi });
  };
  phone.scanner = jest.requireActual('..').createBeaconScanner(() => beacons);
  phone.scanner.onReading(({ distanceM }) => phone.heard.push(Math.round(distanceM)));
  phone.scanner.onUnavailable(() => phone.heard.push('unavailable'));
  phone.start = async () => {
    await phone.scanner.start('elm');
    await jest.advanceTimersByTimeAsync(0);
    return phone;
  };
  return phone;
}

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));
afterEach(() => jest.useRealTimers());

test('touches Bluetooth only on start, and not for a stop with no active beacon', async () => {
  const phone = await setUp({ beacons: [{ ...BEACON, active: false }] }).start();
  expect([phone.loaded, phone.request.mock.calls, phone.heard]).toEqual([false, [], ['unavailable']]);
});

test("gives one distance a second from this stop's beacon only", async () => {
  const phone = await setUp().start();
  [-74, -74].forEach((rssi) => phone.broadcast(rssi));
  await pass(1);
  phone.broadcast(-50, 2);
  await pass(1);
  expect([phone.heard, phone.starts]).toEqual([[5], 1]);
});

test('reports Bluetooth off, at the start or later, and listens whenever it is on', async () => {
  const phone = await setUp({ state: 'off' }).start();
  expect([phone.heard, phone.listening]).toEqual([['unavailable'], false]);
  phone.native.emit('state', { state: 'on' });
  phone.broadcast(-66);
  await pass(1);
  phone.native.emit('state', { state: 'off' });
  expect([phone.heard, phone.listening]).toEqual([['unavailable', 2, 'unavailable'], false]);
});

test('waits while the radio has no state yet, and reports a refusal', async () => {
  const phone = await setUp({ state: 'unknown' }).start();
  expect(phone.heard).toEqual([]);
  phone.native.emit('state', { state: 'unauthorized' });
  expect(phone.heard).toEqual(['unavailable']);
});

test('reports a phone with no Bluetooth', async () => {
  const phone = setUp();
  phone.bluetooth.start.mockRejectedValue('No bluetooth support');
  expect((await phone.start()).heard).toEqual(['unavailable']);
});

test('reports a scan that fails', async () => {
  const phone = await setUp().start();
  phone.native.emit('stopped', { status: 0 });
  phone.native.emit('stopped', { status: 2 });
  phone.native.emit('onFailure');
  expect(phone.heard).toEqual(['unavailable']);
});

test.each([0, 1, 2, 3, 4, 5, 6, 50])(
  'stopping %i steps into a start leaves nothing running',
  async (steps) => {
    const phone = setUp();
    phone.scanner.start('elm');
    for (let i = 0; i < steps; i++) await Promise.resolve();
    phone.scanner.stop();
    await pass(1);
    expect([phone.listening, phone.native.eventNames(), jest.getTimerCount()]).toEqual([false, [], 0]);
  },
);

test('a browser reports unavailable', () => {
  const onUnavailable = jest.fn();
  jest.requireActual('../radio.web').listenToRadio([], { onPacket: jest.fn(), onUnavailable });
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

onAndroid('on Android', () => {
  test.each([true, false])(
    'the permission dialog, which pauses the app, is shown once (granted: %s)',
    async (granted) => {
      const phone = setUp();
      let answer;
      phone.request.mockReturnValue(new Promise((resolve) => (answer = resolve)));
      phone.granted = granted;
      await phone.start();
      phone.scanner.stop();
      await phone.start();
      answer();
      await pass(1);
      expect(phone.request).toHaveBeenCalledTimes(1);
      expect([phone.starts, phone.heard]).toEqual(granted ? [1, []] : [0, ['unavailable']]);
    },
  );

  test('before version 12, no permission is asked for', async () => {
    const phone = await setUp({ apiLevel: 30 }).start();
    expect([phone.request.mock.calls, phone.listening]).toEqual([[], true]);
  });

  test('a sixth scan in 30 s waits its turn', async () => {
    const phone = setUp();
    for (let i = 0; i < 6; i++) await phone.start();
    await pass(30);
    expect(phone.starts).toBe(5);
    await pass(1);
    expect([phone.starts, phone.listening, phone.bluetooth.start.mock.calls.length]).toEqual([6, true, 1]);
  });

  test('a scan is renewed before it is 30 minutes old', async () => {
    const phone = await setUp().start();
    await pass(29 * 60);
    expect(phone.starts).toBe(2);
  });
});
