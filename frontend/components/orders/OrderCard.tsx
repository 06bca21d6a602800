import type { OrderSummary } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Checkbox, Panel, Row, Text } from '@/components/common';
import { Fact } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

import { MailRefusedBadge } from './MailRefused';
import { linesOf } from './order-labels';
import { OrderFrame } from './OrderFrame';

interface OrderCardProps {
  order: OrderSummary;
  selected: boolean;
  onSelect: (selected: boolean) => void;
  onOpen: () => void;
  onPay: () => void;
}

export function OrderCard({ order, selected, onSelect, onOpen, onPay }: OrderCardProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const pending = order.status === 'pending';
  const named = (label: string) => ({ label, 'aria-label': `${label}: ${order.number}` });
  return (
    <OrderFrame order={order} style={{ flexGrow: 1 }}>
      {order.mailRefused && <MailRefusedBadge />}
      <Panel gap="xs">
        <Fact label={order.eventName} value={linesOf(order)} />
        {order.shortfallCents > 0 && (
          <Fact
            tone="warning"
            label={t('orders.shortfall')}
            value={money(order.shortfallCents, order.currency)}
          />
        )}
        {pending && order.receivedCents > 0 && (
          <Fact label={t('orders.received')} value={money(order.receivedCents, order.currency)} />
        )}
        {order.dueCents > 0 && order.dueCents < order.totalCents && (
          <Fact tone="warning" label={t('orders.due')} value={money(order.dueCents, order.currency)} />
        )}
        {order.owedCents > 0 && (
          <Fact
            tone="warning"
            label={t('orders.owed.amount')}
            value={money(order.owedCents, order.currency)}
          />
        )}
      </Panel>
      <Row wrap justify="end">
        {pending && (
          <Checkbox
            hideLabel
            label={t('orders.select', { number: order.number })}
            value={selected}
            onChange={onSelect}
          />
        )}
        <Text variant="section" style={{ flexGrow: 1 }}>
          {money(order.totalCents, order.currency)}
        </Text>
        <Row wrap justify="end" style={{ flexShrink: 1 }}>
          <Button small variant="outline" {...named(t('orders.open'))} onPress={onOpen} />
          {pending && <Button small writes {...named(t('orders.pay.action'))} onPress={onPay} />}
        </Row>
      </Row>
    </OrderFrame>
  );
}
