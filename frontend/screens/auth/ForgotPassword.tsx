import { resetRequest } from '@csm/contract/schemas/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthPage } from '@/components/auth/AuthPage';
import { Button } from '@/components/common';
import { Form, SubmitButton, TextField, useForm } from '@/components/forms';
import { SuccessTick } from '@/components/shared';
import { useRequestReset } from '@/hooks/accounts';
import type { ScreenProps } from '@/routing/types';
import { useAccount } from '@/session';
import { useTypedEmail } from '@/store/typed-email';

export function ForgotPassword({ navigation }: ScreenProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation();
  const request = useRequestReset();
  const typed = useTypedEmail(({ email }) => email);
  const form = useForm({
    schema: resetRequest,
    defaultValues: { email: useAccount()?.email ?? typed },
    alwaysShown: ['email'],
    onSubmit: ({ email }) => request.mutateAsync(email),
  });
  const back = <Button small variant="quiet" label={t('common.back')} onPress={() => navigation.goBack()} />;

  if (request.isSuccess) {
    return (
      <AuthPage
        title={t('auth.forgot.sentTitle')}
        subtitle={t('auth.forgot.sent', { email: request.variables })}
        action={<Button variant="outline" label={t('auth.forgot.again')} onPress={request.reset} />}
        others={back}
      >
        <SuccessTick />
      </AuthPage>
    );
  }
  return (
    <AuthPage
      title={t('auth.forgot.title')}
      subtitle={t('auth.forgot.subtitle')}
      action={<SubmitButton form={form} label={t('auth.forgot.submit')} />}
      others={back}
    >
      <Form form={form}>
        <TextField
          control={form.control}
          name="email"
          kind="email"
          icon="mail-outline"
          label={t('auth.email')}
          enterKeyHint="send"
        />
      </Form>
    </AuthPage>
  );
}
