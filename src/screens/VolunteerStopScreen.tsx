import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useRef } from 'react';

import { StopSummary } from '@/components/community/StopSummary';
import { UnsentWrites } from '@/components/community/UnsentWrites';
import { VolunteerClueCard } from '@/components/community/VolunteerClueCard';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Section } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { groupByDirection } from '@/core/clues/clue-lists';
import { walkingWords } from '@/core/wording/stop-words';
import { useSpoken } from '@/hooks/use-spoken';
import { useCachedStop } from '@/hooks/use-stop';
import { useVolunteerClues } from '@/hooks/use-volunteer-clues';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/route-types';
import { useVolunteer } from '@/stores/account';

export function VolunteerStopScreen({ navigation, route }: ScreenProps<'VolunteerStop'>): ReactElement {
  const { stopId, stopName } = route.params;
  const heading = useRef(null);
  const stop = useCachedStop(stopId);
  const volunteer = useVolunteer();
  const { clues, failure } = useVolunteerClues(stopId);
  const groups = groupByDirection(clues ?? []);
  const ordered = groups.flatMap((group) => group.clues);
  const stale = failure && t('clues.notRefreshed', { cause: failure });
  useSpoken(stale);

  return (
    <Screen title={t('clues.title', { name: stopName })} headingRef={heading}>
      {stop && <StopSummary stop={stop} />}
      {!volunteer && <Callout>{t('clues.volunteersOnly')}</Callout>}
      {stop && volunteer && (
        <Button
          label={t('clues.add')}
          icon={Plus}
          variant="primary"
          size="large"
          onPress={() => navigation.navigate('ClueEditor', { stopId })}
        />
      )}
      {stale && <Callout tone="warning">{stale}</Callout>}
      {!ordered.length && !failure && <Callout>{t(clues ? 'clues.none' : 'clues.loading')}</Callout>}
      {stop &&
        groups.map((group) => (
          <Section key={group.bearingDeg} title={walkingWords(t, group.bearingDeg)}>
            {group.clues.map((clue) => (
              <VolunteerClueCard
                key={clue.id}
                stop={stop}
                clue={clue}
                number={ordered.indexOf(clue) + 1}
                heading={heading}
                onEdit={() => navigation.navigate('ClueEditor', { stopId, clue })}
              />
            ))}
          </Section>
        ))}
      <UnsentWrites heading={heading} only={(entry) => entry.stopId === stopId && entry.refusal !== null} />
    </Screen>
  );
}
