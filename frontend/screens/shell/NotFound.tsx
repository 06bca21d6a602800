import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Empty, Page } from '@/components/shared';
import { goHome } from '@/routing/actions';

export function NotFound(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('common.shell.notFound')}>
      <Empty
        icon="explore-off"
        title={t('common.shell.nothingHere')}
        message={t('common.shell.checkLink')}
        action={{ label: t('common.shell.goHome'), onPress: () => goHome() }}
      />
    </Page>
  );
}
