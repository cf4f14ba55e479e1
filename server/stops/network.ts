import type { Stop } from '../../src/core/models/stop';
import { degreesApart, metersBetween } from '../../src/core/utils/geometry';
import { spokenName } from '../../src/core/wording/spoken-names';

/** Clues written for a sign that has moved farther than this may mislead. */
const MOVED_M = 10;

type StopPosition = Pick<Stop, 'lat' | 'lon' | 'busHeadingDeg'>;

export interface NetworkStop
  extends
    StopPosition,
    Pick<
      Stop,
      'id' | 'name' | 'streetSide' | 'street' | 'town' | 'inRoadway' | 'stationId' | 'outdoor' | 'routes'
    > {
  /** Its busway or berth; empty for most stops. */
  platform: string;
}

export interface NetworkTrip {
  /** The feed's own, which may be hidden from riders. */
  routeId: string;
  directionId: 0 | 1;
  /** In full words; empty when the feed gives none. */
  destination: string;
}

/** Trips that are alike. */
export interface TripGroup {
  trip: NetworkTrip;
  ids: string[];
}

/** What an agency's adapter makes of its timetable. */
export interface BusNetwork {
  stops: NetworkStop[];
  /** For each route id in the agency's feeds, the routes that riders know it by. */
  publicRouteIds: Map<string, string[]>;
  tripGroups: TripGroup[];
}

export interface StoredNetwork extends Omit<BusNetwork, 'tripGroups'> {
  /** Bus trips of every season, by id. */
  trips: Map<string, NetworkTrip>;
  /** Stops that an earlier import had. */
  removedIds: Set<string>;
}

/** Whether a stop now stands elsewhere, or on the other side of the street. */
export function hasMoved(from: StopPosition, to: StopPosition): boolean {
  const [before, after] = [from.busHeadingDeg, to.busHeadingDeg];
  return (
    metersBetween(from, to) > MOVED_M ||
    (before !== null && after !== null && degreesApart(before, after) > 90)
  );
}

/** "Sullivan Square, Lower Busway Berth C4". */
export const spokenStopName = ({ name, platform }: Pick<NetworkStop, 'name' | 'platform'>): string =>
  spokenName(platform ? `${name}, ${platform}` : name);

/** The stop as the feed has it, before clues, beacons and its neighbour are added. */
export const toStop = ({ platform, ...stop }: NetworkStop): Stop => ({
  ...stop,
  spokenName: spokenStopName({ name: stop.name, platform }),
  routeIds: [...new Set(stop.routes.map((route) => route.routeId))],
  beaconPilot: false,
  beacons: [],
  clueCount: 0,
  neighbor: null,
});
