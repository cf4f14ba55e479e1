import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/use-action';
import { t } from '@/i18n';
import type { LocationAccess } from '@/services/position/position-source';
import { checkLocationAccess } from '@/stores/position';

import { LocationHelp } from './LocationHelp';

interface Props {
  label: string;
  /** Reasons why this is the wrong place to wait. The rider is asked before going there. */
  warnings: string[];
  /** Other places to go, offered with the warnings. */
  alternatives?(closeDialog: () => void): ReactNode;
  onStart(): void;
}

export function StartGuidanceButton({ label, warnings, alternatives, onStart }: Props): ReactElement {
  const [obstacle, setObstacle] = useState<Exclude<LocationAccess, 'granted'> | 'warnings' | null>(null);
  const { run } = useAction();
  const close = (): void => setObstacle(null);

  async function start(): Promise<void> {
    const access = await checkLocationAccess({ ask: true });
    if (access !== 'granted') setObstacle(access);
    else if (warnings.length) setObstacle('warnings');
    else onStart();
  }

  return (
    <>
      <Button label={label} icon={Navigation} variant="primary" size="large" onPress={() => run(start)} />
      {obstacle === 'warnings' && (
        <Dialog title={t('stop.warningTitle')} onClose={close}>
          <Text>{warnings.join(' ')}</Text>
          <Button
            label={t('stop.startAnyway')}
            variant={alternatives ? 'outline' : 'primary'}
            onPress={() => {
              close();
              onStart();
            }}
          />
          {alternatives?.(close)}
        </Dialog>
      )}
      {obstacle && obstacle !== 'warnings' && (
        <Dialog title={t('location.cannotStart')} closeLabel={t('common.close')} onClose={close}>
          <LocationHelp access={obstacle} />
        </Dialog>
      )}
    </>
  );
}
