import { type ReactElement, useEffect, useState } from 'react';

import { Callout } from '@/components/ui/Callout';
import { useSpoken } from '@/hooks/use-spoken';
import { t } from '@/i18n';

const NO_SIGNAL_AFTER_MS = 20_000;

/** The wait for a first fix. `searching` is false while the rider is still being asked for permission. */
export function Locating({ searching }: { searching: boolean }): ReactElement {
  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    if (!searching) return;
    const timer = setTimeout(() => setOverdue(true), NO_SIGNAL_AFTER_MS);
    return () => clearTimeout(timer);
  }, [searching]);

  const trouble = overdue ? t('nearby.noSignal') : null;
  useSpoken(trouble);
  return <Callout tone={trouble ? 'warning' : 'info'}>{trouble ?? t('nearby.locating')}</Callout>;
}
