import type { BleScanMode, ScanOptions } from 'react-native-ble-manager';

import { APPLE_COMPANY_ID, IBEACON_PREFIX, parseIBeacon } from '@/core/beacon/ibeacon';

import { loadBluetooth } from './bluetooth';
import type { PacketSource } from './types';

const LOW_LATENCY: BleScanMode.LowLatency = 2;
const SCAN_OPTIONS: ScanOptions = {
  scanMode: LOW_LATENCY,
  manufacturerData: {
    manufacturerId: APPLE_COMPANY_ID,
    manufacturerData: IBEACON_PREFIX,
    manufacturerDataMask: IBEACON_PREFIX.map(() => 0xff),
  },
};
/** The library keys manufacturer data by company id, in four hex digits. */
const APPLE_KEY = APPLE_COMPANY_ID.toString(16).padStart(4, '0');

/** Android silently ignores an app's sixth scan in 30 s, and throttles one that has run for 30 minutes. */
const STARTS_PER_WINDOW = 5;
const WINDOW_MS = 31_000;
const RENEW_MS = 20 * 60_000;

let startTimes: number[] = [];

/** Never more than one window, even if the phone's clock is set back. */
function waitBeforeStartMs(): number {
  if (startTimes.length < STARTS_PER_WINDOW) return 0;
  return Math.min(WINDOW_MS, startTimes[0]! + WINDOW_MS - Date.now());
}

/** One continuous scan for every iBeacon; the ranger picks out this stop's. */
export const scanOnAndroid: PacketSource = (_uuids, { onPacket, onUnavailable }) => {
  const bluetooth = loadBluetooth();
  const watches = [
    bluetooth.onDiscoverPeripheral(({ advertising, rssi }) => {
      const identity = parseIBeacon(advertising.manufacturerData?.[APPLE_KEY]?.bytes ?? []);
      if (identity) onPacket({ ...identity, rssi });
    }),
    // A scan that we stopped has status 0; any other is Android's error code.
    bluetooth.onStopScan(({ status }) => {
      if (status) onUnavailable();
    }),
  ];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scan(): void {
    startTimes = [...startTimes.slice(1 - STARTS_PER_WINDOW), Date.now()];
    // Not awaited: it never settles if Bluetooth has just gone off.
    bluetooth.scan(SCAN_OPTIONS).catch(onUnavailable);
    timer = setTimeout(scan, RENEW_MS);
  }

  const waitMs = waitBeforeStartMs();
  if (waitMs > 0) timer = setTimeout(scan, waitMs);
  else scan();

  return () => {
    clearTimeout(timer);
    watches.forEach((watch) => watch.remove());
    // It fails only when Bluetooth has gone, which has ended the scan.
    bluetooth.stopScan().catch(() => {});
  };
};
