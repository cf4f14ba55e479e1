import type { Stop, StopRoute } from '../../src/core/models/stop';
import {
  type BusNetwork,
  type NetworkStop,
  type Station,
  type TripGroup,
  type StoredNetwork,
  toStop,
} from '../stops/network';
import { readJsonMeta, recordImport, writeMeta } from './meta';
import { checkSites } from './sites';
import { bit, type Db, type Tables } from './tables';

const BATCH_ROWS = 500;

/** Splits rows for insertion, since SQLite caps the parameters of one statement. */
export const inBatches = <T>(rows: T[]): T[][] =>
  Array.from({ length: Math.ceil(rows.length / BATCH_ROWS) }, (_, index) =>
    rows.slice(index * BATCH_ROWS, (index + 1) * BATCH_ROWS),
  );

/**
 * Makes this the network, in one transaction. Stops that are gone are hidden, and keep their clues.
 * Gives what is withheld from riders because its stop has moved.
 */
export function replaceNetwork(db: Db, network: BusNetwork): ReturnType<typeof checkSites> {
  const rows = network.stops.map((stop) => ({
    ...stop,
    outdoor: bit(stop.outdoor),
    inRoadway: bit(stop.inRoadway),
    routes: JSON.stringify(stop.routes),
    removed: bit(false),
  }));
  return db.transaction().execute(async (trx) => {
    await trx.updateTable('stops').set({ removed: 1 }).execute();
    for (const batch of inBatches(rows)) await trx.replaceInto('stops').values(batch).execute();
    await writeMeta(trx, 'publicRouteIds', JSON.stringify([...network.publicRouteIds]));
    await writeMeta(trx, 'trips', JSON.stringify(network.tripGroups));
    await writeMeta(trx, 'stations', JSON.stringify(network.stations));
    await writeMeta(trx, 'importedAt', new Date().toISOString());
    await recordImport(trx, 'imported');
    return checkSites(trx);
  });
}

const fromRow = ({ removed: _, ...row }: Tables['stops']): NetworkStop => ({
  ...row,
  outdoor: row.outdoor === 1,
  inRoadway: row.inRoadway === 1,
  routes: JSON.parse(row.routes) as StopRoute[],
});

/** The stops of the last import. */
export async function loadServedStops(db: Db): Promise<NetworkStop[]> {
  return (await db.selectFrom('stops').selectAll().where('removed', '=', 0).orderBy('id').execute()).map(
    fromRow,
  );
}

/** These stops by id, removed ones included. */
export async function loadStops(db: Db, ids: string[]): Promise<Map<string, Stop>> {
  const rows = await db.selectFrom('stops').selectAll().where('id', 'in', ids).execute();
  return new Map(rows.map((row) => [row.id, toStop(fromRow(row))]));
}

export async function loadNetwork(db: Db): Promise<StoredNetwork> {
  const removed = await db.selectFrom('stops').select('id').where('removed', '=', 1).orderBy('id').execute();
  const tripGroups = (await readJsonMeta<TripGroup[]>(db, 'trips')) ?? [];
  return {
    stops: await loadServedStops(db),
    stations: (await readJsonMeta<Station[]>(db, 'stations')) ?? [],
    removedIds: new Set(removed.map((row) => row.id)),
    publicRouteIds: new Map(await readJsonMeta<[string, string[]][]>(db, 'publicRouteIds')),
    trips: new Map(tripGroups.flatMap(({ trip, ids }) => ids.map((id) => [id, trip] as const))),
  };
}
