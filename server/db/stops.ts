import { inBatches } from './batches';
import { reviseClue } from './clues';
import { readMeta, writeMeta } from './meta';
import { bit, type Db, type Tables } from './tables';
import { metersBetween } from '../../src/core/utils/geometry';
import type { BusNetwork, NetworkStop, StoredNetwork } from '../stops/network';

/** Clues written for a sign that has moved farther than this may mislead. */
const MOVED_M = 25;

type StopRow = Tables['stops'];

function toRow(stop: NetworkStop, old: StopRow | undefined): { row: StopRow; moved: boolean } {
  const oldAnchor = old ? { lat: old.anchorLat, lon: old.anchorLon } : stop;
  const moved = Math.max(metersBetween(oldAnchor, stop), metersBetween(old ?? stop, stop)) > MOVED_M;
  const anchor = moved ? stop : oldAnchor;
  const stored = { outdoor: bit(stop.outdoor), routes: JSON.stringify(stop.routes), removed: bit(false) };
  return { row: { ...stop, ...stored, anchorLat: anchor.lat, anchorLon: anchor.lon }, moved };
}

async function recheckCluesAt(db: Db, stopId: string): Promise<void> {
  const approved = db
    .selectFrom('clues')
    .where('stopId', '=', stopId)
    .where('status', 'in', ['approved', 'pending']);
  for (const clue of await approved.select(['id', 'updatedAt']).execute()) {
    await reviseClue(db, clue, { status: 'pending' });
  }
}

/** Makes these the stops, in one transaction. Stops that are gone are hidden, and keep their clues. */
export function replaceStops(
  db: Db,
  network: BusNetwork,
): Promise<Record<'added' | 'removed' | 'moved', number>> {
  return db.transaction().execute(async (trx) => {
    const before = new Map((await trx.selectFrom('stops').selectAll().execute()).map((row) => [row.id, row]));
    const wasServed = (id: string): boolean => before.get(id)?.removed === 0;
    const updates = network.stops.map((stop) => toRow(stop, before.get(stop.id)));
    const moved = updates.filter((update) => update.moved);
    const added = network.stops.filter((stop) => !wasServed(stop.id)).length;

    await trx.updateTable('stops').set({ removed: 1 }).execute();
    for (const batch of inBatches(updates.map((update) => update.row))) {
      await trx.replaceInto('stops').values(batch).execute();
    }
    for (const { row } of moved) await recheckCluesAt(trx, row.id);
    await writeMeta(trx, 'publicRouteIds', JSON.stringify([...network.publicRouteIds]));
    await writeMeta(trx, 'importedAt', new Date().toISOString());

    const removed = [...before.keys()].filter(wasServed).length + added - network.stops.length;
    return { added, removed, moved: moved.length };
  });
}

export async function loadNetwork(db: Db): Promise<StoredNetwork> {
  const rows = await db.selectFrom('stops').selectAll().orderBy('id').execute();
  const stops = rows
    .filter((row) => !row.removed)
    .map(({ id, name, lat, lon, streetSide, outdoor, routes }): NetworkStop => {
      return { id, name, lat, lon, streetSide, outdoor: outdoor === 1, routes: JSON.parse(routes) };
    });
  return {
    stops,
    removedIds: new Set(rows.filter((row) => row.removed).map((row) => row.id)),
    publicRouteIds: new Map(JSON.parse((await readMeta(db, 'publicRouteIds')) ?? '[]')),
  };
}
