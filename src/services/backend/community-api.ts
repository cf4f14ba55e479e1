import type * as z from 'zod';

import { type Clue, type ClueContent, clueSchema, type NewClue } from '@/core/models/clue';
import {
  type ClueAtStop,
  clueAtStopSchema,
  type ListPage,
  type NewReport,
  type PageRange,
  queuedClueSchema,
  reportSchema,
  TOTAL_HEADER,
  type Verdict,
} from '@/core/models/moderation';

import { pathTo, request } from './request';

const pagedList =
  <Item>(path: string, item: z.ZodType<Item>) =>
  async (range: PageRange, signal: AbortSignal): Promise<ListPage<Item>> => {
    let total = 0;
    const items = await request({
      path,
      query: { ...range },
      schema: item.array(),
      signal,
      onHeaders: (headers) => (total = Number(headers[TOTAL_HEADER])),
    });
    return { items, total: total || items.length };
  };

export const communityApi = {
  report: (stopId: string, body: NewReport): Promise<void> =>
    request({ method: 'POST', path: pathTo('stops', stopId, '/reports'), body }),
  clues: (stopId: string, signal: AbortSignal): Promise<Clue[]> =>
    request({ path: pathTo('stops', stopId, '/clues'), schema: clueSchema.array(), signal }),
  addClue: (body: NewClue): Promise<void> => request({ method: 'POST', path: '/clues', body }),
  editClue: (id: string, body: ClueContent): Promise<void> =>
    request({ method: 'PUT', path: pathTo('clues', id), body }),
  deleteClue: (id: string): Promise<void> => request({ method: 'DELETE', path: pathTo('clues', id) }),
  flagClue: (id: string, reason: string): Promise<void> =>
    request({ method: 'POST', path: pathTo('clues', id, '/flags'), body: { reason } }),
  rejections: (): Promise<ClueAtStop[]> =>
    request({ path: '/account/rejections', schema: clueAtStopSchema.array() }),
  queuedClues: pagedList('/moderation/clues', queuedClueSchema),
  judgeClue: (body: Verdict): Promise<void> => request({ method: 'POST', path: '/moderation/clues', body }),
  reports: pagedList('/moderation/reports', reportSchema),
  dismissReport: (id: string): Promise<void> =>
    request({ method: 'DELETE', path: pathTo('moderation/reports', id) }),
};
