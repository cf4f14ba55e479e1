import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CrashGuard } from '@/components/ui/CrashGuard';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

/** Each screen draws its own header, because a native title is no heading on Android. */
export const useStackOptions = (): NativeStackNavigationOptions => ({
  headerShown: false,
  animation: useReducedMotion() ? 'none' : 'default',
});

export const guardedLayout = ({ children }: { children: ReactElement }): ReactElement => (
  <CrashGuard>{children}</CrashGuard>
);
