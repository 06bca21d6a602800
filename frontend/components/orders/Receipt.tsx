import type { Order } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Panel } from '@/components/common';
import { EventStrip } from '@/components/events/EventParts';
import { InvoiceButtons } from '@/components/orders/InvoiceButtons';
import { OrderBadge } from '@/components/orders/OrderBadge';
import { Fact } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

export function Receipt({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (cents: number): string => format.money(cents, order.currency);
  return (
    <Card
      title={t('checkout.order', { number: order.number })}
      subtitle={format.deviceTime(order.createdAt)}
      trailing={<OrderBadge order={order} />}
    >
      <EventStrip event={order.event} />
      <Panel>
        {order.lines.map((line) => (
          <Fact
            key={line.ticketTypeId}
            label={`${line.qty} × ${line.name}`}
            value={money(line.qty * line.priceCents)}
          />
        ))}
        <Divider />
        <Fact total label={t('checkout.total')} value={money(order.totalCents)} />
        {order.repaidCents > 0 && <Fact label={t('checkout.repaid')} value={money(order.repaidCents)} />}
        {order.owedCents > 0 && (
          <Fact tone="warning" label={t('checkout.owed')} value={money(order.owedCents)} />
        )}
        {order.shortfallCents > 0 && (
          <Fact tone="warning" label={t('checkout.shortfall')} value={money(order.shortfallCents)} />
        )}
      </Panel>
      <InvoiceButtons order={order} />
    </Card>
  );
}
