import { currentTickets } from '@csm/contract/rules/order-history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderOutcome } from '@/components/orders/OrderOutcome';
import { PaymentSteps } from '@/components/orders/PaymentSteps';
import { Receipt } from '@/components/orders/Receipt';
import { TicketCard } from '@/components/orders/TicketCard';
import { Button, Grid } from '@/components/common';
import { PromoterCard } from '@/components/events/PromoterCard';
import { confirm, Empty, Loaded, Page } from '@/components/shared';
import { useOwnOrder } from '@/hooks/own-orders';
import { isWithheld } from '@/api/api-error';
import type { ScreenProps } from '@/routing/types';
import { useSignInReturn } from '@/routing/use-sign-in-return';
import { useAccount } from '@/session';
import { dropOrders, useWallet } from '@/store/wallet';

export function Order({ route, navigation }: ScreenProps<'Order'>): ReactNode {
  const { t } = useTranslation();
  const { orderId, secret } = route.params;
  const query = useOwnOrder(orderId, secret);
  const account = useAccount();
  // The signed-in account's own orders would come straight back.
  const removable = useWallet((wallet) => orderId in wallet && wallet[orderId]?.ownerId !== account?.id);
  const signIn = account
    ? undefined
    : { label: t('checkout.signIn'), onPress: () => navigation.navigate('Login') };
  const readable = !isWithheld(query.error) && (query.isEnabled || query.data);
  useSignInReturn(!readable || !query.data);

  async function forget(): Promise<void> {
    const sure = await confirm({
      danger: true,
      icon: 'phonelink-erase',
      title: t('checkout.forget.question'),
      message: t('checkout.forget.effect'),
      confirmLabel: t('common.remove'),
    });
    if (!sure) return;
    navigation.goBack();
    await dropOrders(({ order }) => order.id === orderId);
  }

  return (
    <Page
      width="narrow"
      title={t(query.data?.paidAt ? 'checkout.yourTickets' : 'checkout.yourOrder')}
      onRefresh={query.isEnabled ? query.refetch : undefined}
    >
      {readable ? (
        <Loaded query={query}>
          {(order) => (
            <>
              <OrderOutcome order={order} />
              {order.status === 'pending' && order.payment && !order.payment.simulated && (
                <PaymentSteps order={order} payment={order.payment} />
              )}
              {order.tickets.some((ticket) => !ticket.void) && (
                <Grid minWidth={300} gap="lg">
                  {currentTickets(order).map((ticket, place) => (
                    <TicketCard key={ticket.id} order={order} ticket={ticket} place={place} />
                  ))}
                </Grid>
              )}
              <Receipt order={order} />
              <PromoterCard promoter={order.promoter} />
            </>
          )}
        </Loaded>
      ) : (
        <Empty
          icon="lock-outline"
          title={t('checkout.locked.title')}
          message={t('checkout.locked.message')}
          action={signIn}
        />
      )}
      {removable && <Button small variant="quiet" label={t('checkout.forget.action')} onPress={forget} />}
    </Page>
  );
}
