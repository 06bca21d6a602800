import type { Page } from '@csm/contract/schemas/common';
import type { Order, OrderInput, PlacedOrder } from '@csm/contract/schemas/orders';

import { api } from '@/api/http';

export const placeOrder = (input: OrderInput): Promise<PlacedOrder> =>
  api.post('/orders', input, { once: true });

export const readOwnOrder = (orderId: string, secret?: string): Promise<Order> =>
  api.get(`/orders/${orderId}`, { headers: { 'Order-Secret': secret } });

export const listOwnOrders = (cursor?: string): Promise<Page<Order>> =>
  api.get('/me/orders', { params: { cursor } });
