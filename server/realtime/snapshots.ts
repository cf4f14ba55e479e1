import type { StopAlert } from '../../src/core/models/realtime';

/** One reading of a realtime feed, as an agency's adapter gives it. */
export interface Snapshot<Item> {
  /** The feed's own time. */
  timestampMs: number;
  byStopId: Map<string, Item[]>;
}

/** A bus that will take riders at a stop. */
export interface BusCall {
  feedRouteId: string;
  directionId?: number;
  arrivalMs: number;
  departureMs: number;
  isRealtime: boolean;
  /** An extra trip, which the timetable knows nothing about. */
  isAdded: boolean;
}

/** An alert about one stop, which may be for later or for only some of its buses. */
export interface StopNotice extends Pick<StopAlert, 'id' | 'effect' | 'text'> {
  periods: { startMs: number; endMs: number }[];
  /** A missing field matches anything. */
  scopes: { feedRouteId?: string; directionId?: number }[];
}
