import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { useHolds, useReleaseUnpaid } from '@/hooks/holds';

import { confirmCancelling } from './prompts';

/** Frees the seats of all unpaid orders. From the gala's start they cannot be cancelled, so they are made to expire. */
export function ReleaseUnpaid({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const past = useHolds(eventId).data?.past;
  const release = useReleaseUnpaid(eventId);
  const label = t(past ? 'orders.holds.expire' : 'orders.bulk.cancelUnpaid');

  async function ask(): Promise<void> {
    const agreed = await confirmCancelling(
      t(past ? 'orders.holds.expireTitle' : 'orders.bulk.cancelUnpaidTitle'),
      { message: t('orders.holds.effect'), ...(past && { confirmLabel: label }) },
    );
    if (agreed) release.mutate(past ? 'expire' : 'cancel');
  }

  return <Button small writes variant="danger" label={label} busy={release.isPending} onPress={ask} />;
}
