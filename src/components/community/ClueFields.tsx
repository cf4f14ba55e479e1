import type { ReactElement } from 'react';

import { ClueLine } from '@/components/transit/ClueLine';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { Section } from '@/components/ui/Layout';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { directionWords, streetHandWords, textWarnings } from '@/core/clues/review-words';
import { readClues } from '@/core/guidance';
import { CLUE_KINDS } from '@/core/models/clue';
import type { Stop } from '@/core/models/stop';
import { COMPASS_POINTS } from '@/core/utils/geometry';
import type { ClueForm } from '@/hooks/use-clue-form';
import { useSpoken } from '@/hooks/use-spoken';
import { t } from '@/i18n';
import { useSettings } from '@/stores/settings';

export function ClueFields({ stop, form, bearingDeg, content }: ClueForm & { stop: Stop }): ReactElement {
  const units = useSettings((settings) => settings.units);
  const unchosen = { value: '', label: t('editor.choose') };
  const kinds = CLUE_KINDS.map((value) => ({ value, label: t(`clues.kinds.${value}`) }));
  const directions = COMPASS_POINTS.map((_, index) => ({
    value: String(index * 45),
    label: directionWords(t, stop, index * 45),
  }));
  const hand = bearingDeg !== null && streetHandWords(t, stop, bearingDeg);
  const warnings = textWarnings(t, stop, form.values.text, bearingDeg).join(' ');
  useSpoken(warnings);
  const [preview] = content
    ? readClues([{ ...content, id: 'preview', status: 'approved' }], content.approachBearingDeg, units, t)
    : [];

  return (
    <>
      <Select label={t('editor.kind')} options={[unchosen, ...kinds]} {...form.bind('kind')} />
      <Field label={t('editor.text')} kind="sentences" {...form.bind('text')} />
      <Select
        label={t('editor.direction')}
        options={[unchosen, ...directions]}
        {...form.bind('approachBearingDeg')}
      />
      {hand && <Text>{hand}</Text>}
      {warnings !== '' && <Callout tone="warning">{warnings}</Callout>}
      <Field label={t(`editor.distance.${units}`)} kind="distance" {...form.bind('distanceFromSignFt')} />
      <Choice role="checkbox" label={t('editor.permanent')} {...form.bind('permanent')} />
      <Section title={t('editor.preview')}>
        <Card>
          {preview ? (
            <ClueLine place={preview.place} text={preview.text} />
          ) : (
            <Text>{t('editor.noPreview')}</Text>
          )}
        </Card>
      </Section>
    </>
  );
}
