import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Till } from '@/components/box-office/Till';
import { Empty, Loaded, Page, StaleNotice } from '@/components/shared';
import { useBoxes, useTill } from '@/hooks/boxes';
import { useStayAwake } from '@/platform/use-stay-awake';
import { isWithheld } from '@/api/api-error';
import type { ScreenProps } from '@/routing/types';
import { useMay } from '@/store/workplace';

function TillPage({ query }: { query: ReturnType<typeof useTill> }): ReactNode {
  const { t } = useTranslation();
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

const WithTakings = ({ eventId }: { eventId: string }): ReactNode => (
  <TillPage query={useBoxes(eventId).query} />
);

const WithoutTakings = ({ eventId }: { eventId: string }): ReactNode => <TillPage query={useTill(eventId)} />;

export function BoxOffice({ route }: ScreenProps<'BoxOffice'>): ReactNode {
  useStayAwake();
  const Screen = useMay('reports.read') ? WithTakings : WithoutTakings;
  return <Screen eventId={route.params.eventId} />;
}
