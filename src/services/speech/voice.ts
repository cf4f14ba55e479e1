export interface Utterance {
  text: string;
  interrupts: boolean;
  /** Guidance is spoken even with no screen reader. Other messages are then only shown. */
  aloud: boolean;
}

/** One way to make words heard. */
export interface Voice {
  /** `onEnd` may never be called: some platforms have no such event, and iOS can lose it. */
  speak(utterance: Utterance, onEnd: () => void): void;
  stop(): void;
  /** Whether `onEnd` can be expected at all. */
  reportsEnd(): boolean;
  /** Whether speech would compete with a screen reader that is reading a newly focused element. */
  sharesScreenReader(): boolean;
  /** Starts following the screen reader's state. Returns the way to stop. */
  connect(): () => void;
}
