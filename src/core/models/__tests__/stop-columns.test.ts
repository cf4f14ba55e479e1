import * as fc from 'fast-check';

import { stop } from '../../../../server/stand-in/records.json';
import { stopWithCluesSchema } from '../stop';
import { areaSchema, toStopColumns } from '../stop-columns';

const STOP = stopWithCluesSchema.parse(stop);
const RUNS = { seed: 71, numRuns: 200 };
const area = fc.array(fc.nat(4), { maxLength: 12 }).map((counts) =>
  counts.map((clueCount, at) => ({
    ...STOP,
    id: `stop-${at}`,
    clueCount,
    clues: Array.from({ length: clueCount }, (_, index) => ({ ...STOP.clues[0], id: `clue-${at}-${index}` })),
  })),
);
const overTheWire = (stops) => JSON.parse(JSON.stringify(toStopColumns(stops)));

test('every clue comes back at its own stop, from columns and from a plain list', () => {
  fc.assert(
    fc.property(area, (stops) => {
      expect([areaSchema.parse(overTheWire(stops)), areaSchema.parse(stops)]).toEqual([stops, stops]);
    }),
    RUNS,
  );
});

test('an answer that lacks any one value is refused, not shifted onto other stops', () => {
  const stocked = area.filter((stops) => stops.some((stop) => stop.clueCount > 0));
  fc.assert(
    fc.property(stocked, fc.nat(), fc.nat(), (stops, column, row) => {
      const sent = overTheWire(stops);
      const lists = [...Object.values(sent.stops), ...Object.values(sent.clues)] as unknown[][];
      const list = lists[column % lists.length];
      list.splice(row % list.length, 1);
      expect(areaSchema.safeParse(sent).success).toBe(false);
    }),
    RUNS,
  );
});

test('clue counts that do not add up are refused', () => {
  for (const clueCount of [1, 3]) {
    const sent = overTheWire([STOP]);
    sent.stops.clueCount = [clueCount];
    expect(areaSchema.safeParse(sent).success).toBe(false);
  }
});
