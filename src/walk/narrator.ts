import {
  type GuidanceInput,
  type GuidanceSetup,
  type GuidanceStep,
  type SayCue,
  startGuidance,
  stepGuidance,
  wordsNow,
} from '@/core/guidance';
import { t } from '@/i18n';
import type { Message, SpeechQueue } from '@/services/speech/speech-queue';

export type Send = (input: GuidanceInput) => void;

interface Surroundings {
  speech: SpeechQueue;
  now(): number;
  /** Gets each step before its words are queued. */
  onStep(step: GuidanceStep): void;
}

/** Runs the engine, speaks its cues, and tells it how each one ended. The app and the replay share it. */
export function startNarrator(setup: GuidanceSetup, { speech, now, onStep }: Surroundings): Send {
  let step = startGuidance(setup, now(), t);
  const inbox: GuidanceInput[] = [];
  let busy = false;

  const toMessage = (cue: SayCue): Message => ({
    subject: cue.subject,
    priority: cue.priority,
    isGuidance: true,
    text: () => wordsNow(step.state, cue, t),
    onEnd: (outcome) => send({ type: 'spoken', id: cue.id, outcome }),
  });

  /** A step's cues can cause more input, which waits until they are all done. */
  function perform(): void {
    busy = true;
    try {
      onStep(step);
      for (const cue of step.cues) if (cue.kind === 'retract') speech.retract(cue.subject);
      const said = step.cues.filter((cue) => cue.kind === 'say');
      if (said.length) speech.say(...said.map(toMessage));
    } finally {
      busy = false;
    }
    takeNextInput();
  }

  function takeNextInput(): void {
    const input = busy ? undefined : inbox.shift();
    if (!input || step.state.phase === 'ended') return;
    step = stepGuidance(step.state, { ...input, atMs: now() }, t);
    perform();
  }

  function send(input: GuidanceInput): void {
    inbox.push(input);
    takeNextInput();
  }

  perform();
  return send;
}
