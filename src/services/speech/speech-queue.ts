import type { SpeechPriority } from '@/core/models/speech';

import type { Voice } from './voice';

export interface Message {
  text: string;
  priority: SpeechPriority;
  /** A newer message on this subject makes a waiting one out of date. */
  subject?: string;
  aloud?: boolean;
}

export interface SpeechQueue {
  /** Messages given together keep their order, and none of them cuts off another of its own rank. */
  say(...messages: Message[]): void;
  /** Keeps all but urgent speech waiting, while a screen reader reads a newly focused element. */
  holdFor(ms: number): void;
  /** Drops waiting messages that have turned out to be wrong. */
  retract(isWrong: (text: string) => boolean): void;
  silence(): void;
}

interface Queued extends Message {
  staleAt: number;
}

const RANK: Record<SpeechPriority, number> = { urgent: 3, reply: 2, normal: 1, routine: 0 };
/** A distance is wrong after a few steps. */
const SHELF_LIFE_MS: Record<SpeechPriority, number> = {
  urgent: 30_000,
  reply: 20_000,
  normal: 60_000,
  routine: 8000,
};
/** iOS loses an announcement made at the moment of a press. */
const AFTER_PRESS_MS = 150;
/** A screen reader's default pace, about 170 words a minute. */
const MS_PER_CHARACTER = 65;
/** Where an end event is due, the timer only guards against a lost one, so it allows for slow voices. */
const LOST_EVENT_ALLOWANCE = 2;

export function createSpeechQueue(voice: Voice): SpeechQueue {
  let waiting: Queued[] = [];
  let current: Queued | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let heldUntil = 0;

  function advance(): void {
    clearTimeout(timer);
    current = undefined;
    const now = performance.now();
    waiting = waiting.filter((message) => message.staleAt > now);
    const [next] = waiting;
    if (!next) return;
    if (next.priority !== 'urgent' && now < heldUntil && voice.sharesScreenReader()) {
      timer = setTimeout(advance, heldUntil - now);
      return;
    }
    current = waiting.shift();
    const expectedMs = 400 + next.text.length * MS_PER_CHARACTER;
    timer = setTimeout(advance, expectedMs * LOST_EVENT_ALLOWANCE);
    voice.speak({ text: next.text, priority: next.priority, aloud: next.aloud ?? false }, () => {
      if (current === next) advance();
    });
  }

  function holdFor(ms: number): void {
    heldUntil = Math.max(heldUntil, performance.now() + ms);
  }

  /** A routine message takes over the turn of a weightier one on its subject, or both could go unheard. */
  function updatesWaiting({ text, priority, subject }: Message): boolean {
    const old = waiting.find((message) => message.subject === subject && message.priority === 'normal');
    if (!old || !subject || priority !== 'routine') return false;
    old.text = text;
    return true;
  }

  return {
    holdFor,

    say(...given) {
      const messages = given.filter((message) => !updatesWaiting(message));
      const has = (priority: SpeechPriority): boolean => messages.some((m) => m.priority === priority);
      const cutsIn = current?.priority !== 'urgent' && (has('urgent') || has('reply'));
      // A clue that a warning cuts off is read again. One that the rider cuts off is not.
      if (cutsIn && current && current.priority !== 'routine' && !has('reply')) waiting.unshift(current);
      if (has('reply')) holdFor(AFTER_PRESS_MS);

      const outdated = (old: Queued): boolean =>
        (old.priority === 'routine' && (cutsIn || has('routine'))) ||
        messages.some(({ text, subject }) => text === old.text || (subject && subject === old.subject));
      const now = performance.now();
      waiting = [
        ...waiting.filter((old) => !outdated(old)),
        ...messages.map((message) => ({ ...message, staleAt: now + SHELF_LIFE_MS[message.priority] })),
      ].sort((a, b) => RANK[b.priority] - RANK[a.priority]);
      if (cutsIn || !current) advance();
    },

    retract(isWrong) {
      waiting = waiting.filter(({ text }) => !isWrong(text));
    },

    silence() {
      waiting = [];
      advance();
      voice.stop();
    },
  };
}
