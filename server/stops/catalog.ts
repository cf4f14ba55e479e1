import { bearingBetween, metersBetween } from '../../src/core/geometry';
import { addTo, obtain } from '../../src/core/maps';
import type { RiderClue } from '../../src/core/models/clue';
import { type Beacon, servesPilotRoute, type Stop, type StopWithClues } from '../../src/core/models/stop';
import { createStopFinder } from '../../src/core/search';
import { spokenName } from '../../src/core/spoken-names';
import { Refused } from '../refusal';
import { indexByPlace, type NearestFinder } from './nearby-grid';
import type { BusNetwork, NetworkStop } from './network';

const NEIGHBOR_M = 40;

export interface CatalogSource extends BusNetwork {
  removedIds: Set<string>;
  /** Active beacons; none while the pilot is off. */
  beacons: Beacon[];
  clues: Map<string, RiderClue[]>;
}

function toStop(stop: NetworkStop, itsBeacons: Beacon[], clueCount: number): Stop {
  const routeIds = [...new Set(stop.routes.map((route) => route.routeId))];
  const beacons = servesPilotRoute({ routeIds }) ? itsBeacons : [];
  const beaconPilot = beacons.length > 0;
  return {
    ...stop,
    spokenName: spokenName(stop.name),
    routeIds,
    beaconPilot,
    beacons,
    clueCount,
    neighbor: null,
  };
}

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

/** The stops that riders may see, with their approved clues, held in memory and ready to send. */
export class Catalog {
  readonly nearest: NearestFinder<Stop>;
  readonly search: (query: string) => Stop[];
  private readonly stops = new Map<string, Stop>();
  private readonly written = new Map<Stop, string>();

  constructor(private readonly source: CatalogSource) {
    const beacons = new Map<string, Beacon[]>();
    for (const beacon of source.beacons) addTo(beacons, beacon.stopId, beacon);
    const stops = source.stops
      .filter((stop) => stop.outdoor)
      .map((stop) => toStop(stop, beacons.get(stop.id) ?? [], source.clues.get(stop.id)?.length ?? 0));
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
    throw this.source.removedIds.has(id)
      ? new Refused(404, 'stop_removed', 'This stop is no longer in service.')
      : new Refused(404, 'stop_not_found', 'That stop was not found.');
  }

  /** The routes that riders know a feed's route by; none for a train, a shuttle or an unknown route. */
  publicRouteIds(feedRouteId: string): string[] {
    return this.source.publicRouteIds.get(feedRouteId) ?? [];
  }

  setClues(stopId: string, clues: RiderClue[]): void {
    this.source.clues.set(stopId, clues);
    const stop = this.stops.get(stopId);
    if (!stop) return;
    stop.clueCount = clues.length;
    this.written.delete(stop);
  }

  withClues(stop: Stop): StopWithClues {
    return { ...stop, clues: this.cluesAt(stop) };
  }

  /** Writing JSON would be most of a request's work, so each stop's is kept. */
  toJson(stop: Stop, withClues: boolean): string {
    const json = obtain(this.written, stop, () => JSON.stringify(stop));
    if (!withClues) return json;
    return `${json.slice(0, -1)},"clues":${JSON.stringify(this.cluesAt(stop))}}`;
  }

  private cluesAt(stop: Stop): RiderClue[] {
    return this.source.clues.get(stop.id) ?? [];
  }
}
