import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Till } from '@/components/box-office/Till';
import { Empty, Loaded, Page, StaleNotice } from '@/components/shared';
import { useBoxes } from '@/hooks/boxes';
import { useStayAwake } from '@/platform/use-stay-awake';
import { isWithheld } from '@/api/api-error';
import type { ScreenProps } from '@/routing/types';

export function BoxOffice({ route }: ScreenProps<'BoxOffice'>): ReactNode {
  const { t } = useTranslation();
  const { query } = useBoxes(route.params.eventId);
  useStayAwake();

  if (query.data?.gala.status === 'published' && !isWithheld(query.error)) {
    return <Till key={query.data.eventId} snapshot={query.data} notice={<StaleNotice query={query} />} />;
  }
  return (
    <Page banner width="browse" title={t('boxes.boxOffice')}>
      <Loaded query={query}>
        {() => (
          <Empty icon="point-of-sale" title={t('boxes.till.closed')} message={t('boxes.till.closedHint')} />
        )}
      </Loaded>
    </Page>
  );
}
