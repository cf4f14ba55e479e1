import type { Stop } from '../../src/core/models/stop';
import { spokenName } from '../../src/core/wording/spoken-names';

export type NetworkStop = Pick<Stop, 'id' | 'name' | 'lat' | 'lon' | 'streetSide' | 'outdoor' | 'routes'>;

/** What an agency's adapter makes of its timetable. */
export interface BusNetwork {
  stops: NetworkStop[];
  /** For each route id in the agency's feeds, the routes that riders know it by. */
  publicRouteIds: Map<string, string[]>;
}

export interface StoredNetwork extends BusNetwork {
  /** Stops that an earlier import had. */
  removedIds: Set<string>;
}

/** The stop as the feed has it, before clues, beacons and its neighbour are added. */
export const toStop = (stop: NetworkStop): Stop => ({
  busHeadingDeg: null,
  street: '',
  town: '',
  inRoadway: false,
  stationId: null,
  ...stop,
  spokenName: spokenName(stop.name),
  routeIds: [...new Set(stop.routes.map((route) => route.routeId))],
  beaconPilot: false,
  beacons: [],
  clueCount: 0,
  neighbor: null,
});
