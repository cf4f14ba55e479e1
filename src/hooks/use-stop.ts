import { useCallback } from 'react';

import { t } from '@/i18n';
import { stopWarnings } from '@/queries/stop-warnings';
import type { CachedStop } from '@/services/storage/stop-files';
import { alerts, refreshAlerts } from '@/stores/alerts';
import { cachedStop, refreshStop, useStopCache } from '@/stores/stop-cache';

import { useRefreshed } from './use-refreshed';

const REFRESH_MS = 60_000;

export const useCachedStop = (id: string): CachedStop | undefined =>
  useStopCache((cache) => cachedStop(cache, id));

export const useStopWarnings = (stop: CachedStop | undefined): string[] => stopWarnings(stop, alerts.use());

interface OpenStop {
  stop: CachedStop | undefined;
  /** Why there is no stop to show. */
  problem: string | null;
  alertsFailed: boolean;
  refresh(): void;
}

/** A stop from the cache at once, with its clues and alerts refreshed whenever the backend can be reached. */
export function useStop(id: string): OpenStop {
  const loadStop = useCallback(() => refreshStop(id), [id]);
  const loadAlerts = useCallback(() => refreshAlerts(id), [id]);
  const { failure, refresh: retryStop } = useRefreshed(loadStop, REFRESH_MS);
  const { failure: alertsFailure, refresh: retryAlerts } = useRefreshed(loadAlerts, REFRESH_MS);
  const refresh = (): void => void Promise.all([retryStop(), retryAlerts()]);

  const problem =
    failure &&
    (failure.status === 404 ? t('alert.removed') : t('stop.notCached', { cause: failure.message }));
  return { stop: useCachedStop(id), problem, alertsFailed: alertsFailure !== null, refresh };
}
