import type { ReactElement } from 'react';

import { CardLink } from '@/components/ui/Card';
import type { ControlAction } from '@/components/ui/Control';
import { Text } from '@/components/ui/Text';
import type { SavedRoute } from '@/core/models/saved-route';
import { routeAt } from '@/core/saved-routes';
import { rowLead, warningsFor } from '@/core/wording/alert-words';
import type { RouteTimes } from '@/core/wording/arrival-words';
import { joinPhrases, joinSentences } from '@/core/wording/sentences';
import { savedRouteWords } from '@/core/wording/stop-words';
import { useCachedStop } from '@/hooks/use-stop';
import { useWarnings } from '@/hooks/use-warnings';
import { t } from '@/i18n';
import type { CachedStop } from '@/services/storage/stop-files';
import { countUse } from '@/stores/saved-routes';

import { Wait } from './ArrivalLines';
import { RouteLine } from './RouteLine';
import { RowWarning } from './Warnings';

export function SavedRouteLines({ entry }: { entry: SavedRoute }): ReactElement {
  return (
    <>
      <RouteLine routeName={entry.routeName || entry.routeId} destination={entry.destination} />
      <Text variant="strong">{entry.stopName}</Text>
    </>
  );
}

interface Props {
  entry: SavedRoute;
  times?: RouteTimes | null;
  distance?: string | null;
  actions?: ControlAction[];
  onOpen(stop: { stopId: string; stopName: string }): void;
}

function whatIsGone(entry: SavedRoute, stop: CachedStop): string | null {
  if (stop.removed) return t('saved.stopRemoved');
  return routeAt(stop, entry) ? null : t('saved.routeGone');
}

/** The entry names the route's usual destination, which the next bus may not share. */
function destinationNote(entry: SavedRoute, { hasBuses, destination }: RouteTimes): string {
  if (!hasBuses || destination === entry.destination) return '';
  return destination ? t('arrivals.goesTo', { destination }) : t('arrivals.destinationUnknown');
}

export function SavedRouteRow({ entry, times, distance, actions, onOpen }: Props): ReactElement {
  const stop = useCachedStop(entry.stopId);
  const warnings = useWarnings(stop);
  const lead = (stop && whatIsGone(entry, stop)) ?? rowLead(warningsFor(entry, warnings));
  const notes = times ? joinSentences([destinationNote(entry, times), times.note]) : '';
  const wait = times && (times.hasBuses ? t('arrivals.next', { wait: times.first }) : times.first);
  const words = [joinPhrases([savedRouteWords(t, entry), distance]), wait, notes].filter(Boolean).join('. ');

  function open(): void {
    countUse(({ id }) => id === entry.id);
    onOpen({ stopId: entry.stopId, stopName: entry.stopName || entry.stopId });
  }

  return (
    <CardLink name={joinSentences([lead, words])} actions={actions} onPress={open}>
      <RowWarning>{lead}</RowWarning>
      <SavedRouteLines entry={entry} />
      {distance && <Text variant="detail">{distance}</Text>}
      {times && <Wait times={times} />}
      {notes !== '' && <Text variant="detail">{notes}</Text>}
    </CardLink>
  );
}
