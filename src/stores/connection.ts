import { create } from 'zustand';

/** Whether the backend can be reached. It is assumed so until NetInfo says otherwise. */
export const useOnline = create<boolean>(() => true);
