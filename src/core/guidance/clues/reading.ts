// Clues read themselves as the rider walks. GPS decides only when to speak, and early beats late.
import type { RiderClue } from '../../models/clue';
import { speakingTimeMs } from '../../models/speech';
import { degreesApart } from '../../utils/geometry';
import { joinSentences } from '../../wording/sentences';
import { type Draft, firstTime, hint, say } from '../draft';
import { isMoving, isRiding, paceOf } from '../position/motion';
import { bearingFrom, gapM, MAP_ERROR_M, STOP, stopAheadM } from '../position/plane';
import type { Track } from '../position/track';
import { liveTrack } from '../signal';
import type { GuidanceState } from '../state';
import { isAcross, streetHand } from '../street';
import { readClue } from './announce';
import { directionOf, setList } from './list';
import { type ClueOrder, metersFromSign, orderClues } from './order';
import { marginM, type Slot, startM, toGoM } from './timing';
import { listHeading, unaskedWords } from './words';

/** A volunteer's distance may be short by this share. */
const PACED_OUT_ERROR = 0.1;
/** "Close" ends about here: soon enough to slow down, and late enough to be true. */
const CLOSE_M = { least: 6, most: 9 };
/** A far clue is for a rider who has the stop this nearly ahead. */
const TOWARD_STOP_DEG = 40;

interface Plan {
  order: ClueOrder;
  /** Undefined when only "close" is left. */
  next: RiderClue | undefined;
  /** How much farther the rider can walk before it must begin. */
  slackM: number;
}

const closeM = (track: Track): number => Math.min(CLOSE_M.most, Math.max(CLOSE_M.least, marginM(track)));

const closeWords = (draft: Draft): string => {
  const { stop, list } = draft.state;
  const undescribed = !(list?.matched && list.clues.some((clue) => clue.distanceFromSignFt === 0));
  const atCurb = stop.busHeadingDeg !== null && !stop.inRoadway;
  return joinSentences([
    draft.t('guidance.sign.close'),
    undescribed && atCurb && hint(draft, 'guidance.sign.usualPlace'),
  ]);
};

/** A beacon within a few steps says it better, and from across the street it would not be true. */
const owesClose = (state: GuidanceState): boolean =>
  !state.told.includes('close') &&
  state.signal === 'good' &&
  !isAcross(state) &&
  ['none', 'far'].includes(state.beacon.level) &&
  !state.beacon.toldArrival;

/** The list that is being walked. In the approach, it is the one that a steady walk toward the stop would get. */
function walkedOrder(
  { list, travel, clues, pickedBearingDeg }: GuidanceState,
  track: Track,
): ClueOrder | null {
  if (list && !list.preview) return list.reversed ? null : list;
  const nearing =
    travel?.steady && degreesApart(travel.bearingDeg, bearingFrom(track.at, STOP)) <= TOWARD_STOP_DEG;
  return nearing ? orderClues(clues, pickedBearingDeg ?? Math.round(travel.bearingDeg)) : null;
}

function planReading(draft: Draft, track: Track): Plan | null {
  const { state, t } = draft;
  const order = state.overshoot?.warned === 'away' || isRiding(track) ? null : walkedOrder(state, track);
  if (!order || order.bearingDeg === null) return null;
  const list = order === state.list ? state.list : null;
  const leftM = toGoM(state, track, order.bearingDeg);
  const errorM = marginM(track);
  if (leftM < -errorM) return null;

  const heading = !list?.headingHeard && listHeading(t, order);
  const aheadWithinM = list ? (list.behindBeyondM ?? Infinity) : leftM + errorM / 2;
  // A landmark that will be behind the rider halfway through its clue would only make the next one late.
  function isInTime(clue: RiderClue): boolean {
    const halfwayMs =
      speakingTimeMs(joinSentences([heading, unaskedWords(t, clue, state.settings)])) -
      speakingTimeMs(clue.text) / 2;
    return (
      clue.distanceFromSignFt === 0 ||
      metersFromSign(clue) + (paceOf(track) * halfwayMs) / 1000 <= aheadWithinM
    );
  }
  const readsItself = state.settings.autoRead && order.matched;
  const unread = readsItself
    ? order.clues.filter((clue) => !list?.readIds.includes(clue.id) && isInTime(clue))
    : [];
  const slots = unread.map((clue, index): Slot => ({
    text: joinSentences([index === 0 && heading, unaskedWords(t, clue, state.settings)]),
    endM: metersFromSign(clue) * (1 + PACED_OUT_ERROR) + errorM,
  }));
  if (owesClose(state) && (unread.length || passesSign(state, track, order.bearingDeg)))
    slots.push({ text: closeWords(draft), endM: closeM(track) });
  return slots.length ? { order, next: unread[0], slackM: leftM - startM(slots, track) } : null;
}

/** How long something else may talk without making a clue late. */
export function quietTimeMs(draft: Draft): number {
  const track = liveTrack(draft.state);
  const plan = track && isMoving(track) && planReading(draft, track);
  return plan ? (1000 * plan.slackM) / paceOf(track) : Infinity;
}

/** On a side street the sign may be abeam, and still round the corner. */
function passesSign({ stop }: GuidanceState, track: Track, walkingDeg: number): boolean {
  const asideM = Math.abs(stopAheadM(track.at, walkingDeg + 90));
  return asideM <= (streetHand(stop, walkingDeg) ? 2 : 1) * (track.accuracyM + MAP_ERROR_M);
}

/** Reads the next clue, or says that the sign should be close, once the rider has walked to its place. */
export function readIfDue(draft: Draft): void {
  const { state } = draft;
  const { clueOwed } = state;
  state.clueOwed = false;
  const track = liveTrack(state);
  const plan = track && planReading(draft, track);
  if (!plan) return;
  const { order, next, slackM } = plan;
  // A rider who has stopped within reach of the sign is told too. One at a curb short of it is left to listen.
  const isDue =
    slackM <= 0 && (isMoving(track) || gapM(track.at, STOP) <= (next ? closeM(track) : CLOSE_M.least));
  if (next && (isDue || clueOwed)) {
    const list = order === state.list ? state.list : setList(draft, directionOf(order.bearingDeg!, false));
    state.list = { ...list, preview: false, index: list.clues.indexOf(next) };
    readClue(draft, 'normal');
  } else if (isDue && firstTime(draft, 'close')) {
    say(draft, 'close', 'normal', closeWords(draft));
  }
}
