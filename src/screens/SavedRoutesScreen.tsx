import { type ReactElement, useRef, useState } from 'react';

import { SavedRouteEditor } from '@/components/transit/SavedRouteEditor';
import { SavedRouteRow } from '@/components/transit/SavedRouteRow';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import type { ControlAction } from '@/components/ui/Control';
import { Confirm } from '@/components/ui/Dialog';
import { Reorderable } from '@/components/ui/Reorderable';
import { Screen } from '@/components/ui/Screen';
import type { SavedRoute } from '@/core/models/saved-route';
import { inRiderOrder } from '@/core/saved-routes';
import { savedRouteWords } from '@/core/wording/stop-words';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/route-types';
import { moveFocus } from '@/services/device/focus';
import { notify, speak } from '@/stores/notice';
import { deleteSavedRoute, moveSavedRoute, savedRoutes } from '@/stores/saved-routes';

export function SavedRoutesScreen({ navigation }: ScreenProps<'SavedRoutes'>): ReactElement {
  const heading = useRef(null);
  const editButton = useRef(null);
  const entries = inRiderOrder(savedRoutes.use());
  const [editing, setEditing] = useState(false);
  const [deleting, setDeleting] = useState<SavedRoute>();

  async function move(entry: SavedRoute, to: number): Promise<void> {
    if (!entries[to]) notify(t(to < 0 ? 'saved.alreadyFirst' : 'saved.alreadyLast'));
    else if (await moveSavedRoute(entry.id, to))
      notify(t('saved.moved', { number: to + 1, total: entries.length }));
  }

  async function remove(entry: SavedRoute): Promise<void> {
    moveFocus(editButton, heading);
    if (await deleteSavedRoute(entry.id)) notify(t('saved.deleted', { entry: savedRouteWords(t, entry) }));
  }

  const movesOf = (entry: SavedRoute, index: number): ControlAction[] => [
    { label: t('saved.moveUp'), run: () => void move(entry, index - 1) },
    { label: t('saved.moveDown'), run: () => void move(entry, index + 1) },
  ];
  const deletionOf = (entry: SavedRoute): ControlAction => ({
    label: t('common.delete'),
    run: () => setDeleting(entry),
  });

  function toggleEditing(): void {
    setEditing(!editing);
    speak(t(editing ? 'saved.editingOff' : 'saved.editingOn'));
  }

  return (
    <Screen title={t('saved.title')} headingRef={heading}>
      {entries.length === 0 ? (
        <Callout>{t('saved.none')}</Callout>
      ) : (
        <Button
          label={t(editing ? 'saved.stopEditing' : 'saved.edit')}
          focusRef={editButton}
          onPress={toggleEditing}
        />
      )}
      {editing ? (
        <Reorderable items={entries} onMove={(entry, to) => void move(entry, to)}>
          {(entry, index, handle) => (
            <SavedRouteEditor
              entry={entry}
              moves={movesOf(entry, index)}
              deletion={deletionOf(entry)}
              handle={handle}
            />
          )}
        </Reorderable>
      ) : (
        entries.map((entry, index) => (
          <SavedRouteRow
            key={entry.id}
            entry={entry}
            actions={[...movesOf(entry, index), deletionOf(entry)]}
            onOpen={(stop) => navigation.navigate('StopDetail', stop)}
          />
        ))
      )}
      {deleting && (
        <Confirm
          title={t('saved.deleteTitle')}
          message={savedRouteWords(t, deleting)}
          confirmLabel={t('saved.deleteConfirm')}
          destructive
          onConfirm={() => void remove(deleting)}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </Screen>
  );
}
