import { supplyToken } from '@/services/backend/request';
import { loadFonts } from '@/services/fonts';
import { announcer } from '@/services/speech/announcer';
import { deviceVoice } from '@/services/speech/device-voice';

import { session } from './account';
import { alerts } from './alerts';
import { useLaunched } from './launched';
import { outbox } from './outbox';
import { loadPredictions } from './predictions';
import { loadResumableWalk } from './resumable-walk';
import { savedRoutes } from './saved-routes';
import { settings } from './settings';
import { loadStopCache } from './stop-cache';
import { keepInSync } from './sync';
import { volunteerClues } from './volunteer-clues';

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

/** All that Home's first drawing does not wait for: the rest of storage, and then the backend. */
export function finishLaunch(): () => void {
  const syncing = loadTheRest().then(() => {
    useLaunched.setState(true, true);
    return keepInSync();
  });
  return () => void syncing.then((stop) => stop());
}
