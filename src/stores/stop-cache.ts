import * as z from 'zod';
import { create } from 'zustand';

import { latField, lonField } from '@/core/models/fields';
import { inRiderOrder } from '@/core/saved-routes';
import { AREA_RADIUS_M } from '@/core/search/nearest-stops';
import { type LatLon, metersBetween } from '@/core/utils/geometry';
import { oneAtATime } from '@/core/utils/one-at-a-time';
import { t } from '@/i18n';
import { api } from '@/services/backend/api';
import { asRequestError } from '@/services/backend/request';
import {
  type CachedStop,
  readStopFiles,
  type StopFile,
  toStopFile,
  writeStopFiles,
} from '@/services/storage/stop-files';

import { notify } from './notice';
import { persisted } from './persisted';
import { savedRoutes } from './saved-routes';

const RECENT_STOPS = 10;

interface StopCache {
  stops: Map<string, StopFile>;
  /** Stops opened lately, which stay cached however far away they are. */
  recentIds: string[];
  /** When each stop's latest answer was asked for, so that a slow answer cannot undo a newer one. */
  askedAt: Map<string, number>;
  storageFailed: boolean;
}

export const useStopCache = create<StopCache>(() => ({
  stops: new Map(),
  recentIds: [],
  askedAt: new Map(),
  storageFailed: false,
}));

/** The grid cell that the cache was last filled for. */
export const cachedArea = persisted({
  name: 'area',
  schema: z.object({ lat: latField, lon: lonField, filledAtMs: z.number() }).nullable(),
  initial: null,
});

export const cachedStop = ({ stops }: StopCache, id: string): CachedStop | undefined => stops.get(id)?.open();

/** The first of these stops that riders may be offered. No more are opened than it takes. */
export function listedStops(files: Iterable<StopFile>, limit = Infinity): CachedStop[] {
  const listed: CachedStop[] = [];
  for (const file of files) {
    if (listed.length === limit) break;
    const stop = file.open();
    if (stop?.outdoor && !stop.removed) listed.push(stop);
  }
  return listed;
}

let requests = 0;

/** Stops that stay cached wherever the rider is. */
export const pinnedIds = (): string[] => [
  ...new Set([
    ...useStopCache.getState().recentIds,
    ...inRiderOrder(savedRoutes.get()).map((entry) => entry.stopId),
  ]),
];

const store = oneAtATime(async () => {
  const { stops, storageFailed } = useStopCache.getState();
  const pinned = pinnedIds();
  const center = cachedArea.get();
  const rank = (stop: StopFile): number =>
    pinned.includes(stop.id) || !center ? -1 : metersBetween(center, stop);
  await writeStopFiles([...stops.values()].sort((a, b) => rank(a) - rank(b))).catch(() => {
    if (!storageFailed) notify(t('storage.cacheNotStored'), 'problem');
    useStopCache.setState({ storageFailed: true });
  });
});

/** Applies the answer to request number `asked`. Undefined drops a stop. */
function accept(asked: number, answers: [id: string, stop: CachedStop | undefined][]): void {
  const state = useStopCache.getState();
  const stops = new Map(state.stops);
  const askedAt = new Map(state.askedAt);
  for (const [id, stop] of answers) {
    if ((askedAt.get(id) ?? 0) > asked) continue;
    askedAt.set(id, asked);
    const file = stop && toStopFile(stop);
    // An unchanged stop keeps its identity, so it is neither stored nor drawn again.
    if (!file) stops.delete(id);
    else if (file.text !== stops.get(id)?.text) stops.set(id, file);
  }
  useStopCache.setState({ stops, askedAt });
  store();
}

function asRemoved(id: string): CachedStop | undefined {
  const stop = cachedStop(useStopCache.getState(), id);
  return stop && { ...stop, clues: [], clueCount: 0, removed: true };
}

export async function loadStopCache(): Promise<void> {
  const [stops] = await Promise.all([readStopFiles().catch(() => []), cachedArea.load()]);
  useStopCache.setState({ stops: new Map(stops.map((stop) => [stop.id, stop])) });
}

/** Replaces the cache with the stops around `center` and the `pinned` ones. It rejects if there is no answer. */
export async function refreshArea(center: LatLon, pinned: string[]): Promise<void> {
  const asked = ++requests;
  const answer = new Map((await api.area(center, AREA_RADIUS_M, pinned)).map((stop) => [stop.id, stop]));
  const missing = [...useStopCache.getState().stops.keys()].filter((id) => !answer.has(id));
  const opened = pinnedIds().filter((id) => !pinned.includes(id));
  cachedArea.set({ ...center, filledAtMs: Date.now() });
  accept(asked, [
    ...answer,
    ...missing
      .filter((id) => !opened.includes(id))
      .map((id): [string, CachedStop | undefined] => [id, pinned.includes(id) ? asRemoved(id) : undefined]),
  ]);
}

/** Fetches one stop and its clues. It rejects if the stop is gone or there is no answer. */
export async function refreshStop(id: string): Promise<void> {
  const { recentIds } = useStopCache.getState();
  useStopCache.setState({ recentIds: [...new Set([id, ...recentIds])].slice(0, RECENT_STOPS) });
  const asked = ++requests;
  try {
    accept(asked, [[id, await api.stop(id)]]);
  } catch (error) {
    if (asRequestError(error).status === 404) accept(asked, [[id, asRemoved(id)]]);
    throw error;
  }
}
