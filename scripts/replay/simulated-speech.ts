import { speakingTimeMs } from '../../src/core/models/speech';
import { type Clock, createSpeechQueue, type SpeechQueue } from '../../src/services/speech/speech-queue';

export interface SimulatedSpeech {
  speech: SpeechQueue;
  now(): number;
  /** Lets time pass, ending the messages that would have ended by then. */
  runUntil(ms: number): void;
}

/** The app's speech queue on a simulated clock, with a voice that speaks at a screen reader's default pace. */
export function simulateSpeech(onSpoken: (text: string) => void = () => {}): SimulatedSpeech {
  let nowMs = 0;
  let timers: { atMs: number; run(): void }[] = [];
  let stopVoice = (): void => {};

  const clock: Clock = {
    now: () => nowMs,
    after(ms, run) {
      const timer = { atMs: nowMs + ms, run };
      timers = [...timers, timer].sort((a, b) => a.atMs - b.atMs);
      return () => (timers = timers.filter((other) => other !== timer));
    },
  };
  const speech = createSpeechQueue(
    {
      speak({ text }, onEnd) {
        stopVoice();
        stopVoice = clock.after(speakingTimeMs(text), () => {
          onSpoken(text);
          onEnd(true);
        });
      },
      stop: () => stopVoice(),
      canInterrupt: () => true,
      sharesScreenReader: () => false,
    },
    clock,
  );

  function runUntil(ms: number): void {
    while (timers[0] && timers[0].atMs <= ms) {
      const timer = timers.shift()!;
      nowMs = timer.atMs;
      timer.run();
    }
    nowMs = ms;
  }

  return { speech, now: clock.now, runUntil };
}
