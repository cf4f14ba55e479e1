import { type LatLon, offsetFrom } from '@/core/utils/geometry';

/** The plot is a grid with the volunteer in its middle cell. Nine markers fit across the narrowest phone. */
export const CELLS_EACH_WAY = 4;
const LEAST_REACH_M = 100;

interface Cell {
  east: number;
  north: number;
}

const STEPS = Array.from({ length: CELLS_EACH_WAY * 2 + 1 }, (_, index) => index - CELLS_EACH_WAY);

/** Gives each place, nearest first, the closest free cell, so that no marker hides its twin across the street. */
export function plotCells<T extends LatLon>(center: LatLon, places: T[]): (Cell & { place: T })[] {
  const offsets = places.map((place) => ({ place, ...offsetFrom(center, place) }));
  const reachM = Math.max(LEAST_REACH_M, ...offsets.flatMap(({ x, y }) => [Math.abs(x), Math.abs(y)]));
  const cellM = reachM / CELLS_EACH_WAY;
  const free = STEPS.flatMap((east) => STEPS.map((north) => ({ east, north }))).filter(
    ({ east, north }) => east || north,
  );
  return offsets.map(({ place, x, y }) => {
    const awayM = ({ east, north }: Cell): number => Math.hypot(east * cellM - x, north * cellM - y);
    return { place, ...free.sort((a, b) => awayM(a) - awayM(b)).shift()! };
  });
}
