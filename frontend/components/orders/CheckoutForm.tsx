import { seatsOf, totalOf } from '@csm/contract/rules/order-money';
import type { EventDetail } from '@csm/contract/schemas/events';
import { MAX_PER_TYPE, orderInput } from '@csm/contract/schemas/orders';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, Stack, Stepper, Text } from '@/components/common';
import { EventStrip, isForSale } from '@/components/events/EventParts';
import { PromoterCard } from '@/components/events/PromoterCard';
import { TicketTypes } from '@/components/events/TicketTypes';
import { SubmitButton, useForm } from '@/components/forms';
import { Empty, Fact, Notice, Page, type PageProps } from '@/components/shared';
import { useLayout } from '@/components/theme';
import { useIsKnownLinkCode } from '@/hooks/events';
import { usePlaceOrder } from '@/hooks/own-orders';
import { isInDoubt } from '@/hooks/shared/in-doubt';
import { useFormat } from '@/i18n/use-format';
import { useSignInReturn } from '@/routing/use-sign-in-return';

import { BasketChanges } from './BasketChanges';
import { type Buyer, BuyerCard } from './BuyerCard';
import { useBasket } from './use-basket';

const buyerInput = orderInput.omit({ eventId: true, lines: true });

interface CheckoutFormProps {
  page: Pick<PageProps, 'title' | 'width'>;
  event: EventDetail;
  code?: string;
  onPlaced: (orderId: string) => void;
}

export function CheckoutForm({ page, event, code, onPlaced }: CheckoutFormProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { desktop } = useLayout();
  const placeOrder = usePlaceOrder();
  // A choice is never trimmed to the stock: after a time-out the missing seats may be this very order's.
  const basket = useBasket(
    event.ticketTypes.map((type) => ({ ...type, ticketTypeId: type.id })),
    isInDoubt(placeOrder),
  );
  const changed = basket.changes.length > 0;
  const form = useForm({
    schema: buyerInput,
    defaultValues: { buyerName: '', buyerEmail: '', fighterLinkCode: code ?? '' },
    onSubmit: place,
  });
  const named = useWatch({ control: form.control, name: 'buyerName', compute: Boolean });
  const [reachedBuyer, setReachedBuyer] = useState(false);
  const typedCode = useWatch({ control: form.control, name: 'fighterLinkCode' });
  const unknownCode = useIsKnownLinkCode(event.id, code) === false && typedCode === code;

  const count = seatsOf(basket.lines);
  const total = totalOf(basket.lines);
  useSignInReturn(count > 0);

  async function place(buyer: Buyer): Promise<false | void> {
    if (changed) return false;
    if (count === 0) throw new Error(t('checkout.chooseFirst'));
    const lines = basket.lines.map(({ ticketTypeId, qty }) => ({ ticketTypeId, qty }));
    const order = { ...buyer, eventId: event.id, lines, expectedTotalCents: total };
    onPlaced((await placeOrder.mutateAsync(order)).id);
  }

  if (!isForSale(event) && count === 0 && !changed) {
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

  const sum = (
    <>
      <Fact
        total
        label={count > 0 ? t('checkout.tickets', { count }) : t('checkout.total')}
        value={money(total, event.currency)}
      />
      {changed ? (
        <BasketChanges
          basket={basket}
          currency={event.currency}
          onAccepted={() => form.clearErrors('root')}
        />
      ) : desktop || reachedBuyer || named ? (
        <SubmitButton
          form={form}
          label={t(count > 0 && total === 0 ? 'checkout.getFree' : 'checkout.place')}
        />
      ) : (
        // The buyer's fields start below the fold, and nobody should be told off for fields that they have not seen.
        <Button
          writes
          label={t('checkout.continue')}
          disabled={count === 0}
          onPress={() => {
            setReachedBuyer(true);
            form.setFocus('buyerName');
          }}
        />
      )}
    </>
  );
  return (
    <Page {...page} foot={!desktop && sum}>
      <Stack gap="lg" style={desktop && { flexDirection: 'row' }}>
        <Stack gap="lg" grow={desktop}>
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
                  value={basket.qtyOf(type.id)}
                  max={type.paused ? 0 : Math.min(MAX_PER_TYPE, type.remaining)}
                  onChange={(qty) => {
                    basket.setQty(type.id, qty);
                    form.clearErrors('root');
                  }}
                />
              )}
            />
          </Card>
        </Stack>
        <Stack gap="lg" grow={desktop}>
          <BuyerCard form={form} />
          {unknownCode && <Notice tone="warning" message={t('events.unknownCode', { code })} />}
          {desktop && <Card>{sum}</Card>}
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
        </Stack>
      </Stack>
    </Page>
  );
}
