import { type ReactElement, useState } from 'react';

import { Callout } from '@/components/ui/Callout';
import { CardLink } from '@/components/ui/Card';
import { Section } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { arrivalsCaveat, groupByRoute, nextBuses, routeTimes } from '@/core/arrivals';
import type { Fix } from '@/core/models/position';
import { routeAtStopKey } from '@/core/models/saved-route';
import type { Stop, StopRoute } from '@/core/models/stop';
import { inRiderOrder } from '@/core/saved-routes';
import { distanceToStop } from '@/core/wording/stop-words';
import { usePredictions } from '@/hooks/use-predictions';
import { useSpoken } from '@/hooks/use-spoken';
import { useStopWarnings } from '@/hooks/use-stop';
import { t } from '@/i18n';
import type { CachedStop } from '@/services/storage/stop-files';
import { savedRoutes } from '@/stores/saved-routes';
import { useSettings } from '@/stores/settings';

import { RouteLine } from './RouteLine';
import { TimesLines } from './TimesLines';
import { Warnings } from './Warnings';

interface Props {
  stops: Stop[];
  /** The stop that the rider has just said they are at. It must be among `stops`. */
  first: CachedStop | undefined;
  from: Fix | null;
  savedOnly: boolean;
  onOpen(stop: Stop): void;
}

const keyOf = (stop: Stop, route: StopRoute): string => routeAtStopKey({ ...route, stopId: stop.id });

/** The buses due at these stops, by route. */
export function ArrivalGroups({ stops, first, from, savedOnly, onOpen }: Props): ReactElement {
  const { byStop, outcome, nowMs } = usePredictions(stops.map((stop) => stop.id));
  const units = useSettings((settings) => settings.units);
  const saved = inRiderOrder(savedRoutes.use());
  const warnings = useStopWarnings(first);

  // A row stays once it has been listed, so that its last bus leaving does not take focus with it.
  const [listed, setListed] = useState(new Set<string>());
  const newlyDue = stops
    .flatMap((stop) =>
      stop.routes.filter((r) => nextBuses(byStop[stop.id], r, nowMs).length).map((r) => keyOf(stop, r)),
    )
    .filter((key) => !listed.has(key));
  if (newlyDue.length) setListed(new Set([...listed, ...newlyDue]));

  const passes = (route: StopRoute): boolean =>
    !savedOnly ||
    saved.some((entry) => entry.routeId === route.routeId && entry.directionId === route.directionId);
  const here = first?.routes.filter(passes).map((route) => ({ stop: first, route })) ?? [];
  const sections = [
    ...(here.length ? [{ title: t('arrivals.thisStop'), calls: here }] : []),
    ...groupByRoute(
      stops,
      (stop, route) => stop !== first && passes(route) && listed.has(keyOf(stop, route)),
    ).map(({ routeName, calls }) => ({ title: t('arrivals.route', { route: routeName }), calls })),
  ];
  const caveat = arrivalsCaveat(
    t,
    stops.map((stop) => byStop[stop.id]),
    outcome,
    nowMs,
  );
  const empty =
    outcome === 'waiting' ? 'arrivals.checking' : savedOnly ? 'arrivals.noneSaved' : 'arrivals.noneNearby';
  useSpoken(savedOnly ? t('arrivals.filtered') : null);

  return (
    <>
      {caveat && <Callout tone="warning">{caveat}</Callout>}
      {!caveat && !sections.length && <Callout>{t(empty)}</Callout>}
      {sections.map(({ title, calls }) => (
        <Section key={title} title={title}>
          {calls === here && <Warnings warnings={warnings} />}
          {calls.map(({ stop, route }) => {
            const times = routeTimes(t, route, byStop[stop.id], outcome, nowMs);
            const place = [stop.spokenName, from && stop !== first && distanceToStop(t, from, stop, units)]
              .filter(Boolean)
              .join(', ');
            return (
              <CardLink
                key={keyOf(stop, route)}
                name={`${times.spoken} ${t('arrivals.at', { place })}`}
                onPress={() => onOpen(stop)}
              >
                <RouteLine {...route} />
                <TimesLines times={times} />
                <Text>{place}</Text>
              </CardLink>
            );
          })}
        </Section>
      ))}
    </>
  );
}
