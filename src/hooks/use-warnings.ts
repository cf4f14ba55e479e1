import type { Stop } from '@/core/models/stop';
import type { StopWarning } from '@/core/wording/alert-words';
import { alertsQuery, areClosuresUnchecked, currentWarnings } from '@/queries/alerts';
import { alerts } from '@/stores/alerts';

import { useRedrawEvery } from './use-redraw-every';
import { useScreenQuery } from './use-screen-query';

const PERIOD_CHECK_MS = 30_000;

/** Gives any stop's warnings, and redraws when alerts arrive or their periods may have begun or ended. */
export function useWarningsAt(): (stop: Stop) => StopWarning[] {
  alerts.use();
  useRedrawEvery(PERIOD_CHECK_MS);
  return currentWarnings;
}

export function useWarnings(stop: Stop | undefined): StopWarning[] {
  const warningsAt = useWarningsAt();
  return stop ? warningsAt(stop) : [];
}

/** Checks for closures as the screen opens, and tells whether that has failed with no recent answer. */
export function useClosuresUnchecked(): boolean {
  useScreenQuery({ ...alertsQuery, notifyOnChangeProps: ['status', 'errorUpdatedAt'] });
  return areClosuresUnchecked();
}
