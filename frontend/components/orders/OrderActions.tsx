import { chargeOf, inHand, moneyOf, paysLate } from '@csm/contract/rules/order-money';
import type { PromoterOrder } from '@csm/contract/schemas/orders';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps, Row } from '@/components/common';
import { confirm } from '@/components/shared';
import { toast } from '@/store/toast';
import { useCancelOrder, useResend } from '@/hooks/orders';
import { useFormat } from '@/i18n/use-format';

import { AddressSheet } from './AddressSheet';
import { confirmResend } from './prompts';
import { PaymentSheet } from './PaymentSheet';
import { RefundSheet } from './RefundSheet';
import { useMoreTime } from './use-more-time';

/** Only what the order's state allows. */
export function OrderActions({ order }: { order: PromoterOrder }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const resend = useResend(order.id);
  const cancel = useCancelOrder(order.id);
  const moreTime = useMoreTime(order);
  const [sheet, setSheet] = useState<'payment' | 'refund' | 'address'>();
  const close = (): void => setSheet(undefined);

  const pending = order.status === 'pending';
  const paid = order.status === 'paid' || order.status === 'partially_refunded';
  const resendable = pending || (paid && order.tickets.some((ticket) => !ticket.void));
  const short = order.shortfallCents > 0;

  async function askToCancel(): Promise<void> {
    const owed = inHand(order);
    const agreed = await confirm({
      danger: true,
      title: t('orders.cancel.title', { number: order.number }),
      message:
        owed > 0
          ? t('orders.cancel.paid', { amount: money(owed, order.currency) })
          : t('orders.cancel.unpaid'),
      confirmLabel: t('orders.cancel.action'),
      cancelLabel: t('orders.cancel.keep'),
    });
    if (agreed) cancel.mutate(moneyOf(order));
  }

  const actions: (ButtonProps | false)[] = [
    (pending || short || paysLate(order)) && {
      label: t('orders.pay.action'),
      icon: 'payments',
      variant: 'filled',
      onPress: () => setSheet('payment'),
    },
    moreTime,
    resendable &&
      order.buyerEmail !== '' && {
        label: t('orders.resend.action'),
        icon: 'forward-to-inbox',
        busy: resend.isPending,
        onPress: async () => (await confirmResend(order).catch(toast)) && resend.mutate({}),
      },
    resendable && {
      label: t('orders.resend.correct'),
      icon: 'alternate-email',
      onPress: () => setSheet('address'),
    },
    chargeOf(order) > 0 &&
      !short && { label: t('orders.refund.action'), icon: 'undo', onPress: () => setSheet('refund') },
    (pending || paid) &&
      !order.event.past && {
        label: t('orders.cancel.action'),
        icon: 'block',
        variant: 'danger',
        busy: cancel.isPending,
        onPress: askToCancel,
      },
  ];

  return (
    <Row wrap align="stretch">
      {actions.map(
        (action) => action && <Button key={action.label} small grow writes variant="outline" {...action} />,
      )}
      {sheet === 'payment' && <PaymentSheet order={order} onClose={close} />}
      {sheet === 'refund' && <RefundSheet order={order} onClose={close} />}
      {sheet === 'address' && <AddressSheet order={order} onClose={close} />}
    </Row>
  );
}
