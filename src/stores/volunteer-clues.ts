import * as z from 'zod';

import { type Clue, clueSchema } from '@/core/models/clue';

import { persisted } from './persisted';

const STOPS_KEPT = 10;

/** Each clue's status and owner at the stops last opened, so that they can be edited with no signal. */
export const volunteerClues = persisted({
  name: 'volunteerClues',
  schema: z.object({ userId: z.string(), stopId: z.string(), clues: clueSchema.array() }).array(),
  initial: [],
});

export async function keepVolunteerClues(userId: string, stopId: string, clues: Clue[]): Promise<void> {
  const others = volunteerClues.get().filter((list) => list.userId === userId && list.stopId !== stopId);
  await volunteerClues.set([{ userId, stopId, clues }, ...others].slice(0, STOPS_KEPT));
}
