import type { OrderStatus } from '@csm/contract/schemas/codes';
import type { OrderFacts } from '@csm/contract/schemas/orders';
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

type Standing = Pick<OrderFacts, 'status' | 'needsConfirmation'>;

export const lookOf = ({ status, needsConfirmation }: Standing): BadgeLook =>
  needsConfirmation ? { tone: 'info', icon: 'mark-email-unread' } : orderLooks[status];

export function OrderBadge({ order }: { order: Standing }): ReactNode {
  const { t } = useTranslation();
  const label = t(order.needsConfirmation ? 'checkout.confirm.badge' : `codes.orderStatus.${order.status}`);
  return <Badge label={label} {...lookOf(order)} />;
}
