import { createContext } from 'react';

import type { FocusTarget } from '@/services/device/focus';

/** The screen that a control is on: null for the tab bar, undefined inside a dialog. */
type Owner = object | null | undefined;

export const OwnerContext = createContext<Owner>(null);

let last: { control: FocusTarget; owner: Owner } | undefined;

export function notePress(control: FocusTarget, owner: Owner): void {
  if (owner !== undefined) last = { control, owner };
}

/** The control pressed last, if it is on this screen. Focus returns to it after Back or a dialog. */
export const lastPressedOn = (owner: Owner): FocusTarget | null =>
  last && last.owner === owner ? last.control : null;
