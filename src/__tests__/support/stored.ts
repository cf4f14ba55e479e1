import { phone } from './phone';

export const stored = (name) => JSON.parse(phone.storage.get(`navigator/${name}`)!).data;

export const store = (name, data) =>
  phone.storage.set(`navigator/${name}`, JSON.stringify({ version: 1, data }));

/** A saved entry for a made-up route, at a sample stop. */
export const savedRoute = (number, changes = {}) => ({
  id: `entry-${number}`,
  routeId: String(number),
  directionId: 0,
  stopId: 'sample-3',
  stopName: 'Elm Street',
  sortOrder: number,
  lastUsedAt: '2025-03-01T14:00:00.000Z',
  useCount: 1,
  ...changes,
});
