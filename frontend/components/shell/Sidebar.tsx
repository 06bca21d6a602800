import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Divider } from '@/components/common';
import { sizes, space, themed } from '@/components/theme';
import { MenuContext } from './menu-context';
import type { ScreenName } from '@/routing/types';

import { MenuLink } from './MenuLink';

export function Sidebar({ active }: { active: ScreenName | undefined }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { entries } = useContext(MenuContext);
  return (
    <View role="navigation" aria-label={t('common.shell.menu')} style={styles.bar}>
      <ScrollView contentContainerStyle={styles.list}>
        {entries.map((entry, index) => (
          <View key={entry.name} style={styles.entry}>
            {entry.name === 'Events' && index > 0 && <Divider />}
            <MenuLink entry={entry} place="side" active={entry.name === active} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  bar: { width: sizes.sidebar, borderRightWidth: 1, borderColor: colors.hairline },
  list: { padding: space.md, gap: space.xs },
  entry: { gap: space.sm },
}));
