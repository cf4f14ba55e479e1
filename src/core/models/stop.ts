import * as z from 'zod';

import { riderClueSchema } from './clue';
import { directionField, idField, latField, lonField } from './fields';

/** One route and direction that can be boarded at a stop. */
const stopRouteSchema = z.object({
  routeId: idField,
  /** What the bus shows: route 741 is "SL1". */
  routeName: z.string(),
  directionId: directionField,
  /** "Inbound" or "Outbound"; empty when the feed has no name. */
  directionName: z.string(),
  /** The usual one from this stop, in full words, ready to speak. */
  destination: z.string(),
  /** True when some trips from this stop have another. */
  destinationVaries: z.boolean().optional(),
  /** "late nights", when the route serves this stop only at such hours. */
  limitedHours: z.string().optional(),
  /** The stop's place along this route and direction, for listing in riding order. */
  order: z.int(),
});
export type StopRoute = z.infer<typeof stopRouteSchema>;

const beaconSchema = z.object({
  id: idField,
  stopId: idField,
  /** Lower case, with dashes. */
  uuid: z.string(),
  major: z.int(),
  minor: z.int(),
  /** Signal strength at 1 m. */
  txPowerDbm: z.int(),
  active: z.boolean(),
});
export type Beacon = z.infer<typeof beaconSchema>;

export const stopSchema = z.object({
  id: idField,
  name: z.string(),
  spokenName: z.string(),
  lat: latField,
  lon: lonField,
  /** "north side of Mount Auburn Street, buses head west"; empty when unsure. */
  streetSide: z.string(),
  /** The way buses travel past the stop, from true north; null when unsure. */
  busHeadingDeg: z.int().min(0).max(359).nullable().default(null),
  /** In full words; empty when unsure. */
  street: z.string().default(''),
  town: z.string().default(''),
  /** A platform between traffic lanes. */
  inRoadway: z.boolean().default(false),
  /** The station that it is a berth of. */
  stationId: idField.nullable().default(null),
  /** The nearest station, when it is a short walk away. */
  nearStation: z.object({ spokenName: z.string(), distanceM: z.int() }).nullable().default(null),
  routeIds: z.array(idField),
  routes: z.array(stopRouteSchema),
  outdoor: z.boolean(),
  beaconPilot: z.boolean(),
  beacons: z.array(beaconSchema),
  /** Approved clues only. */
  clueCount: z.int(),
  /** The nearest other stop, when it is close enough to be mistaken for this one. */
  neighbor: z
    .object({ stopId: idField, spokenName: z.string(), distanceM: z.int(), bearingDeg: z.int() })
    .nullable(),
});
export type Stop = z.infer<typeof stopSchema>;

export const stopWithCluesSchema = stopSchema.extend({ clues: z.array(riderClueSchema) });
export type StopWithClues = z.infer<typeof stopWithCluesSchema>;

const PILOT_ROUTE_IDS = ['70', '71'];

export const servesPilotRoute = (stop: Pick<Stop, 'routeIds'>): boolean =>
  stop.routeIds.some((id) => PILOT_ROUTE_IDS.includes(id));
