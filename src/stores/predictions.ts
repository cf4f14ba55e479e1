import * as z from 'zod';

import { isOutOfDate, type StopPredictions } from '@/core/arrivals';
import { predictionSchema } from '@/core/models/realtime';
import { api } from '@/services/backend/api';
import { trueNow } from '@/services/backend/server-clock';

import { type Persisted, persisted } from './persisted';

/** Two neighbourhoods' worth, which keeps the entry far below Android's limit. */
const STOPS_KEPT = 60;
const BUSES_KEPT_PER_STOP = 40;

export const predictions: Persisted<Record<string, StopPredictions>> = persisted({
  name: 'predictions',
  schema: z.record(z.string(), z.object({ predictions: predictionSchema.array(), asOfMs: z.number() })),
  initial: {},
});

/** Times stored "in the future" mean that the phone's clock is slow, and every wait would sound too long. */
export async function loadPredictions(): Promise<void> {
  await predictions.load();
  const datable = Object.entries(predictions.get()).filter(
    ([, { asOfMs }]) => !isOutOfDate(trueNow(), asOfMs),
  );
  predictions.use.setState(Object.fromEntries(datable), true);
}

export async function refreshPredictions(stopIds: string[]): Promise<void> {
  const answer = await api.predictions(stopIds);
  const asOfMs = answer[0] ? Date.parse(answer[0].fetchedAt) : trueNow();
  const fresh = stopIds.map((id): [string, StopPredictions] => [
    id,
    { predictions: answer.filter(({ stopId }) => stopId === id).slice(0, BUSES_KEPT_PER_STOP), asOfMs },
  ]);
  const others = Object.entries(predictions.get())
    .filter(([id]) => !stopIds.includes(id))
    .sort(([, a], [, b]) => b.asOfMs - a.asOfMs);
  predictions.set(Object.fromEntries([...fresh, ...others].slice(0, STOPS_KEPT)));
}
