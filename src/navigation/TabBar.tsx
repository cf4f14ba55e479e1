import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Control } from '@/components/ui/Control';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/use-large-text';
import { t } from '@/i18n';

import type { TabParams } from './route-types';

const ICONS: Record<keyof TabParams, Glyph> = {
  HomeTab: House,
  ArrivalsTab: Clock,
  SavedRoutesTab: Star,
  AccountTab: User,
  SettingsTab: Settings,
};

/** The stock bar has a fixed height and labels that do not scale. This one grows and wraps. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const largeText = useLargeText();
  // iOS has no tab role, so there the name says it.
  const ios = Platform.OS === 'ios';
  return (
    <View
      // A phone would flatten away a view that has only a role.
      collapsable={false}
      accessibilityRole="tablist"
      className="flex-row flex-wrap border-t border-line bg-page"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const label = t(`tabs.${name as keyof TabParams}`);
        return (
          <Control
            key={key}
            role={ios ? 'button' : 'tab'}
            name={ios ? t('tabs.position', { label, number: index + 1, total: state.routes.length }) : label}
            aria-selected={selected}
            onPress={() => {
              // The event is what takes the current tab back to its first screen.
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              if (!selected) navigation.navigate(name);
            }}
            className={`grow border-t-4 p-1 ${selected ? 'border-brand' : 'border-transparent'}`}
            contentClassName="items-center"
          >
            {!largeText && (
              <Icon glyph={ICONS[name as keyof TabParams]} color={selected ? 'brand' : 'muted'} />
            )}
            <Text className={`font-strong text-xs ${selected ? 'text-brand' : 'text-muted'}`}>{label}</Text>
          </Control>
        );
      })}
    </View>
  );
}
