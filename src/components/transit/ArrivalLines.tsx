import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import type { RouteArrivals, RouteTimes } from '@/core/wording/arrival-words';
import { joinSentences } from '@/core/wording/sentences';

import { RouteLine } from './RouteLine';
import { RowWarning } from './Warnings';

export const Wait = ({ times }: { times: RouteTimes }): ReactElement => (
  <Text variant={times.hasBuses ? 'title' : 'detail'} className={times.hasBuses ? 'text-xl text-brand' : ''}>
    {times.first}
  </Text>
);

/** A route, its next bus in large type, and those after it. */
export function ArrivalLines({ lead, route, times }: RouteArrivals): ReactElement {
  const rest = joinSentences([times?.later, times?.note]);
  return (
    <>
      <RowWarning>{lead}</RowWarning>
      <RouteLine
        routeName={route.routeName}
        directionName={route.directionName}
        destination={(times ?? route).destination}
      />
      {times && <Wait times={times} />}
      {rest !== '' && <Text variant="detail">{rest}</Text>}
    </>
  );
}
