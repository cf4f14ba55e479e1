import type { PositionSource } from './position-source';

/** A browser gives a hidden page no position. */
export const watchInBackground: PositionSource['watchInBackground'] = undefined;
