import { keepInSync } from '@/queries/sync';
import { supplyToken } from '@/services/backend/request';
import { loadFonts } from '@/services/device/fonts';
import { announcer } from '@/services/speech/announcer';
import { deviceVoice } from '@/services/speech/device-voice';
import { session } from '@/stores/account';
import { alerts } from '@/stores/alerts';
import { outbox } from '@/stores/outbox';
import { loadPredictions } from '@/stores/predictions';
import { loadResumableWalk } from '@/stores/resumable-walk';
import { savedRoutes } from '@/stores/saved-routes';
import { settings } from '@/stores/settings';
import { loadStopCache } from '@/stores/stop-cache';
import { volunteerClues } from '@/stores/volunteer-clues';
import { interruptWalk } from '@/walk';

/** Reads the fonts and all of storage. No screen opens sooner, so none can write over what is still unread. */
export async function loadApp(): Promise<void> {
  await Promise.all([
    loadFonts(),
    loadStopCache(),
    loadResumableWalk(),
    loadPredictions(),
    ...[settings, savedRoutes, session, outbox, alerts, volunteerClues].map((store) => store.load()),
  ]);
}

export function startSpeech(): () => void {
  const disconnect = deviceVoice.connect();
  return () => {
    // Android may keep JavaScript alive after the app is swiped away.
    interruptWalk();
    announcer.silence();
    disconnect();
  };
}

export function startSync(): () => void {
  supplyToken(() => session.get()?.token);
  return keepInSync();
}
