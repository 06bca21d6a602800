import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Icon, IconButton, Row, Text, Touchable } from '@/components/common';
import { Bell } from '@/components/notifications/Bell';
import { sizes, space, themed, useLayout } from '@/components/theme';
import { goHome } from '@/routing/actions';
import type { MenuEntry } from './menu-context';
import type { ScreenName } from '@/routing/types';
import { useAccount } from '@/session';

import { MenuLink } from './MenuLink';
import { RoleSwitcher } from './RoleSwitcher';

interface HeaderProps {
  /** The top bar's links, when the menu is not in the tabs or the sidebar. */
  entries: MenuEntry[];
  active: ScreenName | undefined;
}

export function Header({ entries, active }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { phone } = useLayout();
  const navigation = useNavigation();
  const account = useAccount();
  // A phone has no room for the name beside the role switcher.
  const named = !phone || !account?.roles.length;
  return (
    <Row justify="between" style={[styles.bar, !phone && styles.wide]}>
      <Touchable aria-label={t('codes.appName')} onPress={() => goHome()} style={styles.wordmark}>
        <Icon name="sports-mma" size="huge" tone="accent" />
        {named && (
          <Text variant={phone ? 'button' : 'banner'} tone="accent" numberOfLines={1}>
            {t('codes.appName')}
          </Text>
        )}
      </Touchable>
      {entries.length > 0 && (
        <Row role="navigation" aria-label={t('common.shell.menu')}>
          {entries.map((entry) => (
            <MenuLink key={entry.name} entry={entry} place="top" active={entry.name === active} />
          ))}
        </Row>
      )}
      {account ? (
        <Row style={styles.tools}>
          <RoleSwitcher />
          <Bell />
          <IconButton
            icon="person"
            variant="washed"
            tone="accent"
            label={t('common.shell.account')}
            onPress={() => navigation.navigate('Home')}
          />
        </Row>
      ) : (
        <Button
          small
          variant="outline"
          icon="login"
          label={t('common.shell.signIn')}
          onPress={() => navigation.navigate('Login')}
        />
      )}
    </Row>
  );
}

const useStyles = themed(({ colors }) => ({
  bar: {
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  wide: { minHeight: sizes.tabBar, paddingHorizontal: space.xl },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: space.sm, flexShrink: 1 },
  tools: { flexShrink: 1 },
}));
