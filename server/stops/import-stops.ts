import { readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { withFeedFiles } from '../adapters/mbta/feed-files';
import { openTables, type Progress } from '../adapters/mbta/feed-tables';
import { readBusNetwork } from '../adapters/mbta/gtfs';
import { recordImport } from '../db/meta';
import { loadServedStops, replaceNetwork } from '../db/stops';
import type { Store } from '../db/store';
import { compareStops } from './stop-changes';

const ABANDONED_AFTER_MS = 3600_000;

/** An import that was killed leaves its download behind. */
function sweepDownloads(dataDir: string): void {
  for (const name of readdirSync(dataDir).filter((file) => /^download-\d+\.zip$/.test(file))) {
    const path = join(dataDir, name);
    if (Date.now() - statSync(path).mtimeMs > ABANDONED_AFTER_MS) rmSync(path, { force: true });
  }
}

export interface ImportOptions {
  /** Takes a feed that looks cut off or changes too much. */
  force?: boolean;
  /** Decides the season. */
  now?: () => number;
}

class SuspectFeed extends Error {
  constructor(reason: string) {
    super(`${reason}. If the feed is right, import it with --force`);
  }
}

/** All or nothing: the whole feed is read and checked before one short transaction stores it. */
export async function importStops(
  { db, dataDir }: Store,
  source: string,
  report: Progress,
  { force = false, now = Date.now }: ImportOptions = {},
): Promise<void> {
  const doubt = (reason: string): void => {
    if (!force) throw new SuspectFeed(reason);
    report(`Forced, although ${reason}`);
  };
  report(`Importing stops from ${source}`);
  try {
    sweepDownloads(dataDir);
    const network = await withFeedFiles(source, join(dataDir, `download-${process.pid}.zip`), (files) =>
      readBusNetwork(openTables(files, report, doubt), now()),
    );
    const { summary, doubts } = compareStops(await loadServedStops(db), network.stops);
    if (doubts.length > 0) doubt(doubts.join(', and '));
    const { clues, beaconStopIds } = await replaceNetwork(db, network);
    if (clues > 0) report(`Clues withheld for a moderator to check, because their stops moved: ${clues}`);
    if (beaconStopIds.length > 0) {
      report(
        `Beacons withheld at stops that moved, until their file is loaded again: ${beaconStopIds.join(', ')}`,
      );
    }
    report(`Imported ${network.stops.length} stops: ${summary}.`);
  } catch (cause) {
    await recordImport(db, cause instanceof SuspectFeed ? 'refused' : 'failed');
    throw new Error('The feed was not imported, and no stops were changed', { cause });
  }
}
