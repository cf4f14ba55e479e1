import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { feedFolder } from './service';

export const ALL_STOPS = 'GET /stops/nearby?lat=42.4&lon=-70.7&limit=100';

/** The sample's timetable, with the text of every table, or of `only` one, rewritten. */
export async function rewritten(rewrite, only = undefined) {
  const folder = await feedFolder();
  for (const name of only ? [only] : readdirSync(folder)) {
    writeFileSync(join(folder, name), rewrite(readFileSync(join(folder, name), 'utf8')));
  }
  return folder;
}

export const byLine = (change) => (text) => change(text.split('\r\n')).join('\n');
export const keepRows = (count) => byLine((lines) => lines.slice(0, count + 1));

/** Adds a trip through these sample stops. */
export function addTrip(tables, trip, stops) {
  const trip_id = `added-${tables['trips.txt'].length}`;
  tables['trips.txt'].push({ trip_id, direction_id: 1, ...trip });
  tables['stop_times.txt'].push(
    ...stops.map((stop, index) => ({ trip_id, stop_id: `sample-${stop}`, stop_sequence: index })),
  );
}
