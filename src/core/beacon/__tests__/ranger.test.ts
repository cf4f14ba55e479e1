import { parseIBeacon } from '../ibeacon';
import { createStopRanger } from '../ranger';

const UUID = '00112233-4455-6677-8899-aabbccddeeff';
const FRAME = [...Buffer.from('0215' + '00112233445566778899aabbccddeeff' + '8001' + '00ff' + 'c5', 'hex')];

test('an iBeacon frame gives its UUID and its big-endian major and minor', () => {
  expect(parseIBeacon(FRAME)).toEqual({ uuid: UUID, major: 32769, minor: 255 });
});

test.each([
  ['empty', []],
  ['cut short', FRAME.slice(0, 22)],
  ['of another Apple type', [0x10, ...FRAME.slice(1)]],
])('a frame that is %s is not an iBeacon', (_, bytes) => {
  expect(parseIBeacon(bytes)).toBeNull();
});

describe("a stop's ranger", () => {
  const beacon = { uuid: UUID, major: 70, minor: 1, txPowerDbm: -60 };

  test.each([{ minor: 2 }, { major: 71 }, { uuid: UUID.replace('00', '99') }])(
    'ignores a beacon with %j',
    (other) => {
      const ranger = createStopRanger([beacon]);
      ranger.hear({ ...beacon, ...other, rssi: -60 });
      expect(ranger.read()).toBeNull();
    },
  );

  test("gives the nearest of its beacons, each by its own power, whatever the UUID's case", () => {
    const ranger = createStopRanger([beacon, { ...beacon, minor: 2, txPowerDbm: -74 }]);
    ranger.hear({ ...beacon, rssi: -76 });
    ranger.hear({ ...beacon, uuid: UUID.toUpperCase(), minor: 2, rssi: -80 });
    expect(ranger.read()).toBeCloseTo(2, 1);
  });
});
