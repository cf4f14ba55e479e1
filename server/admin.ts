import { randomBytes } from 'node:crypto';
import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import type { User } from '../src/core/models/account';
import { servesPilotRoute } from '../src/core/models/stop';
import { findUserByEmail, resetPassword, suspendUser, updateUser } from './accounts/users';
import { runCommand } from './command';
import { replaceBeacons } from './db/beacons';
import { loadServedStops } from './db/stops';
import { databasePath, openStore, type Store } from './db/store';
import { readSettings } from './settings';
import { readBeaconFile } from './stops/beacon-file';
import { type ImportOptions, importStops } from './stops/import-stops';

const PROGRAM = require.main === module ? 'npm run admin --' : 'bus-stop-navigator admin';
const USAGE = `Usage: ${PROGRAM} COMMAND
  moderator EMAIL  make that account a moderator
  password EMAIL   give that account a new password, and print it
  suspend EMAIL    end that account's access, and drop its flags and unreviewed clues
  beacons FILE     replace all beacons with those in a CSV file
  import SOURCE    import stops from a GTFS web address, zip or folder
    --force        even if the feed looks cut off or changes over a tenth of the stops
  backup FILE      copy the database, even while it is being served
DATA_DIR names the data folder.`;

async function requireUser({ db }: Store, email: string): Promise<User> {
  const user = await findUserByEmail(db, email.trim().toLowerCase());
  if (!user) throw new Error(`No account has the email ${email}. Sign up in the app first.`);
  return user;
}

const COMMANDS: Record<string, (store: Store, argument: string, options: ImportOptions) => Promise<void>> = {
  async moderator(store, email) {
    const user = await updateUser(store.db, await requireUser(store, email), { role: 'moderator' });
    console.log(`${user.email} is now a moderator.`);
  },

  async password(store, email) {
    const user = await requireUser(store, email);
    const password = randomBytes(8)
      .toString('hex')
      .replace(/(.{4})\B/g, '$1-');
    await resetPassword(store.db, user, password);
    console.log(`${user.email} is signed out everywhere. The new password is: ${password}`);
  },

  async suspend(store, email) {
    const user = await requireUser(store, email);
    const { flags, clues, restored } = await suspendUser(store.db, user);
    console.log(`${user.email} is suspended.`);
    console.log(`Flags dropped: ${flags}. Unreviewed clues dropped: ${clues}. Clues restored: ${restored}.`);
  },

  async beacons({ db }, path) {
    const stops = await loadServedStops(db);
    const beacons = await readBeaconFile(path, new Set(stops.map((stop) => stop.id))).catch((cause) => {
      throw new Error('No beacons were changed', { cause });
    });
    await replaceBeacons(db, beacons);
    const active = beacons.filter((beacon) => beacon.active);
    console.log(`Loaded ${beacons.length} beacons, ${active.length} of them active.`);
    for (const { id, routes } of stops.filter((stop) => active.some((beacon) => beacon.stopId === stop.id))) {
      const isPilot = servesPilotRoute({ routeIds: routes.map((route) => route.routeId) });
      if (!isPilot) console.log(`Stop ${id} is not on a pilot route, so riders will not get its beacons.`);
    }
  },

  import: (store, source, options) => importStops(store, source, console.log, options),

  async backup(store, path) {
    if (existsSync(path)) throw new Error(`${path} already exists. Name a new file.`);
    // Under another name until it is whole, and private from its first byte.
    const draft = `${path}.partial`;
    rmSync(draft, { force: true });
    writeFileSync(draft, '', { mode: 0o600 });
    await store.backUpTo(draft);
    renameSync(draft, path);
    console.log(`Backed up to ${path}.`);
  },
};

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' }, force: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);
  const [name = '', argument, ...extra] = positionals;
  const isImport = name === 'import';
  if (!Object.hasOwn(COMMANDS, name) || !argument || extra.length > 0) throw new Error(USAGE);
  if (values.force && !isImport) throw new Error('Only import takes --force.');
  // When the server runs the daily import, that ends with it.
  if (process.channel) {
    process.once('disconnect', () => process.exit(1));
    process.channel.unref();
  }

  const { dataDir } = readSettings(process.env, 'real');
  if (!isImport && !existsSync(databasePath(dataDir))) {
    throw new Error(`There is no database in ${dataDir}. Set DATA_DIR to the server's data folder.`);
  }
  const store = await openStore(dataDir, isImport ? 'real' : undefined);
  await COMMANDS[name]!(store, argument, values).finally(store.close);
});
