import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AccountScreen } from '@/screens/AccountScreen';
import { ArrivalsScreen } from '@/screens/ArrivalsScreen';
import { ClueEditorScreen } from '@/screens/ClueEditorScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { ModerationScreen } from '@/screens/ModerationScreen';
import { PreferencesScreen } from '@/screens/PreferencesScreen';
import { SavedRoutesScreen } from '@/screens/SavedRoutesScreen';
import { StopDetailScreen } from '@/screens/StopDetailScreen';
import { StopSearchScreen } from '@/screens/StopSearchScreen';
import { VolunteerMapScreen } from '@/screens/VolunteerMapScreen';
import { VolunteerStopScreen } from '@/screens/VolunteerStopScreen';

import type { StackParams, TabParams } from './route-types';
import { guardedLayout, NO_HEADER, useStackOptions } from './stack-options';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

const FIRST_SCREENS = ['Home', 'Arrivals', 'SavedRoutes', 'Account', 'Settings'] as const;

function TabStack({ first }: { first: keyof StackParams }): ReactElement {
  // With `getComponent`, a screen's code does not run until it is opened.
  return (
    <Stack.Navigator initialRouteName={first} screenOptions={useStackOptions()} screenLayout={guardedLayout}>
      <Stack.Screen name="Home" getComponent={() => HomeScreen} />
      <Stack.Screen name="Search" getComponent={() => StopSearchScreen} />
      <Stack.Screen name="StopDetail" getComponent={() => StopDetailScreen} />
      <Stack.Screen name="Arrivals" getComponent={() => ArrivalsScreen} />
      <Stack.Screen name="SavedRoutes" getComponent={() => SavedRoutesScreen} />
      <Stack.Screen name="Account" getComponent={() => AccountScreen} />
      <Stack.Screen name="VolunteerMap" getComponent={() => VolunteerMapScreen} />
      <Stack.Screen name="VolunteerStop" getComponent={() => VolunteerStopScreen} />
      <Stack.Screen name="ClueEditor" getComponent={() => ClueEditorScreen} />
      <Stack.Screen name="Moderation" getComponent={() => ModerationScreen} />
      <Stack.Screen name="Settings" getComponent={() => PreferencesScreen} />
    </Stack.Navigator>
  );
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={(props) => <TabBar {...props} />}>
      {FIRST_SCREENS.map((first) => (
        <Tab.Screen key={first} name={`${first}Tab`}>
          {() => <TabStack first={first} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
