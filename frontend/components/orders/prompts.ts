import type { Order } from '@csm/contract/schemas/orders';

import { confirm } from '@/components/shared';
import { rereadOrder } from '@/hooks/orders';
import { i18n } from '@/i18n/i18n';

/** Tickets for a gala that has been are rarely what the buyer asked for, so that takes a second look. */
export async function confirmResend(order: Order): Promise<boolean> {
  // The gala may have started or moved since the screen read the order.
  const { event } = await rereadOrder(order.id);
  return (
    !event.past ||
    confirm({
      icon: 'history',
      title: i18n.t('orders.resend.pastTitle'),
      message: i18n.t('orders.resend.pastMessage', { gala: event.name }),
      confirmLabel: i18n.t('orders.resend.action'),
    })
  );
}

export const confirmCancelling = (
  title: string,
  wording?: { message?: string; confirmLabel?: string },
): Promise<boolean> =>
  confirm({
    danger: true,
    title,
    message: i18n.t('orders.cancel.unpaid'),
    confirmLabel: i18n.t('orders.bulk.cancel'),
    cancelLabel: i18n.t('orders.cancel.keep'),
    ...wording,
  });
