import type { OrderInput } from '@csm/contract/schemas/orders';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PrivacyLink } from '@/components/account/PrivacyLink';
import { Card, Toggle } from '@/components/common';
import { Form, type FormHandle, TextField } from '@/components/forms';
import { useAccount } from '@/session';

import { billingFields, NO_COMPANY } from './billing-fields';

export type Buyer = Omit<OrderInput, 'eventId' | 'lines'>;

export function BuyerCard({ form }: { form: FormHandle<Buyer> }): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const { displayName, email } = useAccount() ?? {};
  const forCompany = useWatch({ control, name: 'billing', compute: Boolean });

  // A buyer may also sign in halfway.
  useEffect(() => {
    if (displayName && !getValues('buyerName')) setValue('buyerName', displayName);
    if (email && !getValues('buyerEmail')) setValue('buyerEmail', email);
  }, [displayName, email, getValues, setValue]);

  return (
    <Card icon="person-outline" title={t('checkout.buyer')} gap="lg">
      <Form form={form}>
        <TextField
          control={control}
          name="buyerName"
          kind="name"
          icon="person-outline"
          label={t('checkout.name')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('buyerEmail')}
        />
        <TextField
          control={control}
          name="buyerEmail"
          kind="email"
          icon="mail-outline"
          label={t('checkout.email')}
          hint={t('checkout.emailHint')}
        />
        <TextField
          control={control}
          name="fighterLinkCode"
          kind="code"
          icon="sports-mma"
          label={t('checkout.code')}
          hint={t('checkout.codeHint')}
        />
        <Toggle
          label={t('reports.billing.ask')}
          value={forCompany}
          onChange={(on) => {
            if (on) setValue('billing', { ...NO_COMPANY });
            else form.unregister('billing');
          }}
        />
        {forCompany &&
          billingFields.map(({ name, ...input }) => (
            <TextField
              key={name}
              control={control}
              name={`billing.${name}`}
              label={t(`reports.billing.${name}`)}
              {...input}
            />
          ))}
      </Form>
      <PrivacyLink />
    </Card>
  );
}
