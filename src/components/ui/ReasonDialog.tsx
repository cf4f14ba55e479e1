import { type ReactElement, useState } from 'react';

import { flagRequestSchema } from '@/core/models/clue';
import { useForm } from '@/hooks/use-form';
import { t } from '@/i18n';
import { speak } from '@/stores/notice';

import { Button } from './Button';
import { Callout } from './Callout';
import { Dialog } from './Dialog';
import { Field } from './Field';
import { Text } from './Text';

interface Props {
  title: string;
  about?: string;
  label: string;
  submitLabel: string;
  /** The dialog closes when this resolves. If it rejects, the text stays and the error is spoken. */
  onSubmit: (reason: string, closed: AbortSignal) => Promise<unknown>;
  onClose: () => void;
}

export function ReasonDialog({ title, about, label, submitLabel, onSubmit, onClose }: Props): ReactElement {
  const form = useForm({ initial: { reason: '' }, schema: flagRequestSchema });
  const [asked, setAsked] = useState(false);

  function close(): void {
    // What is being sent can no longer be discarded.
    if (asked || form.busy || !form.dirty) return onClose();
    setAsked(true);
    speak(t('common.discardQuestion'));
  }

  async function send({ reason }: { reason: string }, closed: AbortSignal): Promise<void> {
    setAsked(false);
    await onSubmit(reason, closed);
    // By now the same dialog may have been opened again, for something else.
    if (!closed.aborted) onClose();
  }

  return (
    <Dialog
      title={title}
      closeLabel={t(form.busy ? 'common.close' : asked ? 'common.discard' : 'common.cancel')}
      onClose={close}
    >
      {about && <Text>{about}</Text>}
      <Field label={label} kind="sentences" {...form.bind('reason')} />
      {form.failure && <Callout tone="warning">{form.failure}</Callout>}
      {asked && <Callout tone="warning">{t('common.discardQuestion')}</Callout>}
      <Button label={submitLabel} variant="primary" busy={form.busy} onPress={() => form.submit(send)} />
    </Dialog>
  );
}
