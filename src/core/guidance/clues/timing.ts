import type { RiderClue } from '../../models/clue';
import { speakingTimeMs } from '../../models/speech';
import { degreesApart } from '../../utils/geometry';
import { paceOf, positionAt } from '../position/motion';
import { gapM, MAP_ERROR_M, STOP, stopAheadM, STREET_WIDTH_M } from '../position/plane';
import type { Track } from '../position/track';
import type { GuidanceState } from '../state';
import { metersFromSign } from './order';

/** Something to say, which should end this far before the sign. */
export interface Slot {
  text: string;
  endM: number;
}

const ALONG_STREET_DEG = 45;
/** Guidance decides once a second, and a screen reader is slow to begin. */
const REACTION_MS = 1000;

/** With worse GPS than this, reading still earlier would only lose the clues' spacing. */
const WIDEST_MARGIN_M = 25;
/** A clue heard farther than this before its margin would be forgotten by its landmark. */
const REMEMBERED_M = 10;

/** How much nearer the sign the rider may be than GPS says. */
export const marginM = (track: Track): number => Math.min(WIDEST_MARGIN_M, track.accuracyM + MAP_ERROR_M / 2);

export const isStillFar = ({ track }: GuidanceState, clue: RiderClue): boolean =>
  track !== null && gapM(track.at, STOP) > metersFromSign(clue) + marginM(track) + REMEMBERED_M;

/** The street's own line where the walk follows it, since a measured bearing may be some way out. */
function lineOf(busHeadingDeg: number | null, walkingDeg: number): number {
  const ways = busHeadingDeg === null ? [] : [busHeadingDeg, busHeadingDeg + 180];
  return ways.find((deg) => degreesApart(deg, walkingDeg) <= ALONG_STREET_DEG) ?? walkingDeg;
}

/**
 * How far the rider has still to walk this way to reach the sign; negative once it is behind.
 * Up to a street's width to one side is taken for GPS error, which a straight-line distance would add on.
 */
export function toGoM({ stop, nowMs }: GuidanceState, track: Track, walkingDeg: number): number {
  const lineDeg = lineOf(stop.busHeadingDeg, walkingDeg);
  const here = positionAt(track, nowMs);
  const aheadM = stopAheadM(here, lineDeg);
  const asideM = Math.abs(stopAheadM(here, lineDeg + 90)) - STREET_WIDTH_M;
  return asideM > 0 ? Math.hypot(aheadM, 2 * asideM) : aheadM;
}

/** How far from the sign the first slot must begin for every one to end in time, planned back from the last. */
export function startM(slots: Slot[], track: Track): number {
  const metersPerMs = paceOf(track) / 1000;
  return (
    slots.reduceRight(
      (nextStartM, { text, endM }) => Math.max(endM, nextStartM) + metersPerMs * speakingTimeMs(text),
      -Infinity,
    ) +
    metersPerMs * REACTION_MS
  );
}
