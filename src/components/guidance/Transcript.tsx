import type { ReactElement } from 'react';

import { Phrase } from '@/components/ui/Phrase';
import { Text } from '@/components/ui/Text';
import { joinSentences } from '@/core/wording/sentences';
import { t } from '@/i18n';
import { useGuidance } from '@/walk/guidance';

/** What guidance has said, newest first. It is one element, so it costs one swipe and never loses focus. */
export function Transcript(): ReactElement {
  const [latest = '', ...earlier] = useGuidance((guidance) => guidance.transcript);
  const spoken = [
    `${t('walk.lastSaid')}: ${latest}`,
    earlier.length > 0 && `${t('walk.earlier')}: ${earlier.join(' ')}`,
  ];
  return (
    <Phrase spoken={joinSentences(spoken)} className="gap-1">
      <Text variant="detail">{t('walk.lastSaid')}</Text>
      <Text>{latest}</Text>
      {earlier.map((line) => (
        <Text key={line} variant="detail" className="border-t border-line pt-1">
          {line}
        </Text>
      ))}
    </Phrase>
  );
}
