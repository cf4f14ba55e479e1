import { buffer } from 'node:stream/consumers';

import { readSource, upTo } from '../../files/source';
import { SERVER_LIMITS } from '../../limits';
import type { FeedPlan } from '../../realtime/polled-feed';
import type { AlertsSnapshot, DeparturesSnapshot } from '../../realtime/snapshots';
import { readAlerts } from './alerts';
import { readTripUpdates } from './trip-updates';

const MINUTE_MS = 60_000;

export type FeedBytes = (signal: AbortSignal) => Promise<Uint8Array>;

export interface FeedPlans {
  predictions: FeedPlan<DeparturesSnapshot>;
  alerts: FeedPlan<AlertsSnapshot>;
}

export const bytesAt =
  (source: string): FeedBytes =>
  (signal) =>
    buffer(upTo(SERVER_LIMITS.realtimeFeedBytes, readSource(source, signal)));

/** How often the MBTA's two realtime feeds are read, and how long each reading can be trusted. */
export const planFeeds = (tripUpdates: FeedBytes, alerts: FeedBytes): FeedPlans => ({
  predictions: {
    name: 'trip updates',
    read: async (signal) => readTripUpdates(await tripUpdates(signal)),
    everyMs: 15_000,
    timeoutMs: 8000,
    staleAfterMs: 10 * MINUTE_MS,
  },
  alerts: {
    name: 'alerts',
    read: async (signal) => readAlerts(await alerts(signal)),
    everyMs: MINUTE_MS,
    timeoutMs: 8000,
    staleAfterMs: 60 * MINUTE_MS,
  },
});
