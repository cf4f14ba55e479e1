import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { Phrase } from '@/components/ui/Phrase';
import { Text } from '@/components/ui/Text';
import type { User } from '@/core/models/account';
import { useAction } from '@/hooks/use-action';
import { t } from '@/i18n';
import { api } from '@/services/backend/api';
import { keepUser, withAccount } from '@/stores/account';
import { notify } from '@/stores/notice';

interface Props {
  user: User;
  onOpen: (screen: 'VolunteerMap' | 'Moderation') => void;
}

export function AccountDetails({ user, onOpen }: Props): ReactElement {
  const { run } = useAction();
  const role = t('account.role', { role: t(`account.roles.${user.role}`) });

  async function setVolunteer(on: boolean): Promise<void> {
    await keepUser(await withAccount(() => api.changeAccount({ role: on ? 'volunteer' : 'rider' })));
    notify(t(on ? 'account.volunteerOn' : 'account.volunteerOff'));
  }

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
    </>
  );
}
