import { type ReactElement, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { readClues } from '@/core/guidance';
import type { RiderClue } from '@/core/models/clue';
import { t } from '@/i18n';
import { speak } from '@/stores/notice';
import { useSettings } from '@/stores/settings';

import { ClueLine } from './ClueLine';
import { DirectionChoice } from './DirectionChoice';

/** Lets a rider read a stop's clues before setting out. Guidance still follows the way they really walk. */
export function CluePreview({ clues }: { clues: RiderClue[] }): ReactElement {
  const [bearingDeg, setBearingDeg] = useState<number | null>(null);
  const units = useSettings((settings) => settings.units);
  const linesFor = (bearing: number | null): ReturnType<typeof readClues> =>
    bearing === null ? [] : readClues(clues, bearing, units, t);

  function choose(bearing: number | null): void {
    setBearingDeg(bearing);
    speak(t('stop.cluesBelow', { count: linesFor(bearing).length }));
  }

  return (
    <Section title={t('stop.readClues')}>
      <Text>{t('stop.chooseDirection')}</Text>
      <DirectionChoice clues={clues} value={bearingDeg} onChange={choose} />
      {linesFor(bearingDeg).map(({ id, place, text }) => (
        <Card key={id}>
          <ClueLine place={place} text={text} />
        </Card>
      ))}
    </Section>
  );
}
