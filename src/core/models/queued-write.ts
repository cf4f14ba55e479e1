import * as z from 'zod';

import { clueContentSchema, newClueSchema } from './clue';
import { idField } from './fields';

/** Text that today's rules refuse is still the author's: it is kept, and the backend says what is wrong. */
const anyText = { text: z.string() };

const writeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('add'), clue: newClueSchema.extend(anyText) }),
  z.object({ type: z.literal('edit'), clueId: idField, content: clueContentSchema.extend(anyText) }),
  z.object({ type: z.literal('delete'), clueId: idField }),
  z.object({ type: z.literal('flag'), clueId: idField, reason: z.string() }),
  z.object({ type: z.literal('report'), reason: z.string() }),
]);
export type Write = z.infer<typeof writeSchema>;

/** A change that has not reached the backend yet. */
export const queuedWriteSchema = z.object({
  id: idField,
  /** It goes out only under this account. Null for a problem report, which needs none. */
  authorId: idField.nullable(),
  stopId: idField,
  stopName: z.string(),
  write: writeSchema,
  /** Why the backend turned it down. It then stays until its author retries or discards it. */
  refusal: z.string().nullable(),
});
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;
