import { type LatLon, moveBy } from '../../src/core/utils/geometry';
import { SAMPLE_START } from './facts';

/** A point in metres east and north of the walker's start. */
export function samplePoint(east: number, north: number): LatLon {
  const { lat, lon } = moveBy(moveBy(SAMPLE_START, 0, north), 90, east);
  return { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
}

const stop = (number: number, name: string, street: string, east: number, north: number) => ({
  id: `sample-${number}`,
  name,
  street,
  town: north > 200 ? 'Northcove' : 'Saltmarsh',
  platform: '',
  stationId: '',
  ...samplePoint(east, north),
});

// Harbor Street runs east and west, 8 m north of the start. Lantern Avenue crosses it 200 m to the east.
export const SAMPLE_STOPS = [
  // Just inside the range for writing a clue, so that a newcomer can try that from the start.
  stop(1, 'Harbor St @ Anchor Ln', 'Harbor Street', 99.8, 0),
  stop(2, 'Harbor St @ Anchor Ln', 'Harbor Street', 122, 16),
  stop(3, 'Harbor St @ St Elmo Rd', 'Harbor Street', -170, 0),
  stop(4, 'Harbor St opp St Elmo Rd', 'Harbor Street', -215, 16),
  stop(5, 'Harbor St @ Mt Gull Ter', 'Harbor Street', 340, 0),
  stop(6, 'Harbor St opp Mt Gull Ter', 'Harbor Street', 385, 16),
  stop(7, 'Lantern Ave @ Harbor St', 'Lantern Avenue', 208, 60),
  stop(8, 'Lantern Ave @ W Quay Rd', 'Lantern Avenue', 192, -70),
  stop(9, 'Lantern Ave @ Kelp Ct', 'Lantern Avenue', 208, 300),
  { ...stop(10, 'Lantern Ave opp Kelp Ct', 'Lantern Avenue', 192, 270), platform: 'Median' },
  stop(11, 'Harbor St @ Tidewater Sq', 'Harbor Street', -520, 0),
  stop(12, 'Harbor St @ Lighthouse Pk', 'Harbor Street', 700, 16),
  {
    ...stop(13, 'Lantern Ave @ Ferry Landing', 'Busway', 208, -380),
    platform: 'Busway Berth A1',
    stationId: 'sample-ferry',
  },
  stop(14, 'Lantern Ave @ Compass Hill', 'Lantern Avenue', 192, 560),
];

type Corner = [east: number, north: number];

const run = (routeId: string, directionId: 0 | 1, headsign: string, stops: number[], path: Corner[]) => ({
  id: `sample-${routeId}-${directionId}`,
  routeId,
  directionId,
  headsign,
  stopIds: stops.map((number) => `sample-${number}`),
  path: path.map((corner) => samplePoint(...corner)),
});

/** One trip for each route and direction. Its last stop only sets down. */
// prettier-ignore
export const SAMPLE_RUNS = [
  run('70', 0, 'Tidewater Sq', [12, 6, 2, 4, 11], [[750, 8], [-570, 8]]),
  run('70', 1, 'Lighthouse Pk', [11, 3, 1, 5, 12], [[-570, 8], [750, 8]]),
  run('71', 0, 'Tidewater Sq', [14, 10, 2, 4, 11], [[200, 600], [200, 8], [-570, 8]]),
  run('71', 1, 'Compass Hill', [11, 3, 1, 7, 9, 14], [[-570, 8], [200, 8], [200, 600]]),
  run('59', 0, 'Ferry Landing', [14, 10, 8, 13], [[200, 600], [200, -420]]),
  run('59', 1, 'Compass Hill', [13, 7, 9, 14], [[200, -420], [200, 600]]),
];
