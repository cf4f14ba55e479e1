import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';

import { CluePreview } from '@/components/transit/CluePreview';
import { ReportButton } from '@/components/transit/ReportButton';
import { StartGuidanceButton } from '@/components/transit/StartGuidanceButton';
import { StopArrivals } from '@/components/transit/StopArrivals';
import { Warnings } from '@/components/transit/Warnings';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Section } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { stopBriefing } from '@/core/guidance';
import { joinSentences } from '@/core/wording/sentences';
import { useSpoken } from '@/hooks/use-spoken';
import { useStop, useStopWarnings } from '@/hooks/use-stop';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/route-types';
import { useUser } from '@/stores/account';
import { useSettings } from '@/stores/settings';

export function StopDetailScreen({ navigation, route }: ScreenProps<'StopDetail'>): ReactElement {
  const { stopId, stopName } = route.params;
  const { stop, problem, alertsFailed, refresh } = useStop(stopId);
  const warnings = useStopWarnings(stop);
  const units = useSettings((settings) => settings.units);
  const role = useUser()?.role ?? 'rider';
  // A warning can arrive after the rider has swiped past its place.
  useSpoken(stop ? warnings.join(' ') : problem);

  if (!stop) {
    return (
      <Screen title={stopName}>
        <Callout tone={problem ? 'warning' : 'info'}>{problem ?? t('stop.loading')}</Callout>
        {problem && <Button label={t('common.tryAgain')} onPress={refresh} />}
      </Screen>
    );
  }

  const summary = [
    ...stopBriefing(stop, units, t),
    stop.clueCount > 0 && t('stop.hasClues', { count: stop.clueCount }),
    alertsFailed && t('alert.unchecked'),
  ];

  return (
    <Screen title={stop.spokenName}>
      <Warnings warnings={warnings} />
      {!stop.removed && (
        <>
          <Text>{joinSentences(summary)}</Text>
          <StartGuidanceButton
            label={t('stop.start')}
            warnings={warnings}
            onStart={() => navigation.navigate('Guidance', { kind: 'new', stopId, heardWarnings: warnings })}
          />
          <StopArrivals stop={stop} />
          {stop.clues.length > 0 && <CluePreview clues={stop.clues} />}
          <Section title={t('stop.improve')}>
            <ReportButton stop={stop} />
            {role !== 'rider' && (
              <Button
                label={t('stop.volunteer')}
                icon={PencilLine}
                onPress={() => navigation.navigate('VolunteerStop', route.params)}
              />
            )}
          </Section>
        </>
      )}
    </Screen>
  );
}
