import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckoutForm } from '@/components/buying/CheckoutForm';
import { FormPage } from '@/components/shared';
import { useEvent } from '@/hooks/events';
import type { ScreenProps } from '@/navigation/types';

export function Checkout({ route, navigation }: ScreenProps<'Checkout'>): ReactNode {
  const { t } = useTranslation();
  const { eventId, code } = route.params;
  return (
    <FormPage width="narrow" title={t('checkout.title')} query={useEvent(eventId)}>
      {(event) => (
        <CheckoutForm
          event={event}
          code={code}
          onPlaced={(orderId) => navigation.replace('Order', { orderId })}
        />
      )}
    </FormPage>
  );
}
