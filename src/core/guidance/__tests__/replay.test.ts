import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

const stop = { lat: 42.3666, lon: -71.1712, routeIds: ['70'], beaconPilot: true };
const WALK = {
  id: 'w1',
  endT: 20,
  txPowerDbm: -60,
  stop,
  clues: [
    { id: 'far', approachBearingDeg: 90, distanceFromSignFt: 60, text: 'Iron fence ends at a driveway.' },
  ],
  events: [
    { t: 0, compassDeg: 88 },
    { t: 0, fix: { lat: 42.3666, lon: -71.1722, accuracyM: 5 } },
    { t: 2, press: 'next' },
    { t: 3.2, rssi: -75 },
    { t: 5, beaconM: 0.8 },
  ],
};

function replay(input, ...args) {
  const options = { cwd: join(__dirname, '../../../..'), input, encoding: 'utf8' };
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/replay.ts', ...args], options);
}

test('replays each kind of event on a clock that runs to endT', () => {
  const { stdout, status } = replay(`\uFEFF${JSON.stringify(WALK)}\r\n\r\n`);
  const { id, cues } = JSON.parse(stdout);
  expect([id, status]).toEqual(['w1', 0]);
  expect(cues).toEqual(
    expect.arrayContaining(
      [
        { t: 0, topic: 'approach', text: expect.stringContaining("270 feet away, 12 o'clock") },
        { t: 2, kind: 'clues', ids: ['far'] },
        { t: 4, kind: 'proximity', level: 'far' },
        { t: 5, kind: 'tone' },
        { t: 15, kind: 'pulse', intervalMs: null },
      ].map((cue) => expect.objectContaining(cue)),
    ),
  );
});

test('names the line and the field of a bad walk, and carries on', () => {
  const lines = [
    '{"id":',
    JSON.stringify({ ...WALK, events: [{ t: 1, press: 'jump' }] }),
    JSON.stringify(WALK),
  ];
  const { stdout, stderr, status } = replay(lines.join('\n'));
  expect(stderr).toMatch(/line 1: .*JSON[^]*line 2: events\.0\.press/);
  expect([JSON.parse(stdout).id, status]).toEqual(['w1', 1]);
});

test('names a file that it cannot read', () => {
  expect(replay('', 'missing.jsonl')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('cannot read missing.jsonl'),
  });
});
