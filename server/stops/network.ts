import type { Stop } from '../../src/core/models/stop';
import type { LatLon } from '../../src/core/utils/geometry';
import { spokenName } from '../../src/core/wording/spoken-names';

type FeedField = 'id' | 'name' | 'lat' | 'lon' | 'town' | 'stationId' | 'outdoor' | 'routes';
type StreetField = 'street' | 'streetSide' | 'busHeadingDeg' | 'inRoadway';

export interface NetworkStop extends Pick<Stop, FeedField | StreetField> {
  /** Its busway or berth; empty for most stops. */
  platform: string;
}

export interface Station extends LatLon {
  name: string;
}

interface NetworkTrip {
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
  /** Train stations too, since riders name places by them. */
  stations: Station[];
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

/** The stop as the feed has it, before clues, beacons and what lies near it are added. */
export const toStop = ({ platform, ...stop }: NetworkStop): Stop => ({
  ...stop,
  spokenName: spokenName(platform ? `${stop.name}, ${platform}` : stop.name),
  routeIds: [...new Set(stop.routes.map((route) => route.routeId))],
  beaconPilot: false,
  beacons: [],
  clueCount: 0,
  neighbor: null,
  nearStation: null,
});
