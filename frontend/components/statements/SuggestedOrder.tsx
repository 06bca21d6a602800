import { moneyOf } from '@csm/contract/rules/order-money';
import type { Suggestion } from '@csm/contract/schemas/statements';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components/common';
import { OrderBadge } from '@/components/orders/OrderBadge';
import { orderTitle, paymentWarning } from '@/components/orders/order-labels';
import { ListRow } from '@/components/shared';
import { useAssignCredit } from '@/hooks/credits';
import { useFormat } from '@/i18n/use-format';

/** Asks nothing before it books, so it says beforehand what would be left over or missing. */
export function SuggestedOrder({
  creditId,
  suggestion,
}: {
  creditId: string;
  suggestion: Suggestion;
}): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const navigation = useNavigation();
  const assign = useAssignCredit();
  const { order, amountCents, marked, clues } = suggestion;
  const warning = !marked && paymentWarning(order, amountCents);
  const label = marked
    ? t('statements.sameMoney')
    : t('statements.accept', { amount: money(amountCents, order.currency) });
  return (
    <ListRow
      title={orderTitle(order)}
      subtitle={`${money(order.totalCents, order.currency)} · ${order.eventName}`}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      trailing={
        <Button
          small
          writes
          icon="check"
          label={label}
          aria-label={`${label}: ${order.number}`}
          busy={assign.isPending}
          onPress={() =>
            assign.mutate({ id: creditId, orderId: order.id, amountCents, marked, expected: moneyOf(order) })
          }
        />
      }
    >
      <OrderBadge order={order} />
      <Text variant="small" tone="muted">
        {[...clues, ...(marked ? (['marked'] as const) : [])]
          .map((clue) => t(`statements.clue.${clue}`))
          .join(' · ')}
      </Text>
      {!!warning && (
        <Text variant="small" tone="warning">
          {warning}
        </Text>
      )}
    </ListRow>
  );
}
