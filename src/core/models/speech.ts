/**
 * - `urgent`: an arrival or a warning. It interrupts anything but another urgent message.
 * - `reply`: the answer to a press. It interrupts all but an urgent message.
 * - `normal`: a clue or a notice. It waits its turn.
 * - `routine`: a distance call. It waits, and is dropped once it is stale.
 */
export type SpeechPriority = 'urgent' | 'reply' | 'normal' | 'routine';

/** A message was heard out, or cut off for good, or dropped while it waited. */
export type SpeechOutcome = 'heard' | 'cut' | 'dropped';

/** At a screen reader's default pace, about 170 words a minute. */
export const speakingTimeMs = (text: string): number => 400 + 65 * text.length;
