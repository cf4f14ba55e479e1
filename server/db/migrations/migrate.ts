import type { Database } from 'better-sqlite3';

import { VERSION_1 } from './version-1';
import { VERSION_2_CLUES } from './version-2-clues';
import { VERSION_2_STOPS } from './version-2-stops';

/** A database at version N has run the first N of these. Add to the list; never edit a released one. */
const MIGRATIONS = [VERSION_1, VERSION_2_STOPS + VERSION_2_CLUES];

export function migrate(sqlite: Database): void {
  const upgrade = sqlite.transaction(() => {
    const version = sqlite.pragma('user_version', { simple: true }) as number;
    if (version > MIGRATIONS.length) throw new Error(`it is from a newer release (version ${version})`);
    if (version === MIGRATIONS.length) return false;
    for (const migration of MIGRATIONS.slice(version)) sqlite.exec(migration);
    sqlite.pragma(`user_version = ${MIGRATIONS.length}`);
    return true;
  });
  // Version 1 left deleted accounts' data in the file's free space.
  if (upgrade.immediate()) sqlite.exec('VACUUM');
}
