import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { Confirm } from '@/components/ui/Dialog';
import { Phrase } from '@/components/ui/Phrase';
import { Text } from '@/components/ui/Text';
import type { User } from '@/core/models/account';
import { useAction } from '@/hooks/use-action';
import { t } from '@/i18n';
import { api } from '@/services/backend/api';
import { type FocusTarget, moveFocus } from '@/services/device/focus';
import { deleteAccount, keepUser, signOut, withAccount } from '@/stores/account';
import { notify } from '@/stores/notice';

interface Props {
  user: User;
  heading: FocusTarget;
  onOpen(screen: 'VolunteerMap' | 'Moderation'): void;
}

export function AccountDetails({ user, heading, onOpen }: Props): ReactElement {
  const { run } = useAction();
  const [deleting, setDeleting] = useState(false);
  const role = t('account.role', { role: t(`account.roles.${user.role}`) });

  async function setVolunteer(on: boolean): Promise<void> {
    await keepUser(await withAccount(() => api.changeAccount({ role: on ? 'volunteer' : 'rider' })));
    notify(t(on ? 'account.volunteerOn' : 'account.volunteerOff'));
  }

  const leave = (how: () => Promise<void>, done: string): Promise<void> =>
    run(async () => {
      await how();
      moveFocus(heading);
      notify(done);
    });

  return (
    <>
      <Card>
        <Phrase spoken={`${user.displayName}, ${user.email}. ${role}`}>
          <Text variant="title">{user.displayName}</Text>
          <Text>{user.email}</Text>
          <Text variant="detail">{role}</Text>
        </Phrase>
      </Card>
      {user.role !== 'moderator' && (
        <Choice
          role="switch"
          label={t('account.volunteerMode')}
          value={user.role === 'volunteer'}
          onChange={(on) => run(() => setVolunteer(on))}
        />
      )}
      {user.role !== 'rider' && (
        <Button
          label={t('map.title')}
          icon={MapIcon}
          variant="primary"
          onPress={() => onOpen('VolunteerMap')}
        />
      )}
      {user.role === 'moderator' && (
        <Button
          label={t('moderation.title')}
          icon={ListChecks}
          variant="primary"
          onPress={() => onOpen('Moderation')}
        />
      )}
      <Button label={t('account.signOut')} onPress={() => leave(signOut, t('account.signedOut'))} />
      <Button label={t('account.delete')} variant="danger" onPress={() => setDeleting(true)} />
      {deleting && (
        <Confirm
          title={t('account.deleteTitle')}
          message={t('account.deleteMessage')}
          confirmLabel={t('account.deleteConfirm')}
          destructive
          onConfirm={() => leave(deleteAccount, t('account.deleted'))}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}
