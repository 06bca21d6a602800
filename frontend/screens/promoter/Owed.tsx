import type { OwedOrder } from '@csm/contract/schemas/orders';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Divider, Panel, Row, Stack, Text } from '@/components/common';
import { GalaFilter } from '@/components/orders/GalaFilter';
import { MarkRepaid } from '@/components/orders/MarkRepaid';
import { OrderFrame } from '@/components/orders/OrderFrame';
import { PayeeFacts } from '@/components/orders/PayeeFacts';
import { Fact, Page, PagedList } from '@/components/shared';
import { useOwed, useOwedFile } from '@/hooks/orders';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/routing/types';

function Debt({ order, onOpen }: { order: OwedOrder; onOpen: () => void }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  // A copy that the device stored under an earlier version has none.
  const { payees = [] } = order;
  return (
    <OrderFrame order={order}>
      <Panel>
        <Text variant="small" tone="muted">
          {order.eventName}
        </Text>
        <Fact total label={t('orders.owed.amount')} value={money(order.owedCents, order.currency)} />
        {payees.map((payee) => (
          <Fragment key={`${order.id} ${payee.iban}`}>
            {payees.length > 1 && <Divider />}
            <PayeeFacts payee={payee} currency={order.currency} shared={payees.length > 1} />
          </Fragment>
        ))}
        {payees.length === 0 && (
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
  const file = useOwedFile(eventId);
  return (
    <Page banner scroll={false} title={t('common.nav.owed')} subtitle={t('orders.owed.subtitle')}>
      <PagedList
        query={owed}
        keyOf={(order) => order.id}
        renderItem={(order) => (
          <Debt order={order} onOpen={() => navigation.navigate('OrderDetail', { orderId: order.id })} />
        )}
        header={
          <Stack>
            <GalaFilter eventId={eventId} onChange={(chosen) => navigation.setParams({ eventId: chosen })} />
            {owed.items.length > 0 && (
              <Row justify="end">
                <Button
                  small
                  writes
                  variant="outline"
                  icon="download"
                  label={t('orders.owed.download')}
                  busy={file.isPending}
                  onPress={() => file.mutate(`${t('orders.owed.file')}.csv`)}
                />
              </Row>
            )}
          </Stack>
        }
        empty={{ icon: 'task-alt', title: t('orders.owed.none'), message: t('orders.owed.noneHint') }}
      />
    </Page>
  );
}
