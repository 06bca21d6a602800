import type { Page } from '@csm/contract/schemas/common';
import type {
  BulkOutcome,
  OrdersQuery,
  OrderSummary,
  OwedOrder,
  PaymentInput,
  PromoterOrder,
  RefundInput,
  RepaymentInput,
  ResendInput,
  SaleInput,
} from '@csm/contract/schemas/orders';

import { api } from '@/api/http';

export type OrderFilter = Pick<OrdersQuery, 'q' | 'eventId' | 'status'>;

const once = { once: true };

export const readOrders = (filter: OrderFilter, cursor?: string): Promise<Page<OrderSummary>> =>
  api.get('/orders', { params: { ...filter, cursor } });

export const readOwed = (eventId?: string, cursor?: string): Promise<Page<OwedOrder>> =>
  api.get('/promoter/owed', { params: { eventId, cursor } });

export const readOrder = (orderId: string): Promise<PromoterOrder> => api.get(`/orders/${orderId}`);

export const findOrder = (eventId: string, number: string): Promise<PromoterOrder> =>
  api.get(`/galas/${eventId}/orders/${encodeURIComponent(number)}`);

export const sell = (eventId: string, sale: SaleInput): Promise<PromoterOrder> =>
  api.post(`/galas/${eventId}/sales`, sale, once);

export const recordPayment = (orderId: string, payment: PaymentInput): Promise<PromoterOrder> =>
  api.post(`/orders/${orderId}/payments`, payment, once);

export const refund = (orderId: string, input: RefundInput): Promise<PromoterOrder> =>
  api.post(`/orders/${orderId}/refund`, input, once);

export const markRepaid = (orderId: string, input: RepaymentInput): Promise<PromoterOrder> =>
  api.post(`/orders/${orderId}/repayments`, input, once);

export const resend = (orderId: string, input: ResendInput): Promise<PromoterOrder> =>
  api.post(`/orders/${orderId}/resend`, input);

export const cancelOrder = (orderId: string): Promise<PromoterOrder> => api.post(`/orders/${orderId}/cancel`);

export const admitTicket = (orderId: string, ticketId: string): Promise<unknown> =>
  api.post(`/orders/${orderId}/tickets/${ticketId}/admit`);

export const markAllPaid = (orderIds: string[]): Promise<BulkOutcome> =>
  api.post('/orders/payments', { orderIds });

export const cancelAll = (orderIds: string[]): Promise<BulkOutcome> =>
  api.post('/orders/cancellations', { orderIds });

export const cancelUnpaid = (eventId: string): Promise<BulkOutcome> =>
  api.post(`/galas/${eventId}/cancel-unpaid`);
