import { transit_realtime as realtime } from 'gtfs-realtime-bindings';

import { addTo } from '../../../src/core/utils/collections';
import type { Departure, DeparturesSnapshot } from '../../realtime/snapshots';
import { decodeMessage, given, toMs } from './realtime-message';

const { SCHEDULED, UNSCHEDULED, DUPLICATED, ADDED, REPLACEMENT } =
  realtime.TripDescriptor.ScheduleRelationship;
const { SKIPPED, NO_DATA } = realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;
/** In the reference, but newer than the bindings. */
const NEW = 8;

const ON_TIMETABLE = [SCHEDULED, UNSCHEDULED, DUPLICATED];
const OFF_TIMETABLE = [ADDED, NEW, REPLACEMENT];

/** The MBTA's codes in `uncertainty`. Below these a time is live; above them it is not to be shown. */
const SCHEDULE_BASED = 300;
const STALLED = 301;

const statusOf = ({ trip }: realtime.ITripUpdate) => trip.scheduleRelationship ?? SCHEDULED;

/** The reference lets a feed repeat a new or duplicated trip as an added one, for older readers. */
function runningTrips(updates: realtime.ITripUpdate[]): realtime.ITripUpdate[] {
  const repeatedIds = updates
    .filter((update) => [NEW, DUPLICATED].includes(statusOf(update)))
    .flatMap(({ trip, tripProperties }) => [trip.tripId, tripProperties?.tripId].filter(Boolean));
  return updates
    .filter((update) => [...ON_TIMETABLE, ...OFF_TIMETABLE].includes(statusOf(update)))
    .filter((update) => statusOf(update) !== ADDED || !repeatedIds.includes(update.trip.tripId));
}

export function readTripUpdates(bytes: Uint8Array): DeparturesSnapshot {
  const { timestampMs, entities } = decodeMessage(bytes);
  const byStopId = new Map<string, Departure[]>();
  for (const update of runningTrips(entities.flatMap(({ tripUpdate }) => tripUpdate ?? []))) {
    const { trip, stopTimeUpdate } = update;
    for (const { stopId, arrival, departure, scheduleRelationship } of stopTimeUpdate ?? []) {
      const departureMs = toMs(departure?.time);
      const uncertainty = Math.max(arrival?.uncertainty ?? 0, departure?.uncertainty ?? 0);
      const isSkipped = scheduleRelationship === SKIPPED || scheduleRelationship === NO_DATA;
      // With no departure, the bus only sets down.
      if (!stopId || !departureMs || isSkipped || uncertainty > STALLED) continue;
      addTo(byStopId, stopId, {
        tripId: trip.tripId ?? '',
        feedRouteId: trip.routeId || undefined,
        directionId: given(trip, 'directionId'),
        isOffTimetable: OFF_TIMETABLE.includes(statusOf(update)),
        arrivalMs: toMs(arrival?.time) ?? departureMs,
        departureMs,
        isRealtime: uncertainty !== SCHEDULE_BASED,
        isDelayed: uncertainty === STALLED,
      });
    }
  }
  return { timestampMs, byStopId };
}
