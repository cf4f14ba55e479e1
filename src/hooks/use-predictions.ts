import { useCallback, useState } from 'react';

import type { RefreshOutcome } from '@/core/arrivals';
import type { StopPredictions } from '@/core/models/realtime';
import { serverNow } from '@/services/backend/server-clock';
import { useOnline } from '@/stores/connection';
import { predictions, refreshPredictions } from '@/stores/predictions';

import { useRefreshed } from './use-refreshed';
import { useWhileVisible } from './use-while-visible';

const REFRESH_MS = 30_000;
const COUNTDOWN_MS = 5000;

export interface LivePredictions {
  byStop: Record<string, StopPredictions | undefined>;
  outcome: RefreshOutcome;
  nowMs: number;
}

/** Predictions for these stops, cached ones first, refreshed silently while the screen is in view. */
export function usePredictions(stopIds: string[]): LivePredictions {
  const [nowMs, setNowMs] = useState(serverNow);
  const online = useOnline();
  const ids = [...stopIds].sort().join();

  const load = useCallback(async () => {
    if (ids) await refreshPredictions(ids.split(','));
    setNowMs(serverNow());
  }, [ids]);
  const { settled, failure } = useRefreshed(load, REFRESH_MS);
  useWhileVisible(
    useCallback(() => setNowMs(serverNow()), []),
    COUNTDOWN_MS,
  );

  const unanswered = online ? 'waiting' : 'offline';
  const answered = !failure ? 'fresh' : failure.status === null ? 'offline' : 'feedDown';
  return { byStop: predictions.use(), outcome: settled ? answered : unanswered, nowMs };
}
