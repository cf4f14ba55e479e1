// One guidance run at a time, started and ended by these actions. A screen only watches `stores/walk`.
import { shallow } from 'zustand/shallow';

import {
  type GuidanceInput,
  type GuidancePress,
  type GuidanceSetup,
  type GuidanceStep,
  isGuiding,
  practiceSetup,
  resumePoint,
} from '@/core/guidance';
import { t } from '@/i18n';
import { practiceSensors, sensorsFor } from '@/services/position/sensors';
import type { CachedStop } from '@/services/storage/stop-files';
import { resumableWalk } from '@/stores/resumable-walk';
import { countUse } from '@/stores/saved-routes';

import { followPracticeBus } from './awaited-buses';
import type { Send } from './narrator';
import { runWalk } from './run';
import { closuresAt, followStopNews } from './stop-news';

let running: Send | undefined;

export const sendToWalk = (input: GuidanceInput): void => running?.(input);

export const pressInWalk = (control: GuidancePress): void => sendToWalk({ type: 'press', control });

export const endWalk = (): void => sendToWalk({ type: 'end' });

/** Ends the walk as the app closes, but leaves it on offer for the next launch. */
export function interruptWalk(): void {
  const record = resumableWalk.get();
  endWalk();
  if (record !== resumableWalk.get()) void resumableWalk.set(record);
}

function walkTo(stop: CachedStop, start: Pick<GuidanceSetup, 'resumeAt' | 'closures'>): void {
  endWalk();
  const startedAtMs = Date.now();
  const keepResumable = ({ state }: GuidanceStep): void => {
    const record = isGuiding(state) ? { stopId: stop.id, startedAtMs, ...resumePoint(state) } : null;
    if (!shallow(record, resumableWalk.get())) void resumableWalk.set(record);
  };
  running = runWalk({
    stopId: stop.id,
    setup: { stop, clues: stop.clues, ...start },
    sensors: sensorsFor(stop),
    followNews: (send) => followStopNews(stop, send),
    onStep: keepResumable,
  });
}

/** Guides the rider to a stop, starting at once from the cache. They have accepted the closures known by now. */
export function startWalk(stop: CachedStop): void {
  walkTo(stop, { closures: closuresAt(stop) });
  countUse((entry) => entry.stopId === stop.id);
}

/** Carries on with the walk that the app's closing cut short. Any closure is said again. */
export function resumeWalk(stop: CachedStop): void {
  walkTo(stop, { resumeAt: resumableWalk.get() ?? { bearingDeg: null, clueId: null } });
}

export function startPractice(): void {
  endWalk();
  const { stop, clues, start } = practiceSetup(t);
  running = runWalk({
    stopId: null,
    setup: { stop, clues },
    sensors: practiceSensors(start, stop),
    followNews: (send) => followPracticeBus(stop, send),
  });
}
