import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CrashGuard } from '@/components/ui/CrashGuard';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

/**
 * Each screen draws its own header, because a native title is no heading on Android.
 * Without `header`, a navigator loads the stock one even while it is hidden.
 */
export const NO_HEADER = { headerShown: false, header: (): null => null };

export const useStackOptions = (): NativeStackNavigationOptions => ({
  ...NO_HEADER,
  animation: useReducedMotion() ? 'none' : 'default',
});

export const guardedLayout = ({ children }: { children: ReactElement }): ReactElement => (
  <CrashGuard>{children}</CrashGuard>
);
