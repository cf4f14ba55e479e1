import { type Beacon, servesPilotRoute, type Stop, type StopWithClues } from '../../src/core/models/stop';
import { loadActiveBeacons } from '../db/beacons';
import { loadRiderClues } from '../db/clues';
import { type LastImport, readLastImport, readMeta } from '../db/meta';
import { loadNetwork } from '../db/stops';
import type { Store } from '../db/store';
import { Refused } from '../refusal';
import { Catalog } from './catalog';

/** What has been read from one version of the database. */
interface Snapshot {
  importedAt: string | undefined;
  lastImport: LastImport | null;
  catalog: Catalog;
  beacons: Beacon[];
  /** By stop id, filled as stops are asked for. */
  json: Map<string, string>;
}

/** Gives stops as riders get them, in step with the database whichever process writes to it. */
export class Directory {
  private newest?: { version: number; loading: Promise<Snapshot> };

  constructor(
    private readonly store: Store,
    private readonly beaconPilot: boolean,
  ) {}

  /** Refuses until stops have been imported. */
  async catalog(): Promise<Catalog> {
    const { catalog } = await this.latest();
    if (catalog.size === 0)
      throw new Refused(503, 'stops_loading', 'Stops are still loading. Try again soon.');
    return catalog;
  }

  async lastImport(): Promise<LastImport | null> {
    return (await this.latest()).lastImport;
  }

  /** Adds to the catalog's stops all that can change between imports: clues and beacons. */
  async withClues(stops: Stop[]): Promise<StopWithClues[]> {
    const snapshot = await this.latest();
    const ids = stops.map(({ id }) => id);
    const cluesByStop = await loadRiderClues(this.store.db, ids);
    return stops.map((stop) => {
      const clues = cluesByStop.get(stop.id) ?? [];
      const beacons = servesPilotRoute(stop)
        ? snapshot.beacons.filter(({ stopId }) => stopId === stop.id)
        : [];
      return { ...stop, beacons, beaconPilot: beacons.length > 0, clueCount: clues.length, clues };
    });
  }

  /** A JSON list of stops without their clues. Each stop's text is kept, which makes nearest and search twice as fast. */
  async toJson(stops: Stop[]): Promise<string> {
    const { json } = await this.latest();
    const unwritten = stops.filter(({ id }) => !json.has(id));
    if (unwritten.length > 0) {
      for (const { clues, ...stop } of await this.withClues(unwritten))
        json.set(stop.id, JSON.stringify(stop));
    }
    return `[${stops.map(({ id }) => json.get(id)).join()}]`;
  }

  private latest(): Promise<Snapshot> {
    const version = this.store.version();
    if (this.newest?.version === version) return this.newest.loading;
    const loading = this.load(this.newest?.loading);
    this.newest = { version, loading };
    loading.catch(() => (this.newest = undefined));
    return loading;
  }

  /** Indexing the stops is the slow part, so only an import repeats it. */
  private async load(previous?: Promise<Snapshot>): Promise<Snapshot> {
    const last = await previous;
    const { db } = this.store;
    const importedAt = await readMeta(db, 'importedAt');
    const catalog =
      last && last.importedAt === importedAt ? last.catalog : new Catalog(await loadNetwork(db));
    const beacons = this.beaconPilot ? await loadActiveBeacons(db) : [];
    return { importedAt, lastImport: await readLastImport(db), catalog, beacons, json: new Map() };
  }
}
