import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { distanceWords } from '@/core/wording/measures';
import type { NearbyStops } from '@/hooks/use-nearby-stops';
import { t } from '@/i18n';
import { type FocusTarget, moveFocus } from '@/services/device/focus';
import { speak } from '@/stores/notice';
import { useSettings } from '@/stores/settings';

import { Locating } from './Locating';
import { LocationHelp } from './LocationHelp';

interface Props {
  nearby: NearbyStops;
  /** The heading above the list, which takes focus when a button here goes away. */
  heading: FocusTarget;
  children: ReactNode;
}

/** Shows a list of nearby stops, or says why there is none and what to do. */
export function NearbyGate({ nearby, heading, children }: Props): ReactElement {
  const { access, fix, stops, radiusM, reorder, failure, uncovered } = nearby;
  const units = useSettings((settings) => settings.units);

  if (access && access !== 'granted') return <LocationHelp access={access} />;
  if (!fix) return <Locating searching={access === 'granted'} />;

  async function retry(): Promise<void> {
    const again = await nearby.retry();
    if (again) speak(again);
    else moveFocus(heading);
  }

  if (!stops.length && failure) {
    return (
      <>
        <Callout tone="warning">{t('nearby.notCached', { cause: failure })}</Callout>
        <Button label={t('common.tryAgain')} onPress={() => void retry()} />
      </>
    );
  }
  if (!stops.length) {
    return (
      <Callout>
        {uncovered ? t('nearby.loading') : t('nearby.none', { distance: distanceWords(t, radiusM, units) })}
      </Callout>
    );
  }
  return (
    <>
      {uncovered && failure && <Callout tone="warning">{t('nearby.partial')}</Callout>}
      {reorder && (
        <Button
          label={t('nearby.reorder')}
          onPress={() => {
            reorder();
            moveFocus(heading);
            speak(t('nearby.reordered'));
          }}
        />
      )}
      {children}
    </>
  );
}
