import { watchForeground } from '@/services/app-state';
import { watchConnectivity } from '@/services/connectivity';

import { session } from './account';
import { fillStopCache } from './cache-fill';
import { useOnline } from './connection';
import { flushOutbox } from './outbox';
import { usePosition } from './position';
import { backUpSavedRoutes, savedRoutes } from './saved-routes';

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
  const stops = [
    () => clearInterval(retrying),
    useOnline.subscribe((online) => online && catchUp()),
    watchConnectivity((online) => useOnline.setState(online, true)),
    watchForeground((inFront) => inFront && catchUp()),
    usePosition.subscribe(({ fix }) => fix && fillStopCache(fix)),
    savedRoutes.use.subscribe(topUpCache),
    session.use.subscribe((now, before) => now && now.token !== before?.token && catchUp()),
  ];
  return () => stops.forEach((stop) => stop());
}
