import { transit_realtime as realtime } from 'gtfs-realtime-bindings';

import type { FeedBytes } from '../adapters/mbta/live-feeds';
import { SAMPLE_STOP_IDS } from './facts';
import { SAMPLE_RUNS } from './neighborhood';

const SECONDS_BETWEEN_STOPS = 70;
const DWELL_SECONDS = 20;
const BUSES_PER_RUN = 5;

export const encodeFeed = (timestamp: number, entity: realtime.IFeedEntity[]): Uint8Array =>
  realtime.FeedMessage.encode({ header: { gtfsRealtimeVersion: '2.0', timestamp }, entity }).finish();

const nowInSeconds = (): number => Math.floor(Date.now() / 1000);

/** Buses that keep to a fixed headway by the clock, so that arrivals count down and roll over. */
export const sampleTripUpdates: FeedBytes = async () => {
  const now = nowInSeconds();
  const buses = SAMPLE_RUNS.flatMap(({ id, routeId, directionId, stopIds }, runIndex) => {
    const headway = (7 + runIndex) * 60;
    return Array.from({ length: BUSES_PER_RUN }, (_, bus) => {
      const start = (Math.floor(now / headway) + bus) * headway;
      const stopTimeUpdate = stopIds.slice(0, -1).flatMap((stopId, index) => {
        const time = start + index * SECONDS_BETWEEN_STOPS;
        const stopTime = { stopId, arrival: { time }, departure: { time: time + DWELL_SECONDS } };
        return stopId === SAMPLE_STOP_IDS.closed ? [] : [stopTime];
      });
      return { id: `${id}-${start}`, tripUpdate: { trip: { routeId, directionId }, stopTimeUpdate } };
    });
  });
  return encodeFeed(now, buses);
};

export const sampleAlerts: FeedBytes = async () => {
  const text = 'During sidewalk repairs, board at Lantern Ave @ Kelp Ct.';
  const alert = {
    effect: realtime.Alert.Effect.NO_SERVICE,
    informedEntity: [{ stopId: SAMPLE_STOP_IDS.closed }],
    headerText: { translation: [{ text, language: 'en' }] },
  };
  return encodeFeed(nowInSeconds(), [{ id: 'sample-closure', alert }]);
};
