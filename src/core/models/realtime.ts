import * as z from 'zod';

import { directionField, idField, timeField } from './fields';

export const predictionSchema = z.object({
  stopId: idField,
  routeId: idField,
  directionId: directionField,
  arrivalTime: timeField,
  isRealtime: z.boolean(),
  /** The feed's own timestamp, so a frozen feed cannot pass for fresh. */
  fetchedAt: timeField,
});
export type Prediction = z.infer<typeof predictionSchema>;

/** The last answer for one stop, as the phone keeps it. */
export const stopPredictionsSchema = z.object({
  predictions: predictionSchema.array(),
  /** The feed's own time where it gave one. */
  asOfMs: z.number(),
  /** Whether the phone's clock was wrong when it came. */
  clockWrong: z.boolean().optional(),
});
export type StopPredictions = z.infer<typeof stopPredictionsSchema>;

/** An alert, active now, that makes a stop the wrong place to wait. */
export const stopAlertSchema = z.object({
  id: idField,
  stopId: idField,
  effect: z.enum(['closed', 'moved', 'bypassed']),
  /** The routes affected; empty means all of them. */
  routeIds: z.array(idField),
  /** The agency's own words. */
  text: z.string(),
});
export type StopAlert = z.infer<typeof stopAlertSchema>;
