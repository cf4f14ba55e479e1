import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Choice } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { type SignIn, signInSchema, type SignUp, signUpSchema } from '@/core/models/account';
import { useForm } from '@/hooks/use-form';
import { t } from '@/i18n';
import { api } from '@/services/backend/api';
import { type FocusTarget, moveFocus } from '@/services/device/focus';
import { session } from '@/stores/account';
import { notify, speak } from '@/stores/notice';

const INITIAL = { email: '', password: '', displayName: '', volunteer: false };

/** Signs in, or creates an account. What was typed carries over between the two. */
export function SignInForm({ heading }: { heading: FocusTarget }): ReactElement {
  const [isNew, setIsNew] = useState(false);
  const form = useForm<typeof INITIAL, SignIn | SignUp>({
    initial: INITIAL,
    schema: isNew ? signUpSchema : signInSchema,
    prepare: (values) => ({ ...values, role: values.volunteer ? 'volunteer' : 'rider' }),
  });
  const email = form.bind('email');

  const submit = (): void =>
    form.submit(async (valid) => {
      const started = await ('displayName' in valid ? api.signUp(valid) : api.signIn(valid));
      moveFocus(heading);
      if (await session.set(started)) notify(t('account.signedIn', { name: started.user.displayName }));
    });

  function switchMode(): void {
    setIsNew(!isNew);
    moveFocus(email.focusRef);
    speak(t(isNew ? 'account.signInMode' : 'account.signUpMode'));
  }

  return (
    <>
      <Text>{t('account.why')}</Text>
      <Field label={t('account.email')} kind="email" {...email} onSubmit={submit} />
      <Field
        label={t(isNew ? 'account.newPassword' : 'account.password')}
        kind={isNew ? 'newPassword' : 'password'}
        {...form.bind('password')}
        onSubmit={submit}
      />
      {isNew && (
        <Field label={t('account.name')} kind="name" {...form.bind('displayName')} onSubmit={submit} />
      )}
      {isNew && <Choice role="checkbox" label={t('account.asVolunteer')} {...form.bind('volunteer')} />}
      {form.failure && <Callout tone="warning">{form.failure}</Callout>}
      <Button
        label={t(isNew ? 'account.signUp' : 'account.signIn')}
        variant="primary"
        busy={form.busy}
        onPress={submit}
      />
      <Button label={t(isNew ? 'account.haveAccount' : 'account.needAccount')} onPress={switchMode} />
    </>
  );
}
