import { AppState } from 'react-native';

/** Calls back when the app leaves the front (a lock, a call, another app) and when it returns. */
export function watchForeground(onChange: (inFront: boolean) => void): () => void {
  let inFront = true;
  const subscription = AppState.addEventListener('change', (state) => {
    if (inFront === (state === 'active')) return;
    inFront = !inFront;
    onChange(inFront);
  });
  return () => subscription.remove();
}
