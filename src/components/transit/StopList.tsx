import { memo, type ReactElement, useDeferredValue } from 'react';

import { CardLink } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Fix } from '@/core/models/position';
import type { Stop } from '@/core/models/stop';
import { distanceToStop, distinctStopWords } from '@/core/wording/stop-words';
import { t } from '@/i18n';
import { useSettings } from '@/stores/settings';

import { RouteLine } from './RouteLine';

const FIRST_SCREENFUL = 4;

interface RowProps {
  stop: Stop;
  words: string;
  facts: string;
  onOpen(stop: Stop): void;
}

const StopRow = memo(function StopRow({ stop, words, facts, onOpen }: RowProps): ReactElement {
  return (
    <CardLink name={`${words}. ${facts}`} onPress={() => onOpen(stop)}>
      <Text variant="strong">{stop.spokenName}</Text>
      {stop.routes.map(({ routeId, directionId, routeName, destination }) => (
        <RouteLine key={`${routeId} ${directionId}`} routeName={routeName} destination={destination} />
      ))}
      <Text variant="detail">{facts}</Text>
    </CardLink>
  );
});

interface Props {
  stops: Stop[];
  /** Distances are given when the rider's position is known. */
  from: Fix | null;
  onOpen(stop: Stop): void;
}

export function StopList({ stops, from, onOpen }: Props): ReactElement[] {
  const units = useSettings((settings) => settings.units);
  const words = distinctStopWords(t, stops);
  // Drawing rows is most of a launch or a long search, so those out of sight wait for a second pass.
  const complete = useDeferredValue(true, false);
  return (complete ? stops : stops.slice(0, FIRST_SCREENFUL)).map((stop, index) => {
    const facts = [
      from && distanceToStop(t, from, stop, units),
      t('stop.clueCount', { count: stop.clueCount }),
    ];
    return (
      <StopRow
        key={stop.id}
        stop={stop}
        words={words[index]!}
        facts={facts.filter(Boolean).join(', ')}
        onOpen={onOpen}
      />
    );
  });
}
