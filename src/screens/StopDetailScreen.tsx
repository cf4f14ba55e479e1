import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';

import { CluePreview } from '@/components/transit/CluePreview';
import { OpenAlternatives } from '@/components/transit/OpenAlternatives';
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
import { isAboutStop } from '@/core/wording/alert-words';
import { joinSentences } from '@/core/wording/sentences';
import { distanceToStop } from '@/core/wording/stop-words';
import { useRiderPosition } from '@/hooks/use-rider-position';
import { useSpoken } from '@/hooks/use-spoken';
import { useStop } from '@/hooks/use-stop';
import { useClosuresUnchecked, useWarnings } from '@/hooks/use-warnings';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/route-types';
import { useUser } from '@/stores/account';
import { useSettings } from '@/stores/settings';
import { startWalk } from '@/walk';

export function StopDetailScreen({ navigation, route }: ScreenProps<'StopDetail'>): ReactElement {
  const { stopId, stopName } = route.params;
  const { stop, problem, refresh } = useStop(stopId);
  const alerts = useWarnings(stop);
  const warnings = alerts.filter(isAboutStop).map(({ text }) => text);
  const notices = alerts.filter((alert) => !isAboutStop(alert));
  const unchecked = useClosuresUnchecked() && t('alert.unchecked');
  const { fix } = useRiderPosition();
  const units = useSettings((settings) => settings.units);
  const role = useUser()?.role ?? 'rider';
  const news = [
    ...warnings,
    ...notices.map(({ lead }) => lead),
    notices.length > 0 && t('alert.noticeBelow'),
    unchecked,
  ];
  // A warning can arrive after the rider has swiped past its place.
  useSpoken(stop ? joinSentences(news) : problem);

  if (!stop) {
    return (
      <Screen title={stopName}>
        <Callout tone={problem ? 'warning' : 'info'}>{problem ?? t('stop.loading')}</Callout>
        {problem && <Button label={t('common.tryAgain')} onPress={refresh} />}
      </Screen>
    );
  }

  const briefing = stopBriefing(stop, units, t);
  const summary = [
    // The briefing opens by saying that a platform is between traffic lanes, and that stays first.
    ...briefing.splice(0, stop.inRoadway ? 1 : 0),
    fix && t('stop.distance', { distance: distanceToStop(t, fix, stop, units) }),
    ...briefing,
    stop.clueCount > 0 && t('stop.hasClues', { count: stop.clueCount }),
  ];

  const alternatives = (closeDialog: () => void): ReactElement => (
    <OpenAlternatives
      closed={stop}
      from={fix}
      onOpen={(other) => {
        closeDialog();
        navigation.push('StopDetail', { stopId: other.id, stopName: other.spokenName });
      }}
    />
  );

  return (
    <Screen title={stop.spokenName}>
      <Warnings warnings={warnings} />
      {!stop.removed && (
        <>
          <Text>{joinSentences(summary)}</Text>
          {unchecked && <Callout tone="warning">{unchecked}</Callout>}
          <StartGuidanceButton
            label={t('stop.start')}
            warnings={warnings}
            alternatives={alerts.some(({ kind }) => kind === 'closed') ? alternatives : undefined}
            onStart={() => {
              startWalk(stop);
              navigation.navigate('Guidance');
            }}
          />
          {/* A notice can fill the screen, and may be about another part of the route. */}
          {notices.map(({ text }) => (
            <Callout key={text}>{text}</Callout>
          ))}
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
