import * as z from 'zod';

import { riderClueSchema } from '../../src/core/models/clue';
import { stopSchema } from '../../src/core/models/stop';

/** A day, so that a typo cannot run the clock for ever. */
const seconds = z.number().min(0).max(86_400);
const reported = z.number().nullable().default(null);

const eventSchema = z
  .object({
    t: seconds,
    // Out-of-range values pass, since rejecting them is the engine's job.
    fix: z
      .object({
        lat: z.number(),
        lon: z.number(),
        accuracyM: reported,
        courseDeg: reported,
        speedMps: reported,
      })
      .optional(),
    compassDeg: z.number().nullable().optional(),
    press: z.enum(['where', 'next', 'previous', 'repeat', 'here']).optional(),
    rssi: z.number().optional(),
    beaconM: z.number().optional(),
  })
  .refine((event) => Object.keys(event).length > 1, 'needs one of fix, compassDeg, press, rssi or beaconM');

const STOP_DEFAULTS = {
  id: 'replay',
  name: 'the stop',
  streetSide: '',
  routeIds: [],
  routes: [],
  outdoor: true,
  beaconPilot: false,
  beacons: [],
  clueCount: 0,
  neighbor: null,
};
const CLUE_DEFAULTS = {
  kind: 'other',
  text: 'A landmark.',
  approachBearingDeg: 0,
  distanceFromSignFt: 0,
  status: 'approved',
};

const record = z.record(z.string(), z.unknown());
const clueSchema = riderClueSchema.extend({ text: z.string(), approachBearingDeg: z.number() });

export const walkSchema = z.object({
  id: z.union([z.string(), z.number()]),
  endT: seconds.optional(),
  txPowerDbm: z.number().default(-59),
  stop: z.preprocess((stop) => {
    const given = record.safeParse(stop).data;
    return given ? { ...STOP_DEFAULTS, spokenName: given.name ?? STOP_DEFAULTS.name, ...given } : stop;
  }, stopSchema),
  clues: z
    .array(record)
    .default([])
    .transform((clues): unknown =>
      clues.map((clue, i) => ({ id: `clue-${i + 1}`, ...CLUE_DEFAULTS, ...clue })),
    )
    .pipe(z.array(clueSchema)),
  events: z.array(eventSchema).default([]),
});

export type Walk = z.infer<typeof walkSchema>;
export type WalkEvent = Walk['events'][number];
