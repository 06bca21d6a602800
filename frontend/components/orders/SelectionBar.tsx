import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BulkBar, confirm } from '@/components/shared';
import { useCancelAll, useMarkAllPaid } from '@/hooks/orders';

import { confirmCancelling } from './prompts';

export function SelectionBar({ orderIds, onClear }: { orderIds: string[]; onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  const pay = useMarkAllPaid();
  const cancel = useCancelAll();
  const count = orderIds.length;

  async function askToPay(): Promise<void> {
    const question = { title: t('orders.bulk.payTitle', { count }), message: t('orders.bulk.payMessage') };
    if (await confirm({ ...question, icon: 'payments', confirmLabel: t('orders.pay.action') }))
      pay.mutate(orderIds, { onSuccess: onClear });
  }

  async function askToCancel(): Promise<void> {
    if (await confirmCancelling(t('orders.bulk.cancelTitle', { count })))
      cancel.mutate(orderIds, { onSuccess: onClear });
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
