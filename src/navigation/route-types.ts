import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ListedClue } from '@/core/clues/clue-lists';

/** `stopName` titles the screen until the stop itself is known. */
type StopParams = { stopId: string; stopName: string };

/** Every tab's stack can show every screen, so Back always leads to where the rider came from. */
export type StackParams = {
  Home: undefined;
  Search: { query: string };
  StopDetail: StopParams;
  Arrivals: { firstStopId: string } | undefined;
  SavedRoutes: undefined;
  Account: undefined;
  VolunteerMap: undefined;
  VolunteerStop: StopParams;
  ClueEditor: { stopId: string; clue?: ListedClue };
  Moderation: undefined;
  Settings: undefined;
};

export type TabParams = Record<
  'HomeTab' | 'ArrivalsTab' | 'SavedRoutesTab' | 'AccountTab' | 'SettingsTab',
  NavigatorScreenParams<StackParams> | undefined
>;

/** Guidance lies above the tabs, so its buttons have the foot of the screen. */
export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Guidance: { resumed: boolean } | undefined;
};

type AllParams = StackParams & RootParams;

export type ScreenProps<Name extends keyof AllParams> = NativeStackScreenProps<AllParams, Name>;
