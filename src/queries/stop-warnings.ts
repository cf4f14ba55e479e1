import { isAboutStop } from '@/core/wording/alert-words';
import type { CachedStop } from '@/services/storage/stop-files';

import { currentWarnings } from './alerts';

export const stopWarnings = (stop: CachedStop | undefined, _alerts: unknown): string[] =>
  (stop ? currentWarnings(stop) : []).filter(isAboutStop).map(({ text }) => text);
