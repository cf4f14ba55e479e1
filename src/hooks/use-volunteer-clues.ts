import { useCallback, useEffect } from 'react';

import { type ListedClue, withWritesApplied } from '@/core/clues/clue-lists';
import { useUser } from '@/stores/account';
import { outbox, useSentCount } from '@/stores/outbox';
import { refreshStop } from '@/stores/stop-cache';
import { refreshVolunteerClues, volunteerClues } from '@/stores/volunteer-clues';

import { useRefreshed } from './use-refreshed';
import { useCachedStop } from './use-stop';

/** A stop's clues as this volunteer sees them, their unsent changes included. Null while nothing is known. */
export function useVolunteerClues(stopId: string): { clues: ListedClue[] | null; failure: string | null } {
  const userId = useUser()?.id;
  const stop = useCachedStop(stopId);
  const fetched = volunteerClues.use((lists) =>
    lists.find((list) => list.userId === userId && list.stopId === stopId),
  );
  const waiting = outbox
    .use()
    .filter((entry) => entry.stopId === stopId && entry.authorId === userId && !entry.refusal);

  const load = useCallback(() => Promise.all([refreshStop(stopId), refreshVolunteerClues(stopId)]), [stopId]);
  const { failure, refresh } = useRefreshed(load);
  useEffect(() => useSentCount.subscribe(refresh), [refresh]);

  // The rider's cache has no authors, so it stands in only when the backend cannot be reached.
  const known = fetched?.clues ?? (failure ? stop?.clues : undefined);
  return {
    clues: known || waiting.length ? withWritesApplied(known ?? [], waiting) : null,
    failure: failure?.message ?? null,
  };
}
