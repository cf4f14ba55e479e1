import * as z from 'zod';

import { type StopWithClues, stopWithCluesSchema } from './stop';

const columnsSchema = z
  .record(z.string(), z.array(z.unknown()))
  // A short column would shift its values onto other stops, and a field's default would hide that.
  .refine((columns) => new Set(Object.values(columns).map((values) => values.length)).size <= 1);
type Columns = z.infer<typeof columnsSchema>;

/**
 * Stops and their clues as one list for each field. Like values then lie together, and compress a fifth smaller.
 * Each stop owns the next `clueCount` clues.
 */
export const stopColumnsSchema = z.object({ stops: columnsSchema, clues: columnsSchema });
type StopColumns = z.infer<typeof stopColumnsSchema>;

const toColumns = (rows: Record<string, unknown>[]): Columns =>
  Object.fromEntries(Object.keys(rows[0] ?? {}).map((field) => [field, rows.map((row) => row[field])]));

function toRows(columns: Columns): Record<string, unknown>[] {
  const rows: Record<string, unknown>[] = [];
  for (const [field, values] of Object.entries(columns)) {
    values.forEach((value, index) => ((rows[index] ??= {})[field] = value));
  }
  return rows;
}

export const toStopColumns = (stops: StopWithClues[]): StopColumns => ({
  stops: toColumns(stops.map(({ clues, ...stop }) => ({ ...stop, clueCount: clues.length }))),
  clues: toColumns(stops.flatMap((stop) => stop.clues)),
});

/** Undefined if the counts do not add up, since a clue could then land at the wrong stop. */
function fromStopColumns(columns: StopColumns): unknown {
  const clues = toRows(columns.clues);
  let taken = 0;
  const stops = toRows(columns.stops).map((stop) => ({
    ...stop,
    clues: clues.slice(taken, (taken += Number(stop.clueCount))),
  }));
  return taken === clues.length ? stops : undefined;
}

/** Reads columns, or the plain list that the stand-in backend gives whatever is asked. */
export const areaSchema: z.ZodType<StopWithClues[]> = z
  .union([stopColumnsSchema.transform(fromStopColumns), z.array(z.unknown())])
  .pipe(stopWithCluesSchema.array());
