import { sumOf } from '@csm/contract/rules/split';
import { saleInput } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Segments } from '@/components/common';
import { SubmitButton } from '@/components/forms';
import { BasketChanges } from '@/components/orders/BasketChanges';
import { useFormat } from '@/i18n/use-format';
import { useMay } from '@/store/workplace';

import type { Sale } from './use-sale';

/** How it is paid, and the button that makes the sale or says why it cannot yet. */
export function SaleButton({ sale, currency }: { sale: Sale; currency: string }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const givesAway = useMay('orders.manage');
  const methods = saleInput.shape.method.options.filter((method) => givesAway || method !== 'complimentary');
  const count = sumOf(sale.lines, 'qty');
  if (sale.basket.changes.length > 0) {
    return (
      <BasketChanges
        basket={sale.basket}
        currency={currency}
        onAccepted={() => sale.form.clearErrors('root')}
      />
    );
  }
  return (
    <>
      <Segments
        label={t('orders.method.label')}
        options={methods.map((value) => ({
          value,
          label: t(`orders.method.${value}`),
        }))}
        value={sale.method}
        onChange={sale.setMethod}
      />
      <SubmitButton
        form={sale.form}
        icon="point-of-sale"
        disabled={count === 0}
        label={
          count === 0
            ? t('boxes.till.chooseFirst')
            : t('boxes.till.sell', { count, amount: money(sale.totalCents, currency) })
        }
      />
    </>
  );
}
