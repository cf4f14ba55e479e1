import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import type { Stop } from '@/core/models/stop';
import { routeWords } from '@/core/wording/stop-words';
import { t } from '@/i18n';

/** Enough to tell a stop from its namesake across the street. */
export function StopSummary({ stop }: { stop: Stop }): ReactElement {
  const place = [t('clues.stopNumber', { id: stop.id }), stop.streetSide].filter(Boolean).join(', ');
  const routes = stop.routes.map((route) => routeWords(t, route)).join(', ');
  return <Text>{t('clues.servedBy', { stop: place, routes })}</Text>;
}
