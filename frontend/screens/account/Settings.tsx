import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountCards } from '@/components/account/AccountCards';
import { languageOptions } from '@/components/account/languages';
import { PrivacyLink } from '@/components/account/PrivacyLink';
import { askToSignOut } from '@/components/account/sign-out';
import { Button, Card, ChipRow } from '@/components/common';
import { ListRow, Page } from '@/components/shared';
import type { ScreenProps } from '@/routing/types';
import { usePreferences } from '@/store/preferences';
import { switchLanguage, useAccount } from '@/session';

const themes = [
  { value: 'system', icon: 'brightness-auto' },
  { value: 'light', icon: 'light-mode' },
  { value: 'dark', icon: 'dark-mode' },
] as const;

export function Settings({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { language, theme } = usePreferences();
  return (
    <Page width="narrow" title={t('common.nav.settings')}>
      <Card title={t('account.settings.language')}>
        <ChipRow
          wrap
          label={t('account.settings.language')}
          options={languageOptions}
          value={language}
          onChange={switchLanguage}
        />
      </Card>
      <Card title={t('account.settings.theme')}>
        <ChipRow
          wrap
          label={t('account.settings.theme')}
          options={themes.map((option) => ({
            ...option,
            label: t(`account.settings.themes.${option.value}`),
          }))}
          value={theme}
          onChange={(chosen) => usePreferences.setState({ theme: chosen })}
        />
      </Card>
      {account && <AccountCards account={account} />}
      <Card>
        <ListRow
          icon="qr-code-scanner"
          title={t('account.settings.door')}
          subtitle={t('account.settings.doorHint')}
          onPress={() => navigation.navigate('Door')}
        />
      </Card>
      {account && (
        <Button variant="outline" icon="logout" label={t('account.signOut.label')} onPress={askToSignOut} />
      )}
      <PrivacyLink />
    </Page>
  );
}
