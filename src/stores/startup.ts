import { watchForeground } from '@/services/app-state';
import { supplyToken } from '@/services/backend/request';
import { watchConnectivity } from '@/services/connectivity';
import { loadFonts } from '@/services/fonts';
import { announcer } from '@/services/speech/announcer';
import { deviceVoice } from '@/services/speech/device-voice';

import { session } from './account';
import { alerts } from './alerts';
import { useOnline } from './connection';
import { useLaunched } from './launched';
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

/** Reads what Home shows from the phone's storage. */
export async function loadForHome(): Promise<void> {
  await Promise.all([loadFonts(), loadStopCache(), loadResumableWalk(), settings.load(), savedRoutes.load()]);
}

async function loadTheRest(): Promise<void> {
  supplyToken(() => session.get()?.token);
  await Promise.all([loadPredictions(), session.load(), outbox.load(), alerts.load(), volunteerClues.load()]);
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
function keepInSync(): () => void {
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

/** All that Home's first drawing does not wait for: the rest of storage, and then the backend. */
export function finishLaunch(): () => void {
  const syncing = loadTheRest().then(() => {
    useLaunched.setState(true, true);
    return keepInSync();
  });
  return () => void syncing.then((stop) => stop());
}
