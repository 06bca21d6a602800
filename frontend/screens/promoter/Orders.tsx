import { orderStatuses, type OrderStatus } from '@csm/contract/schemas/codes';
import { MAX_SELECTED_ORDERS, type OrderSummary } from '@csm/contract/schemas/orders';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipRow, Grid, Row } from '@/components/common';
import { SearchBox } from '@/components/forms';
import { GalaFilter } from '@/components/orders/GalaFilter';
import { MailRefusedFilter } from '@/components/orders/MailRefused';
import { originName, statusFilterLabel } from '@/components/orders/order-labels';
import { OrderCard } from '@/components/orders/OrderCard';
import { PaymentSheet } from '@/components/orders/PaymentSheet';
import { ReleaseUnpaid } from '@/components/orders/ReleaseUnpaid';
import { SelectionBar } from '@/components/orders/SelectionBar';
import { Notice, Page, PagedList } from '@/components/shared';
import { useLayout } from '@/components/theme';
import { useOrders } from '@/hooks/orders';
import type { ScreenProps } from '@/routing/types';

export function Orders({ route, navigation }: ScreenProps<'Orders'>): ReactNode {
  const { eventId, origin } = route.params ?? {};
  const { t } = useTranslation();
  const { columns } = useLayout();
  const [q, setQ] = useState('');
  const [status, setStatus] = useState<OrderStatus>();
  const [onlyRefused, setOnlyRefused] = useState(false);
  const [ticked, setTicked] = useState<string[]>([]);
  const [paying, setPaying] = useState<OrderSummary>();
  const orders = useOrders({ q, eventId, status, origin, mail: onlyRefused ? 'refused' : undefined });

  const unpaid = orders.items.filter((order) => order.status === 'pending').map(({ id }) => id);
  // An order that a filter hides must not be paid or cancelled unseen.
  const selected = unpaid.filter((id) => ticked.includes(id)).slice(0, MAX_SELECTED_ORDERS);

  return (
    <Page
      banner
      scroll={false}
      width="browse"
      title={t('common.nav.orders')}
      foot={
        selected.length > 0 && (
          <SelectionBar
            orders={orders.items.filter(({ id }) => selected.includes(id))}
            onClear={() => setTicked([])}
          />
        )
      }
    >
      <PagedList
        query={orders}
        columns={columns === 3 ? 2 : 1}
        keyOf={(order) => order.id}
        renderItem={(order) => (
          <OrderCard
            order={order}
            selected={selected.includes(order.id)}
            onSelect={(on) =>
              setTicked(on ? [...selected, order.id] : selected.filter((id) => id !== order.id))
            }
            onOpen={() => navigation.navigate('OrderDetail', { orderId: order.id })}
            onPay={() => setPaying(order)}
          />
        )}
        header={
          <>
            <Grid minWidth={280}>
              <SearchBox label={t('orders.search')} onSearch={setQ} />
              <GalaFilter
                eventId={eventId}
                onChange={(chosen) => navigation.setParams({ eventId: chosen, origin: undefined })}
              />
            </Grid>
            {origin && (
              <Notice
                icon="wifi"
                title={originName(origin)}
                message={t('orders.holds.filtered')}
                action={{
                  label: t('orders.holds.showAll'),
                  onPress: () => navigation.setParams({ origin: undefined }),
                }}
              />
            )}
            <ChipRow
              label={t('orders.status')}
              options={[undefined, ...orderStatuses].map((value) => ({
                value,
                label: value ? statusFilterLabel(t, value) : t('common.all'),
              }))}
              value={status}
              onChange={setStatus}
            />
            <MailRefusedFilter eventId={eventId} value={onlyRefused} onChange={setOnlyRefused} />
            {(origin || (status === 'pending' && unpaid.length > 0)) && (
              <Row wrap justify="between">
                <Button
                  small
                  variant="quiet"
                  icon="done-all"
                  label={t('orders.bulk.selectAll')}
                  disabled={unpaid.length === 0}
                  onPress={() => setTicked(unpaid)}
                />
                {eventId && (
                  <Button
                    small
                    variant="quiet"
                    icon="event-seat"
                    label={t('orders.holds.title')}
                    onPress={() => navigation.navigate('Holds', { eventId })}
                  />
                )}
                {eventId && !q && !origin && !onlyRefused && <ReleaseUnpaid eventId={eventId} />}
              </Row>
            )}
          </>
        }
        empty={
          onlyRefused && !q && !status
            ? { icon: 'mark-email-read', title: t('orders.noMatch'), message: t('orders.mailRefused.none') }
            : q || status || origin
              ? { icon: 'search-off', title: t('orders.noMatch'), message: t('orders.noMatchHint') }
              : { icon: 'receipt-long', title: t('orders.none'), message: t('boxes.noOrders') }
        }
      />
      {paying && <PaymentSheet order={paying} onClose={() => setPaying(undefined)} />}
    </Page>
  );
}
