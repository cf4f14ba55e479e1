import { addTo } from '../../../src/core/utils/collections';
import {
  bearingBetween,
  bearingOf,
  compassPoint,
  degreesApart,
  type LatLon,
  METERS_PER_DEGREE,
  offsetFrom,
  RADIANS_PER_DEGREE,
} from '../../../src/core/utils/geometry';
import type { Pattern } from './gtfs-patterns';
import type { Place } from './gtfs-stops';

const REACH_M = 25;
/** Paths are drawn by hand, so a stop this far to the left may still be on the line. */
const ON_THE_LINE_M = 1;
/** Another stretch of the path is a rival unless it is this much farther away. */
const RIVAL_MARGIN_M = 3;
const AGREEMENT_DEG = 45;
/** Shorter stretches are kinks, such as the hop to the curb, whose bearing means nothing. */
const MIN_STRETCH_M = 3;

interface Stretch {
  bearingDeg: number;
  distanceM: number;
  /** How far the stop lies to the bus's right. */
  rightM: number;
}

function stretchesNear(stop: LatLon, path: LatLon[]): Stretch[] {
  const reach = REACH_M / METERS_PER_DEGREE;
  const [south, north] = [stop.lat - reach, stop.lat + reach];
  const lonReach = reach / Math.cos(stop.lat * RADIANS_PER_DEGREE);
  const [west, east] = [stop.lon - lonReach, stop.lon + lonReach];
  const stretches: Stretch[] = [];
  for (let index = 1; index < path.length; index++) {
    const from = path[index - 1]!;
    const to = path[index]!;
    if ((from.lat < south && to.lat < south) || (from.lat > north && to.lat > north)) continue;
    if ((from.lon < west && to.lon < west) || (from.lon > east && to.lon > east)) continue;
    const along = offsetFrom(from, to);
    const length = Math.hypot(along.x, along.y);
    if (length < MIN_STRETCH_M) continue;
    const { x, y } = offsetFrom(from, stop);
    const aheadM = (x * along.x + y * along.y) / length;
    const rightM = (x * along.y - y * along.x) / length;
    const distanceM = Math.hypot(rightM, Math.max(0, -aheadM, aheadM - length));
    if (distanceM <= REACH_M) stretches.push({ bearingDeg: bearingOf(along), distanceM, rightM });
  }
  return stretches;
}

/**
 * The way that a bus on this path faces at the stop, with its doors toward it.
 * Null when the path misses the stop, has it on the left, or passes it in two ways.
 */
export function headingAtStop(stop: LatLon, path: LatLon[]): number | null {
  const [nearest, ...others] = stretchesNear(stop, path)
    .filter((stretch) => stretch.rightM > -ON_THE_LINE_M)
    .sort((a, b) => a.distanceM - b.distanceM);
  if (!nearest) return null;
  const isRival = ({ distanceM, bearingDeg }: Stretch): boolean =>
    distanceM < nearest.distanceM + RIVAL_MARGIN_M &&
    degreesApart(bearingDeg, nearest.bearingDeg) > AGREEMENT_DEG;
  return others.some(isRival) ? null : nearest.bearingDeg;
}

/** What one pattern shows of a stop. */
interface Pass {
  headingDeg: number;
  /** The bearings from the stop before and to the stop after. A first or last stop has only one. */
  legsDeg: number[];
}

/** Where a path doubles back, the stretch with the stop on its right may not be the one on which buses stop. */
function isSure(passes: Pass[]): boolean {
  const followsStopOrder = ({ headingDeg, legsDeg }: Pass): boolean =>
    legsDeg.some((legDeg) => degreesApart(legDeg, headingDeg) < 90);
  return (
    passes.every(({ headingDeg }) => degreesApart(headingDeg, passes[0]!.headingDeg) <= AGREEMENT_DEG) &&
    passes.some(followsStopOrder) &&
    // Buses turn round at a first or last stop, so the bearing to its one neighbour may point anywhere.
    passes.every((pass) => pass.legsDeg.length < 2 || followsStopOrder(pass))
  );
}

/** The way buses face at each stop, in whole degrees, where the paths and the order of stops agree on it. */
export function busHeadings(patterns: Pattern[], paths: Map<string, LatLon[]>): Map<Place, number> {
  const passes = new Map<Place, Pass[]>();
  for (const { places, shapeId } of patterns) {
    const legsDeg = places.slice(1).map((next, index) => bearingBetween(places[index]!, next));
    places.forEach((place, index) => {
      const headingDeg = headingAtStop(place, paths.get(shapeId) ?? []);
      if (headingDeg === null) return;
      addTo(passes, place, { headingDeg, legsDeg: legsDeg.slice(Math.max(0, index - 1), index + 1) });
    });
  }
  const sure = [...passes].filter(([, all]) => isSure(all));
  return new Map(sure.map(([place, [typical]]) => [place, Math.round(typical!.headingDeg) % 360]));
}

/** "north side of Mount Auburn Street, buses head west". */
export const streetSideWords = (street: string, headingDeg: number): string =>
  `${compassPoint(headingDeg + 90)} side of ${street || 'the street'}, buses head ${compassPoint(headingDeg)}`;
