import type { ReactElement } from 'react';

import { ClueLine } from '@/components/transit/ClueLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Layout';
import { Paged } from '@/components/ui/Paged';
import { Text } from '@/components/ui/Text';
import type { ClueAtStop } from '@/core/models/moderation';
import { namedStop } from '@/core/wording/stop-words';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { useSpoken } from '@/hooks/use-spoken';
import { t } from '@/i18n';
import { rejectionsQuery } from '@/queries/account';

interface Props {
  userId: string;
  onOpenStop: (stop: ClueAtStop['stop']) => void;
}

/** The author's rejected clues, which stay listed until they are edited or deleted. */
export function RejectedClues({ userId, onOpenStop }: Props): ReactElement | null {
  const { data: clues = [] } = useScreenQuery(rejectionsQuery(userId));
  const summary = clues.length ? t('account.rejected.summary', { count: clues.length }) : null;
  useSpoken(summary);
  if (!summary) return null;

  return (
    <Section title={t('account.rejected.title')}>
      <Text>{summary}</Text>
      <Paged items={clues} what={t('account.rejected.what')}>
        {({ id, stop, text, rejectReason }, index) => (
          <Card key={id}>
            <ClueLine
              place={t('account.rejected.item', { number: index + 1, stop: namedStop(t, stop) })}
              text={text}
              notes={[t('clues.reason', { reason: rejectReason ?? '' })]}
            />
            <Button
              label={t('clues.openStop')}
              name={t('clues.openStopOfClue', { number: index + 1 })}
              onPress={() => onOpenStop(stop)}
            />
          </Card>
        )}
      </Paged>
    </Section>
  );
}
