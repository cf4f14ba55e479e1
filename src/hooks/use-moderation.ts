import { useCallback, useState } from 'react';

import type { QueuedClue, Report, Verdict } from '@/core/models/moderation';
import { t } from '@/i18n';
import { api } from '@/services/backend/api';
import { asRequestError, RequestError } from '@/services/backend/request';
import { session, withAccount } from '@/stores/account';
import { notify } from '@/stores/notice';

import { useRefreshed } from './use-refreshed';

interface Queue {
  clues: QueuedClue[];
  reports: Report[];
}

interface Moderation {
  queue: Queue | null;
  failure: string | null;
  reload(): Promise<void>;
  judge(verdict: Verdict): Promise<void>;
  dismiss(reportId: string): Promise<void>;
}

/** The queue never refreshes on a timer, so a clue cannot change between reading it and approving it. */
export function useModeration(onRemoved: (list: keyof Queue) => void): Moderation {
  const [queue, setQueue] = useState<Queue | null>(null);

  const load = useCallback(async () => {
    // Coming back from the sign-in screen must not lead straight to it again.
    if (session.get()?.user.role !== 'moderator')
      throw new RequestError(403, 'forbidden', t('moderation.moderatorsOnly'));
    const [clues, reports] = await withAccount(() => Promise.all([api.queuedClues(), api.reports()]));
    setQueue({ clues, reports });
  }, []);
  const { failure, refresh: reload } = useRefreshed(load);

  async function settle(
    list: keyof Queue,
    id: string,
    call: () => Promise<void>,
    done: string,
  ): Promise<void> {
    try {
      await withAccount(call);
    } catch (error) {
      if ([404, 409].includes(asRequestError(error).status ?? 0)) reload();
      throw error;
    }
    setQueue((last) => last && { ...last, [list]: last[list].filter((item) => item.id !== id) });
    onRemoved(list);
    notify(done);
  }

  return {
    queue,
    failure: failure?.message ?? null,
    reload,
    judge: (verdict) =>
      settle('clues', verdict.clueId, () => api.judgeClue(verdict), t(`moderation.done.${verdict.action}`)),
    dismiss: (id) => settle('reports', id, () => api.dismissReport(id), t('moderation.done.dismiss')),
  };
}
