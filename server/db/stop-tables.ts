/** The tables that an import writes. */
export interface StopTables {
  meta: { key: 'kind' | 'signingKey' | 'importedAt' | 'publicRouteIds' | 'sampleSeeded'; value: string };
  stops: {
    id: string;
    name: string;
    lat: number;
    lon: number;
    streetSide: string;
    busHeadingDeg?: number | null;
    outdoor: 0 | 1;
    /** JSON of `StopRoute[]`. */
    routes: string;
    /** A stop that leaves the feed is kept, with its clues, in case it returns. */
    removed: 0 | 1;
    /** Where it stood when its clues were last sent for checking, so that small moves add up. */
    anchorLat: number;
    anchorLon: number;
  };
}
