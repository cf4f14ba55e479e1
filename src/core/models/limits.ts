/** Limits that the app and the backend both enforce. */
export const LIMITS = {
  clueTextMin: 10,
  clueTextMax: 200,
  clueDistanceFt: 300,
  /** A new clue must be written this close to its stop. */
  captureRangeM: 100,
  reasonMax: 500,
  displayNameMax: 60,
  emailMax: 254,
  passwordMin: 8,
  passwordMax: 200,
  idMax: 100,
  searchTextMax: 100,
  /** Stops in one search by name. A route lists all of its stops. */
  searchResults: 25,
  savedRoutes: 20,
  /** Saved routes in one backup, deleted ones included. */
  savedRouteRecords: 200,
  predictionStops: 60,
} as const;
