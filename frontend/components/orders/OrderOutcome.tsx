import type { Order } from '@csm/contract/schemas/orders';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Heading, IconTile, Stack, Text } from '@/components/common';
import { lookOf } from '@/components/orders/OrderBadge';
import { statusLabel } from '@/components/orders/order-labels';
import { SuccessTick } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { useWallet } from '@/store/wallet';

/** Where the order stands. A ticket that was paid earlier gets none, so that its code is on top at the door. */
export function OrderOutcome({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const navigation = useNavigation();
  const { status, needsConfirmation, payment, event } = order;
  const code = useWallet((wallet) => wallet[order.id]?.code);
  const [wasPending] = useState(status === 'pending');
  const justPaid = wasPending && status === 'paid';

  useEffect(() => {
    if (justPaid) haptics.success();
  }, [justPaid]);

  function explanation(): string | undefined {
    if (event.status === 'cancelled' && status !== 'refunded') return t('events.cancelled');
    if (order.mailRefused && (justPaid || status === 'pending'))
      return t(needsConfirmation ? 'checkout.confirm.refused' : 'checkout.mailRefused', {
        email: order.buyerEmail,
      });
    if (justPaid) return t('checkout.outcome.paid', { email: order.buyerEmail });
    if (needsConfirmation) return t('checkout.confirm.message', { email: order.buyerEmail });
    if (status === 'failed') return t(`checkout.outcome.${order.failureReason ?? 'expired'}`);
    if (status === 'refunded' && order.owedCents > 0)
      return t('checkout.outcome.refundDue', { amount: money(order.owedCents, order.currency) });
    if (status === 'refunded') return t('checkout.outcome.refunded');
    if (status === 'cancelled') return t('checkout.outcome.cancelled');
    if (status === 'pending' && order.tickets.length > 0) return t('checkout.outcome.reopened');
    if (status !== 'pending' || !payment) return undefined;
    if (payment.simulated) return t('checkout.outcome.simulated');
    return t('checkout.outcome.pending', { email: order.buyerEmail });
  }

  function advice(): string | undefined {
    if (needsConfirmation) return order.mailRefused ? undefined : t('checkout.confirm.noMail');
    // Otherwise a buyer whose transfer is on its way orders and pays again.
    const awaitedMoney = order.failureReason === 'expired' || order.cancelledUnpaid;
    return awaitedMoney && order.receivedCents < order.totalCents && event.status === 'published'
      ? t('checkout.outcome.inTransit')
      : undefined;
  }

  const note = advice();
  const message = explanation();
  if (!message) return null;
  const title = needsConfirmation ? t('checkout.confirm.title') : statusLabel(t, order);
  return (
    <Stack align="center">
      {justPaid ? <SuccessTick /> : <IconTile large {...lookOf(order)} />}
      <View aria-live="polite">
        <Heading variant="banner" align="center">
          {justPaid ? t('checkout.outcome.paidTitle') : title}
        </Heading>
      </View>
      <Text tone="muted" align="center" style={{ maxWidth: 480 }}>
        {message}
      </Text>
      {note && (
        <Text variant="small" tone="muted" align="center" style={{ maxWidth: 480 }}>
          {note}
        </Text>
      )}
      {(status === 'failed' || needsConfirmation) && event.status === 'published' && !event.past && (
        <Button
          variant={needsConfirmation ? 'quiet' : 'filled'}
          label={t('checkout.outcome.again')}
          onPress={() => navigation.navigate('Checkout', { eventId: event.id, code })}
        />
      )}
    </Stack>
  );
}
