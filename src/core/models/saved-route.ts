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
  /** Names as last known, so an entry still reads well after its stop is removed. */
  routeName: labelField,
  destination: labelField,
  stopName: labelField,
  /** Marks an id as deleted for good, so a backup cannot bring it back. Saving again makes a new id. */
  deleted: z.boolean().default(false),
});
export type SavedRoute = z.infer<typeof savedRouteSchema>;

/** A saved route as the phone stores it. */
export const routeRecordSchema = savedRouteSchema.extend({
  /** It belongs to an account other than the last one to sign in on this phone. */
  setAside: z.boolean().optional(),
  /** Its place in the list is newer than the backup's order. */
  reordered: z.boolean().optional(),
});
export type RouteRecord = z.infer<typeof routeRecordSchema>;

/** Whose order a merge keeps. The other side's new entries go last. */
export const mergeOrderField = z.enum(['sent', 'backup']).default('sent');
export type MergeOrder = z.infer<typeof mergeOrderField>;

export type RouteAtStop = Pick<SavedRoute, 'routeId' | 'directionId' | 'stopId'>;

/** Two entries with one key are duplicates. */
export const routeAtStopKey = ({ routeId, directionId, stopId }: RouteAtStop): string =>
  JSON.stringify([routeId, directionId, stopId]);
