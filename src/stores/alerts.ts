import * as z from 'zod';

import { busAlertSchema, type StopAlert, stopAlertSchema } from '@/core/models/realtime';

import { type Persisted, persisted } from './persisted';

const knownAlertsSchema = z.object({
  list: busAlertSchema.array(),
  /** When the backend last answered, by the phone's clock. */
  checkedAtMs: z.number(),
});
type KnownAlerts = z.infer<typeof knownAlertsSchema>;

/** Version 1 stored alerts stop by stop, with no periods. They hold until the next answer. */
const fromVersion1 = (stored: StopAlert[]): KnownAlerts => ({
  list: stored.map(({ stopId, routeIds, ...alert }) => ({
    ...alert,
    periods: [{}],
    scopes: routeIds.length ? routeIds.map((routeId) => ({ stopId, routeId })) : [{ stopId }],
  })),
  checkedAtMs: 0,
});

/** Every current and coming alert. They are stored, since a closure still matters with no signal. */
export const alerts: Persisted<KnownAlerts> = persisted({
  name: 'alerts',
  schema: knownAlertsSchema.or(stopAlertSchema.array().transform(fromVersion1)),
  initial: { list: [], checkedAtMs: 0 },
});
