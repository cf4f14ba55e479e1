import type { NetworkStop } from './network';
import { stopMove } from './stop-move';

/** A new season changes about a hundredth of the stops. A feed that changes this many is more likely broken. */
const SUSPECT_SHARE = 0.1;

export interface StopChanges {
  summary: string;
  /** Reasons to think that the new stops come from a broken feed. */
  doubts: string[];
}

export function compareStops(before: NetworkStop[], after: NetworkStop[]): StopChanges {
  const afterById = new Map(after.map((stop) => [stop.id, stop]));
  const kept = before.flatMap((old) => (afterById.has(old.id) ? { old, next: afterById.get(old.id)! } : []));
  const removed = before.length - kept.length;
  const moved = kept.filter(({ old, next }) => stopMove(old, next)).length;
  const sidesLost = kept.filter(({ old, next }) => old.streetSide !== '' && next.streetSide === '').length;
  const unplaced = after.filter(({ lat, lon }) => lat === 0 && lon === 0).length;

  const doubts: string[] = [];
  if (unplaced > after.length * SUSPECT_SHARE) doubts.push(`it puts ${unplaced} stops at 0,0`);
  if (removed + moved > before.length * SUSPECT_SHARE) {
    doubts.push(`it removes ${removed} and moves ${moved} of the ${before.length} stops`);
  }
  if (sidesLost > before.length * SUSPECT_SHARE) {
    doubts.push(`it loses the street side of ${sidesLost} of the ${before.length} stops`);
  }
  return { summary: `${after.length - kept.length} new, ${removed} removed, ${moved} moved`, doubts };
}
