import type { PacketSource } from './types';

/** A browser cannot hear iBeacons. */
export const listenToRadio: PacketSource = (_uuids, listener) => {
  listener.onUnavailable();
  return () => {};
};
