import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Choice, RadioGroup } from '@/components/ui/Choice';
import { Section } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { settingsSchema } from '@/core/models/settings';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/route-types';
import { changeSettings, useSettings } from '@/stores/settings';
import { startPractice } from '@/walk';

export function PreferencesScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const settings = useSettings();

  const choiceOf = (name: 'verbosity' | 'units'): ReactElement => (
    <Section title={t(`settings.${name}.title`)}>
      <RadioGroup
        label={t(`settings.${name}.group`)}
        options={settingsSchema.shape[name].options.map((value) => ({
          value,
          label: t(`settings.choices.${value}`),
        }))}
        value={settings[name]}
        onChange={(value) => void changeSettings({ [name]: value })}
      />
    </Section>
  );
  const switchOf = (name: 'autoRead' | 'haptics' | 'beaconAlerts'): ReactElement => (
    <Choice
      role="switch"
      label={t(`settings.${name}.label`)}
      detail={t(`settings.${name}.detail`)}
      value={settings[name]}
      onChange={(value) => void changeSettings({ [name]: value })}
    />
  );

  return (
    <Screen title={t('settings.title')}>
      <Button
        label={t('walk.practice')}
        hint={t('walk.practiceHint')}
        icon={Footprints}
        variant="primary"
        onPress={() => {
          startPractice();
          navigation.navigate('Guidance');
        }}
      />
      {choiceOf('verbosity')}
      {choiceOf('units')}
      <Section title={t('settings.nearTheSign')}>
        {switchOf('autoRead')}
        {switchOf('haptics')}
        {switchOf('beaconAlerts')}
      </Section>
      <Section title={t('settings.about')}>
        <Text>{t('settings.caution')}</Text>
        <Text variant="detail">{t('settings.credit')}</Text>
      </Section>
    </Screen>
  );
}
