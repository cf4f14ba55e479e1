import { QueryObserver, queryOptions } from '@tanstack/react-query';

import { type StopWarning, warningsAt } from '@/core/wording/alert-words';
import { t } from '@/i18n';
import { api } from '@/services/backend/api';
import { serverNow } from '@/services/backend/server-clock';
import type { CachedStop } from '@/services/storage/stop-files';
import { alerts } from '@/stores/alerts';

import { queryClient } from './client';

/** An answer this new is good enough that a failed check is not worth the rider's attention. */
const RECENT_MS = 5 * 60_000;

/** Fetches every current and coming alert into the `alerts` store. */
export const alertsQuery = queryOptions({
  queryKey: ['alerts'],
  async queryFn({ signal }): Promise<null> {
    void alerts.set({ list: await api.alerts(signal), checkedAtMs: Date.now() });
    return null;
  },
  // A query with no data forgets its error each time it tries again.
  initialData: null,
  refetchInterval: 60_000,
});

/** Keeps alerts fresh on every screen, so that they are on the phone before the signal goes. */
export const watchAlerts = (): (() => void) =>
  new QueryObserver(queryClient, alertsQuery).subscribe(() => {});

export const currentWarnings = (stop: Omit<CachedStop, 'clues'>): StopWarning[] =>
  warningsAt(t, stop, alerts.get().list, serverNow());

/** Whether the latest check failed, with no recent answer to fall back on. */
export const areClosuresUnchecked = (): boolean =>
  queryClient.getQueryState(alertsQuery.queryKey)?.status === 'error' &&
  Math.abs(Date.now() - alerts.get().checkedAtMs) > RECENT_MS;
