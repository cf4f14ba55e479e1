import type { BeaconPacket } from '@/core/beacon/ibeacon';

export interface BeaconReading {
  distanceM: number;
}

export interface BeaconScanner {
  /** Listens for this stop's beacons, in place of any earlier stop's. Trouble goes to `onUnavailable`. */
  start(stopId: string): Promise<void>;
  stop(): void;
  /** Once a second while a beacon is heard. Returns the way to unsubscribe. */
  onReading(listener: (reading: BeaconReading) => void): () => void;
  /** Bluetooth is off or refused, at the start or later. Readings resume if it comes back. */
  onUnavailable(listener: () => void): () => void;
}

export interface RadioListener {
  onPacket(packet: BeaconPacket): void;
  onUnavailable(): void;
}

/** Forwards the iBeacons that it hears, at least those with these UUIDs. Returns the way to stop. */
export type PacketSource = (uuids: string[], listener: RadioListener) => () => void;
