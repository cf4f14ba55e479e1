import { transit_realtime as realtime } from 'gtfs-realtime-bindings';

import { decodeMessage, given, toMs } from './realtime-message';
import { addTo } from '../../../src/core/utils/collections';
import type { BusCall, Snapshot } from '../../realtime/snapshots';

const TripStatus = realtime.TripDescriptor.ScheduleRelationship;
const CallStatus = realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;
const RUNNING = [TripStatus.SCHEDULED, TripStatus.ADDED, TripStatus.UNSCHEDULED];

/** The MBTA's codes in `uncertainty`. Below these a time is live; above them it is not to be shown. */
const SCHEDULE_BASED = 300;
const STALLED = 301;

export function readTripUpdates(bytes: Uint8Array): Snapshot<BusCall> {
  const { timestampMs, entities } = decodeMessage(bytes);
  const byStopId = new Map<string, BusCall[]>();
  for (const { tripUpdate } of entities) {
    const trip = tripUpdate?.trip;
    if (!trip?.routeId || !RUNNING.includes(trip.scheduleRelationship ?? TripStatus.SCHEDULED)) continue;
    for (const { stopId, arrival, departure, scheduleRelationship } of tripUpdate?.stopTimeUpdate ?? []) {
      const departureMs = toMs(departure?.time);
      const uncertainty = Math.max(arrival?.uncertainty ?? 0, departure?.uncertainty ?? 0);
      const isSkipped =
        scheduleRelationship === CallStatus.SKIPPED || scheduleRelationship === CallStatus.NO_DATA;
      // With no departure, the bus only sets down.
      if (!stopId || !departureMs || isSkipped || uncertainty > STALLED) continue;
      addTo(byStopId, stopId, {
        feedRouteId: trip.routeId,
        directionId: given(trip, 'directionId'),
        arrivalMs: toMs(arrival?.time) ?? departureMs,
        departureMs,
        isRealtime: uncertainty < SCHEDULE_BASED,
        isAdded: trip.scheduleRelationship === TripStatus.ADDED,
      });
    }
  }
  return { timestampMs, byStopId };
}
