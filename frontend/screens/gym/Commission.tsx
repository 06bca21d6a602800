import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/common';
import { GymGate, GymPage } from '@/components/gym/GymGate';
import { PaidBadge, PayoutHistory, StatementButton } from '@/components/reports/Payouts';
import { PagedList, RecordCard } from '@/components/shared';
import { useCommission } from '@/hooks/reports';
import { useFormat } from '@/i18n/use-format';

function PerGala({ gymId, gymName }: { gymId: string; gymName: string }): ReactNode {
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
      renderItem={({
        eventId,
        event,
        currency,
        tickets,
        revenueCents,
        commissionPercent,
        payouts,
        ...balance
      }) => (
        <RecordCard
          icon="payments"
          title={event.name}
          subtitle={venueTime(event.startsAtLocal)}
          facts={[
            { caption: t('reports.sold'), value: number(tickets) },
            { caption: t('reports.revenue'), value: money(revenueCents, currency) },
            {
              caption: t('common.nav.commission'),
              value: money(balance.commissionCents, currency),
              hint: t('reports.rate', { percent: number(commissionPercent) }),
              tone: 'accent',
            },
          ]}
        >
          <PaidBadge balance={balance} currency={currency} />
          <PayoutHistory payouts={payouts} currency={currency} />
          <Row>
            <StatementButton of={{ reader: 'gym', eventId, gymId }} gym={gymName} gala={event.name} />
          </Row>
        </RecordCard>
      )}
    />
  );
}

export function Commission(): ReactNode {
  const title = useTranslation().t('common.nav.commission');
  return (
    <GymGate title={title}>
      {({ id, name }) => (
        <GymPage title={title} scroll={false}>
          <PerGala gymId={id} gymName={name} />
        </GymPage>
      )}
    </GymGate>
  );
}
