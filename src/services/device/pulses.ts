import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

const STYLES = {
  light: ImpactFeedbackStyle.Light,
  medium: ImpactFeedbackStyle.Medium,
  heavy: ImpactFeedbackStyle.Heavy,
};

let timer: ReturnType<typeof setInterval> | undefined;

/** Vibrates at a steady rate until told otherwise. Null stops it. */
export function setPulses(intervalMs: number | null, strength: keyof typeof STYLES = 'light'): void {
  clearInterval(timer);
  if (intervalMs === null) return;
  // Proximity is also shown and spoken, so a phone with no motor needs no message.
  const pulse = (): void => void impactAsync(STYLES[strength]).catch(() => {});
  pulse();
  timer = setInterval(pulse, intervalMs);
}
