import * as z from 'zod';

import { persisted } from './persisted';

/** Later than this, the rider has long since caught their bus or given up. */
const OFFERED_FOR_MS = 2 * 60 * 60_000;

const resumableWalkSchema = z.object({
  stopId: z.string(),
  startedAtMs: z.number(),
  bearingDeg: z.number().nullable(),
  clueId: z.string().nullable(),
});

/** Set while guidance runs, so it is still there at launch only if the app was killed. It holds no position. */
export const resumableWalk = persisted({
  name: 'walk',
  schema: resumableWalkSchema.nullable(),
  initial: null,
});

export async function loadResumableWalk(): Promise<void> {
  await resumableWalk.load();
  const walk = resumableWalk.get();
  if (walk && Math.abs(Date.now() - walk.startedAtMs) > OFFERED_FOR_MS) await resumableWalk.set(null);
}
