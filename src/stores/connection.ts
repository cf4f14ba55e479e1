import { create } from 'zustand';

import { type Connection, watchConnection } from '@/services/backend/connectivity';

/** The backend is assumed to be reachable until NetInfo says otherwise. */
export const useConnection = create<Connection>(() => 'online');

/** The same, for those to whom the cause makes no difference. */
export const useOnline = create<boolean>(() => true);

export const trackConnection = (): (() => void) =>
  watchConnection((connection) => {
    useConnection.setState(connection, true);
    useOnline.setState(connection === 'online', true);
  });
