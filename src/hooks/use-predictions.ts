import { useCallback, useState } from 'react';

import type { RefreshOutcome, StopPredictions } from '@/core/arrivals';
import { trueNow } from '@/services/backend/server-clock';
import { useOnline } from '@/stores/connection';
import { predictions, refreshPredictions } from '@/stores/predictions';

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
  const [outcome, setOutcome] = useState<RefreshOutcome>('waiting');
  const [nowMs, setNowMs] = useState(trueNow);
  const online = useOnline();
  const ids = [...stopIds].sort().join();

  const refresh = useCallback(async () => {
    if (!ids) return;
    setOutcome(await refreshPredictions(ids.split(',')));
    setNowMs(trueNow());
  }, [ids]);
  useWhileVisible(refresh, REFRESH_MS);
  useWhileVisible(
    useCallback(() => setNowMs(trueNow()), []),
    COUNTDOWN_MS,
  );

  return {
    byStop: predictions.use(),
    outcome: outcome === 'waiting' && !online ? 'offline' : outcome,
    nowMs,
  };
}
