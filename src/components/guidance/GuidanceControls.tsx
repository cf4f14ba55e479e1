import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Locate from 'lucide-react-native/icons/locate-fixed';
import { memo, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { pressInWalk } from '@/walk';

interface Props {
  hasClues: boolean;
  onStop(): void;
}

const ICONS = { next: ArrowRight, where: Locate };

const wideButton = (control: keyof typeof ICONS, variant: 'primary' | 'outline'): ReactElement => (
  <Button
    label={t(`walk.${control}`)}
    icon={ICONS[control]}
    variant={variant}
    size="large"
    onPress={() => pressInWalk(control)}
  />
);

/** The same buttons in the same places in both phases, so a thumb can learn them. */
export const GuidanceControls = memo(function GuidanceControls({ hasClues, onStop }: Props): ReactElement {
  return (
    <>
      {wideButton(hasClues ? 'next' : 'where', 'primary')}
      <ButtonRow>
        <Button label={t('walk.previous')} size="large" onPress={() => pressInWalk('previous')} />
        <Button label={t('walk.repeat')} size="large" onPress={() => pressInWalk('repeat')} />
      </ButtonRow>
      {wideButton(hasClues ? 'where' : 'next', 'outline')}
      <ButtonRow>
        <Button label={t('walk.here')} onPress={() => pressInWalk('here')} />
        <Button label={t('walk.stop')} variant="danger" onPress={onStop} />
      </ButtonRow>
    </>
  );
});
