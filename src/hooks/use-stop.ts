import { useCallback, useState } from 'react';

import { t } from '@/i18n';
import { asFailure, type CallFailure } from '@/services/backend/request';
import { alerts, refreshAlerts } from '@/stores/alerts';
import { refreshStop, useStopCache } from '@/stores/stop-cache';
import type { CachedStop } from '@/stores/stop-files';
import { stopWarnings } from '@/stores/stop-warnings';

import { useWhileVisible } from './use-while-visible';

const REFRESH_MS = 60_000;

export const useCachedStop = (id: string): CachedStop | undefined =>
  useStopCache((cache) => cache.stops.get(id));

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
  const [failure, setFailure] = useState<CallFailure | null>(null);
  const [alertsFailed, setAlertsFailed] = useState(false);

  const refresh = useCallback(() => {
    refreshStop(id).then(
      () => setFailure(null),
      (error) => setFailure(asFailure(error)),
    );
    refreshAlerts(id).then((checked) => setAlertsFailed(!checked));
  }, [id]);
  useWhileVisible(refresh, REFRESH_MS);

  const problem =
    failure &&
    (failure.status === 404 ? t('alert.removed') : t('stop.notCached', { cause: failure.message }));
  return { stop: useCachedStop(id), problem, alertsFailed, refresh };
}
