import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Layout';
import { Phrase } from '@/components/ui/Phrase';
import { arrivalsCaveat, routeTimes } from '@/core/arrivals';
import type { Stop } from '@/core/models/stop';
import { usePredictions } from '@/hooks/use-predictions';
import { t } from '@/i18n';

import { RouteLine } from './RouteLine';
import { SaveRouteButton } from './SaveRouteButton';
import { TimesLines } from './TimesLines';

/** Each route that serves a stop, with its next buses and its Save button. */
export function StopArrivals({ stop }: { stop: Stop }): ReactElement {
  const { byStop, outcome, nowMs } = usePredictions([stop.id]);
  const known = byStop[stop.id];
  const caveat = arrivalsCaveat(t, [known], outcome, nowMs);
  return (
    <Section title={t('stop.nextBuses')}>
      {caveat && <Callout tone="warning">{caveat}</Callout>}
      {stop.routes.map((route) => {
        const times = routeTimes(t, route, known, outcome, nowMs);
        return (
          <Card key={`${route.routeId} ${route.directionId}`}>
            <Phrase spoken={times.spoken} className="gap-1">
              <RouteLine {...route} />
              <TimesLines times={times} />
            </Phrase>
            <SaveRouteButton stop={stop} route={route} />
          </Card>
        );
      })}
    </Section>
  );
}
