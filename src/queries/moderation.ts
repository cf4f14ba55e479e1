import { queryOptions } from '@tanstack/react-query';

import type { User } from '@/core/models/account';
import type { ListPage, PageRange } from '@/core/models/moderation';
import { t } from '@/i18n';
import { withAccount } from '@/stores/account';

export const PAGE_SIZE = 20;

export type PageReader<Item> = (range: PageRange, signal: AbortSignal) => Promise<ListPage<Item>>;

/** One page of a moderation list. It never reloads under the moderator, so what they decide is what they read. */
export const moderationQuery = <Item>(
  name: string,
  read: PageReader<Item>,
  user: User | undefined,
  offset: number,
) =>
  queryOptions<ListPage<Item>>({
    queryKey: ['moderation', name, user?.id, offset],
    refetchOnWindowFocus: false,
    refetchOnReconnect: ({ state }) => !state.data,
    queryFn({ signal }) {
      // Coming back from the sign-in screen must not lead straight to it again.
      if (user?.role !== 'moderator') throw new Error(t('moderation.moderatorsOnly'));
      return withAccount(() => read({ offset, limit: PAGE_SIZE }, signal));
    },
  });
