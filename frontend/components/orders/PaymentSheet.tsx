import { missingOn, paysLate } from '@csm/contract/rules/order-money';
import { paymentInput, type OrderFacts } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common';
import { ChipsField, FormSheet, NumberField, useForm } from '@/components/forms';
import { Notice } from '@/components/shared';
import { usePromoterOrder, useRecordPayment } from '@/hooks/orders';
import { isInDoubt } from '@/hooks/shared/in-doubt';

import { MoneyChanged } from './MoneyChanged';
import { orderTitle, paymentWarning } from './order-labels';
import { useSeenOrder } from './use-seen-order';

export function PaymentSheet({
  order: listed,
  onClose,
}: {
  order: OrderFacts;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const record = useRecordPayment(listed.id);
  // A statement or the box office may have paid the order since the list was read.
  const { data, isFetchedAfterMount } = usePromoterOrder(listed.id);
  const latest = (isFetchedAfterMount && data) || listed;
  const { order, expected, change, accept } = useSeenOrder<OrderFacts>(latest, isInDoubt(record), listed);
  const form = useForm({
    schema: paymentInput,
    defaultValues: { amountCents: missingOn(listed), method: 'transfer' },
    onSubmit: (payment) => !change && record.mutateAsync({ ...payment, expected }).then(onClose),
  });
  const warning = paymentWarning(order, useWatch({ control: form.control, name: 'amountCents' }));

  function goOn(): void {
    accept();
    form.clearErrors('root');
    // An amount that was typed stays.
    if (!form.getFieldState('amountCents').isDirty) {
      form.resetField('amountCents', { defaultValue: missingOn(order) });
    }
  }

  return (
    <FormSheet
      form={form}
      title={t('orders.pay.action')}
      submit={{ label: t('orders.pay.submit'), disabled: !!change }}
      onClose={onClose}
    >
      <Text tone="muted">{orderTitle(order)}</Text>
      {change && <MoneyChanged order={order} change={change} onAccept={goOn} />}
      {paysLate(order) && <Notice message={t('orders.pay.late')} />}
      <NumberField
        control={form.control}
        name="amountCents"
        currency={order.currency}
        label={t('orders.pay.amount')}
      />
      {!!warning && !change && !record.isPending && <Notice tone="warning" message={warning} />}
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
