import type { ReactElement } from 'react';

import { ClueLine } from '@/components/transit/ClueLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ButtonRow, Section } from '@/components/ui/Layout';
import type { QueuedWrite, Write } from '@/core/models/queued-write';
import { t } from '@/i18n';
import { type FocusTarget, moveFocus } from '@/services/device/focus';
import { useUser } from '@/stores/account';
import { notify } from '@/stores/notice';
import { discardWrite, isSendableBy, outbox, retryWrite, useWaitingFor } from '@/stores/outbox';

function wordsIn(write: Write): string {
  if (write.type === 'add') return write.clue.text;
  if (write.type === 'edit') return write.content.text;
  return write.type === 'delete' ? t('outbox.deletion') : write.reason;
}

interface Props {
  heading: FocusTarget;
  only?: (entry: QueuedWrite) => boolean;
}

/** This account's writes that are waiting for a signal, or that the backend refused. */
export function UnsentWrites({ heading, only = () => true }: Props): ReactElement | null {
  const userId = useUser()?.id;
  const waitingFor = useWaitingFor();
  const entries = outbox.use().filter((entry) => isSendableBy(entry, userId) && only(entry));
  if (!entries.length) return null;

  async function discard(id: string): Promise<void> {
    moveFocus(heading);
    if (await discardWrite(id)) notify(t('outbox.discarded'));
  }

  function retry(id: string): void {
    moveFocus(heading);
    notify(t('outbox.retrying'));
    void retryWrite(id);
  }

  return (
    <Section title={t('outbox.title')}>
      {entries.map(({ id, write, stopName, refusal }, index) => {
        const item = t('outbox.item', { number: index + 1 });
        return (
          <Card key={id}>
            <ClueLine
              place={`${item}: ${t(`outbox.kinds.${write.type}`, { stop: stopName })}`}
              text={wordsIn(write)}
              notes={[
                refusal ? t('outbox.refused', { reason: refusal }) : t(`outbox.waitingFor.${waitingFor}`),
              ]}
            />
            {refusal && (
              <ButtonRow>
                <Button
                  label={t('common.tryAgain')}
                  name={`${t('common.tryAgain')}: ${item}`}
                  onPress={() => retry(id)}
                />
                <Button
                  label={t('common.discard')}
                  name={`${t('common.discard')}: ${item}`}
                  variant="danger"
                  onPress={() => void discard(id)}
                />
              </ButtonRow>
            )}
          </Card>
        );
      })}
    </Section>
  );
}
