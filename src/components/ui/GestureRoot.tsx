import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

/** The stock root's `flex: 1` would collapse inside a scrolling page. */
const FITS_CONTENT = { flexGrow: 0 };

export function GestureRoot({ children }: { children: ReactNode }): ReactElement {
  return <GestureHandlerRootView style={FITS_CONTENT}>{children}</GestureHandlerRootView>;
}
