import type { GalaReport } from '@csm/contract/schemas/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Panel } from '@/components/common';
import { Fact } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

/** The money by method, and the steps from there to the revenue. */
export function MoneyReceived({ report }: { report: GalaReport }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { byMethod, receivedCents, repaidCents, owedCents, revenueCents, currency } = report;
  const steps = (
    [
      ['repaid', -repaidCents],
      ['owed', -owedCents],
      ['other', revenueCents - (receivedCents - repaidCents - owedCents)],
    ] as const
  ).filter(([, cents]) => cents !== 0);
  return (
    <Card
      icon="account-balance-wallet"
      title={t('reports.money.title')}
      subtitle={t('reports.money.subtitle')}
    >
      <Panel>
        {byMethod.map((row) => (
          <Fact
            key={row.method}
            label={t(`orders.method.${row.method}`)}
            value={money(row.receivedCents, currency)}
          />
        ))}
        <Divider />
        <Fact total label={t('orders.received')} value={money(receivedCents, currency)} />
        {steps.map(([step, cents]) => (
          <Fact key={step} label={t(`reports.money.${step}`)} value={money(cents, currency)} />
        ))}
        {steps.length > 0 && (
          <>
            <Divider />
            <Fact total label={t('reports.revenue')} value={money(revenueCents, currency)} />
          </>
        )}
      </Panel>
    </Card>
  );
}
