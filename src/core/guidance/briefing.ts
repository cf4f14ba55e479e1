import type { Settings } from '../models/settings';
import type { Stop } from '../models/stop';
import { RADIANS_PER_DEGREE } from '../utils/geometry';
import { compassWord, distanceWords } from '../wording/measures';
import type { Translate } from '../wording/sentences';
import { MAP_ERROR_M } from './position/plane';

type Neighbor = NonNullable<Stop['neighbor']>;

/** Two lanes. */
const NARROWEST_STREET_M = 6;
const SAME_CURB_M = 3;

/** A namesake is on the same street, so it can be placed by the way that buses pass this stop. */
function namesakePlace(
  { busHeadingDeg, inRoadway }: Stop,
  { bearingDeg, distanceM }: Neighbor,
): 'across' | 'before' | 'after' | 'compass' {
  if (busHeadingDeg === null || inRoadway) return 'compass';
  const angle = (bearingDeg - busHeadingDeg) * RADIANS_PER_DEGREE;
  const towardStreetM = -distanceM * Math.sin(angle);
  if (towardStreetM >= NARROWEST_STREET_M) return 'across';
  if (Math.abs(towardStreetM) > SAME_CURB_M) return 'compass';
  return Math.cos(angle) > 0 ? 'after' : 'before';
}

function neighborWords(t: Translate, stop: Stop, neighbor: Neighbor, units: Settings['units']): string {
  const namesake = neighbor.spokenName === stop.spokenName;
  return t(
    namesake ? `guidance.briefing.namesake.${namesakePlace(stop, neighbor)}` : 'guidance.briefing.neighbor',
    {
      name: neighbor.spokenName,
      distance: distanceWords(t, neighbor.distanceM, units, MAP_ERROR_M),
      point: compassWord(t, neighbor.bearingDeg),
    },
  );
}

/** What a rider should know before setting out: where the stop stands, a stop to mistake it for, a lack of clues. */
export function stopBriefing(stop: Stop, units: Settings['units'], t: Translate): string[] {
  const { inRoadway, streetSide, neighbor, clueCount } = stop;
  const lines: string[] = [];
  if (inRoadway) lines.push(t('guidance.briefing.roadway'));
  else if (streetSide) lines.push(t('guidance.briefing.side', { side: streetSide }));
  if (neighbor) lines.push(neighborWords(t, stop, neighbor, units));
  if (clueCount === 0) lines.push(t('guidance.briefing.noClues'));
  return lines;
}
