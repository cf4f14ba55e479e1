import { memo, type ReactElement, useMemo } from 'react';

import { CardLink } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Fix } from '@/core/models/position';
import { routeKey } from '@/core/models/realtime';
import type { Stop } from '@/core/models/stop';
import { rowLead } from '@/core/wording/alert-words';
import { joinPhrases, joinSentences } from '@/core/wording/sentences';
import { distanceToStop, type StopLabel, stopLabels } from '@/core/wording/stop-words';
import { useWarningsAt } from '@/hooks/use-warnings';
import { t } from '@/i18n';
import { useSettings } from '@/stores/settings';

import { RouteLine } from './RouteLine';
import { RowWarning } from './Warnings';

interface RowProps {
  stop: Stop;
  lead: string;
  label: StopLabel;
  distance: string | null;
  onOpen(stop: Stop): void;
}

const StopRow = memo(function StopRow({ stop, lead, label, distance, onOpen }: RowProps): ReactElement {
  const clues = t('stop.clueCount', { count: stop.clueCount });
  const place = joinPhrases([label.title, distance]);
  return (
    <CardLink
      name={joinSentences([lead, `${place}. ${label.spokenRoutes}, ${clues}`])}
      onPress={() => onOpen(stop)}
    >
      <RowWarning>{lead}</RowWarning>
      <Text variant="strong">{label.title}</Text>
      <Text variant="detail">{joinPhrases([distance, clues])}</Text>
      {label.routes.map((route) => (
        <RouteLine key={routeKey(route)} {...route} />
      ))}
      {label.more !== '' && <Text>{label.more}</Text>}
    </CardLink>
  );
});

interface Props {
  stops: Stop[];
  /** Distances are given when the rider's position is known. */
  from: Fix | null;
  withTown?: boolean;
  onOpen(stop: Stop): void;
}

export function StopList({ stops, from, withTown = false, onOpen }: Props): ReactElement[] {
  const units = useSettings((settings) => settings.units);
  const warningsAt = useWarningsAt();
  const labels = useMemo(() => stopLabels(t, stops, withTown), [stops, withTown]);
  return stops.map((stop, index) => (
    <StopRow
      key={stop.id}
      stop={stop}
      lead={rowLead(warningsAt(stop))}
      label={labels[index]!}
      distance={from && distanceToStop(t, from, stop, units)}
      onOpen={onOpen}
    />
  ));
}
