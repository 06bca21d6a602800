import { missingOn } from '@csm/contract/rules/order-money';
import type { PaymentInput, PromoterOrder } from '@csm/contract/schemas/orders';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isUnanswered } from '@/api/api-error';
import { Button, Row } from '@/components/common';
import { MoneyChanged } from '@/components/orders/MoneyChanged';
import { OrderFrame } from '@/components/orders/OrderFrame';
import { OrderSum } from '@/components/orders/OrderSum';
import { useSeenOrder } from '@/components/orders/use-seen-order';
import { Fact, Notice } from '@/components/shared';
import { useTakePayment } from '@/hooks/orders';
import { isInDoubt } from '@/hooks/shared/in-doubt';
import { useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { useMay } from '@/store/workplace';

import type { Sold } from './use-sale';

const icons = { cash: 'payments', card: 'credit-card' } as const;

interface TakePaymentProps {
  order: PromoterOrder;
  onPaid: (sold: Sold) => void;
}

export function TakePayment({ order: latest, onPaid }: TakePaymentProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const navigation = useNavigation();
  const opensOrders = useMay('orders.manage');
  const take = useTakePayment(latest.id);
  const { order, expected, change, accept } = useSeenOrder(latest, isInDoubt(take));
  const amountCents = missingOn(order);
  const unanswered = take.isError && isUnanswered(take.error) ? take.variables : undefined;

  // A failure shows in the card. A toast would still lie over the tickets of the next try.
  const pay = (payment: PaymentInput): Promise<void> =>
    take
      .mutateAsync(payment)
      .then((paid) => onPaid({ order: paid, takenCents: payment.amountCents }), haptics.error);

  function goOn(): void {
    accept();
    take.reset();
  }

  function nextStep(): ReactNode {
    if (unanswered) {
      return (
        <>
          <Notice tone="warning" message={t('boxes.till.unanswered')} />
          <Button writes icon="refresh" label={t('common.retry')} onPress={() => pay(unanswered)} />
        </>
      );
    }
    if (amountCents === 0) {
      const open = (): void => navigation.navigate('OrderDetail', { orderId: order.id });
      return (
        <>
          {change && <MoneyChanged order={order} change={change} />}
          <Notice
            tone="warning"
            message={t('boxes.till.nothingDue')}
            action={opensOrders ? { label: t('orders.open'), onPress: open } : undefined}
          />
        </>
      );
    }
    if (change) return <MoneyChanged order={order} change={change} onAccept={goOn} />;
    return (
      <Row wrap align="stretch">
        {(['cash', 'card'] as const).map((method) => (
          <Button
            key={method}
            grow
            writes
            icon={icons[method]}
            label={t(`orders.method.${method}`)}
            busy={take.isPending}
            onPress={() => pay({ amountCents, method, expected })}
          />
        ))}
      </Row>
    );
  }

  return (
    <OrderFrame order={order}>
      <OrderSum {...order}>
        {order.receivedCents > 0 && (
          <Fact label={t('orders.received')} value={money(order.receivedCents, order.currency)} />
        )}
        {amountCents > 0 && amountCents < order.totalCents && (
          <Fact total label={t('orders.due')} value={money(amountCents, order.currency)} />
        )}
      </OrderSum>
      {take.error && !unanswered && !change && <Notice tone="danger" message={take.error.message} />}
      {nextStep()}
    </OrderFrame>
  );
}
