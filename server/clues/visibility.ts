import type { User } from '../../src/core/models/account';
import type { Clue } from '../../src/core/models/clue';
import type { LatLon } from '../../src/core/utils/geometry';

const NO_TIME = new Date(0).toISOString();

/** Hides who wrote a clue, where and when. The fields stay, since every clue record has them. */
const untraceable = (clue: Clue, { lat, lon }: LatLon): Clue => ({
  ...clue,
  authorId: null,
  lat,
  lon,
  createdAt: NO_TIME,
  updatedAt: NO_TIME,
});

/** As much of a stop's clues as this viewer may see. */
export function asSeenBy(viewer: User | undefined, clues: Clue[], stop: LatLon): Clue[] {
  if (viewer?.role === 'moderator') return clues;
  const isOwn = (clue: Clue): boolean => clue.authorId === viewer?.id;
  const isListed = (clue: Clue): boolean =>
    clue.status === 'approved' ||
    (viewer?.role === 'volunteer' && (clue.status === 'pending' || isOwn(clue)));
  return clues.filter(isListed).map((clue) => (isOwn(clue) ? clue : untraceable(clue, stop)));
}
