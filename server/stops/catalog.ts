import { type Prediction, type RouteDirection, routeKey } from '../../src/core/models/realtime';
import type { Stop, StopRoute } from '../../src/core/models/stop';
import { createStopFinder, type StopFinder } from '../../src/core/search/stop-finder';
import { bearingBetween, metersBetween } from '../../src/core/utils/geometry';
import { spokenName } from '../../src/core/wording/spoken-names';
import { Refused } from '../refusal';
import { indexByPlace, type NearestFinder } from './nearby-grid';
import { type Station, type StoredNetwork, toStop } from './network';

const NEIGHBOR_M = 40;
const NEAR_STATION_M = 250;

function neighborOf(stop: Stop, nearest: NearestFinder<Stop>): Stop['neighbor'] {
  const other = nearest(stop, NEIGHBOR_M, 2).find((candidate) => candidate !== stop);
  if (!other) return null;
  return {
    stopId: other.id,
    spokenName: other.spokenName,
    distanceM: Math.round(metersBetween(stop, other)),
    bearingDeg: Math.round(bearingBetween(stop, other)) % 360,
  };
}

function stationNear(stop: Stop, nearest: NearestFinder<Station>): Stop['nearStation'] {
  const [station] = nearest(stop, NEAR_STATION_M, 1);
  if (!station) return null;
  return { spokenName: spokenName(station.name), distanceM: Math.round(metersBetween(stop, station)) };
}

/** The stops of one import that riders may see, indexed in memory. The directory adds their clues and beacons. */
export class Catalog {
  readonly nearest: NearestFinder<Stop>;
  readonly search: StopFinder<Stop>;
  private readonly stops = new Map<string, Stop>();
  private readonly routes = new Map<string, StopRoute>();

  constructor(readonly network: StoredNetwork) {
    const stops = network.stops.filter((stop) => stop.outdoor).map(toStop);
    this.nearest = indexByPlace(stops);
    const nearestStations = indexByPlace(network.stations);
    for (const stop of stops) {
      stop.neighbor = neighborOf(stop, this.nearest);
      stop.nearStation = stationNear(stop, nearestStations);
      this.stops.set(stop.id, stop);
      for (const route of stop.routes) this.routes.set(routeKey(route), route);
    }
    this.search = createStopFinder(stops);
  }

  get size(): number {
    return this.stops.size;
  }

  /** The stops with these ids, each once, leaving out unknown ones. */
  findAll(ids: string[]): Stop[] {
    return [...new Set(ids)].flatMap((id) => this.stops.get(id) ?? []);
  }

  require(id: string): Stop {
    const stop = this.stops.get(id);
    if (stop) return stop;
    throw this.network.removedIds.has(id)
      ? new Refused(404, 'stop_removed', 'This stop is no longer in service.')
      : new Refused(404, 'stop_not_found', 'That stop was not found.');
  }

  routeNames(route: RouteDirection): Prediction['addedRoute'] {
    const { routeName = route.routeId, directionName = '' } = this.routes.get(routeKey(route)) ?? {};
    return { routeName, directionName };
  }

  /** The routes that riders know a feed's route by; none for a train, a shuttle or an unknown route. */
  publicRouteIds(feedRouteId: string): string[] {
    return this.network.publicRouteIds.get(feedRouteId) ?? [];
  }
}
