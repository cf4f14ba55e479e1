import { type LatLon, metersBetween } from '../utils/geometry';

/** The phone can guide to any stop this close with no signal. */
export const CACHE_RADIUS_M = 2000;
/** The backend learns only which cell of this grid the rider is in, about 550 by 410 m. */
const GRID_DEG = 0.005;
/** Adds half a cell's diagonal, so that the cache covers its radius from anywhere in the cell. */
export const AREA_RADIUS_M = CACHE_RADIUS_M + 350;

const snap = (degrees: number): number => Number((Math.round(degrees / GRID_DEG) * GRID_DEG).toFixed(3));

export const coarsePosition = ({ lat, lon }: LatLon): LatLon => ({ lat: snap(lat), lon: snap(lon) });

/** The stops within `radiusM`, nearest first. */
export function stopsAround<S extends LatLon>(stops: S[], here: LatLon, radiusM: number): S[] {
  return stops
    .map((stop) => ({ stop, meters: metersBetween(here, stop) }))
    .filter(({ meters }) => meters <= radiusM)
    .sort((a, b) => a.meters - b.meters)
    .map(({ stop }) => stop);
}
