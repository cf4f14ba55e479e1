import type { Fix } from '@/core/models/position';

/** A browser's watch reports only changes, so its last fix holds however old it is. */
export const freshFix = (known: Fix | null): Promise<Fix | null> => Promise.resolve(known);
