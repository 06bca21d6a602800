import { passwordChange } from '@csm/contract/schemas/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrentPasswordField } from '@/components/account/CurrentPasswordField';
import { Button, Card, Text } from '@/components/common';
import { Form, SubmitButton, TextField, useForm } from '@/components/forms';
import { Notice, Page } from '@/components/shared';
import { useAccountSync, useChangePassword } from '@/hooks/accounts';
import type { ScreenProps } from '@/routing/types';
import { useAccount } from '@/session';

export function ChangePassword({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation();
  // The change of address may have been asked for on another device.
  useAccountSync();
  const email = useAccount()?.pendingEmail;
  const change = useChangePassword();
  const form = useForm({
    schema: passwordChange,
    defaultValues: { password: '', newPassword: '' },
    alwaysShown: ['password', 'newPassword'],
    onSubmit: (values) => change.mutateAsync(values).then(() => navigation.goBack()),
  });
  const title = t('account.password.title');
  return (
    <Page width="narrow" title={title} foot={<SubmitButton form={form} label={title} />}>
      {!!email && <Notice tone="warning" message={t('account.password.cancelsChange', { email })} />}
      <Card>
        <Form form={form}>
          <Text tone="muted">{t('account.password.others')}</Text>
          <CurrentPasswordField control={form.control} name="password" />
          <TextField
            control={form.control}
            name="newPassword"
            kind="newPassword"
            icon="lock-reset"
            label={t('auth.newPassword')}
            hint={t('auth.passwordHint')}
          />
        </Form>
      </Card>
      <Button
        small
        variant="quiet"
        label={t('auth.forgot.title')}
        onPress={() => navigation.navigate('ForgotPassword')}
      />
    </Page>
  );
}
