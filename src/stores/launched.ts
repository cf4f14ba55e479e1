import { create } from 'zustand';

/** False while only what Home needs has been read from storage. */
export const useLaunched = create<boolean>(() => false);
