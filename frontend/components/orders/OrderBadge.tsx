import type { OrderStatus } from '@csm/contract/schemas/codes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeLook } from '@/components/common';

export const orderLooks: Record<OrderStatus, BadgeLook> = {
  pending: { tone: 'warning', icon: 'schedule' },
  paid: { tone: 'accent', icon: 'check-circle' },
  failed: { tone: 'danger', icon: 'error-outline' },
  cancelled: { tone: 'neutral', icon: 'block' },
  refunded: { tone: 'info', icon: 'undo' },
  partially_refunded: { tone: 'info', icon: 'undo' },
};

export function OrderBadge({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`codes.orderStatus.${status}`)} {...orderLooks[status]} />;
}
