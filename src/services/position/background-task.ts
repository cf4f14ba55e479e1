// Imported by index.ts for its effects: the system may run the task before any screen exists.
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { t } from '@/i18n';

import { isInFront } from '../device/app-state';
import { FIX_OPTIONS } from './native-watch';
import type { BackgroundListener, PositionSource } from './position-source';
import { toFix } from './readings';

const TASK = 'guidance';
/** expo-task-manager keeps Android's timers running for ten minutes at most, until all its runs have ended. */
const RENEW_AFTER_MS = 8 * 60_000;
/** iOS suspends a locked app whose task has stopped, which could silence the words that end the walk. */
const LAST_WORDS_MS = 15_000;

let listener: BackgroundListener | undefined;
let held: { sinceMs: number; release(): void } | undefined;

function releaseRun(): void {
  held?.release();
  held = undefined;
}

/** With no run held, only a fix would thaw the timers. A one-off request fails by itself if none comes. */
function reportSilence(): void {
  Location.getCurrentPositionAsync({ ...FIX_OPTIONS, timeInterval: 0 }).catch(() => listener?.onSilence());
}

/**
 * Behind the lock, Android runs JavaScript's timers only while a task is running. So each run is held open
 * until the next begins, and ticks, pulses and "GPS signal lost" go on between fixes and after the last.
 */
async function holdRun(): Promise<void> {
  const sinceMs = held?.sinceMs ?? performance.now();
  releaseRun();
  if (performance.now() - sinceMs >= RENEW_AFTER_MS) return reportSilence();
  await new Promise<void>((release) => (held = { sinceMs, release }));
}

function stop(): void {
  listener = undefined;
  releaseRun();
  // It rejects when the task is not registered.
  Location.stopLocationUpdatesAsync(TASK).catch(() => {});
}

export const watchInBackground: PositionSource['watchInBackground'] = (newListener) => {
  listener = newListener;
  if (Platform.OS === 'android') reportSilence();
  const started = Location.startLocationUpdatesAsync(TASK, {
    ...FIX_OPTIONS,
    // iOS would stop for good once the rider had stood a while at a crossing.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    // With a service that shows itself, Android needs no background permission.
    foregroundService: {
      notificationTitle: t('app.guidingTitle'),
      notificationBody: t('app.guidingBody'),
      killServiceOnDestroy: true,
    },
  }).then(
    () => true,
    () => false,
  );

  function stopUnlessReplaced(): void {
    if (listener === newListener) stop();
  }

  return {
    started,
    stop() {
      if (Platform.OS === 'ios' && !isInFront()) setTimeout(stopUnlessReplaced, LAST_WORDS_MS);
      else stopUnlessReplaced();
    },
  };
};

// iOS reports a failure as a run with no locations.
defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  for (const location of data?.locations ?? []) {
    const fix = toFix(location);
    if (fix) listener?.onFix(fix);
  }
  if (listener && Platform.OS === 'android') await holdRun();
});

// The registration outlives an app that was killed in mid-walk.
stop();
