import { Platform } from 'react-native';

import { createStopRanger } from '@/core/beacon/ranger';
import type { Beacon } from '@/core/models/stop';

import { createListeners } from './listeners';
import { listenToRadio } from './radio';
import type { BeaconReading, BeaconScanner } from './types';

/** Android's filtered scan carries on behind the lock. iOS's ranging may not, without "Always" permission. */
export const beaconMayNeedScreen = Platform.OS === 'ios';

/** The phone's own scanner. It touches nothing native until `start`, so it asks for nothing until then. */
export function createBeaconScanner(beaconsOf: (stopId: string) => Beacon[]): BeaconScanner {
  const readings = createListeners<[BeaconReading]>();
  const unavailable = createListeners<[]>();
  let stopListening: (() => void) | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;

  function stop(): void {
    clearInterval(timer);
    stopListening?.();
    stopListening = undefined;
  }

  async function start(stopId: string): Promise<void> {
    stop();
    const beacons = beaconsOf(stopId).filter((beacon) => beacon.active);
    if (!beacons.length) return unavailable.emit();
    const ranger = createStopRanger(beacons);
    timer = setInterval(() => {
      const distanceM = ranger.read();
      if (distanceM !== null) readings.emit({ distanceM });
    }, 1000);
    const uuids = [...new Set(beacons.map((beacon) => beacon.uuid))];
    stopListening = listenToRadio(uuids, { onPacket: ranger.hear, onUnavailable: unavailable.emit });
  }

  return { start, stop, onReading: readings.add, onUnavailable: unavailable.add };
}
