import type { ReactElement } from 'react';

import { RadioGroup } from '@/components/ui/Choice';
import { groupByDirection } from '@/core/clues/clue-lists';
import type { RiderClue } from '@/core/models/clue';
import { walkingWords } from '@/core/wording/stop-words';
import { t } from '@/i18n';

interface Props {
  clues: RiderClue[];
  /** Adds a first choice, whose value is null. */
  automaticLabel?: string;
  value: number | null;
  onChange(bearingDeg: number | null): void;
}

/** The directions that a stop has clues for. */
export function DirectionChoice({ clues, automaticLabel, value, onChange }: Props): ReactElement {
  const directions = groupByDirection(clues).map(({ bearingDeg }) => ({
    value: bearingDeg,
    label: walkingWords(t, bearingDeg),
  }));
  const options = [...(automaticLabel ? [{ value: null, label: automaticLabel }] : []), ...directions];
  return <RadioGroup label={t('stop.direction')} options={options} value={value} onChange={onChange} />;
}
