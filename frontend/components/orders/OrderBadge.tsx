import type { OrderStatus } from '@csm/contract/schemas/codes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeLook, Stack } from '@/components/common';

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
  const status = <Badge label={statusLabel(t, order)} {...lookOf(order)} />;
  if (order.status !== 'partially_refunded' || !order.owedCents) return status;
  return (
    <Stack gap="xs">
      {status}
      <Badge tone="warning" icon="schedule" label={t('checkout.refundDue.notSent')} />
    </Stack>
  );
}
