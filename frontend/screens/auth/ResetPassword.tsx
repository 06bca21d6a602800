import { resetInput } from '@csm/contract/schemas/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthPage } from '@/components/auth/AuthPage';
import { Button } from '@/components/common';
import { Form, SubmitButton, TextField, useForm } from '@/components/forms';
import { useResetPassword } from '@/hooks/accounts';
import { goHome } from '@/routing/actions';
import type { ScreenProps } from '@/routing/types';

const schema = resetInput.pick({ password: true });

export function ResetPassword({ navigation, route }: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const token = route.params?.secret ?? '';
  const reset = useResetPassword();
  const form = useForm({
    schema,
    defaultValues: { password: '' },
    alwaysShown: ['password'],
    async onSubmit({ password }) {
      await reset.mutateAsync({ token, password });
      goHome();
    },
  });

  if (!token || (reset.error?.code === 'link_dead' && reset.variables?.token === token)) {
    return (
      <AuthPage
        title={t('auth.deadLink')}
        subtitle={reset.error?.message ?? t('common.shell.checkLink')}
        action={<Button label={t('auth.newLink')} onPress={() => navigation.navigate('ForgotPassword')} />}
      />
    );
  }
  return (
    <AuthPage
      title={t('auth.reset.title')}
      subtitle={t('account.password.others')}
      action={<SubmitButton form={form} label={t('auth.reset.submit')} />}
    >
      <Form form={form}>
        <TextField
          control={form.control}
          name="password"
          kind="newPassword"
          icon="lock-outline"
          label={t('auth.newPassword')}
          hint={t('auth.passwordHint')}
          enterKeyHint="go"
        />
      </Form>
    </AuthPage>
  );
}
