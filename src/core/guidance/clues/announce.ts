import type { RiderClue } from '../../models/clue';
import type { SpeechOutcome, SpeechPriority } from '../../models/speech';
import { asSentence, type Sentence } from '../../wording/sentences';
import { type Draft, hint, retract, say } from '../draft';
import { isMoving } from '../position/motion';
import { MAP_ERROR_M } from '../position/plane';
import type { GuidanceState, PendingMessage } from '../state';
import { clueSubject, firstWithin, type ListDirection, markList, setList } from './list';
import { isStillFar, toGoM } from './timing';
import { cluePlace, listHeading, unaskedWords } from './words';

/** Only then is "Ahead" true. */
const isNearing = (state: GuidanceState): boolean => {
  const { track, list } = state;
  return track !== null && isMoving(track) && toGoM(state, track, list?.bearingDeg ?? 0) > MAP_ERROR_M;
};

/** Speaks the current clue, after any opening sentences. */
export function readClue(draft: Draft, priority: SpeechPriority, ...opening: Sentence[]): void {
  const { state, t } = draft;
  const { list, settings } = state;
  const clue = list?.clues[list.index];
  if (!list || !clue) return say(draft, 'notice:list', priority, ...opening, t('guidance.list.none'));
  const asked = priority === 'reply';
  state.list = { ...list, mayAdvance: asked };
  // Reading unasked never goes back up the list.
  if (!asked) markRead(draft, list.clues.slice(0, list.index));
  state.lastRead = 'clue';
  const isLast = asked && list.index === list.clues.length - 1;
  const words =
    asked || !settings.autoRead || !isNearing(state)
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

/** Reads the current clue, unless the rider has since walked beyond it, or well back before an earlier one. */
export function readFirstAhead(draft: Draft): void {
  markList(draft);
  const { state } = draft;
  const { list } = state;
  if (!list) return;
  const earliest = list.clues.findIndex((clue, index) => index === list.index || isStillFar(state, clue));
  state.list = { ...list, index: Math.max(earliest, firstWithin(list.clues, list.behindBeyondM)) };
  readClue(draft, 'normal');
}

function markRead({ state }: Draft, clues: RiderClue[]): void {
  const { list } = state;
  state.list = list && { ...list, readIds: [...new Set([...list.readIds, ...clues.map(({ id }) => id)])] };
}

/** Notes how much of the list the rider has now had. */
export function noteClueSpoken(
  draft: Draft,
  { subject, asked }: PendingMessage,
  outcome: SpeechOutcome,
): void {
  const { state } = draft;
  const { list, pending } = state;
  const clue = list?.clues.find((listed) => clueSubject(listed) === subject);
  const isReplaced = pending.some((other) => other.subject === subject);
  if (!list || isReplaced || (!clue && subject !== 'clue')) return;
  const heard = outcome === 'heard';
  const isCurrent = clue === list.clues[list.index];
  // A rider who silences a clue that they asked for has had enough of it. Another answer cutting in is not that.
  const silenced = asked && !pending.some((other) => other.asked);
  state.list = {
    ...list,
    headingHeard: list.headingHeard || heard,
    mayAdvance: isCurrent ? heard || silenced : list.mayAdvance,
  };
  // An unasked clue gets two tries. One asked for early, or cut short, is still read when its landmark is near.
  if (clue && (asked ? heard && !isStillFar(state, clue) : outcome !== 'dropped')) markRead(draft, [clue]);
}
