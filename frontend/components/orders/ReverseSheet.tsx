import { dueOn, owedOn, reversalReopens, shortfallOn } from '@csm/contract/rules/order-money';
import { reversalInput, type Payment, type PromoterOrder } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel, Text } from '@/components/common';
import { FormSheet, TextField, useForm } from '@/components/forms';
import { Fact, Notice } from '@/components/shared';
import { useReversePayment } from '@/hooks/orders';
import { isInDoubt } from '@/hooks/shared/in-doubt';
import { useFormat } from '@/i18n/use-format';

import { MoneyChanged } from './MoneyChanged';
import { orderTitle } from './order-labels';
import { useSeenOrder } from './use-seen-order';

/** What the order will stand at, by the rules that the server applies. */
function Outcome({ order, cents }: { order: PromoterOrder; cents: number }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const reopens = reversalReopens(order, cents);
  const after = {
    ...order,
    receivedCents: order.receivedCents - cents,
    ...(reopens && { status: 'pending' as const, paidAt: null }),
  };
  const figures = [
    ['orders.received', order.receivedCents, after.receivedCents],
    ['orders.due', order.dueCents, dueOn(after)],
    ['orders.owed.amount', order.owedCents, owedOn(after)],
    ['orders.shortfall', shortfallOn(order), shortfallOn(after)],
  ] as const;
  return (
    <>
      <Panel>
        <Text variant="label">{t('orders.reverse.afterwards')}</Text>
        {figures.map(
          ([label, now, then]) =>
            now !== then && <Fact key={label} label={t(label)} value={money(then, order.currency)} />,
        )}
      </Panel>
      {reopens && <Notice tone="warning" message={t('orders.reverse.reopens')} />}
    </>
  );
}

interface ReverseSheetProps {
  order: PromoterOrder;
  payment: Payment;
  onClose: () => void;
}

export function ReverseSheet({ order: latest, payment, onClose }: ReverseSheetProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const reverse = useReversePayment(latest.id, payment.id);
  const { order, expected, change, accept } = useSeenOrder(latest, isInDoubt(reverse));
  const reversed = order.payments.some(({ id, reversedAt }) => id === payment.id && reversedAt);
  const form = useForm({
    schema: reversalInput,
    defaultValues: { reason: '' },
    onSubmit: (input) => !change && reverse.mutateAsync({ ...input, expected }).then(onClose),
  });

  function goOn(): void {
    accept();
    form.clearErrors('root');
  }

  const label = t('orders.reverse.submit', { amount: money(payment.amountCents, order.currency) });
  return (
    <FormSheet
      form={form}
      title={t('orders.reverse.title')}
      submit={{ label, variant: 'dangerFilled', disabled: !!change || reversed }}
      onClose={onClose}
    >
      <Text tone="muted">{orderTitle(order)}</Text>
      {reversed && <Notice message={t('orders.reverse.already')} />}
      {change && !reversed && <MoneyChanged order={order} change={change} onAccept={goOn} />}
      {!reversed && <Outcome order={order} cents={payment.amountCents} />}
      <TextField control={form.control} name="reason" label={t('orders.reverse.reason')} />
      <Text variant="small" tone="muted">
        {[t('orders.reverse.hint'), order.buyerEmail && t('orders.buyerIsTold')].filter(Boolean).join(' ')}
      </Text>
    </FormSheet>
  );
}
