import type { RiderClue } from '../../models/clue';
import { degreesApart } from '../../utils/geometry';
import { type Draft, say } from '../draft';
import { directionOf, listDirection, listHeading, openList, readClue, setList } from './list';
import { approvedOnly, orderClues, sameOrder } from './order';
import { travelOf } from '../position/motion';
import { gapM, stopAheadM } from '../position/plane';

/** How far a walk must differ from the list's direction to be a new way. */
const NEW_WAY_DEG = 50;
const NEW_WAY_AFTER_GUESS_DEG = 20;
/** The new way must hold for this far, and farther when its bearing is in doubt. */
const PROOF_M = 2;
const PROOF_M_PER_DOUBT_DEG = 0.1;

export function pickDirection(draft: Draft, bearingDeg: number | null): void {
  const { state, t } = draft;
  state.pickedBearingDeg = bearingDeg;
  const following = bearingDeg === null && t('guidance.list.following');
  if (following && state.phase === 'approach') {
    state.list = null;
    return say(draft, 'notice', 'reply', following);
  }
  openList(
    draft,
    listDirection(state),
    'reply',
    following,
    state.phase === 'approach' && t('guidance.list.preview'),
  );
}

/** Changes the list after a late corner or a turn round, if the new way has clues of its own. */
export function followNewWay(draft: Draft): void {
  const { state, t } = draft;
  const { list, track, newWay } = state;
  if (state.phase !== 'clues' || state.pickedBearingDeg !== null || !list || !track) return;
  state.newWay = null;
  const travel = travelOf(track);
  // Clues lead to the sign, so a way that leads from it has none.
  if (!travel?.steady || stopAheadM(track.at, travel.bearingDeg) < -track.accuracyM) return;

  const direction = directionOf(travel.bearingDeg, false);
  const neededDeg = list.guessed || !list.matched ? NEW_WAY_AFTER_GUESS_DEG : NEW_WAY_DEG;
  if (list.bearingDeg !== null && degreesApart(list.bearingDeg, travel.bearingDeg) < neededDeg) return;
  const order = orderClues(state.clues, direction.bearingDeg);
  if (!order.matched || sameOrder(order, list)) return;

  const held = newWay && degreesApart(newWay.bearingDeg, travel.bearingDeg) < NEW_WAY_DEG;
  state.newWay = held ? newWay : { x: track.at.x, y: track.at.y, bearingDeg: travel.bearingDeg };
  if (gapM(state.newWay, track.at) < PROOF_M + PROOF_M_PER_DOUBT_DEG * travel.doubtDeg) return;
  openList(draft, direction, 'normal', t('guidance.list.newWay'));
}

const sameClue = (a: RiderClue, b: RiderClue): boolean =>
  a.id === b.id &&
  a.text === b.text &&
  a.distanceFromSignFt === b.distanceFromSignFt &&
  a.approachBearingDeg === b.approachBearingDeg;

/** A refresh may withdraw or correct a listed clue. New clues wait for the next list, unless there were none. */
export function refreshClues(draft: Draft, clues: RiderClue[]): void {
  const { state, t } = draft;
  const { list } = state;
  const hadNone = state.clues.length === 0;
  state.clues = approvedOnly(clues);
  if (hadNone && state.clues.length) {
    if (state.phase === 'clues')
      return openList(draft, listDirection(state), 'normal', t('guidance.list.added'));
    state.list = null;
    return say(draft, 'notice', 'normal', t('guidance.list.added'));
  }
  const stands = (clue: RiderClue): boolean => state.clues.some((fresh) => sameClue(fresh, clue));
  if (!list || list.clues.every(stands)) return;

  // Stay on the same clue, or else on the next that still stands.
  const current = list.clues[list.index]!;
  const kept = state.clues.some((clue) => clue.id === current.id);
  const resumeAt = kept
    ? current
    : (list.clues.slice(list.index).find(stands) ?? list.clues.findLast(stands));
  const next = setList(draft, list, resumeAt?.id);
  const change = !kept ? 'withdrawnThis' : next.clues.length < list.clues.length ? 'withdrawn' : 'updated';
  const heading = next.matched === list.matched && next.clues.length ? [] : listHeading(draft, next);
  readClue(draft, kept ? 'normal' : 'urgent', t(`guidance.list.${change}`), ...heading);
}
