import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useMemo } from 'react';

import { usePalette } from '@/components/ui/use-palette';
import { t } from '@/i18n';
import { GuidanceScreen } from '@/screens/GuidanceScreen';
import { useRefusalCount } from '@/stores/account';

import type { RootParams } from './route-types';
import { guardedLayout, useStackOptions } from './stack-options';
import { Tabs } from './Tabs';

const Root = createNativeStackNavigator<RootParams>();
const DOCUMENT_TITLE = { formatter: (): string => t('app.name') };

export function AppNavigation(): ReactElement {
  const navigation = useNavigationContainerRef<RootParams>();
  const { page } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );

  useEffect(
    () =>
      useRefusalCount.subscribe(() => {
        const current: string | undefined = navigation.getCurrentRoute()?.name;
        if (current === 'Guidance' || current === 'Account') return;
        // Account opens on top, so a half-written clue is still there after signing in.
        navigation.dispatch({ type: 'PUSH', payload: { name: 'Account' } });
      }),
    [navigation],
  );

  return (
    <NavigationContainer ref={navigation} theme={theme} documentTitle={DOCUMENT_TITLE}>
      <Root.Navigator screenOptions={useStackOptions()}>
        <Root.Screen name="Tabs" component={Tabs} />
        {/* No swipe back: a stray touch must not end guidance. */}
        <Root.Screen
          name="Guidance"
          getComponent={() => GuidanceScreen}
          layout={guardedLayout}
          options={{ gestureEnabled: false }}
        />
      </Root.Navigator>
    </NavigationContainer>
  );
}
