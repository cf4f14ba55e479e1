const MEGABYTE = 1024 * 1024;
export const DAY_MS = 24 * 3600_000;

/** Limits that only the backend enforces. Those shared with the app are in core. */
export const SERVER_LIMITS = {
  bodyBytes: 512 * 1024,
  radiusM: 5000,
  nearbyStops: 1000,
  /** Saved stops added to one nearby answer. */
  alsoIds: 200,
  /** Clues by one author at one stop. */
  cluesPerAuthorAtStop: 50,
  /** New clues by one author that await review. */
  pendingCluesPerAuthor: 300,
  /** By one account, in any 24 hours. */
  flagsPerDay: 50,
  /** Entries in one page of a moderation list. */
  moderationList: 500,
  /** Ids of deleted and folded saved routes remembered for one account. */
  rememberedRouteIds: 5000,
  gtfsZipBytes: 250 * MEGABYTE,
  /** One table, unpacked. */
  tableBytes: 2000 * MEGABYTE,
  realtimeFeedBytes: 20 * MEGABYTE,
} as const;
