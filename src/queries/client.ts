import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';

import { watchForeground } from '@/services/device/app-state';
import { useOnline } from '@/stores/connection';

/** One request runs for each key at a time, so a slow answer cannot overwrite a newer one. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A failure is news for the rider, so it is neither retried nor held back until the phone is online.
      retry: false,
      networkMode: 'always',
      refetchOnReconnect: true,
    },
  },
});

/** Makes watched queries refetch when the connection or the app returns. Returns the way to stop. */
export function connectQueries(): () => void {
  queryClient.mount();
  const cleanups = [
    () => queryClient.unmount(),
    useOnline.subscribe((online) => onlineManager.setOnline(online)),
    watchForeground((inFront) => focusManager.setFocused(inFront)),
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}
