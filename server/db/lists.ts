import type { AliasableExpression } from 'kysely';

import type { Stop } from '../../src/core/models/stop';
import { loadStops } from './stops';
import type { Db } from './tables';

export async function countRows(db: Db, query: AliasableExpression<object>): Promise<number> {
  const counting = db.selectFrom(query.as('counted')).select(db.fn.countAll<number>().as('count'));
  return (await counting.executeTakeFirstOrThrow()).count;
}

/** Adds each row's stop, even one that the feed has since removed. */
export async function withStops<Row extends { stopId: string }>(
  db: Db,
  rows: Row[],
): Promise<(Row & { stop: Stop })[]> {
  const stops = await loadStops(
    db,
    rows.map((row) => row.stopId),
  );
  return rows.map((row) => ({ ...row, stop: stops.get(row.stopId)! }));
}
