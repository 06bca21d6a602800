import { roles, type Role } from '@csm/contract/schemas/codes';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Text, Touchable } from '@/components/common';
import { chooseAction } from '@/components/shared';
import { radius, space, themed } from '@/components/theme';
import { goHome } from '@/routing/actions';
import { useAccount, useRole } from '@/session';

import { roleIcons } from './role-icons';

export function RoleSwitcher(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const held = useAccount()?.roles ?? [];
  const active = useRole();
  if (!active) return null;

  const nameOf = (role: Role): string => t(`codes.role.${role}`);
  const choose = (): Promise<void> =>
    chooseAction(
      [
        ...roles
          .filter((role) => held.includes(role))
          .map((role) => ({
            label: nameOf(role),
            icon: role === active ? ('check' as const) : roleIcons[role],
            onPress: () => goHome(role),
          })),
        held.length < roles.length && {
          label: t('common.shell.addRole'),
          icon: 'add',
          onPress: () => navigation.navigate('Home'),
        },
      ],
      { title: t('common.shell.switchRole'), icon: 'swap-horiz' },
    );

  return (
    <Touchable
      aria-label={`${t('common.shell.switchRole')}: ${nameOf(active)}`}
      onPress={() => void choose()}
      style={styles.pill}
    >
      <Text variant="label" numberOfLines={1}>
        {nameOf(active)}
      </Text>
      <Icon name="expand-more" />
    </Touchable>
  );
}

const useStyles = themed(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
}));
