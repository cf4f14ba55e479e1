import { randomUUID } from 'node:crypto';

import type { ListPage, NewReport, PageRange, Report } from '../../src/core/models/moderation';
import { countRows, withStops } from './lists';
import type { Db } from './tables';

export async function addReport(
  db: Db,
  stopId: string,
  { id = randomUUID(), reason }: NewReport,
): Promise<string> {
  const createdAt = new Date().toISOString();
  await db.insertInto('reports').orIgnore().values({ id, stopId, reason, createdAt, dismissed: 0 }).execute();
  return id;
}

export async function listReports(db: Db, { offset, limit }: PageRange): Promise<ListPage<Report>> {
  const open = db
    .selectFrom('reports')
    .select(['id', 'stopId', 'reason', 'createdAt'])
    .where('dismissed', '=', 0);
  const rows = await open.orderBy('createdAt').limit(limit).offset(offset).execute();
  return { items: await withStops(db, rows), total: await countRows(db, open) };
}

/** The text goes but the id stays, so that a replayed report does not return to the queue. */
export async function dismissReport(db: Db, id: string): Promise<void> {
  await db.updateTable('reports').set({ dismissed: 1, reason: '' }).where('id', '=', id).execute();
}
