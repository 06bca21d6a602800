import type { OrderFacts } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BulkBar, confirm } from '@/components/shared';
import { useCancelAll, useMarkAllPaid } from '@/hooks/orders';

import { amountsOf } from './order-labels';
import { confirmCancelling } from './prompts';

export function SelectionBar({ orders, onClear }: { orders: OrderFacts[]; onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  const pay = useMarkAllPaid();
  const cancel = useCancelAll();
  const count = orders.length;

  async function askToPay(): Promise<void> {
    const message = t('orders.bulk.payMessage', { amount: amountsOf(orders, 'dueCents') });
    const question = { title: t('orders.bulk.payTitle', { count }), message };
    if (await confirm({ ...question, icon: 'payments', confirmLabel: t('orders.pay.action') }))
      pay.mutate(orders, { onSuccess: onClear });
  }

  async function askToCancel(): Promise<void> {
    const partlyPaid = orders.filter((order) => order.receivedCents > 0);
    const message = t('orders.bulk.cancelPartlyPaid', { amount: amountsOf(partlyPaid, 'receivedCents') });
    if (
      await confirmCancelling(
        t('orders.bulk.cancelTitle', { count }),
        partlyPaid.length > 0 ? { message } : {},
      )
    )
      cancel.mutate(orders, { onSuccess: onClear });
  }

  return (
    <BulkBar
      count={count}
      onClear={onClear}
      actions={[
        {
          label: t('orders.bulk.cancel'),
          variant: 'danger',
          writes: true,
          busy: cancel.isPending,
          onPress: askToCancel,
        },
        { label: t('orders.pay.action'), writes: true, busy: pay.isPending, onPress: askToPay },
      ]}
    />
  );
}
