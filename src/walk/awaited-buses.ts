import type { AwaitedBus } from '@/core/guidance';
import { routeKey } from '@/core/models/realtime';
import type { Stop } from '@/core/models/stop';
import { busWords, type NamedBus } from '@/core/wording/arrival-words';
import { t } from '@/i18n';

import type { Send } from './narrator';
import type { WalkNews } from './run';

/** It comes within two minutes soon after the practice walker has settled at the sign. */
const PRACTICE_BUS_MS = 5 * 60_000;

/** The first of these buses on each route and direction. */
export const awaitedBuses = (buses: NamedBus[]): AwaitedBus[] =>
  buses
    .filter((bus) => bus === buses.find(({ route }) => route === bus.route))
    .map((bus) => ({
      service: routeKey(bus.route),
      waitMs: bus.waitMs,
      words: busWords(t, bus),
    }));

export function followPracticeBus({ routes }: Stop, send: Send): WalkNews {
  let waitMs = PRACTICE_BUS_MS;
  return {
    onInput({ type }) {
      if (type !== 'tick') return;
      waitMs -= 1000;
      const buses = routes.map((route) => ({ ...route, route, waitMs, isRealtime: true, isDelayed: false }));
      send({ type: 'buses', buses: waitMs > 0 ? awaitedBuses(buses) : [] });
    },
    close() {},
  };
}
