import { paymentInput, type OrderFacts } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common';
import { ChipsField, FormSheet, NumberField, useForm } from '@/components/forms';
import { Notice } from '@/components/shared';
import { useRecordPayment } from '@/hooks/sales';

import { orderTitle } from './order-words';

export function PaymentSheet({ order, onClose }: { order: OrderFacts; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const record = useRecordPayment(order.id);
  const form = useForm({
    schema: paymentInput,
    defaultValues: { amountCents: order.dueCents || order.totalCents, method: 'transfer' },
    onSubmit: (payment) => record.mutateAsync(payment).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t('orders.pay.action')}
      submit={{ label: t('orders.pay.submit') }}
      onClose={onClose}
    >
      <Text tone="muted">{orderTitle(order)}</Text>
      {order.status === 'failed' && <Notice message={t('orders.pay.late')} />}
      <NumberField
        control={form.control}
        name="amountCents"
        currency={order.currency}
        label={t('orders.pay.amount')}
      />
      <ChipsField
        single
        control={form.control}
        name="method"
        label={t('orders.method.label')}
        options={paymentInput.shape.method
          .unwrap()
          .options.map((value) => ({ value, label: t(`orders.method.${value}`) }))}
      />
    </FormSheet>
  );
}
