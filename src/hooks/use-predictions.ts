import type { Stop } from '@/core/models/stop';
import type { LatLon } from '@/core/utils/geometry';
import { isClosedFor, rowLead, warningsFor } from '@/core/wording/alert-words';
import { arrivalsCaveat, type RouteArrivals, routeTimes } from '@/core/wording/arrival-words';
import { t } from '@/i18n';
import { predictionsQuery, routesNow } from '@/queries/predictions';
import { asRequestError } from '@/services/backend/request';
import { serverNow } from '@/services/backend/server-clock';
import { useOnline } from '@/stores/connection';
import { predictions } from '@/stores/predictions';

import { useRedrawEvery } from './use-redraw-every';
import { useScreenQuery } from './use-screen-query';
import { useWarningsAt } from './use-warnings';

const COUNTDOWN_MS = 5000;

interface LivePredictions {
  arrivalsAt(stop: Stop): RouteArrivals[];
  /** Why the times are not live, if they are not. */
  caveat: string | null;
  isWaiting: boolean;
}

/** Predictions for these stops, stored ones first, refreshed silently while the screen is in view. */
export function usePredictions(stopIds: string[], around?: LatLon): LivePredictions {
  const { isFetchedAfterMount, error } = useScreenQuery(predictionsQuery(stopIds, around));
  const byStop = predictions.use();
  const warningsAt = useWarningsAt();
  const online = useOnline();
  useRedrawEvery(COUNTDOWN_MS);

  const nowMs = serverNow();
  const unanswered = online ? 'waiting' : 'offline';
  const answered = !error ? 'fresh' : asRequestError(error).isOffline ? 'offline' : 'feedDown';
  const outcome = isFetchedAfterMount ? answered : unanswered;

  function arrivalsAt(stop: Stop): RouteArrivals[] {
    const warnings = warningsAt(stop);
    return routesNow(stop).map((route) => ({
      stop,
      route,
      lead: rowLead(stop.routes.includes(route) ? warningsFor(route, warnings) : warnings),
      times: isClosedFor(route, warnings) ? null : routeTimes(t, route, byStop[stop.id], outcome, nowMs),
    }));
  }

  const known = stopIds.map((id) => byStop[id]);
  return { arrivalsAt, caveat: arrivalsCaveat(t, known, outcome, nowMs), isWaiting: outcome === 'waiting' };
}
