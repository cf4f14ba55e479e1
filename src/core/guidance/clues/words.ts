import type { RiderClue } from '../../models/clue';
import type { Settings } from '../../models/settings';
import { compassWord, distanceWords } from '../../wording/measures';
import { asSentence, type Translate } from '../../wording/sentences';
import type { ClueList } from '../state';
import { type ClueOrder, metersFromSign, orderClues } from './order';

/** Which direction the list is for. It is never dropped, since a clue's left and right depend on it. */
export function listHeading(
  t: Translate,
  { matched, bearingDeg, guessed }: ClueOrder & { guessed?: boolean },
): string {
  if (bearingDeg === null) return t('guidance.list.noDirection');
  if (!matched) return t('guidance.list.unmatched');
  return t(guessed ? 'guidance.list.guessed' : 'guidance.list.matched', {
    point: compassWord(t, bearingDeg),
  });
}

/** A clue as a walking rider hears it. Once their cane finds the landmark, its distance is better than GPS. */
export function unaskedWords(t: Translate, clue: RiderClue, { verbosity, units }: Settings): string {
  const key = verbosity === 'full' && clue.distanceFromSignFt > 0 ? 'aheadAt' : 'ahead';
  return `${t(`guidance.clue.${key}`, { distance: distanceWords(t, metersFromSign(clue), units) })} ${asSentence(clue.text)}`;
}

/** "Clue 1 of 3, 60 feet before the sign", with any caveat. */
export function cluePlace(
  t: Translate,
  list: ClueOrder & Partial<Pick<ClueList, 'behindBeyondM' | 'reversed' | 'beenPast'>>,
  index: number,
  units: Settings['units'],
): string {
  const clue = list.clues[index]!;
  const meters = metersFromSign(clue);
  const count = { number: index + 1, total: list.clues.length };
  const place =
    meters > 0
      ? t('guidance.clue.before', { ...count, distance: distanceWords(t, meters, units) })
      : t('guidance.clue.atSign', count);
  const isWalked = list.matched && !list.reversed;
  const placed =
    isWalked && meters > (list.behindBeyondM ?? Infinity) ? t('guidance.clue.behind', { place }) : place;
  if (isWalked && !list.beenPast) return placed;
  return t('guidance.clue.writtenFor', { place: placed, point: compassWord(t, clue.approachBearingDeg) });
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
