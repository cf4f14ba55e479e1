import type { ComponentProps, ReactElement } from 'react';

import { Section } from '@/components/ui/Layout';
import { Paged } from '@/components/ui/Paged';
import type { Fix } from '@/core/models/position';
import { isSameRoute } from '@/core/models/realtime';
import type { SavedRoute } from '@/core/models/saved-route';
import { distanceToStop } from '@/core/wording/stop-words';
import { usePredictions } from '@/hooks/use-predictions';
import { t } from '@/i18n';
import { useSettings } from '@/stores/settings';
import { useStopCache } from '@/stores/stop-cache';

import { SavedRouteRow } from './SavedRouteRow';

const SHOWN_AT_FIRST = 3;

interface Props extends Pick<ComponentProps<typeof SavedRouteRow>, 'onOpen'> {
  entries: SavedRoute[];
  from: Fix | null;
}

/** Saved routes as Home lists them, each with its next bus and distance. */
export function MostUsedRoutes({ entries, from, onOpen }: Props): ReactElement {
  const { arrivalsAt } = usePredictions(entries.map((entry) => entry.stopId));
  const stops = useStopCache((cache) => cache.stops);
  const units = useSettings((settings) => settings.units);
  return (
    <Section title={t('saved.title')}>
      <Paged items={entries} what={t('home.savedRoutes')} pageSize={SHOWN_AT_FIRST}>
        {(entry) => {
          const stop = stops.get(entry.stopId);
          return (
            <SavedRouteRow
              key={entry.id}
              entry={entry}
              times={stop && arrivalsAt(stop).find(({ route }) => isSameRoute(route, entry))?.times}
              distance={stop && from && distanceToStop(t, from, stop, units)}
              onOpen={onOpen}
            />
          );
        }}
      </Paged>
    </Section>
  );
}
