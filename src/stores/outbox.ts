import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { type QueuedWrite, queuedWriteSchema, type Write } from '@/core/models/queued-write';
import type { Stop } from '@/core/models/stop';
import { oneAtATime } from '@/core/utils/one-at-a-time';
import { t } from '@/i18n';
import { api } from '@/services/backend/api';
import { asRequestError } from '@/services/backend/request';

import { currentUserId, withAccount } from './account';
import { useConnection } from './connection';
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

/** Why writes are waiting. */
export const useWaitingFor = create<'connection' | 'server'>(() => 'connection');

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

export const discardWritesBy = (userId: string): Promise<boolean> =>
  outbox.set(outbox.get().filter((entry) => entry.authorId !== userId));

const setRefusal = (id: string, refusal: string | null): Promise<boolean> =>
  outbox.set(outbox.get().map((entry) => (entry.id === id ? { ...entry, refusal } : entry)));

const nextToSend = (): QueuedWrite | undefined =>
  outbox.get().find((entry) => !entry.refusal && isSendableBy(entry, currentUserId()));

/** Sends waiting writes in order. One leaves the queue only once the backend has acknowledged it. */
export const flushOutbox = oneAtATime(async () => {
  let sent = 0;
  for (let entry = nextToSend(); entry; entry = nextToSend()) {
    const sending = entry;
    const isUnwatched = (): boolean => !awaited.has(sending.id);
    try {
      await (entry.authorId
        ? withAccount(() => deliver(sending), { background: isUnwatched() })
        : deliver(entry));
      await discardWrite(entry.id, { quiet: true });
      useSentCount.setState((count) => count + 1);
      if (isUnwatched()) sent++;
    } catch (error) {
      const failure = asRequestError(error);
      useWaitingFor.setState(failure.isOffline ? 'connection' : 'server', true);
      // After a 401 it waits for its author to sign in again.
      if (failure.isRetryable || failure.status === 401) break;
      await setRefusal(entry.id, failure.message);
      if (isUnwatched()) notify(t('outbox.refusedNotice', { reason: failure.message }), 'problem');
    }
  }
  if (sent) notify(t('outbox.sentNotice', { count: sent }));
});

export async function retryWrite(id: string): Promise<void> {
  await setRefusal(id, null);
  await flushOutbox();
}

/**
 * Sends a write, or queues it, and says which. It rejects when neither worked, so that the form keeps what was typed.
 * Once `formClosed` aborts, the write goes on like any waiting one, and the outbox keeps it if it is refused.
 */
export async function submitWrite(stop: Stop, write: Write, formClosed?: AbortSignal): Promise<void> {
  const authorId = write.type === 'report' ? null : currentUserId();
  if (authorId === undefined) throw new Error(t('account.expired'));
  const id = randomUUID();
  awaited.add(id);
  formClosed?.addEventListener('abort', () => awaited.delete(id) && notify(t('outbox.stillSending')));
  const entry = { id, authorId, stopId: stop.id, stopName: stop.spokenName, write, refusal: null };
  const stored = await outbox.set([...outbox.get(), entry], { quiet: true });
  const connection = useConnection.getState();
  if (connection === 'online') await flushOutbox();
  else useWaitingFor.setState(connection === 'offline' ? 'connection' : 'server', true);
  const watched = awaited.delete(id);

  const left = outbox.get().find((queued) => queued.id === id);
  if (left && stored && !left.refusal) {
    const waitingFor = isSendableBy(left, currentUserId()) ? useWaitingFor.getState() : 'signIn';
    return notify(`${t('outbox.kept')} ${t(`outbox.waitingFor.${waitingFor}`)}`);
  }
  if (!watched) return;
  if (!left) return notify(t(`outbox.sent.${write.type}`));
  await discardWrite(id, { quiet: true });
  throw new Error(left.refusal ?? t('outbox.notKept'));
}
