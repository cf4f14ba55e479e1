import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { t } from '@/i18n';
import { openLocationSettings } from '@/services/position/location-settings';
import type { LocationAccess } from '@/services/position/position-source';
import { speak } from '@/stores/notice';

/** Why the app has no position, and the way to fix it. */
export function LocationHelp({ access }: { access: Exclude<LocationAccess, 'granted'> }): ReactElement {
  const [byHand, setByHand] = useState(false);

  function explain(): void {
    setByHand(true);
    speak(t('location.byHand'));
  }

  return (
    <>
      <Callout tone="warning">{t(`location.${access}`)}</Callout>
      <Button
        label={t('location.openSettings')}
        icon={Settings}
        onPress={() => void openLocationSettings(access).catch(explain)}
      />
      {byHand && <Callout>{t('location.byHand')}</Callout>}
    </>
  );
}
