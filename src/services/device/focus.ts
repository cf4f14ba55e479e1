import type { RefObject } from 'react';
import { AccessibilityInfo, type HostInstance, Platform } from 'react-native';

import { announcer } from '../speech/announcer';

export type FocusTarget = RefObject<unknown>;

/** A phone's screen reader ignores a focus request made while the screen is still sliding in. */
const SETTLE_MS = Platform.OS === 'web' ? 0 : 450;
/** iOS drops an announcement that coincides with a focus move, and a later one cuts off the new label. */
const QUIET_MS = Platform.OS === 'web' ? 0 : 1200;

let pending: ReturnType<typeof setTimeout> | undefined;
let pendingTargets: (FocusTarget | null | undefined)[] = [];

function focusNow(node: unknown): void {
  if (Platform.OS === 'web') (node as HTMLElement).focus();
  else AccessibilityInfo.sendAccessibilityEvent(node as HostInstance, 'focus');
}

/** Moves screen-reader focus to the first target that is still mounted. The latest request wins. */
export function moveFocus(...targets: (FocusTarget | null | undefined)[]): void {
  clearTimeout(pending);
  pendingTargets = targets;
  announcer.holdFor(SETTLE_MS + QUIET_MS);
  pending = setTimeout(() => {
    pendingTargets = [];
    const node = targets.find((target) => target?.current)?.current;
    if (node) focusNow(node);
  }, SETTLE_MS);
}

/** Gives focus back after a dialog, unless what the dialog did has already sent it somewhere. */
export function restoreFocus(target: FocusTarget | null): void {
  if (!pendingTargets.some((other) => other?.current)) moveFocus(target);
}
