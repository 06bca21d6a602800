import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Empty, Page } from '@/components/shared';

export function NotAllowed(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page title={t('common.shell.notAllowed')}>
      <Empty
        icon="lock-outline"
        tone="warning"
        title={t('common.failure.role')}
        action={{ label: t('common.shell.account'), onPress: () => navigation.navigate('Home') }}
      />
    </Page>
  );
}

/** Leads to the galas, where someone who also promotes can switch to their own. */
export function NotInTeamRole(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page title={t('common.shell.notAllowed')}>
      <Empty
        icon="lock-outline"
        tone="warning"
        title={t('account.team.notYours')}
        action={{ label: t('common.nav.galas'), onPress: () => navigation.navigate('Galas') }}
      />
    </Page>
  );
}
