import { noop } from '@tanstack/react-query';

import type { Closure } from '@/core/guidance';
import { findSaved } from '@/core/saved-routes';
import { isAboutStop } from '@/core/wording/alert-words';
import { alertsQuery, areClosuresUnchecked, currentWarnings } from '@/queries/alerts';
import { queryClient } from '@/queries/client';
import { predictionsQuery, upcomingBuses } from '@/queries/predictions';
import { stopQuery } from '@/queries/stops';
import type { CachedStop } from '@/services/storage/stop-files';
import { alerts } from '@/stores/alerts';
import { useOnline } from '@/stores/connection';
import { noteFix } from '@/stores/position';
import { savedRoutes } from '@/stores/saved-routes';
import { useStopCache } from '@/stores/stop-cache';

import { awaitedBuses } from './awaited-buses';
import type { Send } from './narrator';
import type { WalkNews } from './run';

/** Counted in the walk's ticks, which come each second even while the phone is locked and queries do not poll. */
const REFRESH_TICKS = { buses: 30, closures: 60, clues: 120 };

export const closuresAt = (stop: CachedStop): Closure[] =>
  currentWarnings(stop)
    .filter(isAboutStop)
    .map(({ id, lead, detail }) => ({ id, lead, detail }));

/** Keeps a walk's clues, closures and buses up to date. With no answer, it goes on from what the phone has stored. */
export function followStopNews(first: CachedStop, send: Send): WalkNews {
  let stop = first;
  let ticks = 0;

  function refresh(isDue: (everyTicks: number) => boolean = () => true): void {
    if (isDue(REFRESH_TICKS.buses)) queryClient.query(predictionsQuery([stop.id])).catch(noop);
    if (isDue(REFRESH_TICKS.closures)) queryClient.query(alertsQuery).catch(noop);
    if (isDue(REFRESH_TICKS.clues)) queryClient.query(stopQuery(stop.id)).catch(noop);
  }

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
    useOnline.subscribe((online) => online && refresh()),
  ];
  sendNews();
  refresh();

  return {
    onInput(input) {
      if (input.type === 'fix') noteFix(input.fix);
      if (input.type === 'resume') refresh();
      if (input.type !== 'tick') return;
      ticks++;
      refresh((everyTicks) => ticks % everyTicks === 0);
      sendNews();
    },
    close: () => cleanups.forEach((cleanup) => cleanup()),
  };
}
