import type { GalaReport } from '@csm/contract/schemas/reports';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Grid, Panel } from '@/components/common';
import { CommissionSheet } from '@/components/reports/CommissionSheet';
import { Credits } from '@/components/reports/Credits';
import { DailySales } from '@/components/reports/DailySales';
import { MoneyReceived } from '@/components/reports/MoneyReceived';
import { PaidBadge } from '@/components/reports/Payouts';
import { Empty, Figure, Loaded, Page } from '@/components/shared';
import { useReport } from '@/hooks/reports';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/routing/types';

function Report({ eventId, report }: { eventId: string; report: GalaReport }): ReactNode {
  const { t } = useTranslation();
  const { money, number } = useFormat();
  const amount = (cents: number): string => money(cents, report.currency);
  const tickets = (count: number): string => t('reports.tickets', { count });
  const [openGymId, setOpenGymId] = useState<string>();
  const openGym = report.gyms.find(({ gymId }) => gymId === openGymId);
  // A copy that version 0.1.0 stored on the device has neither VAT nor methods.
  const hasBooks = Object.hasOwn(report, 'byMethod');

  if (report.daily.length === 0 && !report.receivedCents)
    return <Empty icon="show-chart" title={t('reports.none')} message={t('reports.noneHint')} />;
  return (
    <>
      <Card>
        <Grid minWidth={140} gap="lg">
          <Figure tone="accent" caption={t('reports.revenue')} value={amount(report.revenueCents)} />
          <Figure caption={t('reports.sold')} value={number(report.tickets)} />
        </Grid>
        <Panel>
          <Grid minWidth={120}>
            <Figure size="card" caption={t('reports.gross')} value={amount(report.grossCents)} />
            <Figure size="card" caption={t('reports.refunded')} value={amount(report.refundedCents)} />
            {hasBooks && (
              <Figure
                size="card"
                caption={t('reports.net')}
                value={amount(report.revenueCents - report.vatCents)}
              />
            )}
            {hasBooks && <Figure size="card" caption={t('reports.vat')} value={amount(report.vatCents)} />}
            <Figure size="card" caption={t('reports.gyms')} value={amount(report.commissionCents)} />
          </Grid>
        </Panel>
      </Card>
      {report.daily.length > 0 && <DailySales daily={report.daily} currency={report.currency} />}
      {hasBooks && <MoneyReceived report={report} />}
      <Grid minWidth={320} gap="lg">
        <Credits
          icon="link"
          title={t('reports.fighters')}
          rows={report.fighters.map((row) => ({
            name: row.name ?? t('reports.goneFighter'),
            detail: tickets(row.tickets),
            amount: amount(row.revenueCents),
          }))}
        />
        <Credits
          icon="fitness-center"
          title={t('reports.gyms')}
          subtitle={t('reports.rate', { percent: number(report.commissionPercent) })}
          rows={report.gyms.map((row) => ({
            name: row.name,
            detail: `${tickets(row.tickets)} · ${amount(row.revenueCents)}`,
            amount: amount(row.commissionCents),
            badge: <PaidBadge balance={row} currency={report.currency} />,
            onPress: () => setOpenGymId(row.gymId),
          }))}
        />
      </Grid>
      {openGym && (
        <CommissionSheet
          eventId={eventId}
          report={report}
          gym={openGym}
          onClose={() => setOpenGymId(undefined)}
        />
      )}
    </>
  );
}

export function Reports({ route }: ScreenProps<'Reports'>): ReactNode {
  const { t } = useTranslation();
  const query = useReport(route.params.eventId);
  return (
    <Page banner title={t('reports.title')} subtitle={query.data?.event.name} onRefresh={query.refetch}>
      <Loaded query={query}>{(report) => <Report eventId={route.params.eventId} report={report} />}</Loaded>
    </Page>
  );
}
