import { standingRepayments } from '@csm/contract/rules/order-history';
import { moneyOf } from '@csm/contract/rules/order-money';
import type { Payment, PromoterOrder } from '@csm/contract/schemas/orders';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, Card } from '@/components/common';
import { confirm, ListRow } from '@/components/shared';
import { useUndoRepayment } from '@/hooks/orders';
import { useFormat } from '@/i18n/use-format';

import { ReverseSheet } from './ReverseSheet';

/** The last amount that was marked as sent. Undoing it brings up the one before. */
function LastRepayment({ order }: { order: PromoterOrder }): ReactNode {
  const { t } = useTranslation();
  const { deviceTime, money } = useFormat();
  const undo = useUndoRepayment(order.id);
  const last = standingRepayments(order).at(-1);
  if (!last?.amountCents) return null;
  const { amountCents } = last;
  const [amount, label] = [money(amountCents, order.currency), t('orders.owed.undo')];

  async function ask(): Promise<void> {
    const question = { title: t('orders.owed.undoTitle', { amount }), message: t('orders.owed.undoMessage') };
    if (await confirm({ icon: 'undo', ...question, confirmLabel: label })) {
      undo.mutate({ amountCents, expected: moneyOf(order) });
    }
  }

  return (
    <ListRow
      title={amount}
      subtitle={`${t('orders.step.repaid')} · ${deviceTime(last.at)}`}
      trailing={
        <Button
          small
          writes
          variant="outline"
          label={label}
          aria-label={`${label}: ${amount}`}
          busy={undo.isPending}
          onPress={ask}
        />
      }
    />
  );
}

/** The money that came in and went back, with the way to take back a wrong entry. */
export function OrderPayments({ order }: { order: PromoterOrder }): ReactNode {
  const { t } = useTranslation();
  const { deviceTime, money } = useFormat();
  const [reversing, setReversing] = useState<Payment>();
  const payments = order.payments.filter((payment) => payment.amountCents > 0);
  if (payments.length === 0) return null;

  const label = t('orders.reverse.action');
  return (
    <Card title={t('orders.payments')} icon="payments">
      {payments.map((payment) => {
        const amount = money(payment.amountCents, order.currency);
        return (
          <ListRow
            key={payment.id}
            title={amount}
            subtitle={[t(`orders.method.${payment.method}`), payment.payerName, deviceTime(payment.createdAt)]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              payment.reversedAt ? (
                <Badge tone="neutral" icon="undo" label={t('orders.reverse.badge')} />
              ) : (
                <Button
                  small
                  writes
                  variant="outline"
                  label={label}
                  aria-label={`${label}: ${amount}`}
                  onPress={() => setReversing(payment)}
                />
              )
            }
          />
        );
      })}
      <LastRepayment order={order} />
      {reversing && (
        <ReverseSheet order={order} payment={reversing} onClose={() => setReversing(undefined)} />
      )}
    </Card>
  );
}
