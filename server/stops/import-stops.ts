import { readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { withFeedFiles } from '../adapters/mbta/feed-files';
import type { Progress } from '../adapters/mbta/feed-tables';
import { readBusNetwork } from '../adapters/mbta/gtfs';
import { replaceStops } from '../db/stops';
import type { Store } from '../db/store';

const ABANDONED_AFTER_MS = 3600_000;

/** An import that was killed leaves its download behind. */
function sweepDownloads(dataDir: string): void {
  for (const name of readdirSync(dataDir).filter((file) => /^download-\d+\.zip$/.test(file))) {
    const path = join(dataDir, name);
    if (Date.now() - statSync(path).mtimeMs > ABANDONED_AFTER_MS) rmSync(path, { force: true });
  }
}

/** All or nothing: the whole feed is read and checked before one short transaction stores it. */
export async function importStops(store: Store, source: string, report: Progress): Promise<void> {
  report(`Importing stops from ${source}`);
  sweepDownloads(store.dataDir);
  const downloadPath = join(store.dataDir, `download-${process.pid}.zip`);
  const network = await withFeedFiles(source, downloadPath, (files) => readBusNetwork(files, report)).catch(
    (cause) => {
      throw new Error('The feed was not imported, and no stops were changed', { cause });
    },
  );
  const { added, removed, moved } = await replaceStops(store.db, network);
  report(`Imported ${network.stops.length} stops: ${added} new, ${removed} removed, ${moved} moved.`);
}
