import { indexByPlace, type NearestFinder } from './nearby-grid';
import { type StoredNetwork, toStop } from './network';
import { type Beacon, servesPilotRoute, type Stop } from '../../src/core/models/stop';
import { createStopFinder } from '../../src/core/search/stop-finder';
import { addTo, getOrCreate } from '../../src/core/utils/collections';
import { bearingBetween, metersBetween } from '../../src/core/utils/geometry';
import { Refused } from '../refusal';

const NEIGHBOR_M = 40;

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

/** The stops of one import that riders may see, held in memory and ready to send. */
export class Catalog {
  readonly nearest: NearestFinder<Stop>;
  readonly search: (query: string) => Stop[];
  private readonly stops = new Map<string, Stop>();
  private readonly written = new Map<Stop, string>();

  constructor(readonly network: StoredNetwork) {
    const stops = network.stops.filter((stop) => stop.outdoor).map(toStop);
    this.nearest = indexByPlace(stops);
    this.search = createStopFinder(stops);
    for (const stop of stops) {
      stop.neighbor = neighborOf(stop, this.nearest);
      this.stops.set(stop.id, stop);
    }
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

  /** The routes that riders know a feed's route by; none for a train, a shuttle or an unknown route. */
  publicRouteIds(feedRouteId: string): string[] {
    return this.network.publicRouteIds.get(feedRouteId) ?? [];
  }

  /** Sets all that can change between imports. */
  update(activeBeacons: Beacon[], clueCounts: Map<string, number>): void {
    const beacons = new Map<string, Beacon[]>();
    for (const beacon of activeBeacons) addTo(beacons, beacon.stopId, beacon);
    for (const stop of this.stops.values()) {
      stop.beacons = (servesPilotRoute(stop) && beacons.get(stop.id)) || [];
      stop.beaconPilot = stop.beacons.length > 0;
      stop.clueCount = clueCounts.get(stop.id) ?? 0;
    }
    this.written.clear();
  }

  setClueCount(stopId: string, count: number): void {
    const stop = this.stops.get(stopId);
    if (!stop || stop.clueCount === count) return;
    stop.clueCount = count;
    this.written.delete(stop);
  }

  /** Writing JSON would be most of a request's work, so each stop's is kept. */
  toJson(stop: Stop): string {
    return getOrCreate(this.written, stop, () => JSON.stringify(stop));
  }
}
