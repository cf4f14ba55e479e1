import { randomUUID } from 'expo-crypto';

import { type SavedRoute, savedRouteSchema } from '@/core/models/saved-route';
import {
  type RouteToSave,
  withDeleted,
  withEntries,
  withMoved,
  withSaved,
  withUse,
} from '@/core/saved-routes';
import { oneAtATime } from '@/core/utils/one-at-a-time';
import { api } from '@/services/backend/api';
import { serverNow } from '@/services/backend/server-clock';

import { currentUserId, withAccount } from './account';
import { type Persisted, persisted } from './persisted';

export const savedRoutes: Persisted<SavedRoute[]> = persisted({
  name: 'savedRoutes',
  schema: savedRouteSchema.array(),
  initial: [],
  own: true,
});

const now = (): string => new Date(serverNow()).toISOString();

/** Merges with the account's backup. A failure waits for the next change or connection. */
export const backUpSavedRoutes = oneAtATime(async () => {
  const userId = currentUserId();
  if (!userId) return;
  const sent = savedRoutes.get();
  const merged = await withAccount(() => api.mergeSavedRoutes(sent), { background: true }).catch(() => null);
  // A change made meanwhile has already asked for another run, which will merge it.
  const current = savedRoutes.get() === sent && currentUserId() === userId;
  if (merged && current) await savedRoutes.set(withEntries(sent, merged));
});

/** Resolves to whether the change reached storage. */
function change(next: (records: SavedRoute[]) => SavedRoute[]): Promise<boolean> {
  const stored = savedRoutes.set(next(savedRoutes.get()));
  backUpSavedRoutes();
  return stored;
}

export const saveRoute = (route: RouteToSave, replacing?: SavedRoute): Promise<boolean> =>
  change((records) =>
    withSaved(replacing ? withDeleted(records, replacing.id) : records, route, randomUUID(), now()),
  );

export const deleteSavedRoute = (id: string): Promise<boolean> =>
  change((records) => withDeleted(records, id));

export const moveSavedRoute = (id: string, toIndex: number): Promise<boolean> =>
  change((records) => withMoved(records, id, toIndex));

export function countUse(used: (entry: SavedRoute) => boolean): void {
  if (savedRoutes.get().some(used)) change((records) => withUse(records, used, now()));
}
