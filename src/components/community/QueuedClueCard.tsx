import { type ReactElement, useState } from 'react';

import { ClueLine } from '@/components/transit/ClueLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Dialog';
import { ButtonRow } from '@/components/ui/Layout';
import { ReasonDialog } from '@/components/ui/ReasonDialog';
import type { QueuedClue, Verdict } from '@/core/models/moderation';
import { cluePlacement, namedStop, walkingWords } from '@/core/wording/stop-words';
import { useAction } from '@/hooks/use-action';
import { t } from '@/i18n';
import { useSettings } from '@/stores/settings';

import { clueAction } from './clue-action';

interface Props {
  clue: QueuedClue;
  number: number;
  onJudge(verdict: Verdict): Promise<void>;
}

export function QueuedClueCard({ clue, number, onJudge }: Props): ReactElement {
  const [dialog, setDialog] = useState<'reject' | 'retire' | null>(null);
  const { run } = useAction();
  const units = useSettings((settings) => settings.units);
  const close = (): void => setDialog(null);
  const judge = (action: Verdict['action'], reason?: string): Promise<void> =>
    onJudge({ clueId: clue.id, action, reason, updatedAt: clue.updatedAt });
  const notes = [
    t('moderation.where', {
      walking: walkingWords(t, clue.approachBearingDeg),
      stop: namedStop(t, clue.stop),
    }),
    t(`clues.status.${clue.status}`),
    t('moderation.authorCount', { count: clue.authorCount }),
    ...(clue.flags.length ? [t('moderation.flagCount', { count: clue.flags.length })] : []),
    ...clue.flags.map(({ reason }) => t('clues.reason', { reason })),
  ];

  return (
    <Card>
      <ClueLine place={cluePlacement(t, clue, number, units)} text={clue.text} notes={notes} />
      <ButtonRow>
        <Button
          {...clueAction('moderation.approve', number)}
          variant="primary"
          onPress={() => run(() => judge('approve'))}
        />
        <Button {...clueAction('moderation.reject', number)} onPress={() => setDialog('reject')} />
        <Button
          {...clueAction('moderation.retire', number)}
          variant="danger"
          onPress={() => setDialog('retire')}
        />
      </ButtonRow>
      {dialog === 'reject' && (
        <ReasonDialog
          title={t('moderation.rejectTitle')}
          about={clue.text}
          label={t('moderation.rejectField')}
          submitLabel={t('moderation.rejectConfirm')}
          onSubmit={(reason) => judge('reject', reason)}
          onClose={close}
        />
      )}
      {dialog === 'retire' && (
        <Confirm
          title={t('moderation.retireTitle')}
          message={t('moderation.retireMessage', { text: clue.text })}
          confirmLabel={t('moderation.retireConfirm')}
          destructive
          onConfirm={() => run(() => judge('retire'))}
          onClose={close}
        />
      )}
    </Card>
  );
}
