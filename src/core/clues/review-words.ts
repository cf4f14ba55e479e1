import { streetHand } from '../guidance';
import type { StopMove } from '../models/clue';
import type { Person, QueuedClue } from '../models/moderation';
import type { Settings } from '../models/settings';
import type { Stop } from '../models/stop';
import { bearingBetween, metersBetween, snapToCompass } from '../utils/geometry';
import { compassWord, distanceWords } from '../wording/measures';
import { asSentence, type Translate } from '../wording/sentences';
import { walkingWords } from '../wording/stop-words';
import { handsOfStreet, tellsToCross } from './text-checks';

type StreetStop = Pick<Stop, 'busHeadingDeg' | 'inRoadway'>;
type Units = Settings['units'];

/** A phone's position is no better than this. */
const CAPTURE_ERROR_M = 4;

/** "Walking east, with buses" */
export function directionWords(t: Translate, { busHeadingDeg }: StreetStop, bearingDeg: number): string {
  const walking = walkingWords(t, bearingDeg);
  if (busHeadingDeg === null) return walking;
  if (bearingDeg === snapToCompass(busHeadingDeg)) return t('editor.withBuses', { walking });
  return bearingDeg === snapToCompass(busHeadingDeg + 180) ? t('editor.againstBuses', { walking }) : walking;
}

/** "Walking east, with buses, the street is on the rider's left." Null when that is not known. */
export function streetHandWords(t: Translate, stop: StreetStop, bearingDeg: number): string | null {
  const hand = streetHand(stop, bearingDeg);
  return hand && t(`clues.streetOn.${hand}`, { walking: directionWords(t, stop, bearingDeg) });
}

/** What in a clue's text could lead a rider into the road. */
export function textWarnings(
  t: Translate,
  stop: StreetStop,
  text: string,
  bearingDeg: number | null,
): string[] {
  const hand = bearingDeg === null ? null : streetHand(stop, bearingDeg);
  const isReversed = hand && handsOfStreet(text).some((written) => written !== hand);
  return [
    ...(isReversed ? [t(`clues.reversed.${hand}`)] : []),
    ...(tellsToCross(text) ? [t('clues.crossing')] : []),
  ];
}

export const stopMoveWords = (t: Translate, { distanceM, otherSide }: StopMove, units: Units): string =>
  otherSide ? t('clues.stopCrossed') : t('clues.stopMoved', { distance: distanceWords(t, distanceM, units) });

/** "Written 60 feet southwest of the sign." */
function captureWords(t: Translate, clue: QueuedClue, units: Units): string {
  const meters = metersBetween(clue.stop, clue);
  if (meters < CAPTURE_ERROR_M) return t('moderation.writtenAtSign');
  const distance = distanceWords(t, meters, units, CAPTURE_ERROR_M);
  return t('moderation.written', { distance, point: compassWord(t, bearingBetween(clue.stop, clue)) });
}

export const dateWords = (time: string): string =>
  new Date(time).toLocaleDateString('en-US', { year: 'numeric', month: 'long', day: 'numeric' });

const personWords = (t: Translate, person: Person): string =>
  person ? t('moderation.person', person) : t('moderation.deletedPerson');

/** What a moderator is told about a clue, after its text. */
export const queueNotes = (t: Translate, clue: QueuedClue, units: Units): string[] => [
  ...(clue.flagCount ? [t('moderation.flagCount', { count: clue.flagCount })] : []),
  ...clue.flags.map(({ user, reason, counted, createdAt }) =>
    t(counted ? 'moderation.flag' : 'moderation.uncountedFlag', {
      person: personWords(t, user),
      date: dateWords(createdAt),
      reason: asSentence(reason),
    }),
  ),
  t(`clues.status.${clue.status}`),
  captureWords(t, clue, units),
  clue.author
    ? t('moderation.authorCount', { count: clue.authorCount, person: personWords(t, clue.author) })
    : t('moderation.noAuthor'),
];
