const MEGABYTE = 1024 * 1024;

/** Limits that only the backend enforces. Those shared with the app are in core. */
export const SERVER_LIMITS = {
  bodyBytes: 512 * 1024,
  radiusM: 5000,
  nearbyStops: 1000,
  /** Saved stops added to one nearby answer. */
  alsoIds: 200,
  /** Clues by one author at one stop. */
  cluesPerAuthorAtStop: 50,
  /** The oldest entries of a moderation list; the rest follow as those are dealt with. */
  moderationList: 500,
  /** Ids of deleted and folded saved routes remembered for one account. */
  rememberedRouteIds: 5000,
  gtfsZipBytes: 250 * MEGABYTE,
  /** One table, unpacked. */
  tableBytes: 2000 * MEGABYTE,
  realtimeFeedBytes: 20 * MEGABYTE,
} as const;
