import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckoutForm } from '@/components/orders/CheckoutForm';
import { FormPage } from '@/components/shared';
import { useLayout } from '@/components/theme';
import { useEvent } from '@/hooks/events';
import type { ScreenProps } from '@/routing/types';

export function Checkout({ route, navigation }: ScreenProps<'Checkout'>): ReactNode {
  const { t } = useTranslation();
  const { eventId, code } = route.params;
  const page = { title: t('checkout.title'), width: useLayout().desktop ? 'office' : 'narrow' } as const;
  return (
    <FormPage {...page} query={useEvent(eventId)}>
      {(event) => (
        <CheckoutForm
          page={page}
          event={event}
          code={code}
          onPlaced={(orderId) => navigation.replace('Order', { orderId })}
        />
      )}
    </FormPage>
  );
}
