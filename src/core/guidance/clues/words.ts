import { type ClueOrder, orderClues } from './order';
import type { RiderClue } from '../../models/clue';
import type { Settings } from '../../models/settings';
import { METERS_PER_FOOT } from '../../utils/geometry';
import { compassWord, distanceWords } from '../../wording/measures';
import type { Translate } from '../../wording/sentences';

/** "Clue 1 of 3, 60 feet before the sign", with any caveat. */
export function cluePlace(
  t: Translate,
  list: ClueOrder & { behindBeyondM?: number | null },
  index: number,
  units: Settings['units'],
): string {
  const clue = list.clues[index]!;
  const meters = clue.distanceFromSignFt * METERS_PER_FOOT;
  const count = { number: index + 1, total: list.clues.length };
  const place =
    meters > 0
      ? t('guidance.clue.before', { ...count, distance: distanceWords(t, meters, units) })
      : t('guidance.clue.atSign', count);
  if (!list.matched) {
    return t('guidance.clue.writtenFor', { place, point: compassWord(t, clue.approachBearingDeg) });
  }
  return meters > (list.behindBeyondM ?? Infinity) ? t('guidance.clue.behind', { place }) : place;
}

/** The clues for one direction, ordered and worded as guidance will read them. */
export function readClues(
  clues: RiderClue[],
  bearingDeg: number,
  units: Settings['units'],
  t: Translate,
): { id: string; place: string; text: string }[] {
  const order = orderClues(clues, bearingDeg);
  return order.clues.map(({ id, text }, index) => ({ id, place: cluePlace(t, order, index, units), text }));
}
