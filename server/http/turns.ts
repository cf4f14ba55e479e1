import pLimit, { type LimitFunction } from 'p-limit';

import { getOrCreate } from '../../src/core/utils/collections';

export type InTurn = <T>(client: string, task: () => Promise<T>) => Promise<T>;

/** Runs at most `atOnce` tasks, and one for each client, so that a client with many holds up only itself. */
export function takeTurns(atOnce: number): InTurn {
  const shared = pLimit(atOnce);
  const queues = new Map<string, { run: LimitFunction; tasks: number }>();
  return (client, task) => {
    const own = getOrCreate(queues, client, () => ({ run: pLimit(1), tasks: 0 }));
    own.tasks++;
    return own.run(() => shared(task)).finally(() => --own.tasks === 0 && queues.delete(client));
  };
}
