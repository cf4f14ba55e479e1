import type { ReactElement } from 'react';

import { Section } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Fix } from '@/core/models/position';
import type { Stop } from '@/core/models/stop';
import { useOpenAlternatives } from '@/hooks/use-open-alternatives';
import { t } from '@/i18n';

import { StopList } from './StopList';

interface Props {
  closed: Stop;
  from: Fix | null;
  onOpen(stop: Stop): void;
}

/** Where to go instead of a closed stop. */
export function OpenAlternatives({ closed, from, onOpen }: Props): ReactElement {
  const { stops, isLoading } = useOpenAlternatives(closed);
  return (
    <Section title={t('alert.openStops')}>
      {stops.length === 0 && <Text>{t(isLoading ? 'alert.findingOpenStops' : 'alert.noOpenStops')}</Text>}
      <StopList stops={stops} from={from} onOpen={onOpen} />
    </Section>
  );
}
