import { roles, type Role } from '@csm/contract/schemas/codes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Divider, Grid, Heading, IconButton, Row, Stack, Text } from '@/components/common';
import { confirm, ListRow, Page } from '@/components/shared';
import { roleIcons } from '@/components/shell/role-icons';
import { useRemoveRole, useTakeRole } from '@/hooks/accounts';
import { goHome } from '@/routing/actions';
import type { ScreenProps } from '@/routing/types';
import { useAccount } from '@/session';

function RemoveRoleButton({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();
  const remove = useRemoveRole();
  const name = t(`codes.role.${role}`);
  const label = t('account.home.remove');
  const question = {
    title: t('account.home.removeQuestion', { role: name }),
    message: t(`account.home.removal.${role}`),
    confirmLabel: label,
    danger: true,
  };
  return (
    <IconButton
      writes
      icon="remove-circle-outline"
      tone="neutral"
      label={`${label}: ${name}`}
      disabled={remove.isPending}
      onPress={async () => (await confirm(question)) && remove.mutate(role)}
    />
  );
}

function RoleCard({ role, held }: { role: Role; held: boolean }): ReactNode {
  const { t } = useTranslation();
  const take = useTakeRole();
  const name = t(`codes.role.${role}`);
  const label = t(held ? 'account.home.open' : 'account.home.add');
  return (
    <Card style={{ flexGrow: 1, justifyContent: 'center' }}>
      <ListRow
        icon={roleIcons[role]}
        tone={held ? 'accent' : 'neutral'}
        title={name}
        subtitle={t(`account.home.role.${role}`)}
        trailing={
          <Row gap="none">
            <Button
              small
              variant={held ? 'quiet' : 'outline'}
              label={label}
              aria-label={`${label}: ${name}`}
              writes={!held}
              busy={take.isPending}
              onPress={() => (held ? goHome(role) : take.mutate(role, { onSuccess: () => goHome(role) }))}
            />
            {held && <RemoveRoleButton role={role} />}
          </Row>
        }
      />
    </Card>
  );
}

export function Home({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <Page title={t('common.shell.account')} subtitle={account?.displayName || account?.email}>
      <Card>
        <ListRow
          icon="confirmation-number"
          title={t('common.nav.tickets')}
          subtitle={t('account.home.tickets')}
          onPress={() => navigation.navigate('MyTickets')}
        />
        <Divider />
        <ListRow
          icon="settings"
          title={t('common.nav.settings')}
          subtitle={t('account.home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Card>
      <Stack gap="xs">
        <Heading>{t('account.home.roles')}</Heading>
        <Text variant="small" tone="muted">
          {t('account.home.rolesHint')}
        </Text>
      </Stack>
      <Grid minWidth={340}>
        {roles.map((role) => (
          <RoleCard key={role} role={role} held={account?.roles.includes(role) ?? false} />
        ))}
      </Grid>
    </Page>
  );
}
