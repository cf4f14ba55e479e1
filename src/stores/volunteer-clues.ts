import * as z from 'zod';

import { clueSchema } from '@/core/models/clue';
import { api } from '@/services/backend/api';

import { currentUserId } from './account';
import { persisted } from './persisted';

const STOPS_KEPT = 10;

/** Clues with their authors and statuses at the stops last opened, so that they can be edited with no signal. */
export const volunteerClues = persisted({
  name: 'volunteerClues',
  schema: z.object({ userId: z.string(), stopId: z.string(), clues: clueSchema.array() }).array(),
  initial: [],
});

let requests = 0;

export async function refreshVolunteerClues(stopId: string): Promise<void> {
  const userId = currentUserId();
  const asked = ++requests;
  const clues = await api.clues(stopId);
  if (!userId || asked !== requests) return;
  const others = volunteerClues.get().filter((list) => list.userId === userId && list.stopId !== stopId);
  await volunteerClues.set([{ userId, stopId, clues }, ...others].slice(0, STOPS_KEPT));
}
