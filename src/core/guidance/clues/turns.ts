import { speakingTimeMs } from '../../models/speech';
import { degreesApart } from '../../utils/geometry';
import { type Draft, say, untell } from '../draft';
import { isRiding, paceOf } from '../position/motion';
import { gapM, STOP, stopAheadM } from '../position/plane';
import type { Track } from '../position/track';
import { latestSteps, type Travel } from '../position/travel';
import type { ClueList } from '../state';
import { announceList } from './announce';
import { directionOf, dropList, setList } from './list';
import { metersFromSign, orderClues, sameOrder } from './order';
import { toGoM } from './timing';
import { listHeading } from './words';

/** How far a walk must differ from the list's direction to be a new way. */
const NEW_WAY_DEG = 50;
const NEW_WAY_AFTER_GUESS_DEG = 20;
/** The new way must hold for this far, and farther when its bearing is in doubt. */
const PROOF_M = 2;
const PROOF_M_PER_DOUBT_DEG = 0.1;
/** The cosine of about 30 degrees. */
const STRAIGHT_TO_STOP = 0.85;
const TURNED_ROUND_DEG = 140;
/** "New direction", and the list's heading. */
const OPENING_MS = 3000;

/** Turning round is what a rider does after passing the sign, so three steps back toward it are proof enough. */
function turnedRound(list: ClueList, track: Track): number | null {
  const steps = latestSteps(track);
  if (
    !steps ||
    list.bearingDeg === null ||
    degreesApart(list.bearingDeg, steps.bearingDeg) < TURNED_ROUND_DEG
  )
    return null;
  // Positions alone drift, so they count only when the rider is clearly beyond the sign.
  const leastM = steps.byCourse ? -track.accuracyM : track.accuracyM / 2;
  return stopAheadM(track.at, steps.bearingDeg) >= leastM ? steps.bearingDeg : null;
}

function isNewWay({ state }: Draft, list: ClueList, track: Track, { bearingDeg, doubtDeg }: Travel): boolean {
  const aheadM = stopAheadM(track.at, bearingDeg);
  const offDeg = list.bearingDeg === null ? 180 : degreesApart(list.bearingDeg, bearingDeg);
  const order = orderClues(state.clues, bearingDeg);
  // Clues lead to the sign, so a way that leads from it has none.
  if (order.matched) {
    const neededDeg = list.guessed || !list.matched ? NEW_WAY_AFTER_GUESS_DEG : NEW_WAY_DEG;
    return aheadM >= -track.accuracyM && offDeg >= neededDeg && !sameOrder(order, list);
  }
  if (offDeg >= TURNED_ROUND_DEG && list.beenPast) return aheadM >= -track.accuracyM;
  // Giving up clues costs more than keeping them, so it takes a clear turn that clearly leads to the sign.
  return (
    offDeg >= NEW_WAY_DEG + doubtDeg &&
    aheadM >= Math.max(track.accuracyM, STRAIGHT_TO_STOP * gapM(track.at, STOP))
  );
}

function turnedCorner(draft: Draft, list: ClueList, track: Track): number | null {
  const { state } = draft;
  const { travel, newWay } = state;
  // A wavering moment keeps the proof so far.
  if (!travel?.steady) return null;
  state.newWay = null;
  if (!isNewWay(draft, list, track, travel)) return null;
  const held = newWay && degreesApart(newWay.bearingDeg, travel.bearingDeg) < NEW_WAY_DEG;
  state.newWay = held ? newWay : { x: track.at.x, y: track.at.y, bearingDeg: travel.bearingDeg };
  return gapM(state.newWay, track.at) >= PROOF_M + PROOF_M_PER_DOUBT_DEG * travel.doubtDeg
    ? travel.bearingDeg
    : null;
}

/** Changes the list after a late corner or a turn round, whether or not the new way has clues. */
export function followNewWay(draft: Draft, track: Track): void {
  const { state, t } = draft;
  const { list } = state;
  if (!list || list.preview) return;
  const isFarOff = state.phase === 'approach';
  if (isFarOff && (list.reversed || isRiding(track))) return dropList(draft);
  if (state.pickedBearingDeg !== null || isRiding(track)) return;
  const bearingDeg = turnedRound(list, track) ?? turnedCorner(draft, list, track);
  if (bearingDeg === null) return;

  const direction = directionOf(bearingDeg, false);
  if (isFarOff) {
    // The new way's clues wait until one falls due.
    dropList(draft);
    return say(
      draft,
      'clue',
      'normal',
      t('guidance.list.newWay'),
      listHeading(t, orderClues(state.clues, bearingDeg)),
    );
  }
  if (gapM(track.at, STOP) > track.accuracyM) untell(draft, 'close');
  if (!list.matched && !orderClues(state.clues, direction.bearingDeg).matched) {
    state.list = { ...list, ...direction, reversed: false };
    state.newWay = null;
    state.callOwed = true;
    return;
  }
  const next = setList(draft, direction);
  // The rider is under way, so reading opens on the first clue that can still end before its landmark.
  const leftM = toGoM(state, track, bearingDeg);
  const inTime = next.clues.findIndex(
    (clue) =>
      metersFromSign(clue) + (paceOf(track) * (OPENING_MS + speakingTimeMs(clue.text))) / 1000 < leftM,
  );
  const index = !next.matched ? 0 : inTime < 0 ? next.clues.length - 1 : inTime;
  state.list = { ...next, index, preview: false };
  announceList(draft, 'normal', t('guidance.list.newWay'));
}
