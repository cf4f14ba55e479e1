import { t } from '@/i18n';
import { stopQuery } from '@/queries/stops';
import type { CachedStop } from '@/services/storage/stop-files';
import { useStopCache } from '@/stores/stop-cache';

import { useLastFailure, useScreenQuery } from './use-screen-query';

const REFRESH_MS = 60_000;

export const useCachedStop = (id: string): CachedStop | undefined =>
  useStopCache((cache) => cache.stops.get(id));

interface OpenStop {
  stop: CachedStop | undefined;
  /** Why there is no stop to show. */
  problem: string | null;
  refresh(): void;
}

/** A stop from the cache at once, with its clues refreshed whenever the backend can be reached. */
export function useStop(id: string): OpenStop {
  const query = useScreenQuery({ ...stopQuery(id), refetchInterval: REFRESH_MS });
  const failure = useLastFailure(query);
  const problem =
    failure &&
    (failure.status === 404 ? t('alert.removed') : t('stop.notCached', { cause: failure.message }));
  return { stop: useCachedStop(id), problem, refresh: () => void query.refetch() };
}
