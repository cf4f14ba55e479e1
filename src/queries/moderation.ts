import { queryOptions } from '@tanstack/react-query';

import { t } from '@/i18n';
import { api } from '@/services/backend/api';
import { session, withAccount } from '@/stores/account';

export const queueQuery = queryOptions({
  queryKey: ['moderation'],
  async queryFn() {
    // Coming back from the sign-in screen must not lead straight to it again.
    if (session.get()?.user.role !== 'moderator') throw new Error(t('moderation.moderatorsOnly'));
    const [clues, reports] = await withAccount(() => Promise.all([api.queuedClues(), api.reports()]));
    return { clues, reports };
  },
});
