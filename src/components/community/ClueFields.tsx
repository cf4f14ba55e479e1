import type { ReactElement } from 'react';

import { ClueLine } from '@/components/transit/ClueLine';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { Section } from '@/components/ui/Layout';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { readClues } from '@/core/guidance';
import { CLUE_KINDS } from '@/core/models/clue';
import { COMPASS_POINTS } from '@/core/utils/geometry';
import { walkingWords } from '@/core/wording/stop-words';
import type { ClueForm } from '@/hooks/use-clue-form';
import { t } from '@/i18n';
import { useSettings } from '@/stores/settings';

export function ClueFields({ form, content }: ClueForm): ReactElement {
  const units = useSettings((settings) => settings.units);
  const kinds = CLUE_KINDS.map((value) => ({ value, label: t(`clues.kinds.${value}`) }));
  const directions = COMPASS_POINTS.map((_, index) => ({
    value: String(index * 45),
    label: walkingWords(t, index * 45),
  }));
  const [preview] = content
    ? readClues([{ ...content, id: 'preview', status: 'approved' }], content.approachBearingDeg, units, t)
    : [];

  return (
    <>
      <Select label={t('editor.kind')} options={kinds} {...form.bind('kind')} />
      <Field label={t('editor.text')} kind="sentences" {...form.bind('text')} />
      <Select
        label={t('editor.direction')}
        options={[{ value: '', label: t('editor.choose') }, ...directions]}
        {...form.bind('approachBearingDeg')}
      />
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
