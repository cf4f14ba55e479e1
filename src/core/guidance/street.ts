import { speakingTimeMs } from '../models/speech';
import type { Stop } from '../models/stop';
import { degreesApart } from '../utils/geometry';
import type { Translate } from '../wording/sentences';
import { type Draft, firstTime, hint, retract, say } from './draft';
import { isRiding } from './position/motion';
import { gapM, MAP_ERROR_M, STREET_WIDTH_M, stopAheadM } from './position/plane';
import type { Track } from './position/track';
import type { GuidanceState, Hand } from './state';

/** Farther out, the street may have bent, or the rider may be on another. */
const HAND_RANGE_M = 100;
const ALONG_DEG = 30;
/** The walk must hold its line for this far, and farther when its bearing is in doubt. */
const PROOF_M_PER_DOUBT_DEG = 0.15;
const ACROSS_RANGE_M = 45;
const ACROSS_FOR_MS = 4000;
const ACROSS_ACCURACIES = 1.6;
/** The bus heading is good to about 15 degrees, so the street's line is less sure farther from the stop. */
const SPREAD = 0.27;

/** Buses open to the right, so on the stop's sidewalk a rider who walks their way has the street on the left. */
export function streetHand(
  { busHeadingDeg, inRoadway }: Pick<Stop, 'busHeadingDeg' | 'inRoadway'>,
  walkingDeg: number,
  withinDeg = 45,
): Hand | null {
  if (busHeadingDeg === null || inRoadway) return null;
  const offDeg = degreesApart(busHeadingDeg, walkingDeg);
  return offDeg <= withinDeg ? 'left' : offDeg >= 180 - withinDeg ? 'right' : null;
}

export const isAcross = ({ street, nowMs, signal }: GuidanceState): boolean =>
  signal === 'good' && street.acrossSinceMs !== null && nowMs - street.acrossSinceMs >= ACROSS_FOR_MS;

export const acrossWords = (t: Translate, { street }: Stop): string =>
  t('guidance.street.across', { street: street || t('guidance.street.unnamed') });

/** Places the rider against the line of the stop's sidewalk. */
export function watchStreet(draft: Draft, track: Track): void {
  const { state } = draft;
  const { stop, street, travel } = state;
  if (stop.busHeadingDeg === null || stop.inRoadway) return;
  const alongM = Math.abs(stopAheadM(track.at, stop.busHeadingDeg));
  const towardStreetM = stopAheadM(track.at, stop.busHeadingDeg + 90);
  const usable = state.signal === 'good' && !isRiding(track);

  const onStreet =
    usable &&
    alongM <= HAND_RANGE_M &&
    Math.abs(towardStreetM) <= STREET_WIDTH_M + track.accuracyM + SPREAD * alongM;
  const nearing = travel?.steady && stopAheadM(track.at, travel.bearingDeg) > 0;
  const hand = onStreet && nearing ? streetHand(stop, travel.bearingDeg, ALONG_DEG) : null;
  // A wavering moment keeps the proof so far. A steady walk another way loses it.
  const kept = hand ? street.seen?.hand === hand : onStreet && !travel?.steady;
  const seen = kept ? street.seen : hand && { x: track.at.x, y: track.at.y, hand };
  if (!kept) retract(draft, (subject) => subject === 'side');

  const errorM = MAP_ERROR_M + ACROSS_ACCURACIES * track.accuracyM + SPREAD * alongM;
  const beyondM = isAcross(state) ? errorM / 2 : errorM;
  const across = usable && towardStreetM > beyondM && Math.max(alongM, towardStreetM) <= ACROSS_RANGE_M;
  state.street = { ...street, seen, acrossSinceMs: across ? (street.acrossSinceMs ?? state.nowMs) : null };
}

export function sayIfAcross(draft: Draft): void {
  const { state, t } = draft;
  if (isAcross(state) && firstTime(draft, 'across'))
    say(draft, 'across', 'normal', acrossWords(t, state.stop));
}

/** Says which hand the traffic should be on, which a rider can check by ear and GPS cannot. */
export function sayHand(draft: Draft, roomMs: number): void {
  const { state, t } = draft;
  const { stop, street, track, travel } = state;
  const { seen } = street;
  if (!seen || seen.hand === street.toldHand || !track || !travel?.steady || state.signal !== 'good') return;
  if (
    streetHand(stop, travel.bearingDeg) !== seen.hand ||
    gapM(seen, track.at) < PROOF_M_PER_DOUBT_DEG * travel.doubtDeg
  )
    return;
  // A second hand is no use to a rider who is already looking for the sign.
  if (street.toldHand && state.told.includes('close')) return;
  const check = t(`guidance.street.${seen.hand}`);
  // It may eat into a clue's margin, since clues are no use on the wrong sidewalk.
  if (speakingTimeMs(check) / 2 > roomMs) return;
  state.street = { ...street, toldHand: seen.hand };
  say(
    draft,
    'side',
    'normal',
    check,
    firstTime(draft, 'sidewalks') && hint(draft, 'guidance.street.sidewalks'),
  );
}
