import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import type { Stop } from '@/core/models/stop';
import { namedStop, routeWords } from '@/core/wording/stop-words';
import { t } from '@/i18n';

/** Enough to tell a stop from its namesake across the street. */
export function StopSummary({ stop }: { stop: Stop }): ReactElement {
  const routes = stop.routes.map((route) => routeWords(t, route)).join(', ');
  return <Text>{t('clues.servedBy', { stop: namedStop(t, stop), routes })}</Text>;
}
