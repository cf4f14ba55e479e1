import type { RiderClue } from '../../models/clue';
import { degreesApart, METERS_PER_FOOT } from '../../utils/geometry';

export interface ClueOrder {
  /** The walking direction; null when nothing is known of it. */
  bearingDeg: number | null;
  /** False when no clue was written for that direction, so all of them are listed. */
  matched: boolean;
  clues: RiderClue[];
}

const MATCH_DEG = 60;

export const metersFromSign = (clue: RiderClue): number => clue.distanceFromSignFt * METERS_PER_FOOT;

export const approvedOnly = (clues: RiderClue[]): RiderClue[] =>
  clues.filter((clue) => clue.status === 'approved');

/** Approved clues within 60° of the walking direction, farthest from the sign first. */
export function orderClues(clues: RiderClue[], bearingDeg: number | null): ClueOrder {
  // Ties go by id, so the server's order cannot reshuffle a list.
  const all = approvedOnly(clues).sort(
    (a, b) => b.distanceFromSignFt - a.distanceFromSignFt || (a.id < b.id ? -1 : 1),
  );
  const matching =
    bearingDeg === null
      ? []
      : all.filter((clue) => degreesApart(clue.approachBearingDeg, bearingDeg) <= MATCH_DEG);
  return { bearingDeg, matched: matching.length > 0, clues: matching.length ? matching : all };
}

export const sameOrder = (a: ClueOrder, b: ClueOrder): boolean =>
  a.matched === b.matched &&
  a.clues.length === b.clues.length &&
  a.clues.every((clue, i) => clue.id === b.clues[i]!.id);
