import { type NavigationAction, StackActions, usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useEffect, useState } from 'react';

import { ClueFields } from '@/components/community/ClueFields';
import { LocationHelp } from '@/components/transit/LocationHelp';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Confirm } from '@/components/ui/Dialog';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { type ClueContent, isWithinCaptureRange } from '@/core/models/clue';
import { LIMITS } from '@/core/models/limits';
import type { Fix } from '@/core/models/position';
import type { LatLon } from '@/core/utils/geometry';
import { useClueForm } from '@/hooks/use-clue-form';
import { useRiderPosition } from '@/hooks/use-rider-position';
import { useCachedStop } from '@/hooks/use-stop';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/route-types';
import { submitWrite } from '@/stores/outbox';

/** Where a new clue is being written. It throws the reason if that cannot vouch for the clue. */
function capturePosition(fix: Fix | null, stop: LatLon): LatLon {
  if (!fix || (fix.accuracyM ?? 0) > LIMITS.captureRangeM) throw new Error(t('editor.noPosition'));
  if (!isWithinCaptureRange(fix, stop)) throw new Error(t('editor.tooFar'));
  return { lat: fix.lat, lon: fix.lon };
}

export function ClueEditorScreen({ navigation, route }: ScreenProps<'ClueEditor'>): ReactElement {
  const { stopId, clue } = route.params;
  const stop = useCachedStop(stopId);
  const { access, fix } = useRiderPosition();
  const { form, content } = useClueForm(clue);
  const [saved, setSaved] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction>();

  usePreventRemove(form.dirty && !saved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    // Sign-in may have opened on top, and must stay.
    if (saved)
      navigation.dispatch({ ...StackActions.pop(), source: route.key, target: navigation.getState().key });
  }, [saved, navigation, route.key]);

  async function save(valid: ClueContent): Promise<void> {
    if (!stop) throw new Error(t('alert.removed'));
    await submitWrite(
      stop,
      clue
        ? { type: 'edit', clueId: clue.id, content: valid }
        : { type: 'add', clue: { ...valid, ...capturePosition(fix, stop), id: randomUUID(), stopId } },
    );
    setSaved(true);
  }

  return (
    <Screen title={t(clue ? 'editor.editTitle' : 'editor.addTitle')}>
      {!clue && access && access !== 'granted' && <LocationHelp access={access} />}
      <Text>{t('editor.advice')}</Text>
      <ClueFields form={form} content={content} />
      {form.failure && <Callout tone="warning">{form.failure}</Callout>}
      <Button
        label={t('editor.save')}
        variant="primary"
        size="large"
        busy={form.busy}
        onPress={() => form.submit(save)}
      />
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
