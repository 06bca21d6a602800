import { inFours } from '@csm/contract/rules/grouping';
import type { OwedOrder } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Panel, Row, Text } from '@/components/common';
import { GalaFilter } from '@/components/orders/GalaFilter';
import { MarkRepaid } from '@/components/orders/MarkRepaid';
import { OrderFrame } from '@/components/orders/OrderFrame';
import { Fact, Page, PagedList } from '@/components/shared';
import { useOwed } from '@/hooks/orders';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/routing/types';

function Debt({ order, onOpen }: { order: OwedOrder; onOpen: () => void }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <OrderFrame order={order}>
      <Panel>
        <Text variant="small" tone="muted">
          {order.eventName}
        </Text>
        <Fact total label={t('orders.owed.amount')} value={money(order.owedCents, order.currency)} />
        {!!order.payerName && <Fact copy label={t('orders.owed.holder')} value={order.payerName} />}
        {order.payerIban ? (
          <Fact copy={order.payerIban} label="IBAN" value={inFours(order.payerIban)} />
        ) : (
          <Text variant="small" tone="muted">
            {t('orders.owed.noAccount')}
          </Text>
        )}
      </Panel>
      <Row wrap justify="end">
        <Button
          small
          variant="outline"
          label={t('orders.open')}
          aria-label={`${t('orders.open')}: ${order.number}`}
          onPress={onOpen}
        />
        <MarkRepaid key={order.id} order={order} />
      </Row>
    </OrderFrame>
  );
}

export function Owed({ route, navigation }: ScreenProps<'Owed'>): ReactNode {
  const { t } = useTranslation();
  const eventId = route.params?.eventId;
  const owed = useOwed(eventId);
  return (
    <Page banner scroll={false} title={t('common.nav.owed')} subtitle={t('orders.owed.subtitle')}>
      <PagedList
        query={owed}
        keyOf={(order) => order.id}
        renderItem={(order) => (
          <Debt order={order} onOpen={() => navigation.navigate('OrderDetail', { orderId: order.id })} />
        )}
        header={
          <GalaFilter eventId={eventId} onChange={(chosen) => navigation.setParams({ eventId: chosen })} />
        }
        empty={{ icon: 'task-alt', title: t('orders.owed.none'), message: t('orders.owed.noneHint') }}
      />
    </Page>
  );
}
