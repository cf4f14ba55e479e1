/**
 * - `urgent`: an arrival or a warning. It interrupts anything but another urgent message.
 * - `reply`: the answer to a press. It interrupts, and clears what was waiting.
 * - `normal`: a clue or a notice. It waits its turn.
 * - `routine`: a distance call. It waits, and is dropped once it is stale or a newer one comes.
 */
export type SpeechPriority = 'urgent' | 'reply' | 'normal' | 'routine';
