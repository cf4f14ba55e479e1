import { speakingTimeMs, type SpeechOutcome, type SpeechPriority } from '@/core/models/speech';

import type { Voice } from './voice';

export interface Message {
  /** Its identity. A newer message on this subject replaces a waiting one. */
  subject: string;
  /** A function words the message when its turn comes, and gives null if it no longer holds. */
  text: string | (() => string | null);
  priority: SpeechPriority;
  /** Guidance is spoken with no screen reader too, and is said once more if a touch or a press cuts it off. */
  isGuidance?: boolean;
  /** Called once, when the queue is done with the message. */
  onEnd?(outcome: SpeechOutcome): void;
}

export interface SpeechQueue {
  /** Messages given together keep their order, and none of them cuts off another of its own rank. */
  say(...messages: Message[]): void;
  /** Keeps all but urgent speech waiting, while a screen reader reads a newly focused element. */
  holdFor(ms: number): void;
  /** Drops what is waiting on this subject. If it is being spoken, it will not be said again. */
  retract(subject: string): void;
  silence(): void;
}

/** A replay runs the queue on a clock of its own. */
export interface Clock {
  now(): number;
  /** Returns the way to cancel. */
  after(ms: number, run: () => void): () => void;
}

const REAL_CLOCK: Clock = {
  now: () => performance.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

interface Queued extends Message {
  staleAt: number;
  retried?: boolean;
  retracted?: boolean;
}

const RANK: Record<SpeechPriority, number> = { urgent: 3, reply: 2, normal: 1, routine: 0 };
const SHELF_LIFE_MS: Record<SpeechPriority, number> = {
  urgent: 30_000,
  reply: 20_000,
  normal: 60_000,
  routine: 8000,
};
/** iOS loses an announcement made at the moment of a press. */
const AFTER_PRESS_MS = 150;
/** The timer only guards against a lost end event, so it allows for slow voices. */
const LOST_EVENT_ALLOWANCE = 2;

export function createSpeechQueue(voice: Omit<Voice, 'connect'>, clock: Clock = REAL_CLOCK): SpeechQueue {
  let waiting: Queued[] = [];
  let current: Queued | undefined;
  let cancelTimer = (): void => {};
  let heldUntil = 0;
  /** Reported only once the queue is in order, since a listener may say something. */
  const ended: [Queued, SpeechOutcome][] = [];

  function reportEnds(): void {
    for (const [message, outcome] of ended.splice(0)) message.onEnd?.(outcome);
  }

  function drop(isUnwanted: (message: Queued) => boolean): void {
    const unwanted = waiting.filter(isUnwanted);
    waiting = waiting.filter((message) => !unwanted.includes(message));
    for (const message of unwanted) ended.push([message, 'dropped']);
  }

  /** What a warning cuts off is always read again. What the rider cuts off gets one more try, if it is guidance. */
  function endCurrent(how: 'heard' | 'cutByWarning' | 'cutByRider'): void {
    const message = current;
    current = undefined;
    if (!message) return;
    const { priority, isGuidance, retried, retracted } = message;
    const insists = isGuidance && priority !== 'reply' && !retried;
    if (how === 'heard') ended.push([message, 'heard']);
    else if (retracted || priority === 'routine' || (how === 'cutByRider' && !insists))
      ended.push([message, 'cut']);
    else waiting.unshift({ ...message, retried: true });
  }

  function speakNext(): void {
    cancelTimer();
    const now = clock.now();
    drop(({ staleAt }) => staleAt <= now);
    const [next] = waiting;
    if (!next) return;
    if (next.priority !== 'urgent' && now < heldUntil && voice.sharesScreenReader()) {
      cancelTimer = clock.after(heldUntil - now, advance);
      return;
    }
    const text = typeof next.text === 'string' ? next.text : next.text();
    if (text === null) {
      drop((message) => message === next);
      return speakNext();
    }
    current = waiting.shift();
    const finish = (heardOut: boolean): void => {
      if (current !== next) return;
      endCurrent(heardOut ? 'heard' : 'cutByRider');
      advance();
    };
    cancelTimer = clock.after(speakingTimeMs(text) * LOST_EVENT_ALLOWANCE, () => finish(true));
    voice.speak({ text, priority: next.priority, aloud: next.isGuidance ?? false }, finish);
  }

  function advance(): void {
    if (!current) speakNext();
    reportEnds();
  }

  function holdFor(ms: number): void {
    heldUntil = Math.max(heldUntil, clock.now() + ms);
  }

  return {
    holdFor,

    say(...messages) {
      const has = (priority: SpeechPriority): boolean =>
        messages.some((message) => message.priority === priority);
      if (has('reply')) holdFor(AFTER_PRESS_MS);
      if (current?.priority !== 'urgent') {
        if (has('reply')) endCurrent('cutByRider');
        // TalkBack may finish what it is saying first, and reading that again would be saying it twice.
        else if (has('urgent')) endCurrent(voice.canInterrupt() ? 'cutByWarning' : 'heard');
      }
      drop((old) => messages.some(({ subject }) => subject === old.subject));
      const now = clock.now();
      waiting = [
        ...waiting,
        ...messages.map((message) => ({ ...message, staleAt: now + SHELF_LIFE_MS[message.priority] })),
      ].sort((a, b) => RANK[b.priority] - RANK[a.priority]);
      advance();
    },

    retract(subject) {
      if (current?.subject === subject) current.retracted = true;
      drop((message) => message.subject === subject);
      reportEnds();
    },

    silence() {
      endCurrent('cutByRider');
      drop(() => true);
      voice.stop();
      advance();
    },
  };
}
