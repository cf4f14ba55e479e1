import * as z from 'zod';

import { directionField, idField, timeField } from './fields';

export const predictionSchema = z.object({
  stopId: idField,
  routeId: idField,
  directionId: directionField,
  /** Given when an extra or rerouted bus comes to a stop that does not list its route. */
  addedRoute: z.object({ routeName: z.string(), directionName: z.string() }).optional(),
  /** Where this trip ends, in full words; empty when unsure. */
  destination: z.string().default(''),
  arrivalTime: timeField,
  isRealtime: z.boolean(),
  /** The bus is tracked but has stalled, so it may come later than its time. */
  isDelayed: z.boolean().default(false),
  /** The feed's own timestamp, so a frozen feed cannot pass for fresh. */
  fetchedAt: timeField,
});
export type Prediction = z.infer<typeof predictionSchema>;

export type RouteDirection = Pick<Prediction, 'routeId' | 'directionId'>;

export const routeKey = ({ routeId, directionId }: RouteDirection): string => `${routeId} ${directionId}`;

export const isSameRoute = (a: RouteDirection, b: RouteDirection): boolean =>
  a.routeId === b.routeId && a.directionId === b.directionId;

/** The last answer for one stop, as the phone keeps it. */
export const stopPredictionsSchema = z.object({
  predictions: predictionSchema.array(),
  /** The feed's own time. */
  asOfMs: z.number(),
  /** Whether the phone's clock was wrong when it came. */
  clockWrong: z.boolean().optional(),
});
export type StopPredictions = z.infer<typeof stopPredictionsSchema>;

/** What an alert is about. Every field that is given must match, and a missing one matches anything. */
export const alertScopeSchema = z
  .object({
    /** A stop, or a station with all of its berths. */
    stopId: idField,
    routeId: idField,
    directionId: directionField,
  })
  .partial();
export type AlertScope = z.infer<typeof alertScopeSchema>;

/** A closure, move or detour, which may be for later. */
export const busAlertSchema = z.object({
  id: idField,
  effect: z.enum(['closed', 'moved', 'bypassed']),
  /** The agency's own text, in full words. */
  text: z.string(),
  /** When it is in force. A missing start or end is open. */
  periods: z.array(z.object({ start: timeField, end: timeField }).partial()),
  scopes: z.array(alertScopeSchema),
});
export type BusAlert = z.infer<typeof busAlertSchema>;

/** An alert in force at one stop. */
export const stopAlertSchema = busAlertSchema.pick({ id: true, effect: true, text: true }).extend({
  stopId: idField,
  /** The routes affected; empty means all of them. */
  routeIds: z.array(idField),
});
export type StopAlert = z.infer<typeof stopAlertSchema>;
