import { readTable, type RowHandler } from '../../files/table';
import type { Columns } from '../../files/table-header';
import type { FeedFile, FeedFiles } from './feed-files';

export type Progress = (message: string) => void;

const ESSENTIAL_TABLES = ['routes.txt', 'trips.txt', 'stops.txt', 'stop_times.txt'];
const PROGRESS_STEP_BYTES = 16 * 1024 * 1024;
/** A few loose references are everyday faults of a feed. More mean that a table was cut off. */
const LOOSE_SHARE = 0.05;

export interface FeedTables {
  has: (table: string) => boolean;
  /** Reads one table. One that the feed may leave out counts as having no rows. */
  read: <Name extends string>(
    table: string,
    columns: Columns<Name>,
    onRow: RowHandler<Name>,
  ) => Promise<void>;
  /** Checks that a table has nearly all of the ids that other tables name. */
  expect: (table: string, named: Iterable<string>, found: { has: (id: string) => boolean }) => void;
}

async function* withProgress(name: string, file: FeedFile, report: Progress): AsyncGenerator<Uint8Array> {
  report(`Reading ${name}`);
  let done = 0;
  for await (const chunk of file.bytes()) {
    const step = Math.floor(done / PROGRESS_STEP_BYTES);
    done += chunk.length;
    if (Math.floor(done / PROGRESS_STEP_BYTES) > step) {
      report(`Reading ${name}: ${Math.round((100 * done) / file.size)}%`);
    }
    yield chunk;
  }
}

/** `doubt` is told of a table that looks cut off, and may throw to end the import. */
export function openTables(files: FeedFiles, report: Progress, doubt: (cause: string) => void): FeedTables {
  const missing = ESSENTIAL_TABLES.filter((name) => !files.has(name));
  if (missing.length > 0) throw new Error(`it has no ${missing.join(', ')}`);
  return {
    has: (table) => files.has(table),
    async read(table, columns, onRow) {
      const file = files.get(table);
      if (!file || (file.size === 0 && !ESSENTIAL_TABLES.includes(table))) return;
      await readTable(table, withProgress(table, file, report), columns, onRow);
    },
    expect(table, named, found) {
      const ids = [...named].filter((id) => id !== '');
      const lacking = ids.filter((id) => !found.has(id));
      const cause = `it lacks ${lacking.length} of the ${ids.length} ids that other tables name, such as "${lacking[0]}"`;
      if (lacking.length > ids.length * LOOSE_SHARE) doubt(`${table} looks cut off or mismatched: ${cause}`);
      else if (lacking.length > 0) report(`${table} is used, although ${cause}`);
    },
  };
}
