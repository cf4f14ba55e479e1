import { callPosition } from './calls';
import { listDirection, openList, readClue } from './clues/list';
import { type Draft, hint, say } from './draft';
import { positionSentence } from './position/words';
import { signalWarningKey } from './signal';
import type { GuidancePress } from './types';
import { beaconLine } from './view';

function answerWhere(draft: Draft): void {
  const { state, t } = draft;
  const { beacon, sighting, settings } = state;
  const warningKey = signalWarningKey(state);
  const byBeacon =
    beacon.level === 'passed'
      ? t('guidance.beacon.passed')
      : beacon.level !== 'none' && `${beaconLine(state, t)}.`;
  // Within a few steps of the beacon, GPS would only contradict it.
  if (beacon.level === 'immediate' || beacon.level === 'near') return say(draft, 'notice', 'reply', byBeacon);
  const position = callPosition(draft, byBeacon ? 'named' : 'bare');
  if (position) {
    const tooClose =
      state.sighting?.compassDeg === null && !warningKey && hint(draft, 'guidance.position.tooClose');
    return say(draft, 'approach', 'reply', byBeacon, position, tooClose, warningKey && t(warningKey));
  }
  state.lastRead = 'position';
  const lastKnown =
    sighting && positionSentence(t, { ...sighting, clockDeg: null }, settings.units, 'lastKnown');
  say(draft, 'signal', 'reply', byBeacon, t(warningKey ?? 'guidance.signal.waiting'), lastKnown);
}

function stepThroughClues(draft: Draft, step: -1 | 0 | 1): void {
  const { state, t } = draft;
  const { list } = state;
  if (!state.clues.length)
    return say(draft, 'notice', 'reply', t('guidance.list.none'), callPosition(draft, 'named'));
  if (!list) return openList(draft, listDirection(state), 'reply', t('guidance.list.preview'));
  const wanted = list.index + step;
  state.list = { ...list, index: Math.max(0, Math.min(wanted, list.clues.length - 1)) };
  // The last clue says so whenever it is read.
  readClue(draft, 'reply', step < 0 && wanted <= 0 && list.clues.length > 1 && t('guidance.clue.first'));
}

/** Every control answers in both phases. In the approach, Next and Previous preview the clues. */
export function answerPress(draft: Draft, control: Exclude<GuidancePress, 'here'>): void {
  const { phase, list, lastRead, clues } = draft.state;
  if (control === 'next') return stepThroughClues(draft, 1);
  if (control === 'previous') return stepThroughClues(draft, -1);
  const onClue = clues.length > 0 && (phase === 'clues' || (list !== null && lastRead === 'clue'));
  if (control === 'repeat' && onClue) return stepThroughClues(draft, 0);
  answerWhere(draft);
}
