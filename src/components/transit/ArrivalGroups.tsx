import { type ReactElement, useState } from 'react';

import { Callout } from '@/components/ui/Callout';
import { CardLink } from '@/components/ui/Card';
import { Section } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { bestBoardings } from '@/core/arrivals';
import type { Fix } from '@/core/models/position';
import { isSameRoute, routeKey } from '@/core/models/realtime';
import { routeAtStopKey } from '@/core/models/saved-route';
import type { Stop } from '@/core/models/stop';
import { inRiderOrder } from '@/core/saved-routes';
import type { LatLon } from '@/core/utils/geometry';
import { arrivalsWords, type RouteArrivals } from '@/core/wording/arrival-words';
import { joinPhrases } from '@/core/wording/sentences';
import { distanceToStop } from '@/core/wording/stop-words';
import { usePredictions } from '@/hooks/use-predictions';
import { useWarnings } from '@/hooks/use-warnings';
import { t } from '@/i18n';
import { savedRoutes } from '@/stores/saved-routes';
import { useSettings } from '@/stores/settings';

import { ArrivalLines } from './ArrivalLines';
import { Warnings } from './Warnings';

interface Props {
  /** The stops within reach of `center`, nearest first. */
  stops: Stop[];
  center: LatLon;
  /** The stop that the rider has just said they are at. It must be the first of `stops`. */
  reached: Stop | undefined;
  from: Fix | null;
  onOpen(stop: Stop): void;
}

const keyOf = ({ stop, route }: RouteArrivals): string => routeAtStopKey({ ...route, stopId: stop.id });

/** The buses due at these stops, by route. */
export function ArrivalGroups({ stops, center, reached, from, onOpen }: Props): ReactElement {
  const stopIds = stops.map((stop) => stop.id);
  const { arrivalsAt, caveat, isWaiting } = usePredictions(stopIds, center);
  const { units, savedRoutesOnly } = useSettings();
  const saved = inRiderOrder(savedRoutes.use());
  const warnings = useWarnings(reached);
  const rows = stops.flatMap(arrivalsAt);

  // A row stays once it has been listed, so that its last bus leaving does not take focus with it.
  const [everDue, setEverDue] = useState(new Set<string>());
  const newlyDue = rows.filter((row) => row.times?.hasBuses && !everDue.has(keyOf(row)));
  if (newlyDue.length) setEverDue(new Set([...everDue, ...newlyDue.map(keyOf)]));

  const savedKeys = saved.map(routeAtStopKey);
  const here = rows.filter(({ stop }) => stop === reached);
  const groups = bestBoardings(
    rows
      .filter(
        ({ stop, route }) => stop !== reached && !here.some((h) => h.times && isSameRoute(h.route, route)),
      )
      .filter(({ route }) => !savedRoutesOnly || saved.some((entry) => isSameRoute(entry, route)))
      .map((row) => ({
        ...row,
        isClosed: !row.times,
        isSaved: savedKeys.includes(keyOf(row)),
        hasBuses: everDue.has(keyOf(row)),
      })),
  );
  const empty = isWaiting ? 'checking' : savedRoutesOnly ? 'noneSaved' : 'noneNearby';

  function card(row: RouteArrivals): ReactElement {
    const { stop, route } = row;
    const distance = from && stop !== reached && distanceToStop(t, from, stop, units);
    const place = joinPhrases([stop.spokenName, distance]);
    return (
      <CardLink
        key={routeKey(route)}
        name={`${arrivalsWords(t, row)} ${t('arrivals.at', { place })}`}
        onPress={() => onOpen(stop)}
      >
        <ArrivalLines {...row} />
        <Text>{place}</Text>
      </CardLink>
    );
  }

  return (
    <>
      {caveat && <Callout tone="warning">{caveat}</Callout>}
      {!caveat && !reached && !groups.length && <Callout>{t(`arrivals.${empty}`)}</Callout>}
      {reached && (
        <Section title={t('arrivals.thisStop')}>
          <Warnings warnings={warnings.map(({ text }) => text)} />
          {here.map(card)}
        </Section>
      )}
      {groups.map((group) => {
        const { routeId, routeName } = group[0]!.route;
        return (
          <Section key={routeId} title={t('arrivals.route', { route: routeName })}>
            {group.map(card)}
          </Section>
        );
      })}
    </>
  );
}
