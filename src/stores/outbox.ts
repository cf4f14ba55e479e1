import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { type QueuedWrite, queuedWriteSchema, type Write } from '@/core/models/queued-write';
import type { Stop } from '@/core/models/stop';
import { oneAtATime } from '@/core/utils/one-at-a-time';
import { t } from '@/i18n';
import { api } from '@/services/backend/api';
import { asRequestError } from '@/services/backend/request';

import { currentUserId, withAccount } from './account';
import { useOnline } from './connection';
import { notify } from './notice';
import { type Persisted, persisted } from './persisted';

export const outbox: Persisted<QueuedWrite[]> = persisted({
  name: 'outbox',
  schema: queuedWriteSchema.array(),
  initial: [],
  own: true,
});

/** Counts the writes that have gone through, so that open lists know to reload. */
export const useSentCount = create<number>(() => 0);

/** Writes whose author is watching for the result, and so is told by their screen. */
const awaited = new Set<string>();

export const isSendableBy = (entry: QueuedWrite, userId: string | undefined): boolean =>
  entry.authorId === null || entry.authorId === userId;

function deliver({ id, stopId, write }: QueuedWrite): Promise<void> {
  switch (write.type) {
    case 'add':
      return api.addClue(write.clue);
    case 'edit':
      return api.editClue(write.clueId, write.content);
    case 'delete':
      return api.deleteClue(write.clueId);
    case 'flag':
      return api.flagClue(write.clueId, write.reason);
    case 'report':
      return api.report(stopId, { id, reason: write.reason });
  }
}

export const discardWrite = (id: string, { quiet = false } = {}): Promise<boolean> =>
  outbox.set(
    outbox.get().filter((entry) => entry.id !== id),
    { quiet },
  );

const setRefusal = (id: string, refusal: string | null): Promise<boolean> =>
  outbox.set(outbox.get().map((entry) => (entry.id === id ? { ...entry, refusal } : entry)));

const nextToSend = (): QueuedWrite | undefined =>
  outbox.get().find((entry) => !entry.refusal && isSendableBy(entry, currentUserId()));

/** Sends waiting writes in order. One leaves the queue only once the backend has acknowledged it. */
export const flushOutbox = oneAtATime(async () => {
  let sent = 0;
  for (let entry = nextToSend(); entry; entry = nextToSend()) {
    const sending = entry;
    const background = !awaited.has(entry.id);
    try {
      await (entry.authorId ? withAccount(() => deliver(sending), { background }) : deliver(entry));
      await discardWrite(entry.id, { quiet: true });
      useSentCount.setState((count) => count + 1);
      if (background) sent++;
    } catch (error) {
      const failure = asRequestError(error);
      // After a 401 it waits for its author to sign in again.
      if (failure.isRetryable || failure.status === 401) break;
      await setRefusal(entry.id, failure.message);
      if (background) notify(t('outbox.refusedNotice', { reason: failure.message }), 'problem');
    }
  }
  if (sent) notify(t('outbox.sentNotice', { count: sent }));
});

export async function retryWrite(id: string): Promise<void> {
  await setRefusal(id, null);
  await flushOutbox();
}

/** Sends a write, or queues it, and says which. It rejects when neither worked, so that the form keeps what was typed. */
export async function submitWrite(stop: Stop, write: Write): Promise<void> {
  const authorId = write.type === 'report' ? null : currentUserId();
  if (authorId === undefined) throw new Error(t('account.expired'));
  const id = randomUUID();
  awaited.add(id);
  const entry = { id, authorId, stopId: stop.id, stopName: stop.spokenName, write, refusal: null };
  const stored = await outbox.set([...outbox.get(), entry], { quiet: true });
  if (useOnline.getState()) await flushOutbox();
  awaited.delete(id);

  const left = outbox.get().find((queued) => queued.id === id);
  if (!left) return notify(t(`outbox.sent.${write.type}`));
  if (stored && !left.refusal)
    return notify(t(isSendableBy(left, currentUserId()) ? 'outbox.queued' : 'outbox.queuedSignedOut'));
  await discardWrite(id, { quiet: true });
  throw new Error(left.refusal ?? t('outbox.notKept'));
}
