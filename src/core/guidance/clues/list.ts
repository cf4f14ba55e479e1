import type { SpeechPriority } from '../../models/speech';
import { wrapDegrees } from '../../utils/geometry';
import { compassWord } from '../../wording/measures';
import { asSentence, type Sentence } from '../../wording/sentences';
import { type Draft, hint, say } from '../draft';
import { orderClues } from './order';
import { travelOf } from '../position/motion';
import { bearingFrom, gapM, STOP, stopAheadM } from '../position/plane';
import type { ClueList, GuidanceState } from '../state';
import { cluePlace } from './words';

export type ListDirection = Pick<ClueList, 'bearingDeg' | 'guessed'>;

/** A clue's distance is a volunteer's estimate. */
const BEHIND_MARGIN_M = 3;
const BEHIND_SLACK_M = 8;

export const directionOf = (deg: number, guessed: boolean): ListDirection => ({
  bearingDeg: wrapDegrees(Math.round(deg)),
  guessed,
});

/** The rider's pick, or else their travel bearing, or else the bearing from them to the stop. */
export function listDirection({ pickedBearingDeg, track, phase, clues }: GuidanceState): ListDirection {
  if (pickedBearingDeg !== null) return { bearingDeg: pickedBearingDeg, guessed: false };
  if (!track) return { bearingDeg: null, guessed: true };
  const toStopDeg = bearingFrom(track.at, STOP);
  const travel = phase === 'clues' ? travelOf(track) : null;
  if (!travel) return directionOf(toStopDeg, true);
  if (travel.steady && orderClues(clues, travel.bearingDeg).matched)
    return directionOf(travel.bearingDeg, false);
  // A wavering walk, or one that just misses the clues, is read as leading as nearly to the stop as its doubt allows.
  const offDeg = wrapDegrees(toStopDeg - travel.bearingDeg + 180) - 180;
  return directionOf(
    travel.bearingDeg + Math.sign(offDeg) * Math.min(Math.abs(offDeg), travel.doubtDeg),
    false,
  );
}

function behindBeyondM(state: GuidanceState, bearingDeg: number | null): number | null {
  const { track, signal, overshoot, beacon, phase } = state;
  if (phase !== 'clues') return null;
  if (beacon.level === 'immediate') return BEHIND_MARGIN_M;
  if (!track || signal !== 'good' || bearingDeg === null) return null;
  // Past the stop, even the clue at the sign is behind, until the rider turns round and gets a new list.
  if (overshoot?.warned === 'passed' && stopAheadM(track.at, bearingDeg) < 0) return -1;
  return gapM(track.at, STOP) + track.accuracyM + BEHIND_MARGIN_M;
}

/** Keeps "probably behind you" up to date, without letting jitter switch it on and off. */
export function markCluesBehind({ state }: Draft): void {
  const { list } = state;
  if (!list) return;
  const [was, now] = [list.behindBeyondM, behindBeyondM(state, list.bearingDeg)];
  const holds = was === now || (was !== null && now !== null && now > was && now - was < BEHIND_SLACK_M);
  if (!holds) state.list = { ...list, behindBeyondM: now };
}

export function setList({ state, cues }: Draft, direction: ListDirection, atClueId?: string): ClueList {
  const order = orderClues(state.clues, direction.bearingDeg);
  const index = Math.max(
    0,
    order.clues.findIndex((clue) => clue.id === atClueId),
  );
  state.list = {
    ...order,
    index,
    guessed: direction.guessed,
    behindBeyondM: behindBeyondM(state, order.bearingDeg),
  };
  state.newWay = null;
  cues.push({ kind: 'clues', ids: order.clues.map((clue) => clue.id) });
  return state.list;
}

/** Which direction the list is for. It is never dropped, since a clue's left and right depend on it. */
export function listHeading(draft: Draft, { clues, matched, bearingDeg, guessed }: ClueList): Sentence[] {
  const { t } = draft;
  if (!clues.length) return [t('guidance.list.none')];
  if (bearingDeg === null) return [t('guidance.list.noDirection')];
  if (!matched) return [t('guidance.list.unmatched'), hint(draft, 'guidance.list.unmatchedHint')];
  return [
    t(guessed ? 'guidance.list.guessed' : 'guidance.list.matched', { point: compassWord(t, bearingDeg) }),
  ];
}

/** Speaks the current clue, after any opening sentences. */
export function readClue(draft: Draft, priority: SpeechPriority, ...opening: Sentence[]): void {
  const { state, t } = draft;
  const { list } = state;
  const clue = list?.clues[list.index];
  if (!list || !clue) return say(draft, 'notice', priority, ...opening);
  state.lastRead = 'clue';
  const isLast = list.index === list.clues.length - 1;
  const ending = isLast && t(list.index === 0 ? 'guidance.clue.only' : 'guidance.clue.last');
  const place = asSentence(cluePlace(t, list, list.index, state.settings.units));
  say(draft, 'clue', priority, ...opening, place, asSentence(clue.text), ending);
}

/** Sets the list, then says what it is for and reads its first clue. */
export function openList(
  draft: Draft,
  direction: ListDirection,
  priority: SpeechPriority,
  ...opening: Sentence[]
): void {
  readClue(draft, priority, ...opening, ...listHeading(draft, setList(draft, direction)));
}
