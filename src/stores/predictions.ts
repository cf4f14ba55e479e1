import * as z from 'zod';

import { isOutOfDate, soonestOfEachRoute } from '@/core/arrivals';
import { type StopPredictions, stopPredictionsSchema } from '@/core/models/realtime';
import { isClockWrong, serverNow } from '@/services/backend/server-clock';

import { type Persisted, persisted } from './persisted';

/** Two neighbourhoods' worth, which keeps the entry far below Android's limit. */
const STOPS_KEPT = 60;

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

/** Keeps what an answer says of these stops, and drops the oldest of the others to make room. */
export function keepPredictions(stopIds: string[], answer: StopPredictions): void {
  const soonest = soonestOfEachRoute(answer.predictions);
  const fresh = stopIds.map((id): [string, StopPredictions] => [
    id,
    { ...answer, predictions: soonest.filter(({ stopId }) => stopId === id), clockWrong: isClockWrong() },
  ]);
  const others = Object.entries(predictions.get())
    .filter(([id]) => !stopIds.includes(id))
    .sort(([, a], [, b]) => b.asOfMs - a.asOfMs);
  void predictions.set(Object.fromEntries([...fresh, ...others].slice(0, STOPS_KEPT)));
}
