import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import {
  type Cue,
  type GuidanceInput,
  type GuidanceSetup,
  type GuidanceStep,
  type GuidanceView,
  guidanceView,
  startGuidance,
  stepGuidance,
  usesBeacon,
} from '@/core/guidance';
import type { RiderClue } from '@/core/models/clue';
import { t } from '@/i18n';
import { setPulses } from '@/services/device/pulses';
import { loadArrivalTone } from '@/services/device/tone';
import type { WalkSensors } from '@/services/position/sensors';
import { announcer } from '@/services/speech/announcer';
import type { Message } from '@/services/speech/speech-queue';
import { settings } from '@/stores/settings';

import { openSensorFeed } from './sensor-feed';

const LINES_KEPT = 6;

interface Guidance {
  /** Null when no guidance is running. */
  view: GuidanceView | null;
  /** What was said lately, newest first. */
  transcript: string[];
}

export const useGuidance = create<Guidance>(() => ({ view: null, transcript: [] }));

export interface RunningGuidance {
  send(input: GuidanceInput): void;
  /** Says something that the engine cannot know, such as a closure. */
  warn(text: string): void;
  close(): void;
}

function say(messages: Message[]): void {
  if (!messages.length) return;
  announcer.say(...messages.map((message) => ({ ...message, aloud: true })));
  const line = messages.map(({ text }) => text).join(' ');
  useGuidance.setState(({ transcript }) => ({
    transcript: [line, ...transcript.filter((earlier) => earlier !== line)].slice(0, LINES_KEPT),
  }));
}

/** Only the latest clue, and the latest position, are worth waiting to hear. */
const messagesIn = (cues: Cue[]): Message[] =>
  cues.flatMap((cue) => {
    if (cue.kind !== 'say') return [];
    const subject = cue.topic === 'clue' || cue.topic === 'approach' ? cue.topic : undefined;
    return [{ text: cue.text, priority: cue.priority, subject }];
  });

/** Takes withdrawn clues out of what is waiting to be said and what is still on screen. */
function unsay(before: RiderClue[], after: RiderClue[]): void {
  const withdrawn = before.filter((clue) => !after.some(({ text }) => text === clue.text));
  if (!withdrawn.length) return;
  const isStale = (line: string): boolean => withdrawn.some(({ text }) => line.includes(text));
  announcer.retract(isStale);
  useGuidance.setState(({ transcript }) => ({ transcript: transcript.filter((line) => !isStale(line)) }));
}

/** Runs the engine on live sensors, and turns its cues into speech, pulses and the tone. */
export function runGuidance(
  setup: Omit<GuidanceSetup, 'settings'>,
  sensors: WalkSensors,
  onInput?: (input: GuidanceInput) => void,
): RunningGuidance {
  const tone = loadArrivalTone();
  let step = startGuidance({ ...setup, settings: settings.get() }, Date.now(), t);
  let listening = true;

  function perform({ state, cues }: GuidanceStep): void {
    for (const cue of cues) {
      if (cue.kind === 'tone') tone.play();
      if (cue.kind === 'pulse') setPulses(cue.intervalMs, cue.strength);
    }
    const view = guidanceView(state, t);
    if (view.phase === 'arrived' || view.phase === 'ended') stopListening();
    say(view.phase === 'arrived' ? [{ text: t('walk.finished'), priority: 'reply' }] : messagesIn(cues));
    if (!shallow(view, useGuidance.getState().view)) useGuidance.setState({ view });
  }

  function send(input: GuidanceInput): void {
    if (!listening) return;
    const { clues } = step.state;
    step = stepGuidance(step.state, { ...input, atMs: Date.now() }, t);
    // A clue or distance left waiting would be out of date by the time the app is back.
    if (input.type === 'pause') announcer.silence();
    perform(step);
    if (input.type === 'clues') unsay(clues, input.clues);
    onInput?.(input);
  }

  function stopListening(): void {
    if (!listening) return;
    listening = false;
    feed.close();
    stopFollowingSettings();
    setPulses(null);
    announcer.silence();
    tone.release();
  }

  const feed = openSensorFeed(sensors, setup.stop.id, send);
  const stopFollowingSettings = settings.use.subscribe((changed) => {
    send({ type: 'settings', settings: changed });
    feed.setScanning(usesBeacon(setup.stop, changed));
  });
  perform(step);
  feed.setScanning(usesBeacon(setup.stop, settings.get()));

  return {
    send,
    warn: (text) => listening && say([{ text, priority: 'urgent' }]),
    close() {
      send({ type: 'end' });
      useGuidance.setState({ view: null, transcript: [] });
    },
  };
}
