import { AppState } from 'react-native';

/** iOS's `inactive`, under Notification Center, a dialog or a ringing call, stops nothing and counts as in front. */
export const isInFront = (): boolean => AppState.currentState !== 'background';

/** Calls back when the app leaves the front (a lock, a call, another app) and when it returns. */
export function watchForeground(onChange: (inFront: boolean) => void): () => void {
  let inFront = isInFront();
  const subscription = AppState.addEventListener('change', () => {
    if (inFront === isInFront()) return;
    inFront = !inFront;
    onChange(inFront);
  });
  return () => subscription.remove();
}
