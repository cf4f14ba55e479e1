import { keepInSync } from '@/queries/sync';
import { supplyToken } from '@/services/backend/request';
import { loadFonts } from '@/services/device/fonts';
import { announcer } from '@/services/speech/announcer';
import { deviceVoice } from '@/services/speech/device-voice';
import { session } from '@/stores/account';
import { alerts } from '@/stores/alerts';
import { useLaunched } from '@/stores/launched';
import { outbox } from '@/stores/outbox';
import { loadPredictions } from '@/stores/predictions';
import { loadResumableWalk } from '@/stores/resumable-walk';
import { savedRoutes } from '@/stores/saved-routes';
import { settings } from '@/stores/settings';
import { loadStopCache } from '@/stores/stop-cache';
import { volunteerClues } from '@/stores/volunteer-clues';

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
