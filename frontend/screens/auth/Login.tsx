import { loginInput } from '@csm/contract/schemas/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthPage } from '@/components/auth/AuthPage';
import { CredentialFields } from '@/components/auth/CredentialFields';
import { Button, Divider, Stack } from '@/components/common';
import { SubmitButton, useForm } from '@/components/forms';
import { useLogIn } from '@/hooks/accounts';
import type { ScreenProps } from '@/routing/types';
import { useTypedEmail } from '@/store/typed-email';

const schema = loginInput.pick({ email: true, password: true });

/** Also stands in for any screen that needs an account. */
export function Login({ navigation, route }: ScreenProps<'Login'>): ReactNode {
  const { t } = useTranslation();
  const logIn = useLogIn();
  const email = useTypedEmail((typed) => typed.email);
  const form = useForm({
    schema,
    defaultValues: { email, password: '' },
    alwaysShown: ['email', 'password'],
    onSubmit: (values): Promise<unknown> =>
      logIn.mutateAsync(values, { onError: () => form.setFocus('password', { shouldSelect: true }) }),
  });
  return (
    <AuthPage
      title={t('common.shell.signIn')}
      subtitle={t(route.name === 'Login' ? 'auth.login.welcome' : 'auth.login.needed')}
      action={<SubmitButton form={form} label={t('common.shell.signIn')} />}
      others={
        <Stack gap="sm">
          <Button
            small
            variant="quiet"
            label={t('auth.forgot.title')}
            onPress={() => navigation.navigate('ForgotPassword')}
          />
          <Stack gap="lg">
            <Divider />
            <Button
              variant="outline"
              icon="person-add-alt"
              label={t('auth.signUp.title')}
              onPress={() => navigation.navigate('SignUp')}
            />
          </Stack>
        </Stack>
      }
    >
      <CredentialFields form={form} />
    </AuthPage>
  );
}
