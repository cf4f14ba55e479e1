import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AppState, Platform, Vibration } from 'react-native';

/** The longest buzz still leaves a gap at the fastest rate, 200 ms. iOS ignores a buzz's length. */
const STRENGTHS = {
  light: { impact: ImpactFeedbackStyle.Light, buzzMs: 60 },
  medium: { impact: ImpactFeedbackStyle.Medium, buzzMs: 100 },
  heavy: { impact: ImpactFeedbackStyle.Heavy, buzzMs: 150 },
};

type Strength = keyof typeof STRENGTHS;

let timer: ReturnType<typeof setInterval> | undefined;

/** Android's impacts are too faint to feel through a coat, and iOS plays them only for the active app. */
function pulse(strength: Strength): void {
  const { impact, buzzMs } = STRENGTHS[strength];
  if (Platform.OS === 'android' || AppState.currentState !== 'active') return Vibration.vibrate(buzzMs);
  // Proximity is also shown and spoken, so a phone with no motor needs no message.
  impactAsync(impact).catch(() => {});
}

/** Vibrates at a steady rate until told otherwise. Null stops it. */
export function setPulses(intervalMs: number | null, strength: Strength = 'light'): void {
  clearInterval(timer);
  if (intervalMs === null) return;
  pulse(strength);
  timer = setInterval(() => pulse(strength), intervalMs);
}
