import { replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { type RouteRecord, routeRecordSchema, type SavedRoute } from '@/core/models/saved-route';
import {
  type RouteToSave,
  withDeleted,
  withEntries,
  withFeedChanges,
  withMoved,
  withOwner,
  withSaved,
  withUse,
} from '@/core/saved-routes';
import { oneAtATime } from '@/core/utils/one-at-a-time';
import { api } from '@/services/backend/api';
import { asRequestError } from '@/services/backend/request';
import { serverNow } from '@/services/backend/server-clock';
import type { CachedStop } from '@/services/storage/stop-files';

import { currentUserId, withAccount } from './account';
import { type Persisted, persisted } from './persisted';

/** Deleted and other accounts' records are here too, so read it through `inRiderOrder`, `byUse` or `findSaved`. */
export const savedRoutes: Persisted<RouteRecord[]> = persisted({
  name: 'savedRoutes',
  schema: routeRecordSchema.array(),
  initial: [],
  own: true,
});

const now = (): string => new Date(serverNow()).toISOString();

let retryDue = false;

const mergeWithBackup = oneAtATime(async () => {
  retryDue = false;
  const userId = currentUserId();
  if (!userId) return;
  const records = savedRoutes.get();
  const own = records.filter((record) => record.userId === userId);
  const order = own.some((record) => record.reordered && !record.deleted) ? 'sent' : 'backup';
  try {
    const merged = await withAccount(() => api.mergeSavedRoutes(own, order), { background: true });
    // A change made meanwhile has already asked for another run, which will merge it.
    if (savedRoutes.get() === records && currentUserId() === userId)
      await savedRoutes.set(withEntries(records, merged));
  } catch (error) {
    retryDue = asRequestError(error).isRetryable;
  }
});

/** Resolves to whether the change reached storage. */
function change(next: RouteRecord[]): Promise<boolean> {
  const stored = savedRoutes.set(next);
  void mergeWithBackup();
  return stored;
}

function changeIfDifferent(next: RouteRecord[]): void {
  if (replaceEqualDeep(savedRoutes.get(), next) !== savedRoutes.get()) void change(next);
}

/** Lists the signed-in account's routes, and merges them with its backup. */
export function syncSavedRoutes(): void {
  const userId = currentUserId();
  if (userId) changeIfDifferent(withOwner(savedRoutes.get(), userId));
  void mergeWithBackup();
}

export function retryFailedBackup(): void {
  if (retryDue) void mergeWithBackup();
}

export function saveRoute(route: RouteToSave, replacing?: SavedRoute): Promise<boolean> {
  const records = replacing ? withDeleted(savedRoutes.get(), replacing.id) : savedRoutes.get();
  return change(withSaved(records, route, randomUUID(), now(), currentUserId()));
}

export const deleteSavedRoute = (id: string): Promise<boolean> => change(withDeleted(savedRoutes.get(), id));

export const moveSavedRoute = (id: string, toIndex: number): Promise<boolean> =>
  change(withMoved(savedRoutes.get(), id, toIndex));

export const countUse = (used: (entry: SavedRoute) => boolean): void =>
  changeIfDifferent(withUse(savedRoutes.get(), used, now()));

export const followFeedChanges = (stops: Map<string, CachedStop>): void =>
  changeIfDifferent(withFeedChanges(savedRoutes.get(), stops));

/** A deleted account's routes stay on the phone, as if saved with no account. */
export const releaseSavedRoutes = (userId: string): void =>
  changeIfDifferent(
    savedRoutes.get().map((record) => (record.userId === userId ? { ...record, userId: null } : record)),
  );
