import * as z from 'zod';

import { type LatLon, metersBetween } from '../utils/geometry';
import { idField, latField, lonField, reasonField, timeField, typedText } from './fields';
import { LIMITS } from './limits';

export const CLUE_KINDS = ['curb', 'pole', 'building', 'fence', 'surface', 'other'] as const;

/** What a volunteer writes, and all that an edit can change. */
export const clueContentSchema = z.object({
  kind: z.enum(CLUE_KINDS),
  text: typedText(LIMITS.clueTextMin, LIMITS.clueTextMax),
  /** The way a rider walks toward the sign, from true north. */
  approachBearingDeg: z.int().min(0).max(359),
  distanceFromSignFt: z.int().min(0).max(LIMITS.clueDistanceFt),
  permanent: z.literal(true),
});
export type ClueContent = z.infer<typeof clueContentSchema>;

export const changesNothing = (edit: Partial<ClueContent>, clue: Omit<ClueContent, 'permanent'>): boolean =>
  (['kind', 'text', 'approachBearingDeg', 'distanceFromSignFt'] as const).every(
    (field) => edit[field] === clue[field],
  );

/** The phone picks the id, so a replayed write is harmless. */
export const newClueSchema = clueContentSchema.extend({
  id: z.uuid(),
  stopId: idField,
  lat: latField,
  lon: lonField,
});
export type NewClue = z.infer<typeof newClueSchema>;

/** How a stop has moved since a clue was written or approved. */
const stopMoveSchema = z.object({ distanceM: z.int(), otherSide: z.boolean() });
export type StopMove = z.infer<typeof stopMoveSchema>;

export const clueSchema = newClueSchema.extend({
  id: idField,
  text: z.string(),
  /** Null once the author has deleted their account, and for all but the author and moderators. */
  authorId: idField.nullable(),
  status: z.enum(['pending', 'approved', 'rejected', 'retired']),
  flagCount: z.int(),
  rejectReason: z.string().nullable(),
  /** While there is one, an approved clue is pending again. */
  stopMove: stopMoveSchema.optional(),
  createdAt: timeField,
  updatedAt: timeField,
});
export type Clue = z.infer<typeof clueSchema>;

/** The part of a clue that guidance needs, which is all that the phone caches. */
export const riderClueSchema = clueSchema.pick({
  id: true,
  kind: true,
  text: true,
  approachBearingDeg: true,
  distanceFromSignFt: true,
  status: true,
});
export type RiderClue = z.infer<typeof riderClueSchema>;

export const flagRequestSchema = z.object({ reason: reasonField });

export const isWithinCaptureRange = (capture: LatLon, stop: LatLon): boolean =>
  metersBetween(capture, stop) <= LIMITS.captureRangeM;
