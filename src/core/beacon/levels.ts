export type BeaconLevel = 'none' | 'far' | 'near' | 'immediate';

/** The outer edge of each level, in metres. */
export const LEVEL_EDGE_M = { immediate: 1, near: 3, far: 10 } as const;

export function levelAt(distanceM: number): BeaconLevel {
  if (distanceM < LEVEL_EDGE_M.immediate) return 'immediate';
  if (distanceM <= LEVEL_EDGE_M.near) return 'near';
  return distanceM <= LEVEL_EDGE_M.far ? 'far' : 'none';
}
