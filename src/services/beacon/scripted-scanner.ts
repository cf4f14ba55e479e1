import { createListeners } from './listeners';
import type { BeaconReading, BeaconScanner } from './types';

/** The script gives a distance, or null for silence, for each whole second since `start`, from 0. */
export function createScriptedScanner(
  script: (elapsedS: number) => number | null | 'unavailable',
): BeaconScanner {
  const readings = createListeners<[BeaconReading]>();
  const unavailable = createListeners<[]>();
  let timer: ReturnType<typeof setInterval> | undefined;

  return {
    async start() {
      clearInterval(timer);
      let elapsedS = 0;
      let last: ReturnType<typeof script> = null;
      const play = (): void => {
        const next = script(elapsedS++);
        if (typeof next === 'number') readings.emit({ distanceM: next });
        else if (next === 'unavailable' && last !== next) unavailable.emit();
        last = next;
      };
      timer = setInterval(play, 1000);
      play();
    },
    stop: () => clearInterval(timer),
    onReading: readings.add,
    onUnavailable: unavailable.add,
  };
}
