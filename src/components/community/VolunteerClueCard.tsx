import { type ReactElement, useState } from 'react';

import { ClueLine } from '@/components/transit/ClueLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Dialog';
import { ButtonRow } from '@/components/ui/Layout';
import { ReasonDialog } from '@/components/ui/ReasonDialog';
import type { ListedClue } from '@/core/clues/clue-lists';
import { stopMoveWords } from '@/core/clues/review-words';
import type { Stop } from '@/core/models/stop';
import { cluePlacement } from '@/core/wording/stop-words';
import { useAction } from '@/hooks/use-action';
import { t } from '@/i18n';
import { reloadVolunteerClues } from '@/queries/volunteer-clues';
import { api } from '@/services/backend/api';
import { type FocusTarget, moveFocus } from '@/services/device/focus';
import { useVolunteer, withAccount } from '@/stores/account';
import { notify } from '@/stores/notice';
import { submitWrite } from '@/stores/outbox';
import { useSettings } from '@/stores/settings';

import { clueAction } from './clue-action';
import { RetireButton } from './RetireButton';

interface Props {
  stop: Stop;
  clue: ListedClue;
  /** Counts through the whole screen, which keeps the buttons' names apart. */
  number: number;
  heading: FocusTarget;
  onEdit: () => void;
}

export function VolunteerClueCard({ stop, clue, number, heading, onEdit }: Props): ReactElement {
  const [dialog, setDialog] = useState<'delete' | 'flag' | null>(null);
  const { run } = useAction();
  const units = useSettings((settings) => settings.units);
  const volunteer = useVolunteer();
  // A clue from the rider's cache could be anyone's, the volunteer's own included.
  const actor = clue.authorId === undefined ? undefined : volunteer;
  const own = actor !== undefined && clue.authorId === actor.id;
  const isLive = clue.status === 'approved' || clue.status === 'pending';
  const close = (): void => setDialog(null);
  const notes = [
    t(`clues.status.${clue.unsent ? 'unsent' : clue.status}`),
    clue.rejectReason && t('clues.reason', { reason: clue.rejectReason }),
    isLive && clue.stopMove && stopMoveWords(t, clue.stopMove, units),
    own && t('clues.yours'),
  ];

  function remove(): void {
    moveFocus(heading);
    run(() => submitWrite(stop, { type: 'delete', clueId: clue.id }));
  }

  async function retire(): Promise<void> {
    const verdict = { clueId: clue.id, action: 'retire', updatedAt: clue.updatedAt } as const;
    await withAccount(() => api.judgeClue(verdict)).finally(() => void reloadVolunteerClues());
    moveFocus(heading);
    notify(t('moderation.done.retire'));
  }

  return (
    <Card>
      <ClueLine
        place={cluePlacement(t, clue, number, units)}
        text={clue.text}
        notes={notes.filter((note): note is string => Boolean(note))}
      />
      {actor && (
        <ButtonRow>
          {own && clue.status !== 'retired' && (
            <Button {...clueAction('clues.edit', number)} onPress={onEdit} />
          )}
          {own && (
            <Button
              {...clueAction('common.delete', number)}
              variant="danger"
              onPress={() => setDialog('delete')}
            />
          )}
          {!own && isLive && (
            <Button {...clueAction('clues.flag', number)} onPress={() => setDialog('flag')} />
          )}
          {actor.role === 'moderator' && isLive && !clue.unsent && (
            <RetireButton text={clue.text} number={number} onRetire={() => run(retire)} />
          )}
        </ButtonRow>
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
          onSubmit={(reason, closed) => submitWrite(stop, { type: 'flag', clueId: clue.id, reason }, closed)}
          onClose={close}
        />
      )}
    </Card>
  );
}
