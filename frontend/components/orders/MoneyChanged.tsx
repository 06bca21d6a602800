import type { OrderFacts } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stack } from '@/components/common';
import { Notice } from '@/components/shared';
import { useAnnouncement } from '@/components/shared/use-announcement';
import { useFormat } from '@/i18n/use-format';

interface MoneyChangedProps {
  order: OrderFacts;
  change: 'payment' | 'refund';
  onAccept?: () => void;
}

/** Names the money that moved while a form was open. */
export function MoneyChanged({ order, change, onAccept }: MoneyChangedProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const message = t(`orders.changed.${change}`, {
    received: money(order.receivedCents, order.currency),
    total: money(order.totalCents, order.currency),
    owed: money(order.owedCents, order.currency),
  });
  useAnnouncement(message);
  return (
    <Stack role="alert">
      <Notice
        tone="warning"
        icon="payments"
        message={message}
        action={onAccept && { label: t('orders.changed.accept'), onPress: onAccept }}
      />
    </Stack>
  );
}
