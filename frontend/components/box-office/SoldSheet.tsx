import { currentTickets } from '@csm/contract/rules/order-history';
import { differenceInHours } from 'date-fns/differenceInHours';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TicketCard } from '@/components/orders/TicketCard';
import { Button, Panel, Row, Stack, Text } from '@/components/common';
import { linesOf } from '@/components/orders/order-labels';
import { Notice, Sheet, SuccessTick } from '@/components/shared';
import { useAdmit, usePromoterOrder } from '@/hooks/orders';
import { useFormat } from '@/i18n/use-format';

import type { Sold } from './use-sale';

/** An admission cannot be undone, so it is not offered for tickets that are sold in advance. */
const ADMITS_FROM_HOURS = 24;

/** The tickets of the sale that was just made, to photograph or to let in at once. */
export function SoldSheet({
  order: sold,
  takenCents,
  repeated,
  onClose,
}: Sold & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { clock, money } = useFormat();
  const order = usePromoterOrder(sold.id).data ?? sold;
  const admit = useAdmit(order.id);
  const unused = order.tickets.filter((ticket) => !ticket.void && !ticket.scannedAt).map(({ id }) => id);
  const tonight =
    differenceInHours(order.event.startsAt, order.paidAt ?? order.createdAt) < ADMITS_FROM_HOURS;
  return (
    <Sheet title={t('checkout.order', { number: order.number })} onClose={onClose}>
      <Row gap="md">
        <SuccessTick />
        <Stack gap="none" grow>
          <Text variant="page">{money(takenCents, order.currency)}</Text>
          <Text tone="muted">{linesOf(order)}</Text>
        </Stack>
      </Row>
      {takenCents < order.totalCents && (
        <Notice
          message={t('boxes.till.paidEarlier', {
            earlier: money(order.totalCents - takenCents, order.currency),
            total: money(order.totalCents, order.currency),
          })}
        />
      )}
      {repeated && (
        <Notice tone="warning" message={t('boxes.till.repeated', { time: clock(order.createdAt) })} />
      )}
      <Row wrap align="stretch">
        {tonight && unused.length > 0 && (
          <Button
            grow
            writes
            variant="outline"
            label={t('boxes.till.admit')}
            busy={admit.isPending}
            onPress={() => admit.mutate(unused, { onSuccess: onClose })}
          />
        )}
        <Button grow label={t('boxes.till.next')} onPress={onClose} />
      </Row>
      <Panel gap="md">
        {currentTickets(order).map((ticket, place) => (
          <TicketCard key={ticket.id} order={order} ticket={ticket} place={place} />
        ))}
      </Panel>
    </Sheet>
  );
}
