import type { GuidanceInput } from '@/core/guidance';
import { watchForeground } from '@/services/device/app-state';
import type { WalkSensors } from '@/services/position/sensors';

export interface SensorFeed {
  setScanning(wanted: boolean): void;
  close(): void;
}

/** Turns the sensors and the clock into engine input. Nothing runs while the app is not in front. */
export function openSensorFeed(
  { position, scanner, release }: WalkSensors,
  stopId: string,
  send: (input: GuidanceInput) => void,
): SensorFeed {
  let stopWatches: (() => void)[] = [];
  let scanWanted = false;
  let scanning = false;

  function syncScan(): void {
    const shouldScan = scanWanted && stopWatches.length > 0;
    if (shouldScan === scanning) return;
    scanning = shouldScan;
    if (shouldScan) scanner.start(stopId).catch(() => send({ type: 'beaconUnavailable' }));
    else scanner.stop();
  }

  function start(): void {
    const ticking = setInterval(() => send({ type: 'tick' }), 1000);
    stopWatches = [
      () => clearInterval(ticking),
      // The engine notices a failed watch as silence, and says that GPS is lost.
      position.watchFixes(
        (fix) => send({ type: 'fix', fix }),
        () => {},
      ),
      position.watchCompass((headingDeg) => send({ type: 'compass', headingDeg })),
    ];
    syncScan();
  }

  function stop(): void {
    stopWatches.forEach((stopWatch) => stopWatch());
    stopWatches = [];
    syncScan();
  }

  const stopListeners = [
    scanner.onReading(({ distanceM }) => send({ type: 'beacon', distanceM })),
    scanner.onUnavailable(() => send({ type: 'beaconUnavailable' })),
    watchForeground((inFront) => {
      if (inFront) start();
      else stop();
      send({ type: inFront ? 'resume' : 'pause' });
    }),
  ];
  start();

  return {
    setScanning(wanted) {
      scanWanted = wanted;
      syncScan();
    },
    close() {
      stop();
      stopListeners.forEach((stopListener) => stopListener());
      release();
    },
  };
}
