import { useRef, useState } from 'react';

import { notify } from '@/stores/notice';

interface Action {
  busy: boolean;
  /** Runs one task at a time. If it fails, its message is spoken and shown. */
  run: (task: () => Promise<unknown>) => void;
}

export function useAction(onFailure = (message: string): void => notify(message, 'problem')): Action {
  const [busy, setBusy] = useState(false);
  // State alone would let a quick second press through.
  const running = useRef(false);

  async function run(task: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await task();
    } catch (error) {
      onFailure((error as Error).message);
    }
    running.current = false;
    setBusy(false);
  }

  return { busy, run: (task) => void run(task) };
}
