import { CommonActions } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common';
import { ListRow, Page } from '@/components/shared';
import { MenuContext } from '@/components/shell/menu-context';
import type { ScreenProps } from '@/routing/types';

export function More({ navigation }: ScreenProps<'More'>): ReactNode {
  const { t } = useTranslation();
  const { entries, overflow } = useContext(MenuContext);
  return (
    <Page title={t('common.nav.more')} width="narrow">
      <Card>
        {(overflow.length > 0 ? overflow : entries).map(({ name, icon, label }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(label)}
            onPress={() => navigation.dispatch(CommonActions.navigate(name))}
          />
        ))}
      </Card>
    </Page>
  );
}
