import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Layout';
import { Phrase } from '@/components/ui/Phrase';
import { routeKey } from '@/core/models/realtime';
import type { Stop } from '@/core/models/stop';
import { arrivalsWords } from '@/core/wording/arrival-words';
import { usePredictions } from '@/hooks/use-predictions';
import { t } from '@/i18n';

import { ArrivalLines } from './ArrivalLines';
import { SaveRouteButton } from './SaveRouteButton';

/** Each route that serves a stop, with its next buses and its Save button. */
export function StopArrivals({ stop }: { stop: Stop }): ReactElement {
  const { arrivalsAt, caveat } = usePredictions([stop.id]);
  const rows = arrivalsAt(stop);
  return (
    <Section title={t('stop.nextBuses')}>
      {caveat && rows.some(({ times }) => times) && <Callout tone="warning">{caveat}</Callout>}
      {rows.map((row) => (
        <Card key={routeKey(row.route)}>
          <Phrase spoken={arrivalsWords(t, row)} className="gap-1">
            <ArrivalLines {...row} />
          </Phrase>
          {stop.routes.includes(row.route) && <SaveRouteButton stop={stop} route={row.route} />}
        </Card>
      ))}
    </Section>
  );
}
