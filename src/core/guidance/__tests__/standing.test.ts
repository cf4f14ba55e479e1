import { readFileSync } from 'node:fs';

import { withSharedData } from '../../../../server/__tests__/support/shared-data';
import { moveBy } from '../../utils/geometry';
import { clue, rider } from './rider';

const EVERY_WAY = [0, 90, 180, 270].map((deg) => clue(`from-${deg}`, deg, 30));

function standAsRecorded(r, file, afterEachFix = () => {}) {
  const startMs = r.nowMs + 1000;
  for (const line of readFileSync(file, 'utf8').trim().split('\n')) {
    const { t, x, y, accuracyM, courseDeg, speedMps } = JSON.parse(line);
    r.nowMs = startMs + t * 1000;
    const at = moveBy(moveBy(r.at, 90, x), 0, y);
    r.send({ type: 'fix', fix: { ...at, accuracyM, courseDeg, speedMps, timestampMs: r.nowMs } });
    afterEachFix();
  }
  return r;
}

withSharedData(test, 'the standing recordings', (shared) =>
  describe.each(['eth-android-standing', 'eth-iphone-standing', 'google-standing-2'])(
    'standing as in %s',
    (name) => {
      const file = shared(`walks/recordings/gps/${name}.jsonl`);

      test.each([0, 20])('%i m from the sign gives no new list and no "passed"', (leftM) => {
        for (const headingDeg of [0, 90, 180, 270]) {
          const r = rider({ clues: EVERY_WAY, fromM: 50 + leftM, headingDeg })
            .walk(50)
            .fromNow();
          standAsRecorded(r, file);
          expect([r.lists(), r.heard('passed')]).toEqual([[], []]);
        }
      });

      test('with no compass gives no clock hour', () => {
        const r = rider();
        const directions = new Set();
        standAsRecorded(r, file, () => directions.add(r.view().direction));
        expect([...directions]).toEqual(['to the east']);
      });
    },
  ),
);
