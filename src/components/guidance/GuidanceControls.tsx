import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Locate from 'lucide-react-native/icons/locate-fixed';
import { memo, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/Layout';
import type { GuidancePress } from '@/core/guidance';
import { t } from '@/i18n';

interface Props {
  onPress(control: GuidancePress): void;
  onStop(): void;
}

/** The same buttons in the same places in both phases, so a thumb can learn them. */
export const GuidanceControls = memo(function GuidanceControls({ onPress, onStop }: Props): ReactElement {
  return (
    <>
      <Button
        label={t('walk.next')}
        icon={ArrowRight}
        variant="primary"
        size="large"
        onPress={() => onPress('next')}
      />
      <ButtonRow>
        <Button label={t('walk.previous')} size="large" onPress={() => onPress('previous')} />
        <Button label={t('walk.repeat')} size="large" onPress={() => onPress('repeat')} />
      </ButtonRow>
      <Button label={t('walk.where')} icon={Locate} size="large" onPress={() => onPress('where')} />
      <ButtonRow>
        <Button label={t('walk.here')} onPress={() => onPress('here')} />
        <Button label={t('walk.stop')} variant="danger" onPress={onStop} />
      </ButtonRow>
    </>
  );
});
