import { createRangeEstimator } from '../../src/core/beacon/estimator';
import type { Cue, GuidanceInput } from '../../src/core/guidance';
import { DEFAULT_SETTINGS } from '../../src/core/models/settings';
import { startNarrator } from '../../src/walk/narrator';
import { simulateSpeech } from './simulated-speech';
import type { Walk, WalkEvent } from './walk-format';

const toMs = (seconds: number): number => Math.round(seconds * 1000);

export type TimedCue = Cue & { t: number };

/** Runs one walk through the app's own estimator, engine, wording and speech queue, on a simulated clock. */
export function replayWalk({ stop, clues, events, endT, txPowerDbm }: Walk): TimedCue[] {
  const estimator = createRangeEstimator(txPowerDbm);
  const { speech, now, runUntil } = simulateSpeech();
  const heard: TimedCue[] = [];
  const narrate = startNarrator(
    { stop, clues, settings: DEFAULT_SETTINGS },
    { speech, now, onStep: ({ cues }) => heard.push(...cues.map((cue) => ({ t: now() / 1000, ...cue }))) },
  );

  function send(seconds: number, input: GuidanceInput): void {
    runUntil(toMs(seconds));
    narrate(input);
  }

  function play({ t: seconds, fix, compassDeg, press, rssi, beaconM }: WalkEvent): void {
    if (compassDeg !== undefined) send(seconds, { type: 'compass', headingDeg: compassDeg });
    if (fix) send(seconds, { type: 'fix', fix: { ...fix, timestampMs: toMs(seconds) } });
    if (rssi !== undefined) estimator.hear(rssi);
    if (beaconM !== undefined) send(seconds, { type: 'beacon', distanceM: beaconM });
    if (press) send(seconds, { type: 'press', control: press });
  }

  let nextTick = 1;
  function tickWhile(due: (second: number) => boolean): void {
    for (; due(nextTick); nextTick++) {
      const distanceM = estimator.read();
      if (distanceM !== null) send(nextTick, { type: 'beacon', distanceM });
      send(nextTick, { type: 'tick' });
    }
  }

  const ordered = [...events].sort((a, b) => a.t - b.t);
  const lastT = endT ?? Math.ceil(ordered.at(-1)?.t ?? 0);
  for (const event of ordered) {
    tickWhile((second) => second < event.t && second <= lastT);
    play(event);
  }
  tickWhile((second) => second <= lastT);
  return heard;
}
