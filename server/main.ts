import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { bytesAt, planFeeds } from './adapters/mbta/live-feeds';
import { runCommand } from './command';
import { openStore } from './db/store';
import type { Api } from './http/context';
import { listen } from './http/listen';
import { SAMPLE_SIGN_INS, SAMPLE_START } from './sample/facts';
import { sampleAlerts, sampleTripUpdates } from './sample/realtime';
import { prepareSample } from './sample/seed';
import { createService } from './service';
import { readSettings } from './settings';
import { keepStopsFresh } from './stops/daily-import';

const WEB_FOLDER = join(__dirname, '../dist/web');
const SHUTDOWN_GRACE_MS = 5000;

/** On a signal, finishes the requests in hand and closes the database. The returned signal fires first. */
function closeOnSignal(api: Api): AbortSignal {
  const closing = new AbortController();
  closing.signal.addEventListener('abort', () => {
    setTimeout(() => api.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    runCommand(async () => api.close());
  });
  for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => closing.abort());
  return closing.signal;
}

runCommand(async () => {
  const { sample, web } = parseArgs({
    options: { sample: { type: 'boolean' }, web: { type: 'boolean' } },
  }).values;
  const settings = readSettings(process.env, sample ? 'sample' : 'real');
  const store = await openStore(settings.dataDir, settings.kind);
  if (sample) await prepareSample(store);

  const api = await createService({
    settings,
    store,
    feeds: sample
      ? planFeeds(sampleTripUpdates, sampleAlerts)
      : planFeeds(bytesAt(settings.tripUpdatesUrl), bytesAt(settings.alertsUrl)),
    web: web ? { folder: WEB_FOLDER, sampleStart: sample ? SAMPLE_START : undefined } : undefined,
  });
  const signal = closeOnSignal(api);
  const url = await listen(api, settings);
  console.log(`${web ? 'Open the app at' : 'The backend is at'} ${url}`);

  if (!sample) return keepStopsFresh({ store, source: settings.gtfsSource, log: api.log, signal });
  console.log('This is sample data: the stops, clues and buses are made up. To sign in:');
  for (const [role, { email, password }] of Object.entries(SAMPLE_SIGN_INS)) {
    console.log(`  ${role}  ${email}  ${password}`);
  }
});
