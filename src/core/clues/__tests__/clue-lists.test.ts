import * as fc from 'fast-check';

import { degreesApart } from '../../utils/geometry';
import { groupByDirection, withWritesApplied } from '../clue-lists';

const RUNS = { seed: 70 };
const clues = fc.array(fc.tuple(fc.nat(359), fc.nat(300))).map((rows) =>
  rows.map(([deg, ft], id) => ({
    id,
    approachBearingDeg: deg,
    distanceFromSignFt: ft,
    status: 'approved',
  })),
);

test('each clue is listed once, under its nearest direction, farthest first', () => {
  fc.assert(
    fc.property(clues, (all) => {
      const groups = groupByDirection(all);
      expect(groups.flatMap((group) => group.clues).sort((a, b) => a.id - b.id)).toEqual(all);
      for (const { bearingDeg, clues: listed } of groups) {
        expect(listed.filter((clue) => degreesApart(clue.approachBearingDeg, bearingDeg) > 22.5)).toEqual([]);
        expect(listed).toEqual(listed.toSorted((a, b) => b.distanceFromSignFt - a.distanceFromSignFt));
      }
    }),
    RUNS,
  );
});

test('waiting writes show as they will end up: the last one wins, and nothing changed stays approved', () => {
  const writes = fc.array(fc.tuple(fc.constantFrom('add', 'edit', 'delete', 'flag'), fc.nat(6), fc.string()));
  fc.assert(
    fc.property(clues, writes, (all, rows) => {
      const model = new Map(all.map(({ id }) => [id, { status: 'approved' }]));
      for (const [type, id, text] of rows) {
        if (type === 'add' || (type === 'edit' && model.has(id))) model.set(id, { text, status: 'pending' });
        if (type === 'delete') model.delete(id);
      }
      const waiting = rows.map(([type, id, text]) => ({
        write: { type, clueId: id, clue: { id, text }, content: { text } },
      }));
      const listed = withWritesApplied(all, waiting);
      expect(listed).toHaveLength(model.size);
      expect(listed).toMatchObject(listed.map(({ id }) => model.get(id)));
    }),
    RUNS,
  );
});
