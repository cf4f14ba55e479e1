import type { GuidanceInput } from '@/core/guidance';
import type { Fix } from '@/core/models/position';
import { beaconMayNeedScreen } from '@/services/beacon';
import { isInFront, watchForeground } from '@/services/device/app-state';
import { type LocationAccess, watchAccess } from '@/services/position/position-source';
import type { WalkSensors } from '@/services/position/sensors';

export interface SensorFeed {
  setScanning(wanted: boolean): void;
  close(): void;
}

/** A switch for something whose `start` returns the way to stop it. Setting it as it already is does nothing. */
function switchFor(start: () => () => void): (on: boolean) => void {
  let isOn = false;
  let stop: (() => void) | undefined;
  return (on) => {
    if (on === isOn) return;
    // Set first, since starting may send an input whose handling sets this switch again.
    isOn = on;
    stop?.();
    stop = on ? start() : undefined;
  };
}

/**
 * Turns the sensors and the clock into engine input, also with the phone locked. Where the phone does not allow
 * that, guidance pauses until the app is back in front.
 */
export function openSensorFeed(
  { position, scanner, release }: WalkSensors,
  stopId: string,
  send: (input: GuidanceInput) => void,
): SensorFeed {
  let open = true;
  let background: 'starting' | 'running' | 'refused' = 'starting';
  let locationAllowed = true;
  let scanWanted = false;
  let bluetoothFailed = false;

  const sendTick = (): void => send({ type: 'tick' });
  const sendFix = (fix: Fix): void => send({ type: 'fix', fix });

  function sendBeaconUnavailable(): void {
    bluetoothFailed = true;
    send({ type: 'beaconUnavailable' });
  }

  const setTicks = switchFor(() => {
    const timer = setInterval(sendTick, 1000);
    return () => clearInterval(timer);
  });
  const setFixes = switchFor(() => position.watchFixes(sendFix));
  const setCompass = switchFor(() =>
    position.watchCompass((headingDeg) => send({ type: 'compass', headingDeg })),
  );
  const setScan = switchFor(() => {
    scanner.start(stopId).catch(sendBeaconUnavailable);
    return scanner.stop;
  });
  const setPaused = switchFor(() => {
    send({ type: 'pause' });
    return () => send({ type: 'resume' });
  });

  function sync(): void {
    const running = open && (isInFront() || background !== 'refused');
    const watching = open && isInFront() && locationAllowed;
    setTicks(running);
    setFixes(watching);
    setCompass(watching);
    // Android will not start the background task from behind Bluetooth's permission dialog.
    setScan(running && scanWanted && background !== 'starting');
    if (open) setPaused(!running);
  }

  function followForeground(inFront: boolean): void {
    sync();
    if (inFront || background === 'refused') return;
    // A phone in a pocket may point any way.
    send({ type: 'compass', headingDeg: null });
    if (scanWanted && beaconMayNeedScreen && !bluetoothFailed) {
      send({ type: 'notice', notice: 'beaconNeedsScreen' });
    }
  }

  function followAccess(access: LocationAccess): void {
    locationAllowed = access === 'granted';
    sync();
    if (access !== 'granted') send({ type: 'locationBlocked', access });
  }

  // In front, the ordinary watch gives the same fixes sooner.
  const backgroundWatch = position.watchInBackground?.({
    onFix: (fix) => open && !isInFront() && sendFix(fix),
    onSilence: sendTick,
  });
  void Promise.resolve(backgroundWatch?.started).then((started) => {
    background = started ? 'running' : 'refused';
    if (open && !started) send({ type: 'notice', notice: 'screenMustStayOn' });
    sync();
  });

  const cleanups = [
    () => backgroundWatch?.stop(),
    scanner.onReading(({ distanceM }) => send({ type: 'beacon', distanceM })),
    scanner.onUnavailable(sendBeaconUnavailable),
    watchForeground(followForeground),
    watchAccess(position, 'granted', followAccess),
    release,
  ];
  sync();

  return {
    setScanning(wanted) {
      scanWanted = wanted;
      sync();
    },
    close() {
      open = false;
      sync();
      cleanups.forEach((cleanup) => cleanup());
    },
  };
}
