import { type ReactElement, useRef } from 'react';

import { AccountDetails } from '@/components/community/AccountDetails';
import { SignInForm } from '@/components/community/SignInForm';
import { UnsentWrites } from '@/components/community/UnsentWrites';
import { Screen } from '@/components/ui/Screen';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/route-types';
import { accountQuery } from '@/queries/account';
import { useUser } from '@/stores/account';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const heading = useRef(null);
  const user = useUser();
  useScreenQuery(accountQuery(user?.id));

  return (
    <Screen title={t(user ? 'account.title' : 'account.signInTitle')} headingRef={heading}>
      {user ? (
        <AccountDetails user={user} heading={heading} onOpen={(screen) => navigation.navigate(screen)} />
      ) : (
        <SignInForm heading={heading} />
      )}
      <UnsentWrites heading={heading} />
    </Screen>
  );
}
