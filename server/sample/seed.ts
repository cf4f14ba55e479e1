import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import type { User } from '../../src/core/models/account';
import type { Clue } from '../../src/core/models/clue';
import { createUser, findUserByEmail } from '../accounts/users';
import { addClue } from '../clues/authoring';
import { flagClue } from '../clues/flags';
import { judgeClue } from '../clues/review';
import { replaceBeacons } from '../db/beacons';
import { readMeta, writeMeta } from '../db/meta';
import { addReport } from '../db/reports';
import type { Store } from '../db/store';
import type { Db } from '../db/tables';
import { importStops } from '../stops/import-stops';
import { APPROVED_CLUES, FLAG_REASON, FLAGGED_CLUE, PENDING_CLUE, PROBLEM_REPORT } from './clues';
import { SAMPLE_SIGN_INS, SAMPLE_STOP_IDS } from './facts';
import { sampleTables, writeFeed } from './feed';
import { SAMPLE_STOPS } from './neighborhood';

const BEACONS = [SAMPLE_STOP_IDS.nearest, SAMPLE_STOP_IDS.twin].map((stopId, index) => ({
  id: `${stopId}-beacon`,
  stopId,
  uuid: '5a3b1e00-0000-4000-8000-000000000000',
  major: 1,
  minor: index + 1,
  txPowerDbm: -59,
  active: true,
}));

async function ensureAccount(db: Db, role: keyof typeof SAMPLE_SIGN_INS, displayName: string): Promise<User> {
  const signIn = SAMPLE_SIGN_INS[role];
  return (await findUserByEmail(db, signIn.email)) ?? createUser(db, { ...signIn, role, displayName });
}

async function write(
  db: Db,
  author: User,
  [number, bearing, feet, kind, text]: typeof PENDING_CLUE,
): Promise<Clue> {
  const stop = SAMPLE_STOPS[number - 1]!;
  const place = { stopId: stop.id, lat: stop.lat, lon: stop.lon };
  const content = {
    kind,
    text,
    approachBearingDeg: bearing,
    distanceFromSignFt: feet,
    permanent: true,
  } as const;
  return (await addClue(db, author, { id: randomUUID(), ...place, ...content }, () => stop)).clue;
}

const approve = (db: Db, { id, updatedAt }: Clue): Promise<Clue> =>
  judgeClue(db, { clueId: id, action: 'approve', updatedAt });

/** Imports the sample's stops and, the first time, adds its clues by the same rules as a volunteer's. */
export async function prepareSample(store: Store): Promise<void> {
  const { db } = store;
  const feedFolder = join(store.dataDir, 'gtfs');
  await writeFeed(feedFolder, sampleTables());
  await importStops(store, feedFolder, () => undefined);
  const [volunteer, moderator] = await Promise.all([
    ensureAccount(db, 'volunteer', 'Volunteer'),
    ensureAccount(db, 'moderator', 'Moderator'),
  ]);
  if (await readMeta(db, 'sampleSeeded')) return;

  // A first start that was cut short may have left some.
  await db.deleteFrom('clues').execute();
  await replaceBeacons(db, BEACONS);
  // The twin stop's clues are someone else's, so that the volunteer has some to flag.
  for (const clue of APPROVED_CLUES)
    await approve(db, await write(db, clue[0] === 2 ? moderator : volunteer, clue));
  const flagged = await approve(db, await write(db, moderator, FLAGGED_CLUE));
  await flagClue(db, volunteer, flagged.id, FLAG_REASON);
  await write(db, volunteer, PENDING_CLUE);
  await addReport(db, PROBLEM_REPORT.stopId, { reason: PROBLEM_REPORT.reason });
  await writeMeta(db, 'sampleSeeded', 'yes');
}
