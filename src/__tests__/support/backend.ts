// The real backend, and what other people do to it while the app is running.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { create } from 'axios';

import { getOrCreate } from '@/core/utils/collections';

import { type Backend, type BackendOptions, startBackend } from '../../../server/__tests__/support/spawn';
import { SAMPLE_SIGN_INS } from '../../../server/sample/facts';

export const backend = {} as Backend;
const http = create({ adapter: 'http', proxy: false });

/** Runs a backend of this file's own, on the sample unless told otherwise. */
export function withBackend(options?: BackendOptions) {
  beforeAll(async () => {
    Object.assign(backend, await startBackend(options));
    process.env.EXPO_PUBLIC_API_URL = backend.url;
  });
  afterAll(() => backend.stop());
}

export async function request(method, path, who?, data?) {
  const headers = {
    Authorization: who && `Bearer ${who.token}`,
    'Content-Type': data ? 'application/json' : false,
  };
  return (await http.request({ method, url: backend.url + path, headers, data })).data;
}

/** Changes the backend's database from another process. */
export function runSql(sql) {
  const script = "new (require('better-sqlite3'))(process.argv[1]).exec(process.argv[2]).close()";
  execFileSync(process.execPath, ['-e', script, join(backend.dataDir, 'navigator.sqlite'), sql]);
}

export async function newAccount(role = 'volunteer') {
  const details = { email: `${randomUUID()}@example.org`, password: 'a long password' };
  return {
    ...details,
    ...(await request('POST', '/auth/signup', null, { ...details, displayName: 'Pat', role })),
  };
}

const moderators = new Map();
export const moderator = () =>
  getOrCreate(moderators, backend.url, () => request('POST', '/auth/login', null, SAMPLE_SIGN_INS.moderator));

export async function addClue(author, stopId, text, content = {}) {
  const { lat, lon } = await request('GET', `/stops/${stopId}`);
  const usual = { kind: 'curb', approachBearingDeg: 90, distanceFromSignFt: 30, permanent: true };
  return request('POST', '/clues', author, {
    id: randomUUID(),
    stopId,
    lat,
    lon,
    text,
    ...usual,
    ...content,
  });
}

export const judge = async ({ id, updatedAt }, action, reason?) =>
  request('POST', '/moderation/clues', await moderator(), { clueId: id, action, reason, updatedAt });

export const queuedClues = async () => request('GET', '/moderation/clues', await moderator());
export const reports = async () => request('GET', '/moderation/reports', await moderator());
