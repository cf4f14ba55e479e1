import type { TextKey } from '@/core/wording/sentences';
import { t } from '@/i18n';

/** A button's label, and a name that tells it from the same button on other clues. */
export function clueAction(labelKey: TextKey, number: number): { label: string; name: string } {
  const label = t(labelKey);
  return { label, name: t('clues.action', { action: label, number }) };
}
