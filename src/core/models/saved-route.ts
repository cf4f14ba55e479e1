import * as z from 'zod';

import { directionField, idField, timeField } from './fields';

const labelField = z.string().max(300).default('');

export const savedRouteSchema = z.object({
  id: idField,
  userId: idField.nullable().default(null),
  routeId: idField,
  directionId: directionField,
  stopId: idField,
  sortOrder: z.int().min(0),
  lastUsedAt: timeField,
  useCount: z.int().min(0),
  /** Names as they were when saved, so an entry still reads well after its stop is removed. */
  routeName: labelField,
  destination: labelField,
  stopName: labelField,
  /** Marks an id as deleted for good, so a backup cannot bring it back. Saving again makes a new id. */
  deleted: z.boolean().default(false),
});
export type SavedRoute = z.infer<typeof savedRouteSchema>;

export type RouteAtStop = Pick<SavedRoute, 'routeId' | 'directionId' | 'stopId'>;

/** Two entries with one key are duplicates. */
export const routeAtStopKey = ({ routeId, directionId, stopId }: RouteAtStop): string =>
  JSON.stringify([routeId, directionId, stopId]);
