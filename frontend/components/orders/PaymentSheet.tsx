import { missingOn, paysLate } from '@csm/contract/rules/order-money';
import { paymentInput, type OrderFacts } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common';
import { ChipsField, FormSheet, NumberField, useForm } from '@/components/forms';
import { Notice } from '@/components/shared';
import { usePromoterOrder, useRecordPayment } from '@/hooks/orders';

import { orderTitle, paymentWarning } from './order-labels';

export function PaymentSheet({ order, onClose }: { order: OrderFacts; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const record = useRecordPayment(order.id);
  const form = useForm({
    schema: paymentInput,
    defaultValues: { amountCents: missingOn(order), method: 'transfer' },
    onSubmit: (payment) => record.mutateAsync(payment).then(onClose),
  });
  // A statement or the box office may have paid the order since the list was read.
  const latest = usePromoterOrder(order.id).data ?? order;
  const warning = paymentWarning(latest, useWatch({ control: form.control, name: 'amountCents' }));
  return (
    <FormSheet
      form={form}
      title={t('orders.pay.action')}
      submit={{ label: t('orders.pay.submit') }}
      onClose={onClose}
    >
      <Text tone="muted">{orderTitle(order)}</Text>
      {paysLate(order) && <Notice message={t('orders.pay.late')} />}
      <NumberField
        control={form.control}
        name="amountCents"
        currency={order.currency}
        label={t('orders.pay.amount')}
      />
      {!!warning && !record.isPending && <Notice tone="warning" message={warning} />}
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
