import * as z from 'zod';

import { isOutOfDate } from '@/core/arrivals';
import { type StopPredictions, stopPredictionsSchema } from '@/core/models/realtime';
import { api } from '@/services/backend/api';
import { isClockWrong, serverNow } from '@/services/backend/server-clock';

import { type Persisted, persisted } from './persisted';

/** Two neighbourhoods' worth, which keeps the entry far below Android's limit. */
const STOPS_KEPT = 60;
const BUSES_KEPT_PER_STOP = 40;

export const predictions: Persisted<Record<string, StopPredictions>> = persisted({
  name: 'predictions',
  schema: z.record(z.string(), stopPredictionsSchema),
  initial: {},
});

/**
 * At launch only the phone's clock can date stored times, so they are dropped if it cannot be trusted:
 * it was wrong when they came, or it puts them in the future.
 */
export async function loadPredictions(): Promise<void> {
  await predictions.load();
  const datable = Object.entries(predictions.get()).filter(
    ([, { asOfMs, clockWrong }]) => !clockWrong && !isOutOfDate(serverNow(), asOfMs),
  );
  predictions.use.setState(Object.fromEntries(datable), true);
}

export async function refreshPredictions(stopIds: string[]): Promise<void> {
  const answer = await api.predictions(stopIds);
  const asOfMs = answer[0] ? Date.parse(answer[0].fetchedAt) : serverNow();
  const fresh = stopIds.map((id): [string, StopPredictions] => [
    id,
    {
      predictions: answer.filter(({ stopId }) => stopId === id).slice(0, BUSES_KEPT_PER_STOP),
      asOfMs,
      clockWrong: isClockWrong(),
    },
  ]);
  const others = Object.entries(predictions.get())
    .filter(([id]) => !stopIds.includes(id))
    .sort(([, a], [, b]) => b.asOfMs - a.asOfMs);
  predictions.set(Object.fromEntries([...fresh, ...others].slice(0, STOPS_KEPT)));
}
