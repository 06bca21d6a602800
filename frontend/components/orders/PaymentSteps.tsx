import { inFours } from '@csm/contract/rules/grouping';
import { inMajorUnits, minorDigits } from '@csm/contract/rules/money';
import type { Order, PaymentInstructions } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Grid, Panel, QrCode, Text } from '@/components/common';
import { Fact, Notice } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

/** The three ways to pay a pending order. */
export function PaymentSteps({ order, payment }: { order: Order; payment: PaymentInstructions }): ReactNode {
  const { t, i18n } = useTranslation();
  const { money, venueTime } = useFormat();
  // A banking app's amount field takes no currency sign.
  const bareAmount = inMajorUnits(order.dueCents, order.currency).toLocaleString(i18n.language, {
    useGrouping: false,
    minimumFractionDigits: minorDigits(order.currency),
  });
  return (
    <>
      {payment.instantTransfer && <Notice tone="warning" icon="bolt" message={t('checkout.instant')} />}
      {order.receivedCents > 0 && (
        <Notice message={t('checkout.pay.part', { amount: money(order.receivedCents, order.currency) })} />
      )}
      <Card
        icon="account-balance"
        title={t('checkout.pay.transfer')}
        subtitle={t('checkout.pay.transferHint')}
      >
        <Panel gap="md">
          <Fact
            label={t('checkout.pay.amount')}
            value={money(order.dueCents, order.currency)}
            copy={bareAmount}
          />
          <Fact label={t('promoter.field.iban')} value={inFours(payment.iban)} copy={payment.iban} />
          <Fact label={t('promoter.field.accountHolder')} value={payment.accountHolder} copy />
          <Fact
            label={t('checkout.pay.reference')}
            value={inFours(payment.reference)}
            copy={payment.reference}
          />
        </Panel>
        <Fact label={t('checkout.pay.due')} value={venueTime(payment.dueAtLocal)} tone="warning" />
      </Card>
      <Grid minWidth={300} gap="lg">
        {payment.epcQr && (
          <Card
            icon="qr-code-scanner"
            title={t('checkout.pay.scan')}
            subtitle={t('checkout.pay.scanHint')}
            style={{ flexGrow: 1 }}
          >
            <QrCode value={payment.epcQr} size={180} label={t('checkout.pay.scanQr')} />
          </Card>
        )}
        <Card icon="point-of-sale" title={t('checkout.pay.door')} subtitle={t('checkout.pay.doorHint')}>
          <QrCode value={order.number} size={140} label={t('checkout.pay.doorQr')} />
          <Text selectable variant="code" align="center">
            {order.number}
          </Text>
        </Card>
      </Grid>
    </>
  );
}
