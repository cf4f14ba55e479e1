import { type ReactElement, useState } from 'react';

import { ClueLine } from '@/components/transit/ClueLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Dialog';
import { ButtonRow } from '@/components/ui/Layout';
import { ReasonDialog } from '@/components/ui/ReasonDialog';
import type { ListedClue } from '@/core/clues/clue-lists';
import type { Stop } from '@/core/models/stop';
import { cluePlacement } from '@/core/wording/stop-words';
import { useAction } from '@/hooks/use-action';
import { t } from '@/i18n';
import { type FocusTarget, moveFocus } from '@/services/device/focus';
import { useUser } from '@/stores/account';
import { submitWrite } from '@/stores/outbox';
import { useSettings } from '@/stores/settings';

import { clueAction } from './clue-action';

interface Props {
  stop: Stop;
  clue: ListedClue;
  /** Counts through the whole screen, which keeps the buttons' names apart. */
  number: number;
  heading: FocusTarget;
  onEdit(): void;
}

export function VolunteerClueCard({ stop, clue, number, heading, onEdit }: Props): ReactElement {
  const [dialog, setDialog] = useState<'delete' | 'flag' | null>(null);
  const { run } = useAction();
  const units = useSettings((settings) => settings.units);
  const userId = useUser()?.id;
  const own = userId !== undefined && clue.authorId === userId;
  const close = (): void => setDialog(null);
  const notes = [
    t(`clues.status.${clue.unsent ? 'unsent' : clue.status}`),
    clue.rejectReason && t('clues.reason', { reason: clue.rejectReason }),
    own && t('clues.yours'),
  ];

  function remove(): void {
    moveFocus(heading);
    run(() => submitWrite(stop, { type: 'delete', clueId: clue.id }));
  }

  return (
    <Card>
      <ClueLine
        place={cluePlacement(t, clue, number, units)}
        text={clue.text}
        notes={notes.filter((note): note is string => Boolean(note))}
      />
      {own && (
        <ButtonRow>
          {clue.status !== 'retired' && <Button {...clueAction('clues.edit', number)} onPress={onEdit} />}
          <Button
            {...clueAction('common.delete', number)}
            variant="danger"
            onPress={() => setDialog('delete')}
          />
        </ButtonRow>
      )}
      {!own && clue.status !== 'retired' && clue.status !== 'rejected' && (
        <Button {...clueAction('clues.flag', number)} onPress={() => setDialog('flag')} />
      )}
      {dialog === 'delete' && (
        <Confirm
          title={t('clues.deleteTitle')}
          message={clue.text}
          confirmLabel={t('clues.deleteConfirm')}
          destructive
          onConfirm={remove}
          onClose={close}
        />
      )}
      {dialog === 'flag' && (
        <ReasonDialog
          title={t('clues.flagTitle')}
          about={clue.text}
          label={t('clues.flagField')}
          submitLabel={t('clues.flagSend')}
          onSubmit={(reason) => submitWrite(stop, { type: 'flag', clueId: clue.id, reason })}
          onClose={close}
        />
      )}
    </Card>
  );
}
