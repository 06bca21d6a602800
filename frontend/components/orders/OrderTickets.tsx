import { currentTickets } from '@csm/contract/rules/order-history';
import type { PromoterOrder, Ticket } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, Card, IconButton, Row } from '@/components/common';
import { confirm, ListRow } from '@/components/shared';
import { useAdmit, useVoidTicket } from '@/hooks/orders';
import { useFormat } from '@/i18n/use-format';

export function OrderTickets({ order }: { order: PromoterOrder }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useFormat();
  const admit = useAdmit(order.id);
  const voidTicket = useVoidTicket(order.id);
  // Those that a reversal voided show only until others replace them.
  const tickets = order.paidAt ? currentTickets(order) : order.tickets;

  async function askToAdmit(ticket: Ticket): Promise<void> {
    const confirmLabel = t('orders.admit.action');
    const question = { title: t('orders.admit.title'), message: t('orders.admit.message'), confirmLabel };
    if (await confirm({ icon: 'login', ...question })) admit.mutate([ticket.id]);
  }

  async function askToVoid(ticket: Ticket): Promise<void> {
    const agreed = await confirm({
      danger: true,
      icon: 'block',
      title: t('orders.void.title', { code: ticket.shortCode }),
      message: [t('orders.void.message'), order.buyerEmail && t('orders.buyerIsTold')]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('orders.void.action'),
      cancelLabel: t('orders.cancel.keep'),
    });
    if (agreed) voidTicket.mutate(ticket.id);
  }

  function stateOf(ticket: Ticket): ReactNode {
    if (ticket.void) return <Badge tone="danger" icon="block" label={t('checkout.ticket.void')} />;
    if (ticket.scannedAt)
      return (
        <Badge
          tone="info"
          icon="done-all"
          label={t('checkout.ticket.scanned', { time: clock(ticket.scannedAt) })}
        />
      );
    const label = t('orders.admit.action');
    return (
      order.event.status === 'published' && (
        <Button
          small
          writes
          variant="outline"
          icon="login"
          label={label}
          aria-label={`${label}: ${ticket.shortCode}`}
          onPress={() => askToAdmit(ticket)}
        />
      )
    );
  }

  return (
    <Card title={t('orders.tickets')} icon="confirmation-number">
      {tickets.map((ticket) => (
        <ListRow
          key={ticket.id}
          title={ticket.typeName}
          subtitle={ticket.shortCode}
          trailing={
            <Row gap="xs">
              {stateOf(ticket)}
              {!ticket.void && (
                <IconButton
                  writes
                  icon="block"
                  tone="danger"
                  label={`${t('orders.void.action')}: ${ticket.shortCode}`}
                  onPress={() => askToVoid(ticket)}
                />
              )}
            </Row>
          }
        />
      ))}
    </Card>
  );
}
