import type { OrderSummary } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Checkbox, Row, Text } from '@/components/common';
import { OrderBadge, orderLooks } from '@/components/orders/OrderBadge';
import { RecordCard } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';

import { buyerOf, linesOf } from './order-words';

interface OrderCardProps {
  order: OrderSummary;
  selected: boolean;
  onSelect: (selected: boolean) => void;
  onOpen: () => void;
  onPay: () => void;
}

export function OrderCard({ order, selected, onSelect, onOpen, onPay }: OrderCardProps): ReactNode {
  const { t } = useTranslation();
  const { clock, money } = useFormat();
  const pending = order.status === 'pending';
  const named = (label: string) => ({ label, 'aria-label': `${label}: ${order.number}` });
  return (
    <RecordCard
      role="group"
      aria-label={order.number}
      icon="receipt-long"
      tone={orderLooks[order.status].tone}
      title={buyerOf(order)}
      subtitle={`${order.number} · ${clock(order.createdAt)}`}
      trailing={<OrderBadge status={order.status} />}
      facts={[
        { caption: t('orders.tickets'), value: linesOf(order), hint: order.eventName },
        {
          caption: t('checkout.total'),
          value: money(order.totalCents, order.currency),
          hint:
            order.owedCents > 0
              ? `${t('orders.owed.amount')}: ${money(order.owedCents, order.currency)}`
              : undefined,
        },
      ]}
      style={{ flexGrow: 1, justifyContent: 'space-between' }}
    >
      <Row wrap justify="end">
        {pending && (
          <Checkbox
            hideLabel
            label={t('orders.select', { number: order.number })}
            value={selected}
            onChange={onSelect}
          />
        )}
        <Text variant="small" tone="muted" numberOfLines={1} style={{ flex: 1 }}>
          {!pending && order.buyerEmail}
        </Text>
        <Button small variant="outline" {...named(t('orders.open'))} onPress={onOpen} />
        {pending && <Button small writes {...named(t('orders.pay.action'))} onPress={onPay} />}
      </Row>
    </RecordCard>
  );
}
