import * as z from 'zod';

import { userSchema } from './account';
import { clueSchema } from './clue';
import { idField, reasonField, timeField } from './fields';
import { stopSchema, stopWithCluesSchema } from './stop';

/** Enough of a stop to name it, even one that the feed has since removed. */
const stopNameSchema = stopSchema.pick({ id: true, name: true, spokenName: true, streetSide: true });

export const clueAtStopSchema = clueSchema.extend({ stop: stopNameSchema });
export type ClueAtStop = z.infer<typeof clueAtStopSchema>;

/** Null once the account is deleted. */
const personSchema = userSchema.pick({ displayName: true, email: true }).nullable();
export type Person = z.infer<typeof personSchema>;

export const queuedClueSchema = clueSchema.extend({
  stop: stopNameSchema.extend(
    stopWithCluesSchema.pick({ lat: true, lon: true, busHeadingDeg: true, inRoadway: true, clues: true })
      .shape,
  ),
  author: personSchema,
  /** How many approved clues the author has. */
  authorCount: z.int(),
  flags: z.array(
    z.object({ user: personSchema, reason: z.string(), counted: z.boolean(), createdAt: timeField }),
  ),
});
export type QueuedClue = z.infer<typeof queuedClueSchema>;

export const verdictSchema = z.object({
  clueId: idField,
  action: z.enum(['approve', 'reject', 'retire']),
  /** Required to reject. */
  reason: z
    .string()
    .trim()
    .pipe(reasonField.or(z.literal('')))
    .nullish(),
  /** The version that the moderator read. Required to approve. */
  updatedAt: timeField.optional(),
});
export type Verdict = z.infer<typeof verdictSchema>;

/** With an id from the phone, a replayed report is stored once. */
export const newReportSchema = z.object({ id: z.uuid().optional(), reason: reasonField });
export type NewReport = z.infer<typeof newReportSchema>;

export const reportSchema = z.object({
  id: idField,
  stopId: idField,
  stop: stopNameSchema,
  reason: z.string(),
  createdAt: timeField,
});
export type Report = z.infer<typeof reportSchema>;

/** Part of a moderation list. It travels as a plain array, with the total in a header. */
export interface ListPage<Item> {
  items: Item[];
  total: number;
}
export const TOTAL_HEADER = 'x-total-count';

export interface PageRange {
  offset: number;
  limit: number;
}
