import { LIMITS } from './models/limits';
import { type RouteAtStop, routeAtStopKey, type SavedRoute } from './models/saved-route';

/** Deleted ids are kept so that a backup learns of them, with room left for two phones' live entries. */
const DELETIONS_KEPT = LIMITS.savedRouteRecords / 2;

export type RouteToSave = RouteAtStop & Pick<SavedRoute, 'routeName' | 'destination' | 'stopName'>;

/** The rider's own order. */
export const inRiderOrder = (records: SavedRoute[]): SavedRoute[] =>
  records.filter((record) => !record.deleted).sort((a, b) => a.sortOrder - b.sortOrder);

/** Most used first, then most recently used. */
export const byUse = (records: SavedRoute[]): SavedRoute[] =>
  inRiderOrder(records).sort(
    (a, b) => b.useCount - a.useCount || Date.parse(b.lastUsedAt) - Date.parse(a.lastUsedAt),
  );

export const findSaved = (records: SavedRoute[], route: RouteAtStop): SavedRoute | undefined =>
  records.find((record) => !record.deleted && routeAtStopKey(record) === routeAtStopKey(route));

/** The entry that saving `route` would have to replace, if the list is full. */
export function displacedBy(records: SavedRoute[], route: RouteAtStop): SavedRoute | undefined {
  const ranked = byUse(records);
  return ranked.length >= LIMITS.savedRoutes && !findSaved(records, route) ? ranked.at(-1) : undefined;
}

/** Rebuilds the records from the live entries in order, keeping the latest deletions. */
export function withEntries(records: SavedRoute[], entries: SavedRoute[]): SavedRoute[] {
  return [
    ...entries.map((entry, sortOrder) => ({ ...entry, sortOrder })),
    ...records.filter((record) => record.deleted).slice(-DELETIONS_KEPT),
  ];
}

/** A duplicate only has its `lastUsedAt` updated. A full list is left as it is: see `displacedBy`. */
export function withSaved(records: SavedRoute[], route: RouteToSave, id: string, now: string): SavedRoute[] {
  const existing = findSaved(records, route);
  if (existing)
    return records.map((record) => (record === existing ? { ...record, lastUsedAt: now } : record));
  if (displacedBy(records, route)) return records;
  const entry = { ...route, id, userId: null, sortOrder: 0, lastUsedAt: now, useCount: 0, deleted: false };
  return withEntries(records, [...inRiderOrder(records), entry]);
}

export function withDeleted(records: SavedRoute[], id: string): SavedRoute[] {
  const entries = inRiderOrder(records);
  const gone = entries.filter((entry) => entry.id === id).map((entry) => ({ ...entry, deleted: true }));
  return withEntries(
    [...records, ...gone],
    entries.filter((entry) => entry.id !== id),
  );
}

export function withMoved(records: SavedRoute[], id: string, toIndex: number): SavedRoute[] {
  const entries = inRiderOrder(records);
  const from = entries.findIndex((entry) => entry.id === id);
  if (from >= 0) entries.splice(Math.max(0, toIndex), 0, ...entries.splice(from, 1));
  return withEntries(records, entries);
}

export const withUse = (
  records: SavedRoute[],
  used: (entry: SavedRoute) => boolean,
  now: string,
): SavedRoute[] =>
  records.map((record) =>
    !record.deleted && used(record) ? { ...record, useCount: record.useCount + 1, lastUsedAt: now } : record,
  );
