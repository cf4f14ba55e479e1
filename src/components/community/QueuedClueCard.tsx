import { type ReactElement, useState } from 'react';

import { ClueLine } from '@/components/transit/ClueLine';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { ButtonRow } from '@/components/ui/Layout';
import { ReasonDialog } from '@/components/ui/ReasonDialog';
import { queueNotes, stopMoveWords, textWarnings } from '@/core/clues/review-words';
import type { QueuedClue, Verdict } from '@/core/models/moderation';
import { joinSentences } from '@/core/wording/sentences';
import { cluePlacement } from '@/core/wording/stop-words';
import { useAction } from '@/hooks/use-action';
import { t } from '@/i18n';
import { useSettings } from '@/stores/settings';

import { clueAction } from './clue-action';
import { RetireButton } from './RetireButton';

interface Props {
  clue: QueuedClue;
  number: number;
  onJudge: (verdict: Verdict) => Promise<void>;
  onOpenStop: () => void;
}

export function QueuedClueCard({ clue, number, onJudge, onOpenStop }: Props): ReactElement {
  const [rejecting, setRejecting] = useState(false);
  const { run } = useAction();
  const units = useSettings((settings) => settings.units);
  const judge = (action: Verdict['action'], reason?: string): Promise<void> =>
    onJudge({ clueId: clue.id, action, reason, updatedAt: clue.updatedAt });
  const warnings = joinSentences([
    clue.stopMove && stopMoveWords(t, clue.stopMove, units),
    ...textWarnings(t, clue.stop, clue.text, clue.approachBearingDeg),
  ]);

  return (
    <Card>
      <ClueLine
        place={cluePlacement(t, clue, number, units)}
        text={clue.text}
        notes={queueNotes(t, clue, units)}
      />
      {warnings !== '' && <Callout tone="warning">{warnings}</Callout>}
      <ButtonRow>
        <Button
          {...clueAction('moderation.approve', number)}
          variant="primary"
          onPress={() => run(() => judge('approve'))}
        />
        <Button {...clueAction('moderation.reject', number)} onPress={() => setRejecting(true)} />
        <RetireButton text={clue.text} number={number} onRetire={() => run(() => judge('retire'))} />
        <Button
          label={t('clues.openStop')}
          name={t('clues.openStopOfClue', { number })}
          onPress={onOpenStop}
        />
      </ButtonRow>
      {rejecting && (
        <ReasonDialog
          title={t('moderation.rejectTitle')}
          about={clue.text}
          label={t('moderation.rejectField')}
          submitLabel={t('moderation.rejectConfirm')}
          onSubmit={(reason) => judge('reject', reason)}
          onClose={() => setRejecting(false)}
        />
      )}
    </Card>
  );
}
