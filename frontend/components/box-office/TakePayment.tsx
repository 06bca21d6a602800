import { missingOn } from '@csm/contract/rules/order-money';
import type { PromoterOrder } from '@csm/contract/schemas/orders';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/common';
import { OrderFrame } from '@/components/orders/OrderFrame';
import { OrderSum } from '@/components/orders/OrderSum';
import { Fact, Notice } from '@/components/shared';
import { useTakePayment } from '@/hooks/orders';
import { useFormat } from '@/i18n/use-format';

const icons = { cash: 'payments', card: 'credit-card' } as const;

export function TakePayment({
  order,
  onPaid,
}: {
  order: PromoterOrder;
  onPaid: (order: PromoterOrder) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const navigation = useNavigation();
  const take = useTakePayment(order.id);
  const amountCents = missingOn(order);

  return (
    <OrderFrame order={order}>
      <OrderSum {...order}>
        {amountCents > 0 && amountCents < order.totalCents && (
          <Fact total label={t('orders.due')} value={money(amountCents, order.currency)} />
        )}
      </OrderSum>
      {amountCents > 0 ? (
        <Row wrap align="stretch">
          {(['cash', 'card'] as const).map((method) => (
            <Button
              key={method}
              grow
              writes
              icon={icons[method]}
              label={t(`orders.method.${method}`)}
              busy={take.isPending}
              onPress={() => take.mutate({ amountCents, method }, { onSuccess: onPaid })}
            />
          ))}
        </Row>
      ) : (
        <Notice
          tone="warning"
          message={t('boxes.till.nothingDue')}
          action={{
            label: t('orders.open'),
            onPress: () => navigation.navigate('OrderDetail', { orderId: order.id }),
          }}
        />
      )}
    </OrderFrame>
  );
}
