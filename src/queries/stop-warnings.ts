import type { StopAlert } from '@/core/models/realtime';
import { alertWords } from '@/core/wording/stop-words';
import { t } from '@/i18n';
import type { CachedStop } from '@/services/storage/stop-files';

/** Every known reason why this stop is the wrong place to wait. */
export function stopWarnings(stop: CachedStop | undefined, alerts: StopAlert[]): string[] {
  if (stop?.removed) return [t('alert.removed')];
  const sentences = alerts
    .filter((alert) => alert.stopId === stop?.id)
    .map((alert) => alertWords(t, alert, stop));
  return [...new Set(sentences)];
}
