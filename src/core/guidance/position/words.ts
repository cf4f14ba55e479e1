import type { Settings } from '../../models/settings';
import { compassWord, distanceWords } from '../../wording/measures';
import type { Translate } from '../../wording/sentences';
import type { Sighting } from './sighting';

/** Far off, the last few feet are noise to the ear even when GPS knows them. */
const ROUNDING_PER_METER = 0.04;

export function distancePhrase(t: Translate, sighting: Sighting, units: Settings['units']): string {
  const { distanceM, accuracyM } = sighting;
  if (distanceM > accuracyM) {
    return distanceWords(t, distanceM, units, Math.max(accuracyM, ROUNDING_PER_METER * distanceM));
  }
  const distance = distanceWords(t, distanceM + accuracyM, units, accuracyM);
  return t('guidance.position.within', { distance });
}

export function directionPhrase(t: Translate, { clockDeg, compassDeg }: Sighting): string | null {
  if (clockDeg !== null) return t('guidance.position.clock', { hour: clockDeg / 30 || 12 });
  return compassDeg === null ? null : t('guidance.position.compass', { point: compassWord(t, compassDeg) });
}

/** How the sentence opens: with the figures, with "The stop is", with "It is", or with "The stop was last". */
export type PositionLead = 'bare' | 'named' | 'again' | 'lastKnown';

/** "270 feet, 12 o'clock." */
export function positionSentence(
  t: Translate,
  sighting: Sighting,
  units: Settings['units'],
  lead: PositionLead,
): string {
  const distance = distancePhrase(t, sighting, units);
  const direction = directionPhrase(t, sighting);
  return direction
    ? t(`guidance.position.${lead}`, { distance, direction })
    : t(lead === 'lastKnown' ? 'guidance.position.lastKnownClose' : 'guidance.position.close', { distance });
}
