import type { Category } from '@csm/contract/schemas/codes';

import { Events } from '@/screens/guest/Events';
import { EventDetail } from '@/screens/guest/EventDetail';
import { Checkout } from '@/screens/guest/Checkout';
import { Order } from '@/screens/guest/Order';

import { lazyScreen } from '../lazy-screen';
import type { Table } from '../types';

export type GuestParams = {
  Events: { category?: Category } | undefined;
  EventDetail: { eventId: string; code?: string };
  Checkout: { eventId: string; code?: string };
  Order: { orderId: string; secret?: string };
  ConfirmOrder: { orderId: string; secret?: string };
  Door: { secret?: string } | undefined;
  Demo: undefined;
};

export const guestTable: Table<GuestParams> = {
  Events: {
    path: 'events',
    component: Events,
    access: 'public',
    menu: { icon: 'event', label: 'common.nav.events' },
  },
  EventDetail: { path: 'events/:eventId', component: EventDetail, access: 'public', parent: 'Events' },
  Checkout: { path: 'events/:eventId/checkout', component: Checkout, access: 'public', parent: 'Events' },
  Order: { path: 'orders/:orderId', component: Order, access: 'public', parent: 'MyTickets' },
  ConfirmOrder: {
    path: 'orders/:orderId/confirm',
    component: lazyScreen('ConfirmOrder'),
    access: 'public',
    parent: 'MyTickets',
  },
  Door: { path: 'door', component: lazyScreen('Door'), access: 'public' },
  Demo: { path: 'demo', component: lazyScreen('Demo'), access: 'public' },
};
