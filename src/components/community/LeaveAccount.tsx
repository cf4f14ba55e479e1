import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Dialog';
import { useAction } from '@/hooks/use-action';
import { t } from '@/i18n';
import { type FocusTarget, moveFocus } from '@/services/device/focus';
import { deleteAccount, signOut } from '@/stores/account';
import { notify } from '@/stores/notice';
import { discardWritesBy, outbox } from '@/stores/outbox';
import { releaseSavedRoutes } from '@/stores/saved-routes';

/** Signing out and deleting the account. Each first says what would be left behind. */
export function LeaveAccount({ userId, heading }: { userId: string; heading: FocusTarget }): ReactElement {
  const { run } = useAction();
  const [dialog, setDialog] = useState<'signOut' | 'delete' | null>(null);
  const unsent = outbox.use().filter((entry) => entry.authorId === userId).length;
  const close = (): void => setDialog(null);

  const leave = (how: () => Promise<unknown>, done: string): void =>
    run(async () => {
      await how();
      moveFocus(heading);
      notify(done);
    });
  const signOutNow = (): void => leave(signOut, t('account.signedOut'));

  async function erase(): Promise<void> {
    await deleteAccount();
    releaseSavedRoutes(userId);
    await discardWritesBy(userId);
  }

  return (
    <>
      <Button label={t('account.signOut')} onPress={unsent ? () => setDialog('signOut') : signOutNow} />
      <Button label={t('account.delete')} variant="danger" onPress={() => setDialog('delete')} />
      {dialog === 'signOut' && (
        <Confirm
          title={t('account.signOutTitle')}
          message={t('account.signOutUnsent', { count: unsent })}
          confirmLabel={t('account.signOutConfirm')}
          onConfirm={signOutNow}
          onClose={close}
        />
      )}
      {dialog === 'delete' && (
        <Confirm
          title={t('account.deleteTitle')}
          message={t('account.deleteMessage')}
          confirmLabel={t('account.deleteConfirm')}
          destructive
          onConfirm={() => leave(erase, t('account.deleted'))}
          onClose={close}
        />
      )}
    </>
  );
}
