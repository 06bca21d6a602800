import { billingDetails, type OrderBilling } from '@csm/contract/schemas/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Panel, Text } from '@/components/common';
import { FormSheet, TextField, useForm } from '@/components/forms';
import { Loaded, Notice, Sheet } from '@/components/shared';
import { useBilling, useSaveBilling } from '@/hooks/documents';
import { useAccount } from '@/session';

import { billingFields, NO_COMPANY } from './billing-fields';

interface BillingProps {
  orderId: string;
  onClose: () => void;
}

function BillingForm({ orderId, onClose, details }: BillingProps & Pick<OrderBilling, 'details'>): ReactNode {
  const { t } = useTranslation();
  const save = useSaveBilling(orderId);
  const form = useForm({
    schema: billingDetails,
    defaultValues: details ?? NO_COMPANY,
    onSubmit: (values) => save.mutateAsync(values).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t('reports.billing.title')}
      submit={{ label: t('common.save') }}
      onClose={onClose}
    >
      {billingFields.map(({ name, ...input }) => (
        <TextField
          key={name}
          control={form.control}
          name={name}
          label={t(`reports.billing.${name}`)}
          {...input}
        />
      ))}
      <Notice message={t('reports.billing.hint')} />
      {details && (
        <Button
          writes
          variant="quiet"
          label={t('reports.billing.remove')}
          disabled={save.isPending}
          onPress={() => save.mutate(null, { onSuccess: onClose })}
        />
      )}
    </FormSheet>
  );
}

function OwnBilling(props: BillingProps): ReactNode {
  const { t } = useTranslation();
  const query = useBilling(props.orderId);
  if (query.data && !query.data.issued) return <BillingForm {...props} details={query.data.details} />;
  return (
    <Sheet title={t('reports.billing.title')} onClose={props.onClose}>
      <Loaded query={query}>
        {({ details }) => (
          <>
            <Notice message={t('reports.billing.issued')} />
            {details && (
              <Panel>
                <Text>
                  {[details.company, details.address, details.vatNumber].filter(Boolean).join('\n')}
                </Text>
              </Panel>
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

/** A guest names a company at the checkout. Changing an order afterwards needs a sign-in. */
export function BillingSheet(props: BillingProps): ReactNode {
  const { t } = useTranslation();
  if (useAccount()) return <OwnBilling {...props} />;
  return (
    <Sheet title={t('reports.billing.title')} onClose={props.onClose}>
      <Notice message={t('reports.billing.hint')} />
      <Text>{t('reports.billing.signIn')}</Text>
    </Sheet>
  );
}
