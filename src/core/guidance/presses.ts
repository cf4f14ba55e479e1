import { sayPosition } from './calls';
import { openList, readClue } from './clues/announce';
import { listDirection } from './clues/list';
import { type Draft, hint, say } from './draft';
import { positionSentence } from './position/words';
import { liveTrack, signalWarningKey } from './signal';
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
  if (beacon.level === 'immediate' || beacon.level === 'near')
    return say(draft, 'notice:beacon', 'reply', byBeacon);
  if (liveTrack(state)) {
    return sayPosition(draft, 'reply', byBeacon ? 'named' : 'bare', (position) => [
      byBeacon,
      position,
      warningKey
        ? t(warningKey)
        : state.sighting?.compassDeg === null && hint(draft, 'guidance.position.tooClose'),
    ]);
  }
  state.lastRead = 'position';
  const lastKnown =
    sighting && positionSentence(t, { ...sighting, clockDeg: null }, settings.units, 'lastKnown');
  say(draft, 'signal', 'reply', byBeacon, t(warningKey ?? 'guidance.signal.waiting'), lastKnown);
}

function stepThroughClues(draft: Draft, step: -1 | 0 | 1): void {
  const { state, t } = draft;
  const { list } = state;
  if (!state.clues.length) {
    const none = t('guidance.list.none');
    if (!liveTrack(state)) return say(draft, 'notice:list', 'reply', none);
    return sayPosition(draft, 'reply', 'named', (position) => [none, position]);
  }
  if (!list) return openList(draft, listDirection(state), 'reply', t('guidance.list.preview'));
  // Next never leaves a clue that the rider has not been given.
  const wanted = list.index + (step > 0 && !list.mayAdvance ? 0 : step);
  state.list = { ...list, index: Math.max(0, Math.min(wanted, list.clues.length - 1)) };
  // The last clue says so whenever it is asked for.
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
