import { type ReactElement, useRef } from 'react';

import { AccountDetails } from '@/components/community/AccountDetails';
import { LeaveAccount } from '@/components/community/LeaveAccount';
import { RejectedClues } from '@/components/community/RejectedClues';
import { SignInForm } from '@/components/community/SignInForm';
import { UnsentWrites } from '@/components/community/UnsentWrites';
import { Screen } from '@/components/ui/Screen';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/route-types';
import { accountQuery } from '@/queries/account';
import { useUser } from '@/stores/account';

import { useOpenStop } from './use-open-stop';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const heading = useRef(null);
  const user = useUser();
  const openStop = useOpenStop('VolunteerStop');
  useScreenQuery(accountQuery(user?.id));

  return (
    <Screen title={t(user ? 'account.title' : 'account.signInTitle')} headingRef={heading}>
      {user ? (
        <>
          <AccountDetails user={user} onOpen={(screen) => navigation.navigate(screen)} />
          <RejectedClues userId={user.id} onOpenStop={openStop} />
          <LeaveAccount userId={user.id} heading={heading} />
        </>
      ) : (
        <SignInForm heading={heading} />
      )}
      <UnsentWrites heading={heading} />
    </Screen>
  );
}
