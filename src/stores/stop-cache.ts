import { replaceEqualDeep } from '@tanstack/react-query';
import * as z from 'zod';
import { create } from 'zustand';

import { latField, lonField } from '@/core/models/fields';
import { inRiderOrder } from '@/core/saved-routes';
import { metersBetween } from '@/core/utils/geometry';
import { oneAtATime } from '@/core/utils/one-at-a-time';
import { t } from '@/i18n';
import { type CachedStop, readStopFiles, writeStopFiles } from '@/services/storage/stop-files';

import { notify } from './notice';
import { persisted } from './persisted';
import { resumableWalk } from './resumable-walk';
import { savedRoutes } from './saved-routes';

const RECENT_STOPS = 10;

interface StopCache {
  stops: Map<string, CachedStop>;
  /** Stops opened lately, which stay cached however far away they are. */
  recentIds: string[];
  storageFailed: boolean;
}

export const useStopCache = create<StopCache>(() => ({
  stops: new Map(),
  recentIds: [],
  storageFailed: false,
}));

/** The grid cell that the cache was last filled for. */
export const cachedArea = persisted({
  name: 'area',
  schema: z.object({ lat: latField, lon: lonField }).nullable(),
  initial: null,
});

/** The cached stops that riders may be offered. */
export const listedStops = (stops: StopCache['stops']): CachedStop[] =>
  [...stops.values()].filter((stop) => stop.outdoor && !stop.removed);

/** Stops that stay cached wherever the rider is. */
export function pinnedIds(): string[] {
  const kept = [resumableWalk.get() ?? [], inRiderOrder(savedRoutes.get())].flat();
  return [...new Set([...kept.map(({ stopId }) => stopId), ...useStopCache.getState().recentIds])];
}

export async function loadStopCache(): Promise<void> {
  const [stops] = await Promise.all([readStopFiles().catch(() => []), cachedArea.load()]);
  useStopCache.setState({ stops: new Map(stops.map((stop) => [stop.id, stop])) });
}

const writeToStorage = oneAtATime(async () => {
  const { stops, storageFailed } = useStopCache.getState();
  const pinned = pinnedIds();
  const center = cachedArea.get();
  const rank = (stop: CachedStop): number =>
    pinned.includes(stop.id) || !center ? -1 : metersBetween(center, stop);
  await writeStopFiles([...stops.values()].sort((a, b) => rank(a) - rank(b))).catch(() => {
    if (!storageFailed) notify(t('storage.cacheNotStored'), 'problem');
    useStopCache.setState({ storageFailed: true });
  });
});

/** Replaces the whole cache. Of two stops with one id, the later is kept. */
export function replaceStops(stops: CachedStop[]): void {
  const before = useStopCache.getState().stops;
  // An unchanged stop keeps its identity, so it is neither stored nor drawn again.
  useStopCache.setState({
    stops: new Map(stops.map((stop) => [stop.id, replaceEqualDeep(before.get(stop.id), stop)])),
  });
  void writeToStorage();
}

export function keepOpenedStop(stop: CachedStop): void {
  const { stops, recentIds } = useStopCache.getState();
  useStopCache.setState({ recentIds: [...new Set([stop.id, ...recentIds])].slice(0, RECENT_STOPS) });
  replaceStops([...stops.values(), stop]);
}
