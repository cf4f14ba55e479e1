import { noop, QueryObserver } from '@tanstack/react-query';

import type { Closure } from '@/core/guidance';
import { findSaved } from '@/core/saved-routes';
import { isAboutStop } from '@/core/wording/alert-words';
import { alertsQuery, areClosuresUnchecked, currentWarnings } from '@/queries/alerts';
import { queryClient } from '@/queries/client';
import { predictionsQuery, upcomingBuses } from '@/queries/predictions';
import { stopQuery } from '@/queries/stops';
import type { CachedStop } from '@/services/storage/stop-files';
import { alerts } from '@/stores/alerts';
import { noteFix } from '@/stores/position';
import { savedRoutes } from '@/stores/saved-routes';
import { useStopCache } from '@/stores/stop-cache';

import { awaitedBuses } from './awaited-buses';
import type { Send } from './narrator';
import type { WalkNews } from './run';

const CLUES_REFRESH_MS = 120_000;
const FROM_A_POCKET = { refetchIntervalInBackground: true };

export const closuresAt = (stop: CachedStop): Closure[] =>
  currentWarnings(stop)
    .filter(isAboutStop)
    .map(({ id, lead, detail }) => ({ id, lead, detail }));

/** Keeps a walk's clues, closures and buses up to date. With no answer, it goes on from what the phone has stored. */
export function followStopNews(first: CachedStop, send: Send): WalkNews {
  let stop = first;

  function sendNews(): void {
    const cached = useStopCache.getState().stops.get(stop.id) ?? stop;
    if (cached !== stop) send({ type: 'clues', clues: cached.clues });
    stop = cached;
    send({ type: 'closures', closures: closuresAt(stop) });
    if (areClosuresUnchecked()) send({ type: 'notice', notice: 'closuresUnchecked' });
    const { buses, outOfDate } = upcomingBuses(stop);
    const saved = buses.filter(({ route }) => findSaved(savedRoutes.get(), { ...route, stopId: stop.id }));
    send({ type: 'buses', buses: outOfDate ? [] : awaitedBuses(saved.length ? saved : buses.slice(0, 1)) });
  }

  const cleanups = [
    useStopCache.subscribe(sendNews),
    alerts.use.subscribe(sendNews),
    ...[
      new QueryObserver(queryClient, {
        ...stopQuery(stop.id),
        ...FROM_A_POCKET,
        refetchInterval: CLUES_REFRESH_MS,
      }),
      new QueryObserver(queryClient, { ...alertsQuery, ...FROM_A_POCKET }),
      new QueryObserver(queryClient, { ...predictionsQuery([stop.id]), ...FROM_A_POCKET }),
    ].map((observer) => observer.subscribe(noop)),
  ];
  sendNews();

  return {
    onInput(input) {
      if (input.type === 'fix') noteFix(input.fix);
      // Waits count down, and closures begin and end, by the clock.
      if (input.type === 'tick') sendNews();
    },
    close: () => cleanups.forEach((cleanup) => cleanup()),
  };
}
