import type { OrderStep, PromoterOrder } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type BadgeLook, Card } from '@/components/common';
import { mailRefusedLook } from '@/components/orders/MailRefused';
import { orderLooks } from '@/components/orders/OrderBadge';
import { Timeline } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

const looks: Record<OrderStep['step'], BadgeLook> = {
  placed: { tone: 'neutral', icon: 'shopping-cart' },
  confirmed: { tone: 'neutral', icon: 'mark-email-read' },
  payment: { tone: 'accent', icon: 'payments' },
  paid: orderLooks.paid,
  expired: orderLooks.failed,
  unconfirmed: orderLooks.failed,
  declined: orderLooks.failed,
  cancelled: orderLooks.cancelled,
  refund: orderLooks.refunded,
  repaid: { tone: 'info', icon: 'currency-exchange' },
  payment_reversed: { tone: 'warning', icon: 'undo' },
  reopened: orderLooks.pending,
  repayment_undone: { tone: 'warning', icon: 'undo' },
  ticket_voided: { tone: 'neutral', icon: 'block' },
  extended: { tone: 'neutral', icon: 'more-time' },
  resent: { tone: 'neutral', icon: 'forward-to-inbox' },
  address_corrected: { tone: 'neutral', icon: 'alternate-email' },
  mail_refused: mailRefusedLook,
};

export function OrderHistory({
  order: { history, payments, currency },
}: {
  order: PromoterOrder;
}): ReactNode {
  const { t } = useTranslation();
  const { deviceTime, money } = useFormat();
  const paymentSteps = history.filter(({ step }) => step === 'payment');
  const steps = history.map((entry) => {
    const { step, at, amountCents, note, until, byName } = entry;
    const payment = payments[paymentSteps.indexOf(entry)];
    const paidBy = payment ? [t(`orders.method.${payment.method}`), payment.payerName] : [];
    const by = byName === null ? t('orders.byDeleted') : byName && t('orders.by', { name: byName });
    const deadline = until && t('orders.extend.until', { when: deviceTime(until) });
    return {
      ...looks[step],
      title: [t(`orders.step.${step}`), amountCents && money(amountCents, currency)]
        .filter(Boolean)
        .join(' · '),
      detail: [deviceTime(at), ...paidBy, note, deadline, by].filter(Boolean).join(' · '),
    };
  });
  return (
    <Card title={t('orders.history')}>
      <Timeline steps={steps} />
    </Card>
  );
}
