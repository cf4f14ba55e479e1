import type { AliasableExpression } from 'kysely';

import type { Db } from './tables';
import type { Stop } from '../../src/core/models/stop';
import { type NetworkStop, toStop } from '../stops/network';

export async function countRows(db: Db, query: AliasableExpression<object>): Promise<number> {
  const counting = db.selectFrom(query.as('counted')).select(db.fn.countAll<number>().as('count'));
  return (await counting.executeTakeFirstOrThrow()).count;
}

/** Adds each row's stop, even one that the feed has since removed. */
export async function withStops<Row extends { stopId: string }>(
  db: Db,
  rows: Row[],
): Promise<(Row & { stop: Stop })[]> {
  const ids = rows.map((row) => row.stopId);
  const found = await db
    .selectFrom('stops')
    .select(['id', 'name', 'lat', 'lon', 'streetSide', 'busHeadingDeg'])
    .where('id', 'in', ids)
    .$castTo<NetworkStop>()
    .execute();
  const stops = new Map(found.map((stop) => [stop.id, toStop({ ...stop, routes: [] })]));
  return rows.map((row) => ({ ...row, stop: stops.get(row.stopId)! }));
}
