import { randomUUID } from 'node:crypto';

import type { Backend } from '../../server/__tests__/support/spawn';

export async function call(backend: Backend, path: string, body?: object, token?: string) {
  const response = await fetch(backend.url + path, {
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${path} answered ${response.status}: ${text}`);
  return text && JSON.parse(text);
}

export async function newVolunteer(backend: Backend) {
  const signIn = { email: `${randomUUID()}@example.org`, password: 'a long password' };
  const { token } = await call(backend, '/auth/signup', {
    ...signIn,
    displayName: 'Robin',
    role: 'volunteer',
  });
  return { ...signIn, token };
}

export async function newModerator(backend: Backend) {
  const account = await newVolunteer(backend);
  await backend.admin('moderator', account.email);
  return account;
}

export async function addApprovedClues(
  backend: Backend,
  stopId: string,
  clues: [bearingDeg: number, feet: number, text: string][],
) {
  const { token } = await newModerator(backend);
  const { lat, lon } = await call(backend, `/stops/${stopId}`);
  for (const [approachBearingDeg, distanceFromSignFt, text] of clues) {
    const content = { kind: 'other', text, approachBearingDeg, distanceFromSignFt, permanent: true };
    const added = await call(backend, '/clues', { id: randomUUID(), stopId, lat, lon, ...content }, token);
    const verdict = { clueId: added.id, action: 'approve', updatedAt: added.updatedAt };
    await call(backend, '/moderation/clues', verdict, token);
  }
}
