import { shallow } from 'zustand/shallow';

import { type GuidanceSetup, practiceSetup } from '@/core/guidance';
import { t } from '@/i18n';
import { stopWarnings } from '@/queries/stop-warnings';
import { practiceSensors, sensorsFor } from '@/services/position/sensors';
import type { CachedStop } from '@/services/storage/stop-files';
import { alerts, refreshAlerts } from '@/stores/alerts';
import { useOnline } from '@/stores/connection';
import { noteFix } from '@/stores/position';
import { resumableWalk } from '@/stores/resumable-walk';
import { countUse } from '@/stores/saved-routes';
import { cachedStop, refreshStop, useStopCache } from '@/stores/stop-cache';

import { runGuidance, type RunningGuidance, useGuidance } from './guidance';

/** Ticks come each second, and stop with guidance, so this needs no timer of its own. */
const TICKS_BETWEEN_CHECKS = 120;

export function beginPractice(): RunningGuidance {
  const { stop, clues, start } = practiceSetup(t);
  return runGuidance({ stop, clues }, practiceSensors(start, stop));
}

/** Keeps what is needed to resume stored while guidance runs. */
function keepResumable(stop: CachedStop): () => void {
  const startedAtMs = Date.now();
  const store = (): void => {
    const { view } = useGuidance.getState();
    if (!view || view.phase === 'arrived' || view.phase === 'ended') return void resumableWalk.set(null);
    // A clue resumes the clue phase, so one that the rider is only reading ahead is not kept.
    const { bearingDeg, clueId } = view.phase === 'clues' ? view : { bearingDeg: null, clueId: null };
    const walk = { stopId: stop.id, startedAtMs, bearingDeg, clueId };
    if (!shallow(walk, resumableWalk.get())) resumableWalk.set(walk);
  };
  store();
  return useGuidance.subscribe(store);
}

/**
 * Guides the rider to a real stop, starting at once from the cache. Clues and warnings that arrive late
 * still take effect. `heard` are the warnings that the rider has already accepted.
 */
export function beginWalk(
  stop: CachedStop,
  heard: string[],
  resumeAt?: GuidanceSetup['resumeAt'],
): RunningGuidance {
  let ticks = 0;
  const guidance = runGuidance({ stop, clues: stop.clues, resumeAt }, sensorsFor(stop), (input) => {
    if (input.type === 'fix') noteFix(input.fix);
    const due = input.type === 'tick' && ++ticks % TICKS_BETWEEN_CHECKS === 0;
    if (due || input.type === 'resume') askForNews();
  });
  const warned = new Set(heard);
  let latest = stop;

  function takeNews(): void {
    const cached = cachedStop(useStopCache.getState(), stop.id) ?? latest;
    if (cached !== latest) guidance.send({ type: 'clues', clues: cached.clues });
    latest = cached;
    for (const warning of stopWarnings(cached, alerts.get())) {
      if (!warned.has(warning)) guidance.warn(warning);
      warned.add(warning);
    }
  }

  function askForNews(): void {
    // With no answer, guidance goes on from the cache.
    Promise.allSettled([refreshStop(stop.id), refreshAlerts(stop.id)]);
  }

  const stops = [
    keepResumable(stop),
    useStopCache.subscribe(takeNews),
    alerts.use.subscribe(takeNews),
    useOnline.subscribe((online) => online && askForNews()),
  ];
  takeNews();
  // Otherwise Stop Detail has just asked.
  if (resumeAt) askForNews();
  else countUse((entry) => entry.stopId === stop.id);

  return {
    ...guidance,
    close() {
      guidance.close();
      stops.forEach((stopListening) => stopListening());
    },
  };
}
