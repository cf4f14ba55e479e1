import { randomUUID } from 'node:crypto';

import type { Backend } from '../../server/__tests__/support/spawn';

export async function request(backend: Backend, path: string, body?: object, token?: string) {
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
  const { token } = await request(backend, '/auth/signup', {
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

type ClueRow = [bearingDeg: number, feet: number, text: string];

export async function addClues(backend: Backend, token: string, stopId: string, clues: ClueRow[]) {
  const { lat, lon } = await request(backend, `/stops/${stopId}`);
  return Promise.all(
    clues.map(([approachBearingDeg, distanceFromSignFt, text]) => {
      const content = { kind: 'other', text, approachBearingDeg, distanceFromSignFt, permanent: true };
      return request(backend, '/clues', { id: randomUUID(), stopId, lat, lon, ...content }, token);
    }),
  );
}

export async function addApprovedClues(backend: Backend, stopId: string, clues: ClueRow[]) {
  const { token } = await newModerator(backend);
  for (const { id, updatedAt } of await addClues(backend, token, stopId, clues))
    await request(backend, '/moderation/clues', { clueId: id, action: 'approve', updatedAt }, token);
}
