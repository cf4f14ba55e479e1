import { LIMITS } from './models/limits';
import { type RouteAtStop, routeAtStopKey, type RouteRecord, type SavedRoute } from './models/saved-route';
import type { Stop, StopRoute } from './models/stop';
import { metersBetween } from './utils/geometry';

/** Deleted ids are kept so that a backup learns of them, with room left for two phones' live entries. */
const DELETIONS_KEPT = LIMITS.savedRouteRecords / 2;
/** A new stop this close to a removed one, on the same route and direction, is that stop renumbered. */
const SAME_PLACE_M = 10;

export type RouteToSave = RouteAtStop & Pick<SavedRoute, 'routeName' | 'destination' | 'stopName'>;

export function routeToSave(stop: Stop, route: StopRoute): RouteToSave {
  const { routeId, directionId, routeName, destination } = route;
  return { routeId, directionId, routeName, destination, stopId: stop.id, stopName: stop.spokenName };
}

const isListed = (record: RouteRecord): boolean => !record.deleted && !record.setAside;

/** The rider's own order. */
export const inRiderOrder = (records: RouteRecord[]): RouteRecord[] =>
  records.filter(isListed).sort((a, b) => a.sortOrder - b.sortOrder);

/** Most used first, then most recently used. */
export const byUse = (records: RouteRecord[]): RouteRecord[] =>
  inRiderOrder(records).sort(
    (a, b) => b.useCount - a.useCount || Date.parse(b.lastUsedAt) - Date.parse(a.lastUsedAt),
  );

export const findSaved = (records: RouteRecord[], route: RouteAtStop): RouteRecord | undefined =>
  records.find((record) => isListed(record) && routeAtStopKey(record) === routeAtStopKey(route));

/** The entry that saving `route` would have to replace, if the list is full. */
export function displacedBy(records: RouteRecord[], route: RouteAtStop): RouteRecord | undefined {
  const ranked = byUse(records);
  return ranked.length >= LIMITS.savedRoutes && !findSaved(records, route) ? ranked.at(-1) : undefined;
}

/** Rebuilds the records from the listed entries in order, keeping the latest deletions and other accounts' records. */
export function withEntries(records: RouteRecord[], entries: RouteRecord[]): RouteRecord[] {
  return [
    ...entries.map((entry, sortOrder) => ({ ...entry, sortOrder })),
    ...records.filter((record) => record.deleted && !record.setAside).slice(-DELETIONS_KEPT),
    ...records.filter((record) => record.setAside),
  ];
}

export function withDeleted(records: RouteRecord[], id: string): RouteRecord[] {
  const entries = inRiderOrder(records);
  const gone = entries.filter((entry) => entry.id === id).map((entry) => ({ ...entry, deleted: true }));
  return withEntries(
    [...records, ...gone],
    entries.filter((entry) => entry.id !== id),
  );
}

/**
 * Always saves, so ask `displacedBy` first. A duplicate keeps its place and uses, but takes the new id,
 * because another phone may have deleted the old one.
 */
export function withSaved(
  records: RouteRecord[],
  route: RouteToSave,
  id: string,
  now: string,
  userId: string | null = null,
): RouteRecord[] {
  const existing = findSaved(records, route);
  const before = existing ?? { userId, sortOrder: Infinity, useCount: 0, deleted: false };
  const entry = { ...before, ...route, id, lastUsedAt: now };
  return withEntries(
    existing ? withDeleted(records, existing.id) : records,
    inRiderOrder([...records.filter((record) => record !== existing), entry]),
  );
}

export function withMoved(records: RouteRecord[], id: string, toIndex: number): RouteRecord[] {
  const entries = inRiderOrder(records).map((entry) => ({ ...entry, reordered: true }));
  const from = entries.findIndex((entry) => entry.id === id);
  if (from >= 0) entries.splice(Math.max(0, toIndex), 0, ...entries.splice(from, 1));
  return withEntries(records, entries);
}

export const withUse = (
  records: RouteRecord[],
  used: (entry: SavedRoute) => boolean,
  now: string,
): RouteRecord[] =>
  records.map((record) =>
    isListed(record) && used(record) ? { ...record, useCount: record.useCount + 1, lastUsedAt: now } : record,
  );

/** Routes saved with no account join this one, in their order. Other accounts' are set aside until they sign in again. */
export const withOwner = (records: RouteRecord[], userId: string): RouteRecord[] =>
  records.map(({ setAside, ...record }) => {
    if (record.userId === null) return { ...record, userId, reordered: true };
    return record.userId === userId ? record : { ...record, setAside: true };
  });

/** The entry's route at a stop: by its id, or failing that by the name on the bus. */
export function routeAt(stop: Stop, entry: SavedRoute): StopRoute | undefined {
  const sameWay = stop.routes.filter((route) => route.directionId === entry.directionId);
  return (
    sameWay.find((route) => route.routeId === entry.routeId) ??
    sameWay.find((route) => route.routeName === entry.routeName)
  );
}

/** Follows routes and stops that the agency has renumbered or renamed. An entry with no sure match is left as it is. */
export function withFeedChanges(
  records: RouteRecord[],
  stops: ReadonlyMap<string, Stop & { removed?: boolean }>,
): RouteRecord[] {
  function stopOf(entry: SavedRoute): Stop | undefined {
    const saved = stops.get(entry.stopId);
    if (!saved?.removed) return saved;
    return [...stops.values()].find(
      (stop) => !stop.removed && metersBetween(stop, saved) <= SAME_PLACE_M && routeAt(stop, entry),
    );
  }

  return records.map((record) => {
    const stop = isListed(record) && stopOf(record);
    const route = stop && routeAt(stop, record);
    if (!route) return record;
    const current = routeToSave(stop, route);
    const isDuplicate = (findSaved(records, current) ?? record) !== record;
    return isDuplicate ? record : { ...record, ...current };
  });
}
