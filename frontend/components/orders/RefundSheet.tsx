import { chargeOf } from '@csm/contract/rules/order-money';
import { sumOf } from '@csm/contract/rules/split';
import { refundInput, type PromoterOrder } from '@csm/contract/schemas/orders';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Checkbox, Segments, Stack, Text } from '@/components/common';
import { FormSheet, NumberField, useForm } from '@/components/forms';
import { Fact, Notice } from '@/components/shared';
import { useRefund } from '@/hooks/orders';
import { isInDoubt } from '@/hooks/shared/in-doubt';
import { useFormat } from '@/i18n/use-format';

import { MoneyChanged } from './MoneyChanged';
import { useSeenOrder } from './use-seen-order';

const extents = ['full', 'part'] as const;

export function RefundSheet({
  order: latest,
  onClose,
}: {
  order: PromoterOrder;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const refund = useRefund(latest.id);
  const { order, expected, change, accept } = useSeenOrder(latest, isInDoubt(refund));
  const refundable = chargeOf(order);
  const valid = order.tickets.filter((ticket) => !ticket.void);
  const [extent, setExtent] = useState<(typeof extents)[number]>('full');
  const form = useForm({
    schema: refundInput,
    defaultValues: { amountCents: refundable, ticketIds: [] },
    onSubmit: (input) => !change && refund.mutateAsync({ ...input, expected }).then(onClose),
  });
  const [amountCents, ticketIds = []] = useWatch({
    control: form.control,
    name: ['amountCents', 'ticketIds'],
  });

  function priceOf(ids: string[]): number {
    const ticked = valid.filter(({ id }) => ids.includes(id));
    return Math.min(refundable, sumOf(ticked, 'priceCents'));
  }

  function choose(next: typeof extent): void {
    setExtent(next);
    form.reset({ amountCents: next === 'full' ? refundable : NaN, ticketIds: [] });
  }

  function tick(ticketId: string, on: boolean): void {
    const ticked = on ? [...ticketIds, ticketId] : ticketIds.filter((id) => id !== ticketId);
    form.setValue('ticketIds', ticked, { shouldDirty: true });
    // The amount follows the ticks until another one is typed.
    if (!amountCents || amountCents === priceOf(ticketIds)) form.setValue('amountCents', priceOf(ticked));
  }

  function goOn(): void {
    accept();
    if (extent === 'full') return choose('full');
    form.clearErrors();
    form.setValue(
      'ticketIds',
      ticketIds.filter((id) => valid.some((ticket) => ticket.id === id)),
    );
  }

  const label =
    amountCents > 0
      ? t('orders.refund.submit', { amount: money(amountCents, order.currency) })
      : t('orders.refund.action');
  return (
    <FormSheet
      form={form}
      title={t('orders.refund.action')}
      submit={{ label, variant: 'dangerFilled', disabled: !!change }}
      onClose={onClose}
    >
      {change && <MoneyChanged order={order} change={change} onAccept={goOn} />}
      <Segments
        label={t('orders.refund.action')}
        options={extents.map((value) => ({ value, label: t(`orders.refund.${value}`) }))}
        value={extent}
        onChange={choose}
      />
      <Fact label={t('orders.refund.refundable')} value={money(refundable, order.currency)} />
      {extent === 'part' && (
        <>
          <NumberField
            control={form.control}
            name="amountCents"
            currency={order.currency}
            label={t('orders.refund.amount')}
          />
          <Stack gap="sm">
            {valid.length > 0 && <Text variant="label">{t('orders.refund.tickets')}</Text>}
            {valid.map((ticket) => (
              <Checkbox
                key={ticket.id}
                label={`${ticket.typeName} · ${ticket.shortCode}`}
                hint={[money(ticket.priceCents, order.currency), ticket.scannedAt && t('boxes.scanned')]
                  .filter(Boolean)
                  .join(' · ')}
                value={ticketIds.includes(ticket.id)}
                onChange={(on) => tick(ticket.id, on)}
              />
            ))}
          </Stack>
        </>
      )}
      {amountCents === refundable && <Notice tone="warning" message={t('orders.refund.voidsAll')} />}
      <Text variant="small" tone="muted">
        {t('orders.refund.youSend')}
      </Text>
    </FormSheet>
  );
}
