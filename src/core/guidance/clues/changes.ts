import type { RiderClue } from '../../models/clue';
import { type Draft, say } from '../draft';
import { announceList, openList } from './announce';
import { dropList, listDirection, setList } from './list';
import { approvedOnly } from './order';

export function pickDirection(draft: Draft, bearingDeg: number | null): void {
  const { state, t } = draft;
  state.pickedBearingDeg = bearingDeg;
  const following = bearingDeg === null && t('guidance.list.following');
  if (following && state.phase === 'approach') {
    dropList(draft);
    return say(draft, 'notice:list', 'reply', following);
  }
  openList(
    draft,
    listDirection(state),
    'reply',
    following,
    state.phase === 'approach' && t('guidance.list.preview'),
  );
}

const sameClue = (a: RiderClue, b: RiderClue): boolean =>
  a.id === b.id &&
  a.text === b.text &&
  a.distanceFromSignFt === b.distanceFromSignFt &&
  a.approachBearingDeg === b.approachBearingDeg;

/** A refresh may withdraw or correct a listed clue. New clues wait for the next list, unless there were none. */
export function refreshClues(draft: Draft, clues: RiderClue[]): void {
  const { state, t } = draft;
  const { list } = state;
  const hadNone = state.clues.length === 0;
  state.clues = approvedOnly(clues);
  if (hadNone && state.clues.length) {
    if (state.phase === 'clues')
      return openList(draft, listDirection(state), 'normal', t('guidance.list.added'));
    dropList(draft);
    return say(draft, 'notice:list', 'normal', t('guidance.list.added'));
  }
  const stands = (clue: RiderClue): boolean => state.clues.some((fresh) => sameClue(fresh, clue));
  if (!list || list.clues.every(stands)) return;

  // Stay on the same clue, or else on the next that still stands.
  const current = list.clues[list.index]!;
  const kept = state.clues.some((clue) => clue.id === current.id);
  const resumeAt = kept
    ? current
    : (list.clues.slice(list.index).find(stands) ?? list.clues.findLast(stands));
  const next = setList(draft, list, resumeAt?.id);
  state.list = {
    ...next,
    preview: list.preview,
    headingHeard: list.headingHeard && next.matched === list.matched,
    readIds: list.clues.filter((clue) => stands(clue) && list.readIds.includes(clue.id)).map(({ id }) => id),
  };
  // A rider who may be acting on the withdrawn clue is interrupted.
  const misled = !kept && (list.mayAdvance || list.readIds.includes(current.id));
  const change = misled
    ? 'withdrawnThis'
    : next.clues.length < list.clues.length || !kept
      ? 'withdrawn'
      : 'updated';
  say(draft, 'notice:withdrawn', misled ? 'urgent' : 'normal', t(`guidance.list.${change}`));
  announceList(draft, 'normal');
}
