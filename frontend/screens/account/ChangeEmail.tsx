import { emailChange } from '@csm/contract/schemas/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrentPasswordField } from '@/components/account/CurrentPasswordField';
import { Card, Text } from '@/components/common';
import { Form, SubmitButton, TextField, useForm } from '@/components/forms';
import { Notice, Page } from '@/components/shared';
import { toast } from '@/store/toast';
import { useCancelEmailChange, useChangeEmail } from '@/hooks/accounts';
import type { ScreenProps } from '@/routing/types';
import { useAccount } from '@/session';

function WaitingChange({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const cancel = useCancelEmailChange();
  return (
    <Notice
      tone="warning"
      icon="schedule"
      message={t('account.email.waiting', { email })}
      action={{
        label: t('account.email.cancel'),
        writes: true,
        busy: cancel.isPending,
        onPress: () => cancel.mutate(email),
      }}
    />
  );
}

export function ChangeEmail({ navigation }: ScreenProps<'ChangeEmail'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const change = useChangeEmail();
  const form = useForm({
    schema: emailChange,
    defaultValues: { email: '', password: '' },
    alwaysShown: ['email', 'password'],
    async onSubmit(values) {
      const { pendingEmail } = await change.mutateAsync(values);
      toast(t('account.email.sent', { email: pendingEmail }));
      navigation.goBack();
    },
  });
  return (
    <Page
      width="narrow"
      title={t('account.email.title')}
      foot={<SubmitButton form={form} label={t('account.email.submit')} />}
    >
      {!!account?.pendingEmail && <WaitingChange email={account.pendingEmail} />}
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
