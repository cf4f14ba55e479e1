import { type RefObject, useRef, useState } from 'react';

import type { ListPage } from '@/core/models/moderation';
import { queryClient } from '@/queries/client';
import { moderationQuery, PAGE_SIZE, type PageReader } from '@/queries/moderation';
import { asRequestError } from '@/services/backend/request';
import { moveFocus } from '@/services/device/focus';
import { useUser, withAccount } from '@/stores/account';
import { notify, showNotice } from '@/stores/notice';

import { useScreenQuery } from './use-screen-query';

export interface ModerationList<Item> {
  name: 'clues' | 'reports';
  heading: RefObject<unknown>;
  page: ListPage<Item> | undefined;
  offset: number;
  failure: string | null;
  reload: () => void;
  turnTo: (offset: number) => void;
  /** Sends a decision, and takes its item off the page. It rejects if the decision is refused. */
  decide: (id: string, send: () => Promise<void>, done: string) => Promise<void>;
}

export function useModerationList<Item extends { id: string }>(
  name: ModerationList<Item>['name'],
  read: PageReader<Item>,
): ModerationList<Item> {
  const heading = useRef(null);
  const user = useUser();
  const [offset, setOffset] = useState(0);
  const query = moderationQuery(name, read, user, offset);
  const { data: page, error, refetch } = useScreenQuery(query);
  const reload = (): void => void refetch();

  function turnTo(wanted: number): void {
    const next = Math.max(0, wanted);
    // Decisions have shifted the list since that page was last read.
    void queryClient.resetQueries(moderationQuery(name, read, user, next));
    setOffset(next);
    moveFocus(heading);
  }

  async function decide(id: string, send: () => Promise<void>, done: string): Promise<void> {
    await withAccount(send).catch((cause) => {
      const refusal = asRequestError(cause);
      // The caller speaks it, but its card or dialog may not outlast the reload.
      showNotice(refusal.message, 'problem');
      if (refusal.status === 404 || refusal.status === 409) reload();
      throw refusal;
    });
    await queryClient.cancelQueries(query);
    const left = queryClient.setQueryData(
      query.queryKey,
      (last) => last && { items: last.items.filter((item) => item.id !== id), total: last.total - 1 },
    );
    if (left?.total && !left.items.length) turnTo(offset < left.total ? offset : offset - PAGE_SIZE);
    moveFocus(heading);
    notify(done);
  }

  return { name, heading, page, offset, failure: error?.message ?? null, reload, turnTo, decide };
}
