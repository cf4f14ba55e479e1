import { clueSubject, firstWithin, type ListDirection, markList, setList } from './list';
import { cluePlace, listHeading, unaskedWords } from './words';
import type { RiderClue } from '../../models/clue';
import type { SpeechPriority } from '../../models/speech';
import { asSentence, type Sentence } from '../../wording/sentences';
import { type Draft, hint, retract, say } from '../draft';
import { isMoving } from '../position/motion';
import type { Subject } from '../types';

/** Speaks the current clue, after any opening sentences. */
export function readClue(draft: Draft, priority: SpeechPriority, ...opening: Sentence[]): void {
  const { state, t } = draft;
  const { list, settings } = state;
  const clue = list?.clues[list.index];
  if (!list || !clue) return say(draft, 'notice:list', priority, ...opening, t('guidance.list.none'));
  const asked = priority === 'reply';
  state.list = { ...list, mayAdvance: asked };
  // Reading unasked never goes back up the list.
  if (!asked) markRead(draft, ...list.clues.slice(0, list.index).map(clueSubject));
  state.lastRead = 'clue';
  const isLast = asked && list.index === list.clues.length - 1;
  const words =
    asked || !settings.autoRead || !(state.track && isMoving(state.track))
      ? [`${cluePlace(t, list, list.index, settings.units)}.`, asSentence(clue.text)]
      : [unaskedWords(t, clue, settings)];
  // This message gives the heading too.
  retract(draft, (subject) => subject === 'clue');
  say(
    draft,
    clueSubject(clue),
    priority,
    ...opening,
    !list.headingHeard && listHeading(t, list),
    ...words,
    isLast && t(list.index === 0 ? 'guidance.clue.only' : 'guidance.clue.last'),
  );
}

/** Says what a new list is for, and reads its clue. Clues written for other ways are read only on a press. */
export function announceList(draft: Draft, priority: SpeechPriority, ...opening: Sentence[]): void {
  const { list } = draft.state;
  if (!list?.clues.length || list.matched || priority === 'reply')
    return readClue(draft, priority, ...opening);
  say(
    draft,
    'clue',
    priority,
    ...opening,
    listHeading(draft.t, list),
    hint(draft, 'guidance.list.unmatchedHint'),
  );
}

export function openList(
  draft: Draft,
  direction: ListDirection,
  priority: SpeechPriority,
  ...opening: Sentence[]
): void {
  setList(draft, direction);
  announceList(draft, priority, ...opening);
}

/** Reads the current clue, or the first still ahead if the rider has walked beyond it. */
export function readFirstAhead(draft: Draft): void {
  markList(draft);
  const { list } = draft.state;
  if (!list) return;
  draft.state.list = { ...list, index: Math.max(list.index, firstWithin(list.clues, list.behindBeyondM)) };
  readClue(draft, 'normal');
}

/** Notes that the rider heard a message on this subject to its end. */
export function noteListHeard({ state }: Draft, subject: Subject): void {
  const { list } = state;
  if (!list) return;
  const index = list.clues.map(clueSubject).indexOf(subject);
  if (index >= 0 || subject === 'clue')
    state.list = { ...list, headingHeard: true, mayAdvance: list.mayAdvance || index === list.index };
}

export function markRead({ state }: Draft, ...subjects: Subject[]): void {
  const { list } = state;
  const isRead = (clue: RiderClue): boolean =>
    subjects.includes(clueSubject(clue)) || Boolean(list?.readIds.includes(clue.id));
  state.list = list && { ...list, readIds: list.clues.filter(isRead).map(({ id }) => id) };
}
