import type { OrderLine } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, Panel } from '@/components/common';
import { Fact } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

interface OrderSumProps {
  lines: OrderLine[];
  totalCents: number;
  currency: string;
  /** Further facts under the total. */
  children?: ReactNode;
}

export function OrderSum({ lines, totalCents, currency, children }: OrderSumProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Panel>
      {lines.map(({ ticketTypeId, name, qty, priceCents }) => (
        <Fact key={ticketTypeId} label={`${qty} × ${name}`} value={money(qty * priceCents, currency)} />
      ))}
      <Divider />
      <Fact total label={t('checkout.total')} value={money(totalCents, currency)} />
      {children}
    </Panel>
  );
}
