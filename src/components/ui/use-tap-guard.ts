import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 500;
/** How far apart, in points, the halves of a double tap may land. */
const DRIFT = { finger: 40, mouse: 4 };

let lastTap: { target: string; x: number; y: number; atMs: number } | undefined;

function isStrayTap(target: string, { nativeEvent, timeStamp: atMs }: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y } = nativeEvent;
  // A key or a screen reader's click has no place on the screen.
  if (!x && !y) return false;
  const drift =
    'pointerType' in nativeEvent && nativeEvent.pointerType === 'mouse' ? DRIFT.mouse : DRIFT.finger;
  const isSecondTap =
    lastTap && atMs - lastTap.atMs < DOUBLE_TAP_MS && Math.hypot(x - lastTap.x, y - lastTap.y) <= drift;
  if (isSecondTap && lastTap?.target !== target) return true;
  lastTap = { target, x, y, atMs };
  return false;
}

/**
 * Gives a press handler that ignores the second half of a double tap meant for something else: whatever stood here
 * before a new screen, dialog or row came, or this control under another name. Repeated presses all count.
 */
export function useTapGuard(onPress: () => void, name = ''): (event?: GestureResponderEvent) => void {
  const target = useId() + name;
  return (event) => {
    if (!event || !isStrayTap(target, event)) onPress();
  };
}
