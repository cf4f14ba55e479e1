import type { ReactElement } from 'react';

import { DirectionChoice } from '@/components/transit/DirectionChoice';
import { Warnings } from '@/components/transit/Warnings';
import { Dialog } from '@/components/ui/Dialog';
import { Section } from '@/components/ui/Layout';
import { ModeStrip } from '@/components/ui/StatusStrips';
import { Text } from '@/components/ui/Text';
import { useCachedStop } from '@/hooks/use-stop';
import { useWarnings } from '@/hooks/use-warnings';
import { t } from '@/i18n';
import type { WalkState } from '@/stores/walk';
import { sendToWalk } from '@/walk';

interface Props {
  walk: WalkState;
  onClose(): void;
}

/** What is too long for the guidance screen: whole alerts, the choice of direction, and what was said. */
export function WalkDetails({ walk: { stopId, view, transcript }, onClose }: Props): ReactElement {
  const stop = useCachedStop(stopId ?? '');
  const warnings = useWarnings(stop);
  const clues = stop?.clues ?? [];

  function pick(bearingDeg: number | null): void {
    onClose();
    sendToWalk({ type: 'direction', bearingDeg });
  }

  return (
    <Dialog title={t('walk.moreTitle')} closeLabel={t('common.close')} onClose={onClose}>
      <ModeStrip />
      <Warnings warnings={warnings.map(({ text }) => text)} />
      {clues.length > 0 && (
        <Section title={t('walk.whichWay')}>
          <DirectionChoice
            clues={clues}
            automaticLabel={t('walk.followMe')}
            value={view.pickedBearingDeg}
            onChange={pick}
          />
        </Section>
      )}
      {transcript.length > 0 && (
        <Section title={t('walk.saidLately')}>
          {transcript.map(({ subject, text }) => (
            <Text key={subject}>{text}</Text>
          ))}
        </Section>
      )}
    </Dialog>
  );
}
