import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GymGate, GymPage } from '@/components/gym/GymGate';
import { PagedList, RecordCard } from '@/components/shared';
import { useCommission } from '@/hooks/reports';
import { useFormat } from '@/i18n/use-format';

function PerGala({ gymId }: { gymId: string }): ReactNode {
  const { t } = useTranslation();
  const { money, number, venueTime } = useFormat();
  return (
    <PagedList
      query={useCommission(gymId)}
      keyOf={({ eventId }) => eventId}
      empty={{
        icon: 'payments',
        title: t('reports.commission.none'),
        message: t('reports.commission.noneHint'),
      }}
      renderItem={({ event, currency, tickets, revenueCents, commissionPercent, commissionCents }) => (
        <RecordCard
          icon="payments"
          title={event.name}
          subtitle={venueTime(event.startsAtLocal)}
          facts={[
            { caption: t('reports.sold'), value: number(tickets) },
            { caption: t('reports.revenue'), value: money(revenueCents, currency) },
            {
              caption: t('common.nav.commission'),
              value: money(commissionCents, currency),
              hint: t('reports.rate', { percent: number(commissionPercent) }),
              tone: 'accent',
            },
          ]}
        />
      )}
    />
  );
}

export function Commission(): ReactNode {
  const title = useTranslation().t('common.nav.commission');
  return (
    <GymGate title={title}>
      {({ id }) => (
        <GymPage title={title} scroll={false}>
          <PerGala gymId={id} />
        </GymPage>
      )}
    </GymGate>
  );
}
