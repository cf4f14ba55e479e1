import { type LatLon, moveBy } from '../../src/core/utils/geometry';
import type { App } from './app';

const STRIDE_M = 2;

/** Stamps the browser's fixes by the test's clock, and notes the latest one that a watch has received. */
function followFixes() {
  Object.defineProperty(GeolocationPosition.prototype, 'timestamp', { get: () => Date.now() });
  const watch = navigator.geolocation.watchPosition.bind(navigator.geolocation);
  navigator.geolocation.watchPosition = (onFix, ...rest) =>
    watch(
      (fix) => {
        onFix(fix);
        window.lastFix = `${fix.coords.latitude},${fix.coords.longitude}`;
      },
      ...rest,
    );
}

/** A rider on a straight line to a sign, seen through the browser's geolocation. Call before `open`. */
export async function placeRider(app: App, sign: LatLon, bearingDeg: number, startM: number) {
  const at = (meters: number) => moveBy(sign, bearingDeg + 180, meters);
  let leftM = startM;
  await app.page.addInitScript(followFixes);
  await app.allowLocation(at(leftM));

  return {
    /** One fix a second, until this far from the sign. The clock must be stopped. */
    async walkUntil(meters: number) {
      while (leftM > meters) {
        const next = at((leftM -= STRIDE_M));
        await app.page.clock.runFor(1000);
        await app.standAt(next);
        while ((await app.page.evaluate(() => window.lastFix)) !== `${next.lat},${next.lon}`);
      }
    },
  };
}
