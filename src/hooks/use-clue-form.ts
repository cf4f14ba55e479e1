import { useEffect, useEffectEvent } from 'react';

import type { ListedClue } from '@/core/clues/clue-lists';
import { type ClueContent, clueContentSchema } from '@/core/models/clue';
import { LIMITS } from '@/core/models/limits';
import { METERS_PER_FOOT, snapToCompass } from '@/core/utils/geometry';
import { distanceWords } from '@/core/wording/measures';
import { distanceAsTyped, typedDistanceFt } from '@/core/wording/typed-distance';
import { t } from '@/i18n';
import { riderPosition } from '@/services/position/sensors';
import { useSettings } from '@/stores/settings';

import { type Form, useForm } from './use-form';

type Typed = Record<Exclude<keyof ClueContent, 'permanent'>, string> & { permanent: boolean };

export interface ClueForm {
  form: Form<Typed, ClueContent>;
  /** The chosen direction, if there is one yet. */
  bearingDeg: number | null;
  /** The clue so far, once there is enough of it to preview. */
  content: ClueContent | undefined;
}

/** The form for a new clue, or for `clue` when editing. */
export function useClueForm(clue: ListedClue | undefined): ClueForm {
  const units = useSettings((settings) => settings.units);
  const initial: Typed = {
    kind: clue?.kind ?? '',
    text: clue?.text ?? '',
    approachBearingDeg: clue ? String(snapToCompass(clue.approachBearingDeg)) : '',
    distanceFromSignFt: clue ? distanceAsTyped(clue.distanceFromSignFt, units) : '',
    permanent: clue !== undefined,
  };
  // The picker has eight points, and a stored bearing may lie between two. It stays unless another is picked.
  const bearingOf = (picked: string): number =>
    clue && picked === initial.approachBearingDeg ? clue.approachBearingDeg : parseInt(picked, 10);
  const prepare = (typed: Typed): object => ({
    ...typed,
    approachBearingDeg: bearingOf(typed.approachBearingDeg),
    distanceFromSignFt: typedDistanceFt(typed.distanceFromSignFt, units),
  });
  const words = { farthest: distanceWords(t, LIMITS.clueDistanceFt * METERS_PER_FOOT, units) };
  const form = useForm({ initial, schema: clueContentSchema, prepare, words });

  // Only the first trusted heading counts: the choice must not drift as the volunteer turns to type.
  const prefill = useEffectEvent((headingDeg: number | null) => {
    if (headingDeg === null || form.values.approachBearingDeg) return;
    form.suggest('approachBearingDeg', String(snapToCompass(headingDeg)));
  });
  const isNew = !clue;
  useEffect(() => (isNew ? riderPosition().watchCompass((heading) => prefill(heading)) : undefined), [isNew]);

  const picked = form.values.approachBearingDeg;
  return {
    form,
    bearingDeg: picked ? bearingOf(picked) : null,
    content: clueContentSchema.safeParse(prepare({ ...form.values, permanent: true })).data,
  };
}
