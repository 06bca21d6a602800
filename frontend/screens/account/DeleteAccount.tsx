import { currentPassword } from '@csm/contract/schemas/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrentPasswordField } from '@/components/account/CurrentPasswordField';
import { Card, Text } from '@/components/common';
import { Form, SubmitButton, useForm } from '@/components/forms';
import { confirm, Page } from '@/components/shared';
import { useDeleteAccount } from '@/hooks/accounts';
import { useAccount } from '@/session';

const rolesWithRecords = ['fighter', 'gym_manager', 'promoter'] as const;

export function DeleteAccount(): ReactNode {
  const { t } = useTranslation();
  const held = useAccount()?.roles ?? [];
  const remove = useDeleteAccount();
  const title = t('account.delete.title');
  const question = {
    title: t('account.delete.question'),
    message: t('account.delete.final'),
    confirmLabel: t('account.delete.confirm'),
  };
  const form = useForm({
    schema: currentPassword,
    defaultValues: { password: '' },
    alwaysShown: ['password'],
    onSubmit: async ({ password }) =>
      (await confirm({ ...question, danger: true })) && remove.mutateAsync(password),
  });
  return (
    <Page
      width="narrow"
      title={title}
      foot={<SubmitButton form={form} variant="dangerFilled" label={title} />}
    >
      <Card icon="delete-outline" tone="danger" title={t('account.delete.final')}>
        <Form form={form}>
          <Text>{t('account.delete.text')}</Text>
          {rolesWithRecords
            .filter((role) => held.includes(role))
            .map((role) => (
              <Text key={role}>{t(`account.delete.role.${role}`)}</Text>
            ))}
          <CurrentPasswordField control={form.control} name="password" />
        </Form>
      </Card>
    </Page>
  );
}
