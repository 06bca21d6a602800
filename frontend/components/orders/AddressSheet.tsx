import { orderInput, type PromoterOrder } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, TextField, useForm } from '@/components/forms';
import { Notice } from '@/components/shared';
import { useResend } from '@/hooks/orders';

import { confirmResend } from './prompts';

const schema = orderInput.pick({ buyerEmail: true });

export function AddressSheet({ order, onClose }: { order: PromoterOrder; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const resend = useResend(order.id);
  const form = useForm({
    schema,
    defaultValues: { buyerEmail: order.buyerEmail },
    onSubmit: async (address) => (await confirmResend(order)) && resend.mutateAsync(address).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t('orders.resend.correct')}
      submit={{ label: t('orders.resend.submit') }}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="buyerEmail"
        kind="email"
        autoComplete="off"
        icon="mail-outline"
        label={t('checkout.email')}
      />
      <Notice tone="warning" message={t('orders.resend.replaces')} />
    </FormSheet>
  );
}
