import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { space, themed } from '@/components/theme';
import { MenuContext } from './menu-context';
import type { ScreenName } from '@/routing/types';

import { MenuLink } from './MenuLink';

export function TabBar({ active }: { active: ScreenName | undefined }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tabs, overflow } = useContext(MenuContext);
  const lit = overflow.some(({ name }) => name === active) ? 'More' : active;
  return (
    <View role="navigation" aria-label={t('common.shell.menu')} style={styles.bar}>
      {tabs.map((entry) => (
        <MenuLink key={entry.name} entry={entry} place="tab" active={entry.name === lit} />
      ))}
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  bar: { flexDirection: 'row', paddingHorizontal: space.xs, borderTopWidth: 1, borderColor: colors.hairline },
}));
