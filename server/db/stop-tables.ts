import type { NetworkStop } from '../stops/network';

/** The tables that an import writes. */
export interface StopTables {
  meta: {
    key: 'kind' | 'signingKey' | 'sampleSeeded' | 'importedAt' | 'lastImport' | 'publicRouteIds' | 'trips';
    value: string;
  };
  stops: Omit<NetworkStop, 'outdoor' | 'inRoadway' | 'routes'> & {
    outdoor: 0 | 1;
    inRoadway: 0 | 1;
    /** JSON of `StopRoute[]`. */
    routes: string;
    /** A stop that leaves the feed is kept, with its clues, in case it returns. */
    removed: 0 | 1;
  };
}
