import type { PromoterOrder } from '@csm/contract/schemas/orders';
import { holdsSeats } from '@csm/contract/rules/order-money';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/common';
import { chooseAction } from '@/components/shared';
import { useExtendOrder } from '@/hooks/orders';
import { useFormat } from '@/i18n/use-format';

const DAYS = [1, 3, 7];

/** The button that gives an order more time, while its deadline is before the gala's start. */
export function useMoreTime(order: PromoterOrder): ButtonProps | false {
  const { t } = useTranslation();
  const { venueTime } = useFormat();
  const extend = useExtendOrder(order.id);
  const { payment, event } = order;
  if (!payment || !holdsSeats(order) || event.past || payment.dueAt >= event.startsAt) return false;
  return {
    label: t('orders.extend.action'),
    icon: 'more-time',
    busy: extend.isPending,
    onPress: () =>
      chooseAction(
        DAYS.map((days) => ({
          label: t('orders.extend.days', { count: days }),
          writes: true,
          onPress: () => extend.mutate({ days, expectedDueAt: payment.dueAt }),
        })),
        {
          icon: 'more-time',
          title: t('orders.extend.title', { number: order.number }),
          message: t('orders.extend.effect', { when: venueTime(payment.dueAtLocal) }),
        },
      ),
  };
}
