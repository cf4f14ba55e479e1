import { Platform } from 'react-native';

import { scanOnAndroid } from './android-scan';
import { loadBluetooth, mayScan, startBluetooth } from './bluetooth';
import { rangeOnIos } from './ios-ranging';
import type { PacketSource } from './types';

/** On the way to "on" or "off", and no news for the rider. */
const PASSING_STATES = ['unknown', 'resetting', 'turning_on', 'turning_off'];

/** Hears beacons whenever Bluetooth is on and allowed, and says when it is not. */
export const listenToRadio: PacketSource = (uuids, listener) => {
  const hearPackets = Platform.OS === 'ios' ? rangeOnIos : scanOnAndroid;
  let stopped = false;
  let lastState: string | undefined;
  let stateWatch: { remove(): void } | undefined;
  let stopPackets: (() => void) | undefined;

  function followState(state: string): void {
    if (stopped || state === lastState) return;
    lastState = state;
    stopPackets?.();
    stopPackets = state === 'on' ? hearPackets(uuids, listener) : undefined;
    if (state !== 'on' && !PASSING_STATES.includes(state)) listener.onUnavailable();
  }

  async function open(): Promise<void> {
    if (!(await mayScan())) return followState('unauthorized');
    if (!stopped) await startBluetooth();
    if (stopped) return;
    const bluetooth = loadBluetooth();
    stateWatch = bluetooth.onDidUpdateState(({ state }) => followState(state));
    followState(await bluetooth.checkState());
  }

  open().catch(() => followState('unsupported'));

  return () => {
    stopped = true;
    stateWatch?.remove();
    stopPackets?.();
  };
};
