import {
  type AccountChange,
  type Session,
  sessionSchema,
  type SignIn,
  type SignUp,
  type User,
  userSchema,
} from '@/core/models/account';
import { type MergeOrder, type SavedRoute, savedRouteSchema } from '@/core/models/saved-route';

import { request } from './request';

export const accountApi = {
  signUp: (body: SignUp): Promise<Session> =>
    request({ method: 'POST', path: '/auth/signup', body, schema: sessionSchema }),
  signIn: (body: SignIn): Promise<Session> =>
    request({ method: 'POST', path: '/auth/login', body, schema: sessionSchema }),
  signOut: (): Promise<void> => request({ method: 'POST', path: '/auth/logout' }),
  account: (): Promise<User> => request({ path: '/account', schema: userSchema }),
  changeAccount: (body: AccountChange): Promise<User> =>
    request({ method: 'PUT', path: '/account', body, schema: userSchema }),
  deleteAccount: (): Promise<void> => request({ method: 'DELETE', path: '/account' }),
  mergeSavedRoutes: (body: SavedRoute[], order: MergeOrder): Promise<SavedRoute[]> =>
    request({
      method: 'PUT',
      path: '/saved-routes',
      query: { order },
      body,
      schema: savedRouteSchema.array(),
    }),
};
