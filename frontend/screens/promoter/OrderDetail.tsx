import { inFours } from '@csm/contract/rules/grouping';
import type { PromoterOrder } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid, Panel, Stack } from '@/components/common';
import { InvoiceButtons } from '@/components/orders/InvoiceButtons';
import { MailRefusedNotice } from '@/components/orders/MailRefused';
import { MarkRepaid } from '@/components/orders/MarkRepaid';
import { OrderFrame } from '@/components/orders/OrderFrame';
import { OrderActions } from '@/components/orders/OrderActions';
import { OrderHistory } from '@/components/orders/OrderHistory';
import { OrderPayments } from '@/components/orders/OrderPayments';
import { OrderSum } from '@/components/orders/OrderSum';
import { OrderTickets } from '@/components/orders/OrderTickets';
import { Fact, Loaded, Notice, Page } from '@/components/shared';
import { usePromoterOrder } from '@/hooks/orders';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/routing/types';
import { NotFound } from '@/screens/shell/NotFound';

function Summary({ order }: { order: PromoterOrder }): ReactNode {
  const { t } = useTranslation();
  const { money, venueTime } = useFormat();
  const { payment, currency } = order;
  const amount = (label: string, cents: number): ReactNode =>
    cents > 0 && <Fact label={label} value={money(cents, currency)} />;
  return (
    <OrderFrame order={order}>
      <OrderSum {...order}>
        {amount(t('orders.received'), order.receivedCents)}
        {amount(t('orders.due'), order.dueCents)}
        {amount(t('orders.refunded'), order.refundedCents)}
        {amount(t('orders.step.repaid'), order.repaidCents)}
      </OrderSum>
      {order.needsConfirmation && <Notice message={t('orders.holds.notConfirmed')} />}
      {payment && <Fact label={t('checkout.pay.reference')} value={inFours(payment.reference)} />}
      {payment && order.status === 'pending' && (
        <Fact label={t('orders.dueAt')} value={venueTime(payment.dueAtLocal)} />
      )}
      {order.owedCents > 0 && (
        <Panel tone="warning">
          <Fact total label={t('orders.owed.amount')} value={money(order.owedCents, currency)} />
          <MarkRepaid order={order} />
        </Panel>
      )}
      {order.shortfallCents > 0 && (
        <Notice
          tone="warning"
          title={`${t('orders.shortfall')}: ${money(order.shortfallCents, currency)}`}
          message={t('orders.shortfallHint')}
        />
      )}
      {order.mailRefused && <MailRefusedNotice />}
      <OrderActions order={order} />
      <InvoiceButtons order={order} />
    </OrderFrame>
  );
}

export function OrderDetail({ route }: ScreenProps<'OrderDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = usePromoterOrder(route.params.orderId);
  // An order that this account bought from another promoter comes without its history.
  if (query.data && !query.data.history) return <NotFound />;
  const title = query.data ? t('checkout.order', { number: query.data.number }) : t('common.nav.orders');
  return (
    <Page banner title={title} subtitle={query.data?.event.name} onRefresh={query.refetch}>
      <Loaded query={query}>
        {(order) => (
          <Grid minWidth={360} gap="lg">
            <Stack gap="lg">
              <Summary order={order} />
              <OrderPayments order={order} />
            </Stack>
            <Stack gap="lg">
              {order.tickets.length > 0 && <OrderTickets order={order} />}
              <OrderHistory order={order} />
            </Stack>
          </Grid>
        )}
      </Loaded>
    </Page>
  );
}
