import type { LatLon } from '@/core/geometry';
import {
  type AccountChange,
  type Session,
  sessionSchema,
  type SignIn,
  type SignUp,
  type User,
  userSchema,
} from '@/core/models/account';
import { type Clue, type ClueContent, clueSchema, type NewClue } from '@/core/models/clue';
import {
  type NewReport,
  type QueuedClue,
  queuedClueSchema,
  type Report,
  reportSchema,
  type Verdict,
} from '@/core/models/moderation';
import { type Prediction, predictionSchema, type StopAlert, stopAlertSchema } from '@/core/models/realtime';
import { type SavedRoute, savedRouteSchema } from '@/core/models/saved-route';
import { type Stop, stopSchema, type StopWithClues, stopWithCluesSchema } from '@/core/models/stop';
import { areaSchema } from '@/core/models/stop-columns';

import { request } from './request';

const MOST_STOPS = 1000;

const at = (collection: string, id: string, rest = ''): string =>
  `/${collection}/${encodeURIComponent(id)}${rest}`;

export const api = {
  area: (center: LatLon, radiusM: number, alsoIds: string[]): Promise<StopWithClues[]> =>
    request({
      path: '/stops/nearby',
      query: {
        ...center,
        radiusM,
        limit: MOST_STOPS,
        include: 'clues',
        layout: 'columns',
        alsoIds: alsoIds.join() || undefined,
      },
      schema: areaSchema,
    }),
  search: (q: string): Promise<Stop[]> =>
    request({ path: '/stops/search', query: { q }, schema: stopSchema.array() }),
  stop: (id: string): Promise<StopWithClues> =>
    request({ path: at('stops', id), query: { include: 'clues' }, schema: stopWithCluesSchema }),
  alerts: (stopId: string): Promise<StopAlert[]> =>
    request({ path: at('stops', stopId, '/alerts'), schema: stopAlertSchema.array() }),
  predictions: (stopIds: string[]): Promise<Prediction[]> =>
    request({
      ...(stopIds.length === 1
        ? { path: at('stops', stopIds[0]!, '/predictions') }
        : { path: '/predictions', query: { stopIds: stopIds.join() } }),
      schema: predictionSchema.array(),
    }),
  report: (stopId: string, body: NewReport): Promise<void> =>
    request({ method: 'POST', path: at('stops', stopId, '/reports'), body }),

  signUp: (body: SignUp): Promise<Session> =>
    request({ method: 'POST', path: '/auth/signup', body, schema: sessionSchema }),
  signIn: (body: SignIn): Promise<Session> =>
    request({ method: 'POST', path: '/auth/login', body, schema: sessionSchema }),
  signOut: (): Promise<void> => request({ method: 'POST', path: '/auth/logout' }),
  account: (): Promise<User> => request({ path: '/account', schema: userSchema }),
  changeAccount: (body: AccountChange): Promise<User> =>
    request({ method: 'PUT', path: '/account', body, schema: userSchema }),
  deleteAccount: (): Promise<void> => request({ method: 'DELETE', path: '/account' }),
  mergeSavedRoutes: (body: SavedRoute[]): Promise<SavedRoute[]> =>
    request({ method: 'PUT', path: '/saved-routes', body, schema: savedRouteSchema.array() }),

  clues: (stopId: string): Promise<Clue[]> =>
    request({ path: at('stops', stopId, '/clues'), schema: clueSchema.array() }),
  addClue: (body: NewClue): Promise<void> => request({ method: 'POST', path: '/clues', body }),
  editClue: (id: string, body: ClueContent): Promise<void> =>
    request({ method: 'PUT', path: at('clues', id), body }),
  deleteClue: (id: string): Promise<void> => request({ method: 'DELETE', path: at('clues', id) }),
  flagClue: (id: string, reason: string): Promise<void> =>
    request({ method: 'POST', path: at('clues', id, '/flags'), body: { reason } }),

  queuedClues: (): Promise<QueuedClue[]> =>
    request({ path: '/moderation/clues', schema: queuedClueSchema.array() }),
  judgeClue: (body: Verdict): Promise<void> => request({ method: 'POST', path: '/moderation/clues', body }),
  reports: (): Promise<Report[]> => request({ path: '/moderation/reports', schema: reportSchema.array() }),
  dismissReport: (id: string): Promise<void> =>
    request({ method: 'DELETE', path: at('moderation/reports', id) }),
};
