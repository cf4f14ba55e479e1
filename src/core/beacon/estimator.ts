import { median } from '../median';

export interface RangeEstimator {
  hear(rssi: number, txPowerDbm: number): void;
  read(): number | null;
}

export function createRangeEstimator(): RangeEstimator {
  let seconds: number[][] = [[]];
  return {
    hear(rssi, txPowerDbm) {
      if (rssi < 0) seconds.at(-1)!.push(txPowerDbm - rssi);
    },
    read() {
      const heard = seconds;
      seconds = [...seconds.slice(-2), []];
      return heard.at(-1)!.length ? 10 ** (median(heard.flat()) / 20) : null;
    },
  };
}
