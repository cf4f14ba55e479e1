import type { Stop } from '../../src/core/models/stop';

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
