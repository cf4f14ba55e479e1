import { loadActiveBeacons } from '../db/beacons';
import { loadRiderClues } from '../db/clues';
import { loadNetwork } from '../db/stops';
import type { Store } from '../db/store';
import { Refused } from '../refusal';
import { Catalog } from './catalog';

/** Keeps the catalog in step with the database, whichever process writes to it. */
export class Directory {
  private loaded?: { version: number; catalog: Promise<Catalog> };

  constructor(
    private readonly store: Store,
    private readonly beaconPilot: boolean,
  ) {}

  /** Refuses until stops have been imported. */
  async catalog(): Promise<Catalog> {
    const catalog = await this.latest();
    if (catalog.size === 0)
      throw new Refused(503, 'stops_loading', 'Stops are still loading. Try again soon.');
    return catalog;
  }

  /** Call after this process changes which clues are approved at a stop. */
  async refreshClues(stopId: string): Promise<void> {
    const catalog = await this.latest();
    catalog.setClues(stopId, (await loadRiderClues(this.store.db, stopId)).get(stopId) ?? []);
  }

  private latest(): Promise<Catalog> {
    const version = this.store.outsideVersion();
    if (this.loaded?.version === version) return this.loaded.catalog;
    const catalog = this.load();
    this.loaded = { version, catalog };
    catalog.catch(() => (this.loaded = undefined));
    return catalog;
  }

  private async load(): Promise<Catalog> {
    const source = await this.store.db.transaction().execute(async (trx) => ({
      ...(await loadNetwork(trx)),
      beacons: this.beaconPilot ? await loadActiveBeacons(trx) : [],
      clues: await loadRiderClues(trx),
    }));
    return new Catalog(source);
  }
}
