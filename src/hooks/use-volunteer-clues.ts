import { type ListedClue, withWritesApplied } from '@/core/clues/clue-lists';
import { stopQuery } from '@/queries/stops';
import { volunteerCluesQuery } from '@/queries/volunteer-clues';
import { useUser } from '@/stores/account';
import { outbox } from '@/stores/outbox';
import { volunteerClues } from '@/stores/volunteer-clues';

import { useLastFailure, useScreenQuery } from './use-screen-query';
import { useCachedStop } from './use-stop';

/** A stop's clues as this volunteer sees them, their unsent changes included. Null while nothing is known. */
export function useVolunteerClues(stopId: string): { clues: ListedClue[] | null; failure: string | null } {
  const userId = useUser()?.id;
  const stop = useCachedStop(stopId);
  const stopFailure = useLastFailure(useScreenQuery(stopQuery(stopId)));
  const cluesRead = useScreenQuery(volunteerCluesQuery(userId, stopId));
  const failure = useLastFailure(cluesRead) ?? stopFailure;
  const stored = volunteerClues.use((lists) =>
    lists.find((list) => list.userId === userId && list.stopId === stopId),
  );
  const waiting = outbox
    .use()
    .filter((entry) => entry.stopId === stopId && entry.authorId === userId && !entry.refusal);

  // The rider's cache has no authors, so it stands in only when the backend cannot be reached.
  const known = cluesRead.data ?? stored?.clues ?? (failure ? stop?.clues : undefined);
  return {
    clues: known || waiting.length ? withWritesApplied(known ?? [], waiting) : null,
    failure: failure?.message ?? null,
  };
}
