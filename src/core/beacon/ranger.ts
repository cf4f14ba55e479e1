import type { Beacon } from '../models/stop';
import { createRangeEstimator } from './estimator';
import { type BeaconPacket, isSameBeacon } from './ibeacon';

export interface StopRanger {
  /** Packets from any other beacon are ignored. */
  hear(packet: BeaconPacket): void;
  /** Call once a second: the distance to the nearest of the beacons, or null if none was heard. */
  read(): number | null;
}

export function createStopRanger(beacons: Beacon[]): StopRanger {
  const ranges = beacons.map((beacon) => ({ beacon, estimator: createRangeEstimator(beacon.txPowerDbm) }));
  return {
    hear: (packet) => ranges.find(({ beacon }) => isSameBeacon(beacon, packet))?.estimator.hear(packet.rssi),
    read() {
      const distances = ranges.flatMap(({ estimator }) => estimator.read() ?? []);
      return distances.length ? Math.min(...distances) : null;
    },
  };
}
