import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';

import { describeError } from '../refusal';
import type { Snapshot } from './snapshots';

/** The last reading is served through this many failed polls; after that the feed is down. */
const FAILURES_BRIDGED = 2;
const CLOCK_SKEW_MS = 2 * 60_000;

export interface FeedPlan<Reading extends Snapshot> {
  name: string;
  read: (signal: AbortSignal) => Promise<Reading>;
  everyMs: number;
  timeoutMs: number;
  /** A feed whose own timestamp is older than this is frozen. */
  staleAfterMs: number;
}

/** Reads one feed for all riders, so their number never reaches the agency. */
export class PolledFeed<Reading extends Snapshot> {
  private snapshot: Reading | null = null;
  private failures = 0;
  private firstPoll?: Promise<void>;
  private readonly stopping = new AbortController();

  constructor(
    private readonly plan: FeedPlan<Reading>,
    private readonly now: () => number,
  ) {}

  start(log: FastifyBaseLogger): void {
    const { signal } = this.stopping;
    this.firstPoll = this.poll(log);
    void this.firstPoll.then(async () => {
      while (await sleep(this.plan.everyMs, true, { signal }).catch(() => false)) await this.poll(log);
    });
  }

  stop(): void {
    this.stopping.abort();
  }

  /** Null while the feed is down or frozen. */
  async latest(): Promise<Reading | null> {
    await this.firstPoll;
    return this.snapshot && this.failures <= FAILURES_BRIDGED && !this.isStale(this.snapshot)
      ? this.snapshot
      : null;
  }

  private isStale({ timestampMs }: Reading): boolean {
    return this.now() - timestampMs > this.plan.staleAfterMs;
  }

  private async poll(log: FastifyBaseLogger): Promise<void> {
    const attempt = new AbortController();
    const giveUp = (): void => attempt.abort(new Error('it did not answer in time'));
    const timer = setTimeout(giveUp, this.plan.timeoutMs);
    this.stopping.signal.addEventListener('abort', giveUp);
    try {
      const snapshot = await this.plan.read(attempt.signal);
      if (snapshot.timestampMs > this.now() + CLOCK_SKEW_MS)
        throw new Error('its timestamp is in the future');
      if (this.isStale(snapshot)) throw new Error('its timestamp is too old');
      if (this.failures > 0) log.info(`The ${this.plan.name} feed is back.`);
      [this.snapshot, this.failures] = [snapshot, 0];
    } catch (error) {
      const isNews = this.failures++ === 0 && !this.stopping.signal.aborted;
      if (isNews) log.warn(`The ${this.plan.name} feed failed: ${describeError(error)}`);
    } finally {
      clearTimeout(timer);
      this.stopping.signal.removeEventListener('abort', giveUp);
    }
  }
}
