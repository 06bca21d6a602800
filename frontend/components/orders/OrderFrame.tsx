import type { OrderFacts } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';

import { Card, type CardProps, Stack, Text } from '@/components/common';
import { lookOf, OrderBadge } from '@/components/orders/OrderBadge';
import { useFormat } from '@/i18n/use-format';

import { buyerOf } from './order-labels';

/** A card that starts with an order's number, state and buyer. */
export function OrderFrame({ order, children, ...card }: CardProps & { order: OrderFacts }): ReactNode {
  const { clock } = useFormat();
  return (
    <Card
      role="group"
      aria-label={order.number}
      icon="receipt-long"
      tone={lookOf(order).tone}
      title={order.number}
      subtitle={clock(order.createdAt)}
      trailing={<OrderBadge order={order} />}
      {...card}
    >
      <Stack gap="none" style={{ flexGrow: 1 }}>
        <Text selectable variant="card">
          {buyerOf(order)}
        </Text>
        {order.buyerEmail !== '' && (
          <Text selectable variant="small" tone="muted">
            {order.buyerEmail}
          </Text>
        )}
      </Stack>
      {children}
    </Card>
  );
}
