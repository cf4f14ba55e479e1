import type { Settings } from '../models/settings';
import type { Stop } from '../models/stop';
import { compassWord, distanceWords } from '../wording/measures';
import type { Translate } from '../wording/sentences';

/** Both stops' mapped positions are a few metres out. */
const NEIGHBOR_ACCURACY_M = 5;

/** What a rider should know before setting out: the side of the street, a stop to mistake it for, a lack of clues. */
export function stopBriefing(stop: Stop, units: Settings['units'], t: Translate): string[] {
  const lines: string[] = [];
  const { streetSide, neighbor } = stop;
  if (streetSide) lines.push(t('guidance.briefing.side', { side: streetSide }));
  if (neighbor) {
    const key = neighbor.spokenName === stop.spokenName ? 'namesake' : 'neighbor';
    lines.push(
      t(`guidance.briefing.${key}`, {
        name: neighbor.spokenName,
        distance: distanceWords(t, neighbor.distanceM, units, NEIGHBOR_ACCURACY_M),
        point: compassWord(t, neighbor.bearingDeg),
      }),
    );
  }
  if (stop.clueCount === 0) lines.push(t('guidance.briefing.noClues'));
  return lines;
}
