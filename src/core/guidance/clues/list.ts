import type { RiderClue } from '../../models/clue';
import { wrapDegrees, degreesApart } from '../../utils/geometry';
import { type Draft, retract, untell } from '../draft';
import { bearingFrom, STOP, stopAheadM } from '../position/plane';
import type { ClueList, GuidanceState } from '../state';
import type { Subject } from '../types';
import { metersFromSign, orderClues } from './order';
import { toGoM } from './timing';

export type ListDirection = Pick<ClueList, 'bearingDeg' | 'guessed'>;

/** A clue's distance is a volunteer's estimate. */
const BEHIND_MARGIN_M = 3;
const BEHIND_SLACK_M = 8;
const REVERSED_DEG = 120;

export const clueSubject = (clue: RiderClue): Subject => `clue:${clue.id}`;

export const directionOf = (deg: number, guessed: boolean): ListDirection => ({
  bearingDeg: wrapDegrees(Math.round(deg)),
  guessed,
});

/** The rider's pick, or else their travel bearing, or else the bearing from them to the stop. */
export function listDirection({
  pickedBearingDeg,
  track,
  travel,
  phase,
  clues,
}: GuidanceState): ListDirection {
  if (pickedBearingDeg !== null) return { bearingDeg: pickedBearingDeg, guessed: false };
  if (!track) return { bearingDeg: null, guessed: true };
  const toStopDeg = bearingFrom(track.at, STOP);
  if (!travel || phase !== 'clues') return directionOf(toStopDeg, true);
  if (travel.steady && orderClues(clues, travel.bearingDeg).matched)
    return directionOf(travel.bearingDeg, false);
  // A bearing that wavers, or just misses the clues, is moved toward the stop by no more than its own error.
  const offDeg = wrapDegrees(toStopDeg - travel.bearingDeg + 180) - 180;
  return directionOf(
    travel.bearingDeg + Math.sign(offDeg) * Math.min(Math.abs(offDeg), travel.doubtDeg),
    false,
  );
}

function behindBeyondM(state: GuidanceState, bearingDeg: number | null): number | null {
  const { track, signal, overshoot, beacon } = state;
  if (beacon.level === 'immediate') return BEHIND_MARGIN_M;
  if (!track || signal !== 'good' || bearingDeg === null) return null;
  // Past the stop, even the clue at the sign is behind, until the rider turns round and gets a new list.
  if (overshoot?.warned === 'passed' && stopAheadM(track.at, bearingDeg) < 0) return -1;
  return Math.max(0, toGoM(state, track, bearingDeg)) + Math.max(BEHIND_MARGIN_M, track.accuracyM / 2);
}

/** Keeps the list's caveats up to date, without letting jitter switch them on and off. */
export function markList(draft: Draft): void {
  const { state } = draft;
  const { list, travel, track } = state;
  if (!list) return;
  const [was, now] = [list.behindBeyondM, behindBeyondM(state, list.bearingDeg)];
  const holds = was !== null && now !== null && now > was && now - was < BEHIND_SLACK_M && was >= 0;
  const seen = travel?.steady && list.bearingDeg !== null && !list.preview;
  const reversed = seen ? degreesApart(travel.bearingDeg, list.bearingDeg!) > REVERSED_DEG : list.reversed;
  // A rider who walked off and comes back will meet the landmarks again.
  const isBack = list.reversed && !reversed;
  if (isBack) untell(draft, 'close');
  const beenPast =
    list.beenPast ||
    (track !== null && list.bearingDeg !== null && toGoM(state, track, list.bearingDeg) < -BEHIND_MARGIN_M);
  state.list = {
    ...list,
    behindBeyondM: holds ? was : now,
    reversed,
    beenPast,
    readIds: isBack ? [] : list.readIds,
  };
  const behind = list.clues.filter((clue) => metersFromSign(clue) > (now ?? Infinity)).map(clueSubject);
  retract(draft, (subject, asked) => !asked && behind.includes(subject));
}

/** The place of the first clue within `meters` of the sign, or else of the last. */
export function firstWithin(clues: RiderClue[], meters: number | null): number {
  const index = clues.findIndex((clue) => metersFromSign(clue) <= (meters ?? Infinity));
  return index < 0 ? Math.max(0, clues.length - 1) : index;
}

export function dropList(draft: Draft): void {
  const subjects = draft.state.list?.clues.map(clueSubject) ?? [];
  retract(draft, (subject) => subject === 'clue' || subjects.includes(subject));
  draft.state.list = null;
  draft.state.newWay = null;
}

/** Sets the list, on the named clue or else the first that is still ahead. */
export function setList(draft: Draft, { bearingDeg, guessed }: ListDirection, atClueId?: string): ClueList {
  const { state, cues } = draft;
  dropList(draft);
  const order = orderClues(state.clues, bearingDeg);
  const behindM = behindBeyondM(state, bearingDeg);
  const named = order.clues.findIndex((clue) => clue.id === atClueId);
  state.list = {
    ...order,
    index: named >= 0 ? named : firstWithin(order.clues, order.matched ? behindM : null),
    preview: state.phase === 'approach',
    guessed,
    reversed: false,
    beenPast: false,
    behindBeyondM: behindM,
    headingHeard: false,
    mayAdvance: false,
    readIds: [],
  };
  cues.push({ kind: 'clues', ids: order.clues.map((clue) => clue.id) });
  return state.list;
}
