import type { PromoterOrder } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TicketCard } from '@/components/buying/TicketCard';
import { Button, Panel, Row, Stack, Text } from '@/components/common';
import { linesOf } from '@/components/sales/order-words';
import { Sheet, SuccessTick } from '@/components/shared';
import { useAdmit } from '@/hooks/sales';
import { useFormat } from '@/hooks/useFormat';

/** The tickets of the sale that was just made, to photograph or to let in at once. */
export function SoldSheet({ order, onClose }: { order: PromoterOrder; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const admit = useAdmit(order.id);
  return (
    <Sheet title={t('checkout.order', { number: order.number })} onClose={onClose}>
      <Row gap="md">
        <SuccessTick />
        <Stack gap="none" grow>
          <Text variant="page">{money(order.totalCents, order.currency)}</Text>
          <Text tone="muted">{linesOf(order)}</Text>
        </Stack>
      </Row>
      <Row wrap align="stretch">
        <Button
          grow
          writes
          variant="outline"
          label={t('boxes.till.admit')}
          busy={admit.isPending}
          onPress={() =>
            admit.mutate(
              order.tickets.map(({ id }) => id),
              { onSuccess: onClose },
            )
          }
        />
        <Button grow label={t('boxes.till.next')} onPress={onClose} />
      </Row>
      <Panel gap="md">
        {order.tickets.map((ticket, place) => (
          <TicketCard key={ticket.id} order={order} ticket={ticket} place={place} />
        ))}
      </Panel>
    </Sheet>
  );
}
