import { accountChanges, type Account } from '@csm/contract/schemas/accounts';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card } from '@/components/common';
import { FormSheet, TextField, useForm } from '@/components/forms';
import { ListRow } from '@/components/shared';
import { useChangeAccount } from '@/hooks/accounts';

function NameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const change = useChangeAccount();
  const form = useForm({
    schema: accountChanges,
    defaultValues: { displayName },
    onSubmit: (values) => change.mutateAsync(values).then(onClose),
  });
  const label = t('account.settings.name');
  return (
    <FormSheet form={form} title={label} submit={{ label: t('common.save') }} onClose={onClose}>
      <TextField control={form.control} name="displayName" kind="name" icon="badge" label={label} />
    </FormSheet>
  );
}

/** The part of Settings that needs an account. */
export function AccountCards({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [naming, setNaming] = useState(false);
  const roleNames = account.roles.map((role) => t(`codes.role.${role}`)).join(', ');
  return (
    <>
      <Card title={t('common.nav.account')}>
        <ListRow
          icon="notifications-none"
          title={t('common.shell.inbox')}
          subtitle={t('account.settings.notifications')}
          onPress={() => navigate('NotificationSettings')}
        />
        <ListRow
          icon="swap-horiz"
          title={t('account.home.roles')}
          subtitle={roleNames || t('common.shell.addRole')}
          onPress={() => navigate('Home')}
        />
        <ListRow
          icon="badge"
          title={t('account.settings.name')}
          subtitle={account.displayName || t('account.settings.noName')}
          onPress={() => setNaming(true)}
        />
      </Card>
      <Card title={t('account.settings.security')}>
        <ListRow
          icon="mail-outline"
          title={t('account.email.title')}
          subtitle={account.email}
          onPress={() => navigate('ChangeEmail')}
        >
          {!account.emailVerified && (
            <Badge tone="warning" icon="schedule" label={t('account.email.unconfirmed')} />
          )}
          {!!account.pendingEmail && (
            <Badge tone="warning" icon="schedule" label={t('account.email.changing')} />
          )}
        </ListRow>
        <ListRow
          icon="lock-outline"
          title={t('account.password.title')}
          onPress={() => navigate('ChangePassword')}
        />
        <ListRow icon="devices" title={t('account.devices.title')} onPress={() => navigate('Devices')} />
        <ListRow
          icon="delete-outline"
          tone="danger"
          title={t('account.delete.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </Card>
      {naming && <NameSheet displayName={account.displayName} onClose={() => setNaming(false)} />}
    </>
  );
}
