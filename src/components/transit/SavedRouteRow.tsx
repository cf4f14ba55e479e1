import type { ReactElement } from 'react';

import { CardLink } from '@/components/ui/Card';
import type { ControlAction } from '@/components/ui/Control';
import { Text } from '@/components/ui/Text';
import type { SavedRoute } from '@/core/models/saved-route';
import { joinSentences } from '@/core/wording/sentences';
import { savedRouteWords } from '@/core/wording/stop-words';
import { useCachedStop } from '@/hooks/use-stop';
import { t } from '@/i18n';
import { countUse } from '@/stores/saved-routes';

import { RouteLine } from './RouteLine';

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
  actions?: ControlAction[];
  onOpen(stop: { stopId: string; stopName: string }): void;
}

export function SavedRouteRow({ entry, actions, onOpen }: Props): ReactElement {
  const removed = useCachedStop(entry.stopId)?.removed ? t('saved.stopRemoved') : null;

  function open(): void {
    countUse(({ id }) => id === entry.id);
    onOpen({ stopId: entry.stopId, stopName: entry.stopName || entry.stopId });
  }

  return (
    <CardLink name={joinSentences([removed, savedRouteWords(t, entry)])} actions={actions} onPress={open}>
      {removed && (
        <Text variant="strong" className="text-danger">
          {removed}
        </Text>
      )}
      <SavedRouteLines entry={entry} />
    </CardLink>
  );
}
