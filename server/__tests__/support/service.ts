import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openSessions } from '../../accounts/sessions';
import { planFeeds } from '../../adapters/mbta/live-feeds';
import { openStore } from '../../db/store';
import { listen } from '../../http/listen';
import { sampleTables, writeFeed } from '../../sample/feed';
import { SAMPLE_STOPS } from '../../sample/neighborhood';
import { sampleAlerts, sampleTripUpdates } from '../../sample/realtime';
import { createService } from '../../service';
import { readSettings } from '../../settings';
import { importStops } from '../../stops/import-stops';
import { localSettings } from './spawn';

const scratch = mkdtempSync(join(tmpdir(), 'navigator-test-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

export const tempFolder = () => mkdtempSync(join(scratch, 'case-'));

/** A folder with the sample's timetable, after `change` has had its way with the tables. */
export async function feedFolder(change = (_tables) => {}) {
  const [folder, tables] = [tempFolder(), sampleTables()];
  change(tables);
  await writeFeed(folder, tables);
  return folder;
}

/** Makes requests such as `request('PUT /account', { role: 'volunteer' })`. */
export const client =
  (url, token = undefined, headers = {}) =>
  async (route, body = undefined) => {
    const [method, path] = route.split(/ (.*)/s);
    const response = await fetch(url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
  };

export const assertRefused = (answer, status, code) =>
  assert.deepEqual([answer.status, answer.body?.code], [status, code]);

export const STOP = SAMPLE_STOPS[0];

export const draftClue = (changes = {}) => ({
  id: randomUUID(),
  stopId: STOP.id,
  lat: STOP.lat,
  lon: STOP.lon,
  kind: 'curb',
  text: 'The curb dips for a driveway.',
  approachBearingDeg: 90,
  distanceFromSignFt: 30,
  permanent: true,
  ...changes,
});

export const signUp = (changes = {}) => ({
  email: `${randomUUID()}@example.org`,
  password: 'correct horse',
  displayName: 'Volunteer',
  role: 'volunteer',
  ...changes,
});

export const verdict = (clue, action, reason = undefined) => ({
  clueId: clue.id,
  action,
  reason,
  updatedAt: clue.updatedAt,
});

export const flag = (caller, clue, reason = 'The fence is gone.') =>
  caller(`POST /clues/${clue.id}/flags`, { reason });

export const edit = (author, clue, text = 'A hedge has replaced the fence.') =>
  author(`PUT /clues/${clue.id}`, { ...clue, text });

/** The real backend in this process, on loopback and a real database. It has the sample's stops and no clues. */
export async function startService(
  t,
  { source, env, feeds, now = Date.now, web, dataDir = tempFolder() }: any = {},
) {
  const settings = readSettings({ ...localSettings(dataDir), LOG_LEVEL: 'error', ...env }, 'real');
  const store = await openStore(dataDir, 'real');

  /** On a connection of its own, as the admin command does it. */
  async function importFrom(feed, options = {}) {
    const other = await openStore(dataDir, 'real');
    const lines = [];
    await importStops(other, feed, (line) => lines.push(line), options).finally(other.close);
    return lines;
  }
  if (source !== null) await importFrom(source ?? (await feedFolder()));

  feeds ??= planFeeds(sampleTripUpdates, sampleAlerts);
  const api = await createService({ settings, store, feeds, now, web });
  const url = await listen(api, settings);
  t.after(() => {
    api.server.closeAllConnections();
    return api.close();
  });
  const sessions = await openSessions(store.db, now);

  /** A signed-in client, made without the cost of hashing a password. */
  async function as(role) {
    const id = randomUUID();
    const user = {
      id,
      role,
      email: `${id}@example.org`,
      displayName: role,
      createdAt: new Date().toISOString(),
    };
    await store.db
      .insertInto('users')
      .values({ ...user, passwordHash: 'unused' })
      .execute();
    const { token } = await sessions.begin(user);
    return Object.assign(client(url, token), { user, token });
  }

  const [volunteer, moderator] = [await as('volunteer'), await as('moderator')];
  const add = async (changes = {}, author = volunteer) =>
    (await author('POST /clues', draftClue(changes))).body;
  const judge = (clue, action, reason = undefined) =>
    moderator('POST /moderation/clues', verdict(clue, action, reason));
  const addApproved = async (changes = {}, author = volunteer) =>
    (await judge(await add(changes, author), 'approve')).body;
  const anyone = client(url);
  const queue = async () => (await moderator('GET /moderation/clues')).body;

  /** The ids of the clues that reach riders, after checking that every way of asking agrees. */
  async function heard(stopId = STOP.id) {
    const listed = (await anyone(`GET /stops/${stopId}/clues`)).body.map((clue) => clue.id);
    const stop = (await anyone(`GET /stops/${stopId}?include=clues`)).body;
    assert.deepEqual([stop.clues.map((clue) => clue.id), stop.clueCount], [listed, listed.length]);
    return listed;
  }
  return { url, store, importFrom, as, anyone, volunteer, moderator, add, judge, addApproved, heard, queue };
}
