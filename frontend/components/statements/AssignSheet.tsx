import type { OrderFacts } from '@csm/contract/schemas/orders';
import type { BankCredit } from '@csm/contract/schemas/statements';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel, Text } from '@/components/common';
import { SearchBox } from '@/components/forms';
import { OrderBadge } from '@/components/orders/OrderBadge';
import { orderTitle } from '@/components/sales/order-words';
import { confirm, ListRow, Sheet, ShortList } from '@/components/shared';
import { useOrders } from '@/hooks/sales';
import { useAssignCredit } from '@/hooks/statements';
import { useFormat } from '@/hooks/useFormat';

/** Offers the unpaid orders, and any order once something is typed. */
export function AssignSheet({ credit, onClose }: { credit: BankCredit; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const [q, setQ] = useState('');
  const orders = useOrders(q ? { q } : { status: 'pending' });
  const assign = useAssignCredit(credit.id);
  const amount = money(credit.amountCents, credit.currency);

  async function ask(order: OrderFacts): Promise<void> {
    const question = { title: t('statements.assignQuestion', { amount }), message: orderTitle(order) };
    if (await confirm({ ...question, icon: 'link', confirmLabel: t('statements.assign') }))
      assign.mutate(order.id, { onSuccess: onClose });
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
      <ShortList
        query={orders}
        empty={{ icon: 'search', title: t('orders.noMatch'), message: t('orders.noMatchHint') }}
        renderItem={(order) => (
          <ListRow
            key={order.id}
            title={orderTitle(order)}
            subtitle={`${money(order.totalCents, order.currency)} · ${order.eventName}`}
            onPress={() => void ask(order)}
          >
            <OrderBadge status={order.status} />
          </ListRow>
        )}
      />
    </Sheet>
  );
}
