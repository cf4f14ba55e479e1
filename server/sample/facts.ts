// No imports, so that tests under any runner can read these.

/** In the open water of Massachusetts Bay, so that no real rider is ever near a made-up clue. */
export const SAMPLE_START = { lat: 42.4, lon: -70.7 };

/** These accounts exist only in the sample. */
export const SAMPLE_SIGN_INS = {
  volunteer: { email: 'volunteer@example.org', password: 'sample-volunteer' },
  moderator: { email: 'moderator@example.org', password: 'sample-moderator' },
};

export const SAMPLE_STOP_IDS = {
  /** Just under 100 m due east of the start, on routes 70 and 71, with a beacon and five clues. */
  nearest: 'sample-1',
  /** Across the street from the nearest, with the same name. */
  twin: 'sample-2',
  withoutClues: 'sample-5',
  closed: 'sample-7',
  inRoadway: 'sample-10',
  berth: 'sample-13',
};
