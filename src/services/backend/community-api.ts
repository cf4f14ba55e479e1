import { type Clue, type ClueContent, clueSchema, type NewClue } from '@/core/models/clue';
import {
  type NewReport,
  type QueuedClue,
  queuedClueSchema,
  type Report,
  reportSchema,
  type Verdict,
} from '@/core/models/moderation';

import { pathTo, request } from './request';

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
  queuedClues: (): Promise<QueuedClue[]> =>
    request({ path: '/moderation/clues', schema: queuedClueSchema.array() }),
  judgeClue: (body: Verdict): Promise<void> => request({ method: 'POST', path: '/moderation/clues', body }),
  reports: (): Promise<Report[]> => request({ path: '/moderation/reports', schema: reportSchema.array() }),
  dismissReport: (id: string): Promise<void> =>
    request({ method: 'DELETE', path: pathTo('moderation/reports', id) }),
};
