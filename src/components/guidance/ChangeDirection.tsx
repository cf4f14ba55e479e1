import { type ReactElement, useState } from 'react';

import { DirectionChoice } from '@/components/transit/DirectionChoice';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { RiderClue } from '@/core/models/clue';
import { t } from '@/i18n';

interface Props {
  clues: RiderClue[];
  picked: number | null;
  onPick(bearingDeg: number | null): void;
}

export function ChangeDirection({ clues, picked, onPick }: Props): ReactElement {
  const [open, setOpen] = useState(false);

  function pick(bearingDeg: number | null): void {
    setOpen(false);
    onPick(bearingDeg);
  }

  return (
    <>
      <Button label={t('walk.changeDirection')} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={t('walk.whichWay')} onClose={() => setOpen(false)}>
          <DirectionChoice clues={clues} automaticLabel={t('walk.followMe')} value={picked} onChange={pick} />
        </Dialog>
      )}
    </>
  );
}
