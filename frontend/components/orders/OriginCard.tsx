import type { Origin } from '@csm/contract/schemas/holds';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stack, Text } from '@/components/common';
import { RecordCard } from '@/components/shared';
import { useCancelOrigin } from '@/hooks/holds';
import { useFormat } from '@/i18n/use-format';

import { holdFigures, originName } from './order-labels';
import { confirmCancelling } from './prompts';

interface OriginCardProps {
  eventId: string;
  group: Origin;
  cancellable: boolean;
}

/** A gala's unpaid and free orders from one network. */
export function OriginCard({ eventId, group, cancellable }: OriginCardProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useFormat();
  const navigation = useNavigation();
  const cancel = useCancelOrigin(eventId);
  const { origin, orders: count } = group;
  const name = originName(origin);
  const named = (label: string) => ({ label, 'aria-label': `${label}: ${name}` });
  const period = [...new Set([clock(group.firstAt), clock(group.lastAt)])].join(' – ');

  async function askToCancel(): Promise<void> {
    const effects = [t('orders.holds.effect'), ...(group.freeSeats > 0 ? [t('orders.holds.voidsFree')] : [])];
    if (await confirmCancelling(t('orders.bulk.cancelTitle', { count }), { message: effects.join(' ') }))
      cancel.mutate(group);
  }

  return (
    <RecordCard
      role="group"
      aria-label={name}
      icon="wifi"
      title={name}
      subtitle={`${t('orders.holds.orders', { count })} · ${period}`}
      style={{ flexGrow: 1 }}
      facts={holdFigures(group).filter(({ value }) => value > 0)}
      actions={[
        {
          ...named(t('orders.holds.showOrders')),
          variant: 'outline',
          onPress: () => navigation.navigate('Orders', { eventId, origin }),
        },
        cancellable && {
          ...named(t('orders.bulk.cancel')),
          variant: 'danger',
          writes: true,
          busy: cancel.isPending,
          onPress: askToCancel,
        },
      ]}
    >
      <Stack gap="none" style={{ flexGrow: 1 }}>
        {group.buyerEmails.map((address) => (
          <Text key={address} selectable variant="small" tone="muted">
            {address}
          </Text>
        ))}
      </Stack>
    </RecordCard>
  );
}
