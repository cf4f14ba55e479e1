import type { FeedFiles } from './feed-files';
import { type Progress, tableReader } from './feed-tables';
import { type Pattern, readPatterns } from './gtfs-patterns';
import type { BusRoute } from './gtfs-routes';
import { readPaths } from './gtfs-shapes';
import type { Place } from './gtfs-stops';
import { ridingOrder } from './riding-order';
import { headingAtStop, streetSideWords } from './street-side';
import type { StopRoute } from '../../../src/core/models/stop';
import { addTo } from '../../../src/core/utils/collections';
import type { LatLon } from '../../../src/core/utils/geometry';
import { spokenName } from '../../../src/core/wording/spoken-names';
import type { BusNetwork, NetworkStop } from '../../stops/network';

/** What can be boarded at each stop. The destination is that of the most typical trip that calls there. */
function routesByStop(patterns: Pattern[]): Map<Place, StopRoute[]> {
  const byRoute = new Map<BusRoute, Pattern[]>();
  for (const pattern of patterns) for (const route of pattern.publicRoutes) addTo(byRoute, route, pattern);

  const routes = new Map<Place, StopRoute[]>();
  for (const [route, all] of [...byRoute].sort(
    ([a], [b]) => a.sortOrder - b.sortOrder || a.name.localeCompare(b.name, 'en', { numeric: true }),
  )) {
    for (const directionId of [0, 1] as const) {
      const oneWay = all.filter((pattern) => pattern.directionId === directionId);
      const direction = route.directions[directionId];
      const destinations = oneWay.map((pattern) =>
        spokenName(pattern.headsign || direction?.destination || ''),
      );
      ridingOrder(oneWay.map((pattern) => pattern.boardings)).forEach((place, order) =>
        addTo(routes, place, {
          routeId: route.id,
          routeName: route.name,
          directionId,
          directionName: direction?.name ?? '',
          destination: destinations[oneWay.findIndex((pattern) => pattern.boardings.includes(place))]!,
          order,
        }),
      );
    }
  }
  return routes;
}

function headingsByStop(patterns: Pattern[], pathOf: (shapeId: string) => LatLon[]): Map<Place, number[]> {
  const headings = new Map<Place, number[]>();
  for (const { boardings, shapeId } of patterns) {
    const path = pathOf(shapeId);
    for (const place of boardings) {
      const heading = headingAtStop(place, path);
      if (heading !== null) addTo(headings, place, heading);
    }
  }
  return headings;
}

/** Reads the MBTA's GTFS down to the bus stops where a rider can board. */
export async function readBusNetwork(files: FeedFiles, report: Progress): Promise<BusNetwork> {
  const read = tableReader(files, report);
  const patterns = await readPatterns(read);
  const pathOf = await readPaths(
    read,
    patterns.map((pattern) => pattern.shapeId),
  );
  const headings = headingsByStop(patterns, pathOf);

  const stops = [...routesByStop(patterns)].map(([place, routes]): NetworkStop => {
    const { street, ...facts } = place;
    return { ...facts, routes, streetSide: streetSideWords(street, headings.get(place) ?? []) };
  });
  if (stops.length === 0) throw new Error('it has no bus stops that can be boarded');

  const publicRouteIds = new Map<string, string[]>();
  for (const { route, publicRoutes } of patterns) {
    const ids = [...(publicRouteIds.get(route.id) ?? []), ...publicRoutes.map(({ id }) => id)];
    publicRouteIds.set(route.id, [...new Set(ids)]);
  }
  return { stops, publicRouteIds };
}
