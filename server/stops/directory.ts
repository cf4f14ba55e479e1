import type { RiderClue } from '../../src/core/models/clue';
import type { Stop, StopWithClues } from '../../src/core/models/stop';
import { loadActiveBeacons } from '../db/beacons';
import { countRiderClues, loadRiderClues } from '../db/clues';
import { readMeta } from '../db/meta';
import { loadNetwork } from '../db/stops';
import type { Store } from '../db/store';
import { Refused } from '../refusal';
import { Catalog } from './catalog';

interface Loaded {
  importedAt: string | undefined;
  catalog: Catalog;
  /** By stop id. A stop's are read when first asked for, as reading them all would hold riders up. */
  clues: Map<string, RiderClue[]>;
}

/** Keeps the catalog and riders' clues in step with the database, whichever process writes to it. */
export class Directory {
  private newest?: { version: number; loading: Promise<Loaded> };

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

  async withClues(stops: Stop[]): Promise<StopWithClues[]> {
    const loaded = await this.latest();
    const unread = stops.map((stop) => stop.id).filter((id) => !loaded.clues.has(id));
    if (unread.length > 0) await this.readClues(loaded, unread);
    return stops.map((stop) => ({ ...stop, clues: loaded.clues.get(stop.id)! }));
  }

  /** Call after this process changes which clues are approved at a stop. */
  async refreshClues(stopId: string): Promise<void> {
    await this.readClues(await this.latest(), [stopId]);
  }

  private async readClues({ catalog, clues }: Loaded, stopIds: string[]): Promise<void> {
    for (const [stopId, list] of await loadRiderClues(this.store.db, stopIds)) {
      clues.set(stopId, list);
      catalog.setClueCount(stopId, list.length);
    }
  }

  private latest(): Promise<Loaded> {
    const version = this.store.outsideVersion();
    if (this.newest?.version === version) return this.newest.loading;
    const loading = this.load(this.newest?.loading);
    this.newest = { version, loading };
    loading.catch(() => (this.newest = undefined));
    return loading;
  }

  /** Indexing the stops is the slow part, so only an import repeats it. */
  private async load(previous?: Promise<Loaded>): Promise<Loaded> {
    const last = await previous;
    const { db } = this.store;
    const importedAt = await readMeta(db, 'importedAt');
    const catalog =
      last && last.importedAt === importedAt ? last.catalog : new Catalog(await loadNetwork(db));
    catalog.update(this.beaconPilot ? await loadActiveBeacons(db) : [], await countRiderClues(db));
    return { importedAt, catalog, clues: new Map() };
  }
}
