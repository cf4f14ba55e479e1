import type { Beacon } from '../models/stop';

export type BeaconIdentity = Pick<Beacon, 'uuid' | 'major' | 'minor'>;
export type BeaconPacket = BeaconIdentity & { rssi: number };

/** iBeacon frames are manufacturer data under Apple's company id, and open with a type and a length. */
export const APPLE_COMPANY_ID = 0x004c;
export const IBEACON_PREFIX = [0x02, 0x15];
const FRAME_BYTES = 23;

/** Reads the manufacturer data that follows the company id. Null for any other kind of frame. */
export function parseIBeacon(bytes: number[]): BeaconIdentity | null {
  const frame = Uint8Array.from(bytes);
  if (frame.length < FRAME_BYTES || IBEACON_PREFIX.some((byte, i) => frame[i] !== byte)) return null;
  const hex = Array.from(frame.subarray(2, 18), (byte) => byte.toString(16).padStart(2, '0')).join('');
  const view = new DataView(frame.buffer);
  return {
    uuid: hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
    major: view.getUint16(18),
    minor: view.getUint16(20),
  };
}

/** The stop across the street may share a UUID and a major, so all three must agree. */
export const isSameBeacon = (a: BeaconIdentity, b: BeaconIdentity): boolean =>
  a.major === b.major && a.minor === b.minor && a.uuid.toLowerCase() === b.uuid.toLowerCase();
