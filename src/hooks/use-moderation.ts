import type { QueuedClue, Report, Verdict } from '@/core/models/moderation';
import { t } from '@/i18n';
import { queryClient } from '@/queries/client';
import { queueQuery } from '@/queries/moderation';
import { api } from '@/services/backend/api';
import { asRequestError } from '@/services/backend/request';
import { withAccount } from '@/stores/account';
import { notify } from '@/stores/notice';

import { useScreenQuery } from './use-screen-query';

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
  const { data: queue = null, error: failure, refetch } = useScreenQuery(queueQuery);
  const reload = async (): Promise<void> => void (await refetch());

  async function settle(
    list: keyof Queue,
    id: string,
    call: () => Promise<void>,
    done: string,
  ): Promise<void> {
    try {
      await withAccount(call);
    } catch (error) {
      if ([404, 409].includes(asRequestError(error).status ?? 0)) void reload();
      throw error;
    }
    queryClient.setQueryData(queueQuery.queryKey, (last) => last && { ...last, [list]: last[list].filter((item) => item.id !== id) });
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
