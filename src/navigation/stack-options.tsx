import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CrashGuard } from '@/components/ui/CrashGuard';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useLaunched } from '@/stores/launched';

/**
 * Each screen draws its own header, because a native title is no heading on Android.
 * Without `header`, a navigator loads the stock one even while it is hidden.
 */
export const NO_HEADER = { headerShown: false, header: (): null => null };

export const useStackOptions = (): NativeStackNavigationOptions => ({
  ...NO_HEADER,
  animation: useReducedMotion() ? 'none' : 'default',
});

interface LayoutProps {
  route: { name: string };
  children: ReactElement;
}

/** Only Home may open before all of storage is read. Another screen could write over what is still unread. */
function GuardedScreen({ route, children }: LayoutProps): ReactElement {
  const open = useLaunched((launched) => launched || route.name === 'Home');
  return <CrashGuard>{open && children}</CrashGuard>;
}

export const guardedLayout = (props: LayoutProps): ReactElement => <GuardedScreen {...props} />;
