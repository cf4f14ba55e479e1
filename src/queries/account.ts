import { queryOptions } from '@tanstack/react-query';

import { api } from '@/services/backend/api';
import { keepUser, withAccount } from '@/stores/account';

/** The signed-in user's account. Reading it picks up a role that the operator has changed. */
export const accountQuery = (userId: string | undefined) =>
  queryOptions({
    queryKey: ['account', userId],
    enabled: userId !== undefined,
    async queryFn() {
      const account = await withAccount(api.account, { background: true });
      await keepUser(account);
      return account;
    },
  });

export const rejectionsQuery = (userId: string) =>
  queryOptions({
    queryKey: ['rejections', userId],
    queryFn: () => withAccount(api.rejections, { background: true }),
  });
