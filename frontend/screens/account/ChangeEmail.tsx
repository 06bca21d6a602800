import { emailChange } from '@csm/contract/schemas/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrentPasswordField } from '@/components/account/CurrentPasswordField';
import { Card, Text } from '@/components/common';
import { Form, SubmitButton, TextField, useForm } from '@/components/forms';
import { Page } from '@/components/shared';
import { toast } from '@/store/toast';
import { useChangeEmail } from '@/hooks/accounts';
import type { ScreenProps } from '@/routing/types';
import { useAccount } from '@/session';

export function ChangeEmail({ navigation }: ScreenProps<'ChangeEmail'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const change = useChangeEmail();
  const form = useForm({
    schema: emailChange,
    defaultValues: { email: '', password: '' },
    alwaysShown: ['email', 'password'],
    async onSubmit(values) {
      await change.mutateAsync(values);
      toast(t('account.email.sent', { email: values.email }));
      navigation.goBack();
    },
  });
  return (
    <Page
      width="narrow"
      title={t('account.email.title')}
      foot={<SubmitButton form={form} label={t('account.email.submit')} />}
    >
      <Card>
        <Form form={form}>
          <Text tone="muted">{t('account.email.text', { email: account?.email })}</Text>
          <TextField
            control={form.control}
            name="email"
            kind="email"
            icon="mail-outline"
            label={t('account.email.new')}
          />
          <CurrentPasswordField control={form.control} name="password" />
        </Form>
      </Card>
    </Page>
  );
}
