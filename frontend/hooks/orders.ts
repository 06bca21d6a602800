import type {
  BulkOutcome,
  OrderSummary,
  OwedOrder,
  PaymentInput,
  PromoterOrder,
  RefundInput,
  RepaymentInput,
  ResendInput,
  SaleInput,
} from '@csm/contract/schemas/orders';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { toast } from '@/store/toast';
import { i18n, type AppText } from '@/i18n/i18n';
import { queryClient } from '@/api/query-cache';
import * as sales from '@/services/sales';

import { galasKey } from './galas';
import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

const ordersKey = ['sales'];
const orderKey = (orderId: string) => [...ordersKey, 'order', orderId];

/** What is out of date once money or seats have moved. */
export const ordersAndGalasKeys = [ordersKey, galasKey];

export const useOrders = (filter: sales.OrderFilter): Paged<OrderSummary> =>
  usePaged([...ordersKey, 'list', filter], (cursor) => sales.readOrders(filter, cursor), {
    keepPrevious: true,
    meta: { stored: !filter.q },
  });

export const useOwed = (eventId?: string): Paged<OwedOrder> =>
  usePaged([...ordersKey, 'owed', eventId], (cursor) => sales.readOwed(eventId, cursor));

export const usePromoterOrder = (orderId: string): UseQueryResult<PromoterOrder> =>
  useQuery({ queryKey: orderKey(orderId), queryFn: () => sales.readOrder(orderId) });

export const rereadOrder = (orderId: string): Promise<PromoterOrder> =>
  queryClient.fetchQuery({
    queryKey: orderKey(orderId),
    queryFn: () => sales.readOrder(orderId),
    networkMode: 'always',
  });

/** Never from an earlier look: the cashier takes money on the strength of it. */
export const useOrderByNumber = (eventId: string, number: string): UseQueryResult<PromoterOrder> =>
  useQuery({
    queryKey: [...ordersKey, 'number', eventId, number],
    queryFn: () => sales.findOrder(eventId, number),
    gcTime: 0,
    meta: { stored: false },
  });

const useOrderWrite = <Input = void>(
  send: (input: Input) => Promise<PromoterOrder>,
  done?: AppText,
): Write<Input, PromoterOrder> =>
  useWrite(send, {
    done,
    invalidates: ordersAndGalasKeys,
    onSuccess: (order) => queryClient.setQueryData(orderKey(order.id), order),
  });

/** A call whose answer was lost counts once. If the screen already showed it, the promoter may have meant another. */
const useMoneyWrite = <Input>(
  orderId: string,
  send: (orderId: string, input: Input) => Promise<PromoterOrder>,
  done: AppText,
): Write<Input, PromoterOrder> =>
  useOrderWrite(async (input: Input) => {
    const shown = queryClient.getQueryData<PromoterOrder>(orderKey(orderId));
    const order = await send(orderId, input);
    const repeated = order.history.length === shown?.history.length;
    toast(repeated ? { tone: 'warning', message: i18n.t('orders.repeated') } : i18n.t(done));
    return order;
  });

export const useSell = (eventId: string): Write<SaleInput, PromoterOrder> =>
  useOrderWrite((sale) => sales.sell(eventId, sale));

export const useRecordPayment = (orderId: string): Write<PaymentInput, PromoterOrder> =>
  useMoneyWrite(orderId, sales.recordPayment, 'orders.pay.done');

/** At the box office, where the tickets that appear say that it worked. */
export const useTakePayment = (orderId: string): Write<PaymentInput, PromoterOrder> =>
  useOrderWrite((payment) => sales.recordPayment(orderId, payment));

export const useRefund = (orderId: string): Write<RefundInput, PromoterOrder> =>
  useMoneyWrite(orderId, sales.refund, 'orders.refund.done');

export const useResend = (orderId: string): Write<ResendInput, PromoterOrder> =>
  useOrderWrite((input) => sales.resend(orderId, input), 'orders.resend.done');

export const useCancelOrder = (orderId: string): Write<void, PromoterOrder> =>
  useOrderWrite(() => sales.cancelOrder(orderId), 'orders.cancel.done');

export const useMarkRepaid = (orderId: string): Write<RepaymentInput, PromoterOrder> =>
  useMoneyWrite(orderId, sales.markRepaid, 'orders.owed.done');

export const useAdmit = (orderId: string): Write<string[]> =>
  useWrite(
    async (ticketIds) => {
      for (const ticketId of ticketIds) await sales.admitTicket(orderId, ticketId);
    },
    { invalidates: ordersAndGalasKeys },
  );

const useBulkWrite = <Input>(send: (input: Input) => Promise<BulkOutcome>): Write<Input, BulkOutcome> =>
  useWrite(send, {
    invalidates: ordersAndGalasKeys,
    onSuccess: ({ changed, skipped }) => {
      const message = i18n.t('orders.bulk.changed', { count: changed });
      toast(
        skipped
          ? { tone: 'warning', title: message, message: i18n.t('orders.bulk.skipped', { count: skipped }) }
          : message,
      );
    },
  });

export const useMarkAllPaid = (): Write<string[], BulkOutcome> => useBulkWrite(sales.markAllPaid);
export const useCancelAll = (): Write<string[], BulkOutcome> => useBulkWrite(sales.cancelAll);
export const useCancelUnpaid = (): Write<string, BulkOutcome> => useBulkWrite(sales.cancelUnpaid);
