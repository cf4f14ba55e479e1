import type { SpeechPriority } from '../models/speech';
import { joinSentences, type Sentence, type TextKey, type Translate } from '../wording/sentences';
import type { Fact, GuidanceStep } from './state';
import type { CueTopic, GuidancePhase, SayCue, Subject } from './types';

/**
 * A step being worked out. Its state is a shallow copy, so the rules may replace its fields
 * but must never change what those fields hold.
 */
export interface Draft extends GuidanceStep {
  t: Translate;
}

export function sayCue({ state, cues }: Draft, cue: Omit<SayCue, 'kind' | 'id' | 'topic'>): void {
  const { subject } = cue;
  const id = ++state.messageCount;
  state.pending = [...state.pending, { id, subject, asked: cue.priority === 'reply', atMs: state.nowMs }];
  cues.push({ kind: 'say', id, topic: subject.split(':')[0] as CueTopic, ...cue });
}

export function say(
  draft: Draft,
  subject: Subject,
  priority: SpeechPriority,
  ...sentences: Sentence[]
): void {
  const text = joinSentences(sentences);
  if (text) sayCue(draft, { subject, priority, text });
}

/** Takes back the unfinished messages that have turned out to be wrong. */
export function retract(
  { state, cues }: Draft,
  isWrong: (subject: Subject, asked: boolean) => boolean,
): void {
  for (const { subject, asked } of state.pending)
    if (isWrong(subject, asked)) cues.push({ kind: 'retract', subject });
}

/** Context that "short" verbosity drops. Never use it for a warning or a clue. */
export const hint = ({ state, t }: Draft, key: TextKey): Sentence =>
  state.settings.verbosity === 'full' && t(key);

/** True the first time in a walk that it is asked about `fact`. */
export function firstTime({ state }: Draft, fact: Fact): boolean {
  if (state.told.includes(fact)) return false;
  state.told = [...state.told, fact];
  return true;
}

/** Lets it be said again. */
export function untell({ state }: Draft, fact: Fact): void {
  state.told = state.told.filter((told) => told !== fact);
}

export function setPhase({ state, cues }: Draft, phase: GuidancePhase): void {
  state.phase = phase;
  cues.push({ kind: 'phase', phase });
}
