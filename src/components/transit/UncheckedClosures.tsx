import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { useSpoken } from '@/hooks/use-spoken';
import { useClosuresUnchecked } from '@/hooks/use-warnings';
import { t } from '@/i18n';

/** A rider takes no warning to mean an open stop, so they are told aloud when that is not known. */
export function UncheckedClosures(): ReactElement | null {
  const text = useClosuresUnchecked() ? t('alert.unchecked') : null;
  useSpoken(text);
  return text === null ? null : <Callout tone="warning">{text}</Callout>;
}
