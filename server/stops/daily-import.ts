import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';

import { serviceDay } from '../adapters/mbta/gtfs-calendar';
import { readMeta } from '../db/meta';
import type { Store } from '../db/store';
import { describeError } from '../refusal';

const MINUTE_MS = 60_000;

interface ImportJob {
  store: Store;
  source: string;
  log: FastifyBaseLogger;
  signal: AbortSignal;
}

/** In a process of its own, so that riders are served meanwhile and its memory is given back. */
async function runImport({ store, source, log, signal }: ImportJob): Promise<void> {
  const child = fork(join(__dirname, '../admin.ts'), ['import', source], {
    execArgv: ['-r', require.resolve('tsx/cjs')],
    env: { ...process.env, DATA_DIR: store.dataDir },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    signal,
  });
  createInterface(child.stdout!).on('line', (line) => log.info(line));
  createInterface(child.stderr!).on('line', (line) => log.error(line));
  const [code, killedBy] = (await once(child, 'close')) as [number | null, string | null];
  if (code !== 0) throw new Error(killedBy ? `The import was ended by ${killedBy}` : 'The import failed');
}

/** Imports once each service day, so that a season starts on time. After a failure it waits longer each time, up to an hour. */
export async function keepStopsFresh(job: ImportJob): Promise<void> {
  let waitMinutes = 1;
  while (!job.signal.aborted) {
    try {
      const importedAt = await readMeta(job.store.db, 'importedAt');
      if (!importedAt || serviceDay(Date.parse(importedAt)) !== serviceDay(Date.now())) await runImport(job);
      waitMinutes = 1;
    } catch (error) {
      if (job.signal.aborted) return;
      waitMinutes = Math.min(60, waitMinutes * 2);
      job.log.error(`${describeError(error)}. Trying again in ${waitMinutes} minutes.`);
    }
    await sleep(waitMinutes * MINUTE_MS, undefined, { signal: job.signal }).catch(() => undefined);
  }
}
