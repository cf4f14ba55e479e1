import { create } from 'zustand';

import { type Session, sessionSchema, type User } from '@/core/models/account';
import { t } from '@/i18n';
import { api } from '@/services/backend/api';
import { asRequestError } from '@/services/backend/request';

import { notify } from './notice';
import { type Persisted, persisted } from './persisted';

export const session: Persisted<Session | null> = persisted({
  name: 'session',
  schema: sessionSchema.nullable(),
  initial: null,
  own: true,
});

export const useUser = (): User | undefined => session.use((current) => current?.user);
/** The user, if they may write and flag clues. */
export const useVolunteer = (): User | undefined =>
  session.use((current) => (current?.user.role === 'rider' ? undefined : current?.user));
export const currentUserId = (): string | undefined => session.get()?.user.id;

/** Counts the refusals that should lead to the Account screen. Navigation listens. */
export const useRefusalCount = create<number>(() => 0);

/**
 * Makes a request that needs an account. A 401 ends the session. A 401 or 403 also leads to the Account
 * screen, unless it ran in the background, where that would pull a rider away from their bus.
 */
export async function withAccount<T>(send: () => Promise<T>, { background = false } = {}): Promise<T> {
  const token = session.get()?.token;
  try {
    return await send();
  } catch (error) {
    const { status } = asRequestError(error);
    if ((status === 401 || status === 403) && token === session.get()?.token) {
      if (status === 401) await session.set(null);
      if (!background) useRefusalCount.setState((count) => count + 1);
      else if (status === 401) notify(t('account.expired'), 'problem');
    }
    throw error;
  }
}

export async function keepUser(user: User): Promise<void> {
  const current = session.get();
  if (current?.user.id === user.id) await session.set({ ...current, user });
}

/** Signs out here at once. With no signal, the backend's record of the token lasts until it expires. */
export async function signOut(): Promise<void> {
  api.signOut().catch(() => {});
  await session.set(null);
}

export async function deleteAccount(): Promise<void> {
  await withAccount(api.deleteAccount);
  await session.set(null);
}
