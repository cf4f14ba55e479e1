import type { GuidanceStep } from './state';
import type { CueTopic, GuidancePhase } from './types';
import type { SpeechPriority } from '../models/speech';
import { joinSentences, type Sentence, type TextKey, type Translate } from '../wording/sentences';

/**
 * A step being worked out. Its state is a shallow copy, so the rules may replace its fields
 * but must never change what those fields hold.
 */
export interface Draft extends GuidanceStep {
  t: Translate;
}

export function say(draft: Draft, topic: CueTopic, priority: SpeechPriority, ...sentences: Sentence[]): void {
  const text = joinSentences(sentences);
  if (text) draft.cues.push({ kind: 'say', topic, text, priority });
}

/** Context that "short" verbosity drops. Never use it for a warning or a clue. */
export const hint = ({ state, t }: Draft, key: TextKey, values?: Record<string, string>): Sentence =>
  state.settings.verbosity === 'full' && t(key, values);

export function setPhase({ state, cues }: Draft, phase: GuidancePhase): void {
  state.phase = phase;
  cues.push({ kind: 'phase', phase });
}
