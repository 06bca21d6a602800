import type { BoxesSnapshot } from '@csm/contract/schemas/boxes';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Panel, SlideIn, Row, Text, Touchable } from '@/components/common';
import { OrderBadge } from '@/components/orders/OrderBadge';
import { buyerOf } from '@/components/orders/order-labels';
import { useFormat } from '@/i18n/use-format';

import { EvenColumns } from './EvenColumns';

export function LatestOrders({
  snapshot: { eventId, currency, latestOrders },
}: {
  snapshot: BoxesSnapshot;
}): ReactNode {
  const { t } = useTranslation();
  const { clock, money } = useFormat();
  const navigation = useNavigation();
  return (
    <Card
      role="group"
      aria-label={t('boxes.latest')}
      title={t('boxes.latest')}
      icon="receipt-long"
      trailing={
        <Button
          small
          variant="quiet"
          label={t('boxes.allOrders')}
          onPress={() => navigation.navigate('Orders', { eventId })}
        />
      }
    >
      {latestOrders.length === 0 && <Text tone="muted">{t('boxes.noOrders')}</Text>}
      <EvenColumns minWidth={380}>
        {latestOrders.map((order) => (
          <SlideIn key={order.id}>
            <Touchable onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
              <Panel gap="xs">
                <Row justify="between">
                  <Text variant="card" numberOfLines={1}>
                    {buyerOf(order)}
                  </Text>
                  <Text variant="card" style={{ flexShrink: 0 }}>
                    {money(order.totalCents, currency)}
                  </Text>
                </Row>
                <Row wrap justify="between">
                  <Text variant="small" tone="muted">
                    {t('boxes.tickets', { count: order.seats, number: order.seats })} ·{' '}
                    {clock(order.createdAt)}
                  </Text>
                  <OrderBadge order={order} />
                </Row>
              </Panel>
            </Touchable>
          </SlideIn>
        ))}
      </EvenColumns>
    </Card>
  );
}
