import { PAST_THE_SIGN_AND_BACK } from '@/core/guidance';
import type { Stop } from '@/core/models/stop';
import type { LatLon } from '@/core/utils/geometry';

import { type BeaconScanner, createBeaconScanner } from '../beacon';
import { sampleStart } from '../device/environment';
import { devicePosition } from './device-position';
import type { PositionSource } from './position-source';
import { createWalker, type Walker } from './simulated-walker';

/** What one walk to one stop listens to. */
export interface WalkSensors {
  position: PositionSource;
  scanner: BeaconScanner;
  release(): void;
}

let sample: Walker | null | undefined;

function sampleWalker(): Walker | null {
  if (sample === undefined) {
    const start = sampleStart();
    sample = start && createWalker(start);
  }
  return sample;
}

const simulated = (walker: Walker, stop: Stop): WalkSensors => ({
  position: walker,
  scanner: walker.walkTo(stop),
  release: walker.halt,
});

/** The phone's own position, except on the sample. */
export const riderPosition = (): PositionSource => sampleWalker() ?? devicePosition;

export function sensorsFor(stop: Stop): WalkSensors {
  const walker = sampleWalker();
  if (walker) return simulated(walker, stop);
  return { position: devicePosition, scanner: createBeaconScanner(() => stop.beacons), release: () => {} };
}

export const practiceSensors = (start: LatLon, stop: Stop): WalkSensors =>
  simulated(createWalker(start, PAST_THE_SIGN_AND_BACK), stop);
