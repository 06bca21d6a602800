import type { EventDetail } from '@csm/contract/schemas/events';
import { MAX_PER_TYPE, orderInput, type OrderInput } from '@csm/contract/schemas/orders';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Stepper, Text } from '@/components/common';
import { EventStrip, isForSale } from '@/components/events/EventParts';
import { PromoterCard } from '@/components/events/PromoterCard';
import { TicketTypes } from '@/components/events/TicketTypes';
import { Form, SubmitButton, TextField, useForm } from '@/components/forms';
import { Empty, Fact, Notice, Page } from '@/components/shared';
import { usePlaceOrder } from '@/hooks/buying';
import { useFormat } from '@/hooks/useFormat';
import { useAccount } from '@/store/session';

const buyerInput = orderInput.omit({ eventId: true, lines: true });

interface CheckoutFormProps {
  event: EventDetail;
  code?: string;
  onPlaced: (orderId: string) => void;
}

export function CheckoutForm({ event, code, onPlaced }: CheckoutFormProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const account = useAccount();
  const { mutateAsync } = usePlaceOrder();
  const [quantities, setQuantities] = useState<Record<string, number>>({});
  const form = useForm({
    schema: buyerInput,
    defaultValues: {
      buyerName: account?.displayName ?? '',
      buyerEmail: account?.email ?? '',
      fighterLinkCode: code ?? '',
    },
    onSubmit: place,
  });
  const { control } = form;

  // A choice is never trimmed to the stock: after a time-out the missing seats may be this very order's.
  const chosen = event.ticketTypes
    .map((type) => ({ type, qty: quantities[type.id] ?? 0 }))
    .filter(({ qty }) => qty > 0);
  const count = chosen.reduce((sum, { qty }) => sum + qty, 0);
  const total = chosen.reduce((sum, { type, qty }) => sum + qty * type.priceCents, 0);

  async function place(buyer: Omit<OrderInput, 'eventId' | 'lines'>): Promise<void> {
    if (count === 0) throw new Error(t('checkout.chooseFirst'));
    const lines = chosen.map(({ type, qty }) => ({ ticketTypeId: type.id, qty }));
    onPlaced((await mutateAsync({ ...buyer, eventId: event.id, lines })).id);
  }

  const page = { title: t('checkout.title'), width: 'narrow' } as const;
  if (!isForSale(event) && count === 0) {
    return (
      <Page {...page}>
        <Empty
          icon="event-busy"
          title={event.name}
          message={t(event.soldOut ? 'events.noneLeft' : 'events.notOnSale')}
        />
      </Page>
    );
  }

  const foot = (
    <>
      <Fact
        total
        label={count > 0 ? t('checkout.tickets', { count }) : t('checkout.total')}
        value={money(total, event.currency)}
      />
      <SubmitButton form={form} label={t(count > 0 && total === 0 ? 'checkout.getFree' : 'checkout.place')} />
    </>
  );
  return (
    <Page {...page} foot={foot}>
      <Card>
        <EventStrip event={event} />
      </Card>
      <Card
        icon="confirmation-number"
        title={t('checkout.choose')}
        gap="lg"
        subtitle={t('checkout.limit', { limit: MAX_PER_TYPE })}
      >
        <TicketTypes
          types={event.ticketTypes}
          control={(type) => (
            <Stepper
              label={type.name}
              value={quantities[type.id] ?? 0}
              max={type.paused ? 0 : Math.min(MAX_PER_TYPE, type.remaining)}
              onChange={(qty) => {
                setQuantities({ ...quantities, [type.id]: qty });
                form.clearErrors('root');
              }}
            />
          )}
        />
      </Card>
      <Card icon="person-outline" title={t('checkout.buyer')} gap="lg">
        <Form form={form}>
          <TextField
            control={control}
            name="buyerName"
            kind="name"
            icon="person-outline"
            label={t('checkout.name')}
          />
          <TextField
            control={control}
            name="buyerEmail"
            kind="email"
            icon="mail-outline"
            label={t('checkout.email')}
            hint={t('checkout.emailHint')}
          />
          <TextField
            control={control}
            name="fighterLinkCode"
            kind="code"
            icon="sports-mma"
            label={t('checkout.code')}
            hint={t('checkout.codeHint')}
          />
        </Form>
      </Card>
      {total > 0 && <Notice icon="account-balance" message={t('checkout.howToPay')} />}
      {total > 0 && event.instantTransfer && (
        <Notice tone="warning" icon="bolt" message={t('checkout.instant')} />
      )}
      <PromoterCard promoter={event.promoter} />
      {!!event.promoter.terms && (
        <Text variant="tiny" tone="muted" align="center">
          {t('checkout.agree')}
        </Text>
      )}
    </Page>
  );
}
