import { type MergeOrder, routeAtStopKey, type SavedRoute } from '../../src/core/models/saved-route';
import { SERVER_LIMITS } from '../limits';

interface Entry {
  route: SavedRoute;
  /** Its id and those of duplicates folded into it. Deleting any of them deletes it. */
  ids: string[];
}

export interface RouteBackup {
  entries: Entry[];
  deletedIds: string[];
}

export const EMPTY_BACKUP: RouteBackup = { entries: [], deletedIds: [] };

/** Each phone of an account has at most one id for an entry. */
const IDS_PER_ENTRY = 20;

function fold(kept: Entry, other: Entry): Entry {
  const [a, b] = [kept.route, other.route];
  const lastUsedAt = Date.parse(b.lastUsedAt) > Date.parse(a.lastUsedAt) ? b.lastUsedAt : a.lastUsedAt;
  return {
    route: { ...a, lastUsedAt, useCount: Math.max(a.useCount, b.useCount) },
    ids: [...new Set([...kept.ids, ...other.ids])].slice(0, IDS_PER_ENTRY),
  };
}

/** Unites a phone's list with the backup. The phone's ids and names are kept, and only a deletion drops an entry. */
export function mergeIntoBackup(backup: RouteBackup, sent: SavedRoute[], order: MergeOrder): RouteBackup {
  const deleted = new Set([
    ...backup.deletedIds,
    ...sent.filter((route) => route.deleted).map(({ id }) => id),
  ]);
  for (const { ids } of backup.entries) {
    if (ids.some((id) => deleted.has(id))) ids.forEach((id) => deleted.add(id));
  }

  const fromPhone = [...sent]
    .sort((a, b) => a.sortOrder - b.sortOrder)
    .map((route) => ({ route, ids: [route.id] }));
  const merged = new Map<string, Entry>();
  const keyOfId = new Map<string, string>();
  for (const entry of [...fromPhone, ...backup.entries]) {
    if (deleted.has(entry.route.id)) continue;
    // An entry that has followed a renumbered route or stop is still known by its id.
    const key = entry.ids.map((id) => keyOfId.get(id)).find(Boolean) ?? routeAtStopKey(entry.route);
    const kept = merged.get(key);
    merged.set(key, kept ? fold(kept, entry) : entry);
    keyOfId.set(entry.route.id, key);
  }
  const first =
    order === 'backup'
      ? backup.entries.map(({ route }) => keyOfId.get(route.id) ?? routeAtStopKey(route))
      : [];
  const ordered = [...new Set([...first, ...merged.keys()])].flatMap((key) => merged.get(key) ?? []);
  return {
    entries: ordered.map(({ route, ids }, sortOrder) => ({
      route: { ...route, sortOrder },
      ids,
    })),
    deletedIds: [...deleted].slice(-SERVER_LIMITS.rememberedRouteIds),
  };
}
