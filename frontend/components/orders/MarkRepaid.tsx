import type { OrderFacts } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { confirm } from '@/components/shared';
import { useMarkRepaid } from '@/hooks/orders';
import { useFormat } from '@/i18n/use-format';

import { orderTitle } from './order-labels';

export function MarkRepaid({ order }: { order: OrderFacts }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const mark = useMarkRepaid(order.id);
  const label = t('orders.owed.mark');

  async function ask(): Promise<void> {
    const title = t('orders.owed.question', { amount: money(order.owedCents, order.currency) });
    if (
      await confirm({ icon: 'currency-exchange', title, message: orderTitle(order), confirmLabel: label })
    ) {
      mark.mutate({ amountCents: order.owedCents });
    }
  }

  return (
    <Button
      small
      writes
      icon="done"
      label={label}
      aria-label={`${label}: ${order.number}`}
      busy={mark.isPending}
      onPress={ask}
    />
  );
}
