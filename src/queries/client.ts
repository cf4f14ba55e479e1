import { focusManager, notifyManager, onlineManager, QueryClient } from '@tanstack/react-query';

import { watchForeground } from '@/services/device/app-state';
import { useOnline } from '@/stores/connection';

// Watchers are told through a timer by default, and Android freezes timers while the screen is locked.
notifyManager.setScheduler(queueMicrotask);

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

function followConnection(online: boolean): void {
  // A request left hanging on the old connection would hold up the refetch.
  if (online) void queryClient.cancelQueries({ type: 'active' });
  onlineManager.setOnline(online);
}

/** Makes watched queries refetch when the connection or the app returns. Returns the way to stop. */
export function connectQueries(): () => void {
  queryClient.mount();
  const cleanups = [
    () => queryClient.unmount(),
    useOnline.subscribe(followConnection),
    watchForeground((inFront) => focusManager.setFocused(inFront)),
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}
