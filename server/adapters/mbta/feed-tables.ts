import type { FeedFile, FeedFiles } from './feed-files';
import { readTable, type RowHandler } from '../../files/table';
import type { Columns } from '../../files/table-header';

export type Progress = (message: string) => void;

const ESSENTIAL_TABLES = ['routes.txt', 'trips.txt', 'stops.txt', 'stop_times.txt'];
const PROGRESS_STEP_BYTES = 16 * 1024 * 1024;
/** A few loose references are everyday faults of a feed. More mean that a table was cut off. */
const LOOSE_SHARE = 0.05;

/** Reads one table of a feed. One that the feed may leave out counts as having no rows. */
export type TableReader = <Name extends string>(
  fileName: string,
  columns: Columns<Name>,
  onRow: RowHandler<Name>,
) => Promise<void>;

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

export function tableReader(files: FeedFiles, report: Progress): TableReader {
  const missing = ESSENTIAL_TABLES.filter((name) => !files.has(name));
  if (missing.length > 0) throw new Error(`it has no ${missing.join(', ')}`);
  return async (name, columns, onRow) => {
    const file = files.get(name);
    if (!file || (file.size === 0 && !ESSENTIAL_TABLES.includes(name))) return;
    await readTable(name, withProgress(name, file, report), columns, onRow);
  };
}

/** Fails when `table` lacks too many of the things that another table names. */
export function requireWhole(table: string, things: string, lacking: number, total: number): void {
  if (lacking > total * LOOSE_SHARE) {
    throw new Error(`${table} looks cut off: it lacks ${lacking} of the feed's ${total} ${things}`);
  }
}
