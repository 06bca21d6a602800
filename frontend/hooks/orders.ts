import { moneyOf } from '@csm/contract/rules/order-money';
import type {
  BulkOutcome,
  ExpectedMoney,
  ExtensionInput,
  OrderFacts,
  OrderSelection,
  OrdersQuery,
  OrderSummary,
  OwedOrder,
  PaymentInput,
  PromoterOrder,
  RefundInput,
  RepaymentInput,
  ResendInput,
  ReversalInput,
  SaleInput,
  UndoRepaymentInput,
} from '@csm/contract/schemas/orders';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { toast } from '@/store/toast';
import { i18n, type AppText } from '@/i18n/i18n';
import { queryClient } from '@/api/query-cache';
import { call } from '@/api/client';
import { download } from '@/api/files';

import { galasKey } from './galas';
import { refetchOn } from './shared/refetch-on';
import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

/** Devices have stored their copies under this word. */
export const ordersKey = ['sales'];
refetchOn(['payment'], ordersKey);
const orderKey = (orderId: string) => [...ordersKey, 'order', orderId];

/** What is out of date once money or seats have moved. */
export const ordersAndGalasKeys = [ordersKey, galasKey];

export const useOrders = (
  filter: Pick<OrdersQuery, 'q' | 'eventId' | 'status' | 'mail' | 'origin'>,
): Paged<OrderSummary> =>
  usePaged(
    [...ordersKey, 'list', filter],
    (cursor) => call('GET /orders', { query: { ...filter, cursor } }),
    {
      keepPrevious: true,
      meta: { stored: !filter.q },
    },
  );

export const useOwed = (eventId?: string): Paged<OwedOrder> =>
  usePaged(
    [...ordersKey, 'owed', eventId],
    (cursor) => call('GET /promoter/owed', { query: { eventId, cursor } }),
    { meta: { stored: true } },
  );

const orderQuery = (id: string) =>
  queryOptions({
    queryKey: orderKey(id),
    // The gala's promoter gets the fuller form of this reply.
    queryFn: () => call('GET /orders/:id', { params: { id } }) as Promise<PromoterOrder>,
    meta: { stored: true },
  });

export const usePromoterOrder = (orderId: string): UseQueryResult<PromoterOrder> =>
  useQuery(orderQuery(orderId));

export const rereadOrder = (orderId: string): Promise<PromoterOrder> =>
  queryClient.fetchQuery({ ...orderQuery(orderId), networkMode: 'always' });

/** Never from an earlier look: the cashier takes money on the strength of it. */
export const useOrderByNumber = (eventId: string, number: string): UseQueryResult<PromoterOrder> =>
  useQuery({
    queryKey: [...ordersKey, 'number', eventId, number],
    queryFn: () => call('GET /galas/:id/orders/:number', { params: { id: eventId, number } }),
    gcTime: 0,
  });

const useOrderWrite = <Input = void>(
  send: (input: Input) => Promise<PromoterOrder>,
  done?: AppText,
  repeated?: AppText,
): Write<Input, PromoterOrder> =>
  useWrite(send, {
    done,
    repeated,
    invalidates: ordersAndGalasKeys,
    onSuccess: (order) => queryClient.setQueryData(orderKey(order.id), order),
  });

/** The promoter may have meant a second one, so a repeat says how to enter that. */
const useMoneyWrite = <Input>(
  send: (input: Input) => Promise<PromoterOrder>,
  done: AppText,
): Write<Input, PromoterOrder> => useOrderWrite(send, done, 'orders.repeated');

export const useSell = (eventId: string): Write<SaleInput, PromoterOrder> =>
  useOrderWrite((body) => call('POST /galas/:id/sales', { params: { id: eventId }, body }));

export const useRecordPayment = (orderId: string): Write<PaymentInput, PromoterOrder> =>
  useMoneyWrite(
    (body) => call('POST /orders/:id/payments', { params: { id: orderId }, body }),
    'orders.pay.done',
  );

/** At the box office, where the tickets that appear say that it worked. */
export const useTakePayment = (orderId: string): Write<PaymentInput, PromoterOrder> =>
  useOrderWrite((body) => call('POST /orders/:id/payments', { params: { id: orderId }, body }));

export const useRefund = (orderId: string): Write<RefundInput, PromoterOrder> =>
  useMoneyWrite(
    (body) => call('POST /orders/:id/refund', { params: { id: orderId }, body }),
    'orders.refund.done',
  );

export const useResend = (orderId: string): Write<ResendInput, PromoterOrder> =>
  useOrderWrite(
    (body) => call('POST /orders/:id/resend', { params: { id: orderId }, body }),
    'orders.resend.done',
  );

export const useExtendOrder = (orderId: string): Write<ExtensionInput, PromoterOrder> =>
  useOrderWrite(
    (body) => call('POST /orders/:id/extend', { params: { id: orderId }, body }),
    'orders.extend.done',
  );

export const useCancelOrder = (orderId: string): Write<ExpectedMoney, PromoterOrder> =>
  useOrderWrite(
    (expected) => call('POST /orders/:id/cancel', { params: { id: orderId }, body: { expected } }),
    'orders.cancel.done',
  );

export const useMarkRepaid = (orderId: string): Write<RepaymentInput, PromoterOrder> =>
  useMoneyWrite(
    (body) => call('POST /orders/:id/repayments', { params: { id: orderId }, body }),
    'orders.owed.done',
  );

export const useUndoRepayment = (orderId: string): Write<UndoRepaymentInput, PromoterOrder> =>
  useOrderWrite(
    (body) => call('POST /orders/:id/repayments/undo', { params: { id: orderId }, body }),
    'orders.owed.undone',
  );

export const useReversePayment = (orderId: string, paymentId: string): Write<ReversalInput, PromoterOrder> =>
  useOrderWrite(
    (body) =>
      call('POST /orders/:id/payments/:paymentId/reverse', { params: { id: orderId, paymentId }, body }),
    'orders.reverse.done',
  );

export const useVoidTicket = (orderId: string): Write<string, PromoterOrder> =>
  useOrderWrite(
    (ticketId) => call('POST /orders/:id/tickets/:ticketId/void', { params: { id: orderId, ticketId } }),
    'orders.step.ticket_voided',
  );

/** Takes the name to save the file under. */
export const useOwedFile = (eventId?: string): Write<string, void> =>
  useWrite((fileName) => download('GET /promoter/owed.csv', { query: { eventId }, fileName }));

export const useAdmit = (orderId: string): Write<string[]> =>
  useWrite(
    async (ticketIds) => {
      for (const ticketId of ticketIds)
        await call('POST /orders/:id/tickets/:ticketId/admit', { params: { id: orderId, ticketId } });
    },
    { invalidates: ordersAndGalasKeys },
  );

export const useBulkWrite = <Input>(
  send: (input: Input) => Promise<BulkOutcome>,
  skippedText: AppText = 'orders.bulk.skipped',
): Write<Input, BulkOutcome> =>
  useWrite(send, {
    invalidates: ordersAndGalasKeys,
    onSuccess: ({ changed, skipped }) => {
      const message = i18n.t('orders.bulk.changed', { count: changed });
      toast(
        skipped
          ? { tone: 'warning', title: message, message: i18n.t(skippedText, { count: skipped }) }
          : message,
      );
    },
  });

const selectionOf = (orders: OrderFacts[]): OrderSelection => ({
  orderIds: orders.map(({ id }) => id),
  expected: Object.fromEntries(orders.map((order) => [order.id, moneyOf(order)])),
});

export const useMarkAllPaid = (): Write<OrderFacts[], BulkOutcome> =>
  useBulkWrite((orders) => call('POST /orders/payments', { body: selectionOf(orders) }));

export const useCancelAll = (): Write<OrderFacts[], BulkOutcome> =>
  useBulkWrite((orders) => call('POST /orders/cancellations', { body: selectionOf(orders) }));
