import { watchConnectivity } from '@/services/backend/connectivity';
import { watchForeground } from '@/services/device/app-state';
import { session } from '@/stores/account';
import { useOnline } from '@/stores/connection';
import { flushOutbox } from '@/stores/outbox';
import { usePosition } from '@/stores/position';
import { backUpSavedRoutes, savedRoutes } from '@/stores/saved-routes';

import { fillStopCache } from './cache-fill';
import { connectQueries } from './client';

/** A backend that was up but failing gives NetInfo nothing to report when it recovers. */
const OUTBOX_RETRY_MS = 60_000;

function topUpCache(): void {
  const { fix } = usePosition.getState();
  if (fix) fillStopCache(fix, { retryNow: true });
}

function catchUp(): void {
  topUpCache();
  flushOutbox();
  backUpSavedRoutes();
}

/** Catches up with the backend at launch, on reconnecting, on returning to the app and on signing in. */
export function keepInSync(): () => void {
  catchUp();
  const retrying = setInterval(flushOutbox, OUTBOX_RETRY_MS);
  const cleanups = [
    connectQueries(),
    () => clearInterval(retrying),
    useOnline.subscribe((online) => online && catchUp()),
    watchConnectivity((online) => useOnline.setState(online, true)),
    watchForeground((inFront) => inFront && catchUp()),
    usePosition.subscribe(({ fix }) => fix && fillStopCache(fix)),
    savedRoutes.use.subscribe(topUpCache),
    session.use.subscribe((now, before) => now && now.token !== before?.token && catchUp()),
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}
