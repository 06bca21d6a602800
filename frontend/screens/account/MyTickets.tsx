import { seatsOf } from '@csm/contract/rules/order-money';
import type { Order } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Divider, Icon, Row, Text } from '@/components/common';
import { EventStrip } from '@/components/events/EventParts';
import { OrderBadge } from '@/components/orders/OrderBadge';
import { Page, PagedList } from '@/components/shared';
import { useOwnOrders } from '@/hooks/own-orders';
import type { ScreenProps } from '@/routing/types';
import { useAccount } from '@/session';
import { useWallet } from '@/store/wallet';

function OrderCard({ order, onPress }: { order: Order; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const count = seatsOf(order.lines);
  const withoutAccount = useWallet((wallet) => wallet[order.id]?.ownerId === null);
  return (
    <Card onPress={onPress}>
      <EventStrip event={order.event} />
      {withoutAccount && <Badge tone="neutral" icon="no-accounts" label={t('checkout.mine.noAccount')} />}
      <Divider />
      <Row wrap justify="between">
        <OrderBadge order={order} />
        <Row gap="xs">
          <Text variant="label">{t('checkout.tickets', { count })}</Text>
          <Icon name="chevron-right" />
        </Row>
      </Row>
    </Card>
  );
}

export function MyTickets({ navigation }: ScreenProps<'MyTickets'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const orders = useOwnOrders();
  return (
    <Page
      width="narrow"
      scroll={false}
      title={t('checkout.mine.title')}
      subtitle={t('checkout.mine.subtitle')}
    >
      <PagedList
        query={orders}
        items={orders.data || orders.items.length > 0 ? orders.items : undefined}
        keyOf={(order) => order.id}
        renderItem={(order) => (
          <OrderCard order={order} onPress={() => navigation.navigate('Order', { orderId: order.id })} />
        )}
        empty={{
          icon: 'confirmation-number',
          title: t('checkout.mine.empty'),
          message: t(account ? 'checkout.mine.emptyHint' : 'checkout.mine.emptyGuest'),
          action: { label: t('checkout.mine.browse'), onPress: () => navigation.navigate('Events') },
        }}
      />
    </Page>
  );
}
