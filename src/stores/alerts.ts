import { type StopAlert, stopAlertSchema } from '@/core/models/realtime';
import { api } from '@/services/backend/api';

import { type Persisted, persisted } from './persisted';

const ALERTS_KEPT = 100;

/** The alerts last seen at each stop. They are stored, since a closure still matters with no signal. */
export const alerts: Persisted<StopAlert[]> = persisted({
  name: 'alerts',
  schema: stopAlertSchema.array(),
  initial: [],
});

export async function refreshAlerts(stopId: string): Promise<void> {
  const answer = await api.alerts(stopId);
  const others = alerts.get().filter((alert) => alert.stopId !== stopId);
  if (answer.length || others.length < alerts.get().length)
    alerts.set([...answer, ...others].slice(0, ALERTS_KEPT));
}
