import { queryOptions } from '@tanstack/react-query';

import { api } from '@/services/backend/api';
import { useSentCount } from '@/stores/outbox';
import { keepVolunteerClues } from '@/stores/volunteer-clues';

import { queryClient } from './client';

const KEY = 'volunteerClues';

/** A stop's clues as this user may see them. */
export const volunteerCluesQuery = (userId: string | undefined, stopId: string) =>
  queryOptions({
    queryKey: [KEY, userId, stopId],
    async queryFn({ signal }) {
      const clues = await api.clues(stopId, signal);
      if (userId) await keepVolunteerClues(userId, stopId, clues);
      return clues;
    },
  });

/** Reads the lists again after a write. A request that is already on its way may predate the write. */
export async function reloadVolunteerClues(): Promise<void> {
  await queryClient.cancelQueries({ queryKey: [KEY] });
  await queryClient.invalidateQueries({ queryKey: [KEY] });
}

useSentCount.subscribe(() => void reloadVolunteerClues());
