import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { Phrase } from '@/components/ui/Phrase';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import type { WalkState } from '@/stores/walk';

import { positionLine } from './GuidancePanel';
import { WalkDetails } from './WalkDetails';

/**
 * The live distance and the beacon, and the way to all else. It comes after the buttons, so that the main one is
 * two swipes from the heading, and apart from the clue, which TalkBack would read again at every change.
 */
export function GuidanceStatus({ walk }: { walk: WalkState }): ReactElement {
  const [open, setOpen] = useState(false);
  const { view } = walk;
  return (
    <Inline>
      <View className="max-w-full shrink grow">
        {view.listHeading && (
          <Phrase spoken={`${positionLine(view)}. ${view.listHeading}`}>
            <Text variant="detail">{view.listHeading}</Text>
          </Phrase>
        )}
        {view.beaconLine && <Text variant="strong">{view.beaconLine}</Text>}
      </View>
      <Button
        label={t('walk.more')}
        name={t('walk.moreTitle')}
        hint={t('walk.moreHint')}
        onPress={() => setOpen(true)}
      />
      {open && <WalkDetails walk={walk} onClose={() => setOpen(false)} />}
    </Inline>
  );
}
