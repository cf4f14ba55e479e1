import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shallow } from 'zustand/shallow';

import {
  type CueTopic,
  type GuidanceSetup,
  type GuidanceStep,
  guidanceView,
  usesBeacon,
} from '@/core/guidance';
import { t } from '@/i18n';
import { setPulses } from '@/services/device/pulses';
import { loadArrivalTone } from '@/services/device/tone';
import type { WalkSensors } from '@/services/position/sensors';
import { announcer } from '@/services/speech/announcer';
import { settings } from '@/stores/settings';
import { useWalk } from '@/stores/walk';

import { type Send, startNarrator } from './narrator';
import { openSensorFeed, type SensorFeed } from './sensor-feed';

const OPENING_MS = 500;
const LINES_KEPT = 4;
/** These have a place of their own on the screen, or would soon be out of date. */
const NOT_KEPT: CueTopic[] = ['approach', 'clue', 'passed', 'signal', 'across', 'closure', 'bus'];

/** Where a walk's clues, closures and buses come from. */
export interface WalkNews {
  /** Gets each sensor input just before the engine does. */
  onInput: Send;
  close(): void;
}

export interface WalkPlan {
  /** Null for the practice walk. */
  stopId: string | null;
  setup: Omit<GuidanceSetup, 'settings'>;
  sensors: WalkSensors;
  followNews(send: Send): WalkNews;
  onStep?(step: GuidanceStep): void;
}

function publish(stopId: string | null, { state, cues }: GuidanceStep): void {
  const shown = useWalk.getState();
  const view = guidanceView(state, t);
  let transcript = shown?.transcript ?? [];
  for (const cue of cues) {
    if (cue.kind !== 'say' || NOT_KEPT.includes(cue.topic)) continue;
    const { subject, text } = cue;
    transcript = [{ subject, text }, ...transcript.filter((line) => line.subject !== subject)].slice(
      0,
      LINES_KEPT,
    );
  }
  if (transcript !== shown?.transcript || !shallow(view, shown.view))
    useWalk.setState({ stopId, view, transcript }, true);
}

/** The display's own lock is only a nuisance here, so a failure needs no message. */
function keepDisplayOn(): () => void {
  activateKeepAwakeAsync().catch(() => {});
  return () => void deactivateKeepAwake().catch(() => {});
}

/** Runs one walk until the engine ends it: sensors in, and speech, pulses, the tone and the view out. */
export function runWalk({ stopId, setup, sensors, followNews, onStep }: WalkPlan): Send {
  const tone = loadArrivalTone();
  const cleanups = [keepDisplayOn(), tone.release];
  // Opened after the narrator's first step, since a sensor may answer at once.
  let feed: SensorFeed | undefined = undefined;
  let wantsBeacon = false;

  useWalk.setState(null, true);
  // The distance comes first, once the screen reader has had a moment to find the new screen.
  announcer.silence();
  announcer.holdFor(OPENING_MS);
  const send = startNarrator(
    { ...setup, settings: settings.get() },
    {
      speech: announcer,
      now: () => Date.now(),
      onStep(step) {
        for (const cue of step.cues) {
          if (cue.kind === 'tone') tone.play();
          if (cue.kind === 'pulse') setPulses(cue.intervalMs, cue.strength);
        }
        wantsBeacon = usesBeacon(step.state);
        feed?.setScanning(wantsBeacon);
        publish(stopId, step);
        onStep?.(step);
        if (step.state.phase === 'ended') cleanups.forEach((cleanup) => cleanup());
      },
    },
  );
  const news = followNews(send);
  feed = openSensorFeed(sensors, setup.stop.id, (input) => {
    news.onInput(input);
    send(input);
  });
  feed.setScanning(wantsBeacon);
  cleanups.push(
    feed.close,
    news.close,
    settings.use.subscribe((changed) => send({ type: 'settings', settings: changed })),
  );
  return send;
}
