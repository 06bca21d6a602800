import { moneyOf } from '@csm/contract/rules/order-money';
import type { OrderSummary } from '@csm/contract/schemas/orders';
import type { BankCredit } from '@csm/contract/schemas/statements';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel, Text } from '@/components/common';
import { SearchBox } from '@/components/forms';
import { OrderBadge } from '@/components/orders/OrderBadge';
import { orderTitle, paymentWarning } from '@/components/orders/order-labels';
import { confirm, ListRow, Sheet, ShortList } from '@/components/shared';
import { useOrders, usePromoterOrder } from '@/hooks/orders';
import { useAssignCredit } from '@/hooks/credits';
import { useFormat } from '@/i18n/use-format';

interface ChoiceProps {
  onChoose: (order: OrderSummary) => Promise<void>;
}

function Choice({ order, onChoose }: ChoiceProps & { order: OrderSummary }): ReactNode {
  const { money } = useFormat();
  return (
    <ListRow
      title={orderTitle(order)}
      subtitle={`${money(order.totalCents, order.currency)} · ${order.eventName}`}
      onPress={() => void onChoose(order)}
    >
      <OrderBadge order={order} />
    </ListRow>
  );
}

function NamedChoice({ orderId, onChoose }: ChoiceProps & { orderId: string }): ReactNode {
  const order = usePromoterOrder(orderId).data;
  return order && <Choice order={{ ...order, eventName: order.event.name }} onChoose={onChoose} />;
}

/** Offers the order that the credit names and the unpaid ones, and any order once something is typed. */
export function AssignSheet({ credit, onClose }: { credit: BankCredit; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const [q, setQ] = useState('');
  const orders = useOrders(q ? { q } : { status: 'pending' });
  const assign = useAssignCredit();
  const amount = money(credit.leftCents, credit.currency);
  const namedId = q ? null : credit.orderId;

  async function ask(order: OrderSummary): Promise<void> {
    const warning = credit.currency === order.currency && paymentWarning(order, credit.leftCents);
    const message = [orderTitle(order), warning].filter(Boolean).join('\n');
    const question = { title: t('statements.assignQuestion', { amount }), message };
    if (await confirm({ ...question, icon: 'link', confirmLabel: t('statements.assign') }))
      assign.mutate(
        { id: credit.id, orderId: order.id, amountCents: credit.leftCents, expected: moneyOf(order) },
        { onSuccess: onClose },
      );
  }

  return (
    <Sheet title={t('statements.assignTitle')} onClose={onClose}>
      <Panel gap="none">
        <Text variant="card">{[amount, credit.payerName].filter(Boolean).join(' · ')}</Text>
        <Text variant="small" tone="muted">
          {credit.description}
        </Text>
      </Panel>
      <SearchBox label={t('orders.search')} onSearch={setQ} />
      {!!namedId && <NamedChoice orderId={namedId} onChoose={ask} />}
      {(!namedId || orders.items.length > 0) && (
        <ShortList
          query={orders}
          empty={{ icon: 'search', title: t('orders.noMatch'), message: t('orders.noMatchHint') }}
          renderItem={(order) =>
            order.id !== namedId && <Choice key={order.id} order={order} onChoose={ask} />
          }
        />
      )}
    </Sheet>
  );
}
