import { watchForeground } from '@/services/device/app-state';
import { session } from '@/stores/account';
import { trackConnection, useOnline } from '@/stores/connection';
import { flushOutbox } from '@/stores/outbox';
import { followFeedChanges, retryFailedBackup, syncSavedRoutes } from '@/stores/saved-routes';
import { useStopCache } from '@/stores/stop-cache';

import { watchAlerts } from './alerts';
import { connectQueries } from './client';
import { keepAreaFilled } from './stops';

/** A backend that was up but failing gives NetInfo nothing to report when it recovers. */
const RETRY_MS = 60_000;

function catchUp(): void {
  void flushOutbox();
  syncSavedRoutes();
}

function retryWrites(): void {
  void flushOutbox();
  retryFailedBackup();
}

/** Catches up with the backend at launch, on reconnecting, on returning to the app and on signing in. */
export function keepInSync(): () => void {
  catchUp();
  const retrying = setInterval(retryWrites, RETRY_MS);
  const cleanups = [
    connectQueries(),
    watchAlerts(),
    keepAreaFilled(),
    useStopCache.subscribe(({ stops }) => followFeedChanges(stops)),
    () => clearInterval(retrying),
    useOnline.subscribe((online) => online && catchUp()),
    trackConnection(),
    watchForeground((inFront) => inFront && catchUp()),
    session.use.subscribe((now, before) => now && now.token !== before?.token && catchUp()),
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}
