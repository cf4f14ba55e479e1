import { useCallback, useRef, useState } from 'react';

import { asRequestError, type RequestError } from '@/services/backend/request';

import { useWhileVisible } from './use-while-visible';

interface Refreshed {
  /** Whether this `load` has been tried yet. */
  settled: boolean;
  failure: RequestError | null;
  refresh(): Promise<void>;
}

/** Runs `load` as `useWhileVisible` does, and says how it last went. */
export function useRefreshed(load: () => Promise<unknown>, everyMs?: number): Refreshed {
  const [last, setLast] = useState<{ turn: number; load: unknown; failure: RequestError | null }>();
  const turns = useRef(0);

  const refresh = useCallback(async () => {
    const turn = ++turns.current;
    const failure = await load().then(() => null, asRequestError);
    // A request that times out does so after later ones have been answered.
    setLast((before) => (before && before.turn > turn ? before : { turn, load, failure }));
  }, [load]);
  useWhileVisible(refresh, everyMs);

  const settled = last?.load === load;
  return { settled, failure: settled ? last.failure : null, refresh };
}
