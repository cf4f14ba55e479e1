import { type NavigationAction, StackActions, usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useEffect, useState } from 'react';

import { ClueFields } from '@/components/community/ClueFields';
import { StopSummary } from '@/components/community/StopSummary';
import { LocationHelp } from '@/components/transit/LocationHelp';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Confirm } from '@/components/ui/Dialog';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { changesNothing, type ClueContent, isWithinCaptureRange } from '@/core/models/clue';
import { LIMITS } from '@/core/models/limits';
import type { Fix } from '@/core/models/position';
import type { Write } from '@/core/models/queued-write';
import type { LatLon } from '@/core/utils/geometry';
import { useClueForm } from '@/hooks/use-clue-form';
import { useRiderPosition } from '@/hooks/use-rider-position';
import { useCachedStop } from '@/hooks/use-stop';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/route-types';
import { freshFix } from '@/services/position/fresh-fix';
import { submitWrite } from '@/stores/outbox';

/** Where a new clue is being written. It throws the reason if that cannot vouch for the clue. */
async function capturePosition(known: Fix | null, stop: LatLon): Promise<LatLon> {
  const fix = await freshFix(known);
  if (!fix || (fix.accuracyM ?? 0) > LIMITS.captureRangeM) throw new Error(t('editor.noPosition'));
  if (!isWithinCaptureRange(fix, stop)) throw new Error(t('editor.tooFar'));
  return { lat: fix.lat, lon: fix.lon };
}

export function ClueEditorScreen({ navigation, route }: ScreenProps<'ClueEditor'>): ReactElement {
  const { stopId, clue } = route.params;
  const stop = useCachedStop(stopId);
  const { access, fix } = useRiderPosition();
  const fields = useClueForm(clue);
  const { form } = fields;
  const [stage, setStage] = useState<'writing' | 'sending' | 'saved'>('writing');
  const [leaving, setLeaving] = useState<NavigationAction>();

  // What is being sent can no longer be discarded.
  usePreventRemove(form.dirty && stage === 'writing', ({ data }) => setLeaving(data.action));
  useEffect(() => {
    // Sign-in may have opened on top, and must stay.
    if (stage === 'saved')
      navigation.dispatch({ ...StackActions.pop(), source: route.key, target: navigation.getState().key });
  }, [stage, navigation, route.key]);

  async function toWrite(content: ClueContent, sign: LatLon): Promise<Write> {
    if (clue && changesNothing(content, clue)) throw new Error(t('editor.unchanged'));
    return clue
      ? { type: 'edit', clueId: clue.id, content }
      : {
          type: 'add',
          clue: { ...content, ...(await capturePosition(fix, sign)), id: randomUUID(), stopId },
        };
  }

  const save = (afterwards: () => void): void =>
    form.submit(async (content, closed) => {
      if (!stop) throw new Error(t('alert.removed'));
      const write = await toWrite(content, stop);
      // It was discarded while waiting for a position.
      if (closed.aborted) return;
      setLeaving(undefined);
      setStage('sending');
      await submitWrite(stop, write, closed).finally(() => setStage('writing'));
      if (!closed.aborted) afterwards();
    });

  return (
    <Screen title={t(clue ? 'editor.editTitle' : 'editor.addTitle')}>
      {stop && <Text variant="strong">{stop.spokenName}</Text>}
      {stop && <StopSummary stop={stop} />}
      {!clue && access && access !== 'granted' && <LocationHelp access={access} />}
      <Text>{t('editor.advice')}</Text>
      {stop && <ClueFields stop={stop} {...fields} />}
      {form.failure && <Callout tone="warning">{form.failure}</Callout>}
      <Button
        label={t('editor.save')}
        variant="primary"
        size="large"
        busy={form.busy}
        onPress={() => save(() => setStage('saved'))}
      />
      {!clue && (
        <Button
          label={t('editor.saveAndAdd')}
          busy={form.busy}
          onPress={() => save(() => form.restart({ approachBearingDeg: form.values.approachBearingDeg }))}
        />
      )}
      {leaving && (
        <Confirm
          title={t('editor.discardTitle')}
          message={t('editor.discardMessage')}
          confirmLabel={t('common.discard')}
          closeLabel={t('editor.keepEditing')}
          destructive
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Screen>
  );
}
