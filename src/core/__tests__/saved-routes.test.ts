import * as fc from 'fast-check';

import { LIMITS } from '../models/limits';
import { savedRouteSchema } from '../models/saved-route';
import {
  byUse,
  displacedBy,
  inRiderOrder,
  withDeleted,
  withMoved,
  withSaved,
  withUse,
} from '../saved-routes';

const routeOf = (number) => ({ routeId: String(number), directionId: 0, stopId: 'elm' });
const timeOf = (step) => new Date(step * 1000).toISOString();
const steps = fc.array(
  fc.tuple(fc.constantFrom('save', 'save', 'save', 'delete', 'move', 'use'), fc.nat(30), fc.nat(25)),
  { maxLength: 150, size: 'max' },
);

test('any run of changes keeps the order, the limit, the ranking and the deletions', () => {
  fc.assert(
    fc.property(steps, (all) => {
      let records = [];
      let model = [];
      const deleted = [];
      all.forEach(([kind, number, to], step) => {
        const now = timeOf(step);
        const known = model.find(({ routeId }) => routeId === String(number));
        const others = model.filter((entry) => entry !== known);
        if (kind === 'save') {
          if (!displacedBy(records, routeOf(number)))
            records = withSaved(records, routeOf(number), `id ${step}`, now);
          if (known) {
            deleted.push(known.id);
            Object.assign(known, { id: `id ${step}`, lastUsedAt: now });
          } else if (model.length < 20)
            model.push({ ...routeOf(number), id: `id ${step}`, useCount: 0, lastUsedAt: now });
        } else if (known && kind === 'delete') {
          [records, model] = [withDeleted(records, known.id), others];
          deleted.push(known.id);
        } else if (known && kind === 'move') {
          [records, model] = [withMoved(records, known.id, to), others.toSpliced(to, 0, known)];
        } else if (known) {
          records = withUse(records, ({ id }) => id === known.id, now);
          Object.assign(known, { useCount: known.useCount + 1, lastUsedAt: now });
        }
      });
      const ranked = model.toSorted(
        (a, b) => b.useCount - a.useCount || b.lastUsedAt.localeCompare(a.lastUsedAt),
      );
      expect(inRiderOrder(records)).toMatchObject(model);
      expect(byUse(records)).toMatchObject(ranked);
      expect(displacedBy(records, routeOf(99))?.id).toBe(ranked[19]?.id);
      expect(records.filter((record) => record.deleted).map(({ id }) => id)).toEqual(deleted);
    }),
    { seed: 71 },
  );
});

test('years of saving and deleting still fit in one backup', () => {
  let records = [];
  for (let step = 0; step < 500; step++)
    records = withDeleted(withSaved(records, routeOf(1), `id ${step}`, timeOf(step)), `id ${step}`);
  expect(savedRouteSchema.array().max(LIMITS.savedRouteRecords).parse(records).at(-1)!.id).toBe('id 499');
});
