import type { SpeechPriority } from '@/core/models/speech';

export interface Utterance {
  text: string;
  priority: SpeechPriority;
  /** Guidance is spoken even with no screen reader, or from a pocket. Other messages are then only shown. */
  aloud: boolean;
}

/** One way to make words heard. */
export interface Voice {
  /**
   * Replaces the last utterance, whose `onEnd` is then never called. `heardOut` is false when a touch or a
   * failure cut the speech off. TalkBack and browsers report no end, so there it is estimated. iOS can lose
   * the report, so `onEnd` may never come.
   */
  speak(utterance: Utterance, onEnd: (heardOut: boolean) => void): void;
  /** Forgets the last utterance, and silences it where the platform allows. */
  stop(): void;
  /** Whether an urgent utterance or a reply cuts off the last one. TalkBack may finish that first. */
  canInterrupt(): boolean;
  /** Whether speech would compete with a screen reader that is reading a newly focused element. */
  sharesScreenReader(): boolean;
  /** Starts following the screen reader's state. Returns the way to stop. */
  connect(): () => void;
}

export const interrupts = (priority: SpeechPriority): boolean =>
  priority === 'urgent' || priority === 'reply';
