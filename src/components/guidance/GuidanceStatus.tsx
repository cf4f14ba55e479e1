import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { DirectionChoice } from '@/components/transit/DirectionChoice';
import { Warnings } from '@/components/transit/Warnings';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Inline, Section } from '@/components/ui/Layout';
import { ModeStrip } from '@/components/ui/StatusStrips';
import { Text } from '@/components/ui/Text';
import type { RiderClue } from '@/core/models/clue';
import { t } from '@/i18n';
import type { WalkState } from '@/stores/walk';
import { sendToWalk } from '@/walk';

import { positionLine } from './GuidancePanel';

interface Props {
  walk: WalkState;
  clues: RiderClue[];
  /** The agency's whole texts. */
  warnings: string[];
}

/**
 * The live distance and the beacon, and the way to all else. It comes after the buttons, so that the main one is
 * two swipes from the heading, and apart from the clue, which TalkBack would read again at every change.
 */
export function GuidanceStatus({ walk: { view, transcript }, clues, warnings }: Props): ReactElement {
  const [open, setOpen] = useState(false);

  function pick(bearingDeg: number | null): void {
    setOpen(false);
    sendToWalk({ type: 'direction', bearingDeg });
  }

  return (
    <Inline>
      <View className="shrink grow">
        {view.clueText && <Text variant="strong">{positionLine(view)}</Text>}
        {view.beaconLine && <Text variant="strong">{view.beaconLine}</Text>}
      </View>
      <Button
        label={t('walk.more')}
        name={t('walk.moreTitle')}
        hint={t('walk.moreHint')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={t('walk.moreTitle')} closeLabel={t('common.close')} onClose={() => setOpen(false)}>
          <ModeStrip />
          <Warnings warnings={warnings} />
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
      )}
    </Inline>
  );
}
