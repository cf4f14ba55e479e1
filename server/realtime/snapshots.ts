import type { BusAlert } from '../../src/core/models/realtime';

/** One reading of a realtime feed, as an agency's adapter gives it. Its route ids are the feed's own. */
export interface Snapshot {
  /** The feed's own time. */
  timestampMs: number;
}

/** A bus that will take riders at a stop. */
export interface Departure {
  /** Empty when the feed names no trip. */
  tripId: string;
  /** The feed may leave the route and direction to the timetable's trip. */
  feedRouteId?: string;
  directionId?: number;
  /** An extra or rerouted trip, which may stop where the timetable never does. */
  isOffTimetable: boolean;
  arrivalMs: number;
  departureMs: number;
  isRealtime: boolean;
  isDelayed: boolean;
}

export interface DeparturesSnapshot extends Snapshot {
  byStopId: Map<string, Departure[]>;
}

export interface AlertsSnapshot extends Snapshot {
  alerts: BusAlert[];
}
