import type { OrderStatus } from '@csm/contract/schemas/codes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeLook } from '@/components/common';

import { type Standing, statusLabel } from './order-labels';

export const orderLooks: Record<OrderStatus, BadgeLook> = {
  pending: { tone: 'warning', icon: 'schedule' },
  paid: { tone: 'accent', icon: 'check-circle' },
  failed: { tone: 'danger', icon: 'error-outline' },
  cancelled: { tone: 'neutral', icon: 'block' },
  refunded: { tone: 'info', icon: 'undo' },
  partially_refunded: { tone: 'info', icon: 'undo' },
};

export const lookOf = ({ status, needsConfirmation }: Standing): BadgeLook =>
  needsConfirmation ? { tone: 'info', icon: 'mark-email-unread' } : orderLooks[status];

export function OrderBadge({ order }: { order: Standing }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={statusLabel(t, order)} {...lookOf(order)} />;
}
