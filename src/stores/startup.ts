import { watchForeground } from '@/services/app-state';
import { supplyToken } from '@/services/backend/request';
import { watchConnectivity } from '@/services/connectivity';
import { loadFonts } from '@/services/fonts';
import { announcer } from '@/services/speech/announcer';
import { deviceVoice } from '@/services/speech/device-voice';

import { session } from './account';
import { alerts } from './alerts';
import { useOnline } from './connection';
import { flushOutbox, outbox } from './outbox';
import { usePosition } from './position';
import { loadPredictions } from './predictions';
import { loadResumableWalk } from './resumable-walk';
import { backUpSavedRoutes, savedRoutes } from './saved-routes';
import { settings } from './settings';
import { fillStopCache, loadStopCache } from './stop-cache';
import { volunteerClues } from './volunteer-clues';

/** A backend that was up but failing gives NetInfo nothing to report when it recovers. */
const OUTBOX_RETRY_MS = 60_000;

/** Reads everything that the phone has stored. It never touches the network. */
export async function loadStoredData(): Promise<void> {
  supplyToken(() => session.get()?.token);
  const stores = [settings, session, savedRoutes, outbox, alerts, volunteerClues];
  await Promise.all([
    loadFonts(),
    loadStopCache(),
    loadResumableWalk(),
    loadPredictions(),
    ...stores.map((store) => store.load()),
  ]);
}

export function startSpeech(): () => void {
  const disconnect = deviceVoice.connect();
  return () => {
    announcer.silence();
    disconnect();
  };
}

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
    savedRoutes.use.subscribe(topUpCache),
    session.use.subscribe((now, before) => now && now.token !== before?.token && catchUp()),
  ];
  return () => stops.forEach((stop) => stop());
}
